import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { extract } from 'tar';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { Device } from '../../bench/simulation/device';
import { restore } from '../../server/src/backup/restore';
import { selectRows } from '../../server/src/db/database';
import { startServer } from '../../server/src/server';
import { readSettings } from '../../server/src/settings';
import { ledgerFaults } from '../../server/src/testing/ledger-audit';
import { MISPLACED_GOODS } from '../../server/src/testing/misplaced';
import { findPostgres } from '../../server/src/testing/postgres';
import { testDatabaseUrl } from '../../server/src/testing/test-server';
import { FIXES } from '../support/fixes-since';
import { differences, readStoredRecords } from '../support/stored-records';

const FIXTURES = fileURLToPath(new URL('../fixtures', import.meta.url));
const scratch = mkdtempSync(join(tmpdir(), 'lorrybook-'));
afterAll(() => rmSync(scratch, { recursive: true }));

describe.each(readdirSync(FIXTURES))('what %s holds', (name) => {
  const folder = join(scratch, name);
  mkdirSync(folder);
  extract({ file: join(FIXTURES, name), cwd: folder, brotli: true, sync: true });
  const fixture = JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8'));
  const takenAt = new Date(fixture.takenAt);

  const emptyInstallation = async () =>
    readSettings({
      ...fixture.environment,
      DATA_DIR: mkdtempSync(join(folder, 'data-')),
      DATABASE_URL: await testDatabaseUrl(),
    });

  /** The data folder, and on PostgreSQL the database, as that release left them. */
  async function oldInstallation() {
    const settings = await emptyInstallation();
    cpSync(join(folder, 'data'), settings.DATA_DIR, { recursive: true });
    if (settings.DATABASE_URL) {
      const role =
        'do $$ begin create role lorrybook_company; exception when duplicate_object or unique_violation then null; end $$';
      const dump = join(folder, 'postgres.sql');
      execFileSync(join(findPostgres(), 'psql'), [
        '-qXv',
        'ON_ERROR_STOP=1',
        '-c',
        role,
        '-f',
        dump,
        settings.DATABASE_URL,
      ]);
    }
    return settings;
  }

  async function serve(settings) {
    const server = await startServer(settings, { now: () => takenAt });
    onTestFinished(server.close);
    const { db } = server.services.database;
    expect(await ledgerFaults(db)).toEqual([]);
    expect(await selectRows(db, sql.raw(MISPLACED_GOODS))).toEqual([]);
    // With no statistics for a new column, a search reads every consignment.
    expect(
      await selectRows(db, sql`select from pg_stats where attname = 'paper_key'`)
    ).toHaveLength(1);
    return server.url;
  }

  async function unexplainedChanges(settings) {
    const reads = Object.keys(fixture.answers);
    const answers = await readStoredRecords(await serve(settings), reads, fixture);
    return reads
      .flatMap((read) => differences(fixture.answers[read], answers[read], read))
      .filter((line) => !FIXES.some(({ lines }) => lines.test(line)));
  }

  test('opens in place, and every read answers as it did', async () => {
    expect(await unexplainedChanges(await oldInstallation())).toEqual([]);
  });

  test('restores from its backup, and every read answers as it did', async () => {
    const settings = await emptyInstallation();
    expect((await restore(settings, join(folder, 'backup'))).missingFiles).toEqual([]);
    expect(await unexplainedChanges(settings)).toEqual([]);
  });

  test('its phones send every kind of job that they had queued', async () => {
    const url = await serve(await oldInstallation());
    const states = [];
    for (const { storage, files, ...person } of Object.values(fixture.phones)) {
      const device = new Device({ ...person, url });
      device.clock.advance(takenAt.getTime() - device.clock.now());
      for (const [key, value] of storage) await device.storage.setItem(key, value);
      for (const [file, uri] of files) await device.files.keep(file, uri);
      const outbox = await device.launch();
      await outbox.flushNow();
      states.push(...outbox.state().jobs.map(({ state, refusal }) => refusal ?? state));
      outbox.close();
    }
    expect(states).toEqual(Array(9).fill('sent'));

    const expected = {
      'admin /consignments/{queuedBooking}': { consignor: { name: 'Queued Party' } },
      'admin /consignments/{queuedBooking}/billing': { receivedPaise: 105_000 },
      'admin /consignments/{queuedDelivery}': {
        status: 'delivered',
        lastCity: 'Lonavla',
      },
      'admin /consignments/{queuedDelivery}/billing': { receivedPaise: 105_000 },
      'admin /consignments/{queuedAttempt}': { status: 'arrived', tripId: null },
      'admin /consignments/{queuedUnloading}': { status: 'in_transit', tripId: null },
      'admin /trips/{queued}': { status: 'completed' },
      'admin /trips/{queued}/pings': { items: Array(9).fill({ accuracyM: 12 }) },
    };
    expect(await readStoredRecords(url, Object.keys(expected), fixture)).toMatchObject(
      expected
    );
  });
});
