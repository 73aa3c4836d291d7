import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import {
  createWriteStream,
  existsSync,
  mkdtempSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createBrotliCompress } from 'node:zlib';
import { DAY_MS } from '@lorrybook/domain/time';
import { create } from 'tar';
import { readStoredRecords } from '../e2e/support/stored-records';
import { backUp } from '../server/src/backup/back-up';
import { restore } from '../server/src/backup/restore';
import { currentFormat } from '../server/src/db/migrate';
import { startServer } from '../server/src/server';
import { readSettings } from '../server/src/settings';
import { BUSY_USERS } from '../server/src/testing/busy-users';
import { Firm, type Person } from '../server/src/testing/firm';
import { Mailbox } from '../server/src/testing/mailbox';
import { findPostgres, startCluster } from '../server/src/testing/postgres';
import { importSheets, moveGoods } from './fixture/goods';
import { keepBooks } from './fixture/money';
import { call, Office } from './fixture/office';
import { fillPhones } from './fixture/phones';
import { listReads } from './fixture/reads';
import { ROOT } from './run';

// Keeps a made-up company in every stored form, with its answers, for every later version to open.
const file = join(ROOT, `e2e/fixtures/format-${currentFormat()}.tar.br`);
if (existsSync(file)) throw new Error(`${file} exists, and a fixture is never replaced.`);

const cwd = mkdtempSync(join(tmpdir(), 'lorrybook-'));
const environment = { PORT: '0', PUBLIC_URL: 'http://localhost:4000', ...BUSY_USERS };
const settings = readSettings({ ...environment, DATA_DIR: join(cwd, 'data') });

async function setUp(
  office: Office
): Promise<Record<'clerk' | 'driver' | 'relief' | 'offline', Person>> {
  const { firm } = office;
  await office.send('PATCH /company', {
    autoInvoice: 'off',
    upiId: 'sahyadri@examplebank',
    customFields: [{ key: 'seal', label: 'Seal', type: 'text' }],
  });
  await office.send(`PUT /rates/${randomUUID()}`, {
    fromCity: 'Pune',
    toCity: 'Mumbai',
    basis: 'per_kg',
    ratePaise: 600,
  });
  await office.send('POST /members', {
    email: 'invited@example.com',
    name: 'Asha Rane',
    role: 'operator',
  });
  const { member: former } = await firm.hire('operator', { name: 'Former Clerk' });
  await office.send(`PATCH /members/${former.id}`, { active: false });
  return {
    clerk: await firm.hire('operator', { branchId: firm.branch.id }),
    driver: await firm.hire('driver'),
    relief: await firm.hire('driver', { name: 'Imran Shaikh' }),
    offline: await firm.hire('driver', { name: 'Ganesh More' }),
  };
}

async function writeCompany(): Promise<void> {
  const clock = { now: Date.now() - 40 * DAY_MS };
  const { hear, codeFor } = new Mailbox();
  const server = await startServer(settings, {
    now: () => new Date(clock.now),
    onOutboxMail: hear,
  });
  try {
    const office = new Office(await Firm.open({ url: server.url, codeFor }), clock);
    const firstDay = office.today;
    const people = { admin: office.firm.admin, ...(await setUp(office)) };
    await keepBooks(office);
    await importSheets(office);
    await moveGoods(office, people.driver, people.relief);
    const phones = await fillPhones(office, people.clerk, people.offline);
    await call(people.driver, 'PUT /notifications/device', {
      token: 'a-phone',
      platform: 'android',
    });
    const { items } = await call<{ items: { id: string }[] }>(
      people.clerk,
      'GET /notifications'
    );
    await call(people.clerk, `POST /notifications/${items[1]?.id}/read`);
    await call(people.clerk, 'POST /notifications/read', { throughId: items[5]?.id });
    const reads = await listReads(office, firstDay);

    const tokens: Record<string, string | undefined> = {};
    for (const name of ['admin', 'clerk', 'driver', 'relief'] as const) {
      // This refreshes a token that has run out.
      await call(people[name], 'GET /me');
      tokens[name] = people[name].tokens?.token;
    }
    const ids = Object.assign({}, ...Object.values(office.records));
    const answers = await readStoredRecords(server.url, reads, { tokens, ids });
    const expected = {
      takenAt: new Date(clock.now),
      environment,
      tokens,
      ids,
      phones,
      answers,
    };
    writeFileSync(join(cwd, 'expected.json'), JSON.stringify(expected));
  } finally {
    await server.close();
  }
}

async function dumpAsPostgres(): Promise<void> {
  const cluster = await startCluster();
  try {
    const onPostgres = {
      ...settings,
      DATA_DIR: join(cwd, 'spare'),
      DATABASE_URL: cluster.url,
    };
    await restore(onPostgres, join(cwd, 'backup'));
    await (await startServer(onPostgres)).close();
    const options = ['--inserts', '--no-owner', '--file', join(cwd, 'postgres.sql')];
    execFileSync(join(findPostgres() ?? '', 'pg_dump'), [...options, cluster.url]);
  } finally {
    cluster.remove();
  }
}

await writeCompany();
await backUp(settings, join(cwd, 'backup'));
await dumpAsPostgres();
const filter = (path: string): boolean => !path.includes('outbox');
const params = {
  [constants.BROTLI_PARAM_QUALITY]: 9,
  [constants.BROTLI_PARAM_LGWIN]: 24,
};
await pipeline(
  create({ cwd, filter, portable: true }, [
    'data',
    'backup',
    'postgres.sql',
    'expected.json',
  ]),
  createBrotliCompress({ params }),
  createWriteStream(file)
);
rmSync(cwd, { recursive: true });
