import { cpSync, mkdtempSync, rmSync, truncateSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { withDatabase } from '../db/database';
import { pods } from '../db/schema/deliveries';
import { parties } from '../db/schema/parties';
import { startServer } from '../server';
import { readSettings } from '../settings';
import { testDatabaseUrl, testServer } from '../testing/test-server';
import { readEverything } from '../testing/walk/read-everything';
import { buildWorld } from '../testing/walk/world';
import { backUp } from './back-up';
import { tableFile } from './manifest';
import { restore } from './restore';

const PUBLIC_URL = 'http://localhost:4000';
const scratch = mkdtempSync(join(tmpdir(), 'lorrybook-'));
afterAll(() => rmSync(scratch, { recursive: true }));
const server = await testServer({ PUBLIC_URL });
const world = await buildWorld(server);
const expected = await readEverything(server.url, world);
const backup = join(scratch, 'backup');
const whole = await backUp(server.services.settings, backup);

test('a backup never overwrites another, nor a restore a company', async () => {
  await expect(backUp(server.services.settings, backup)).rejects.toThrow(/not empty/);
  await expect(restore(server.services.settings, backup)).rejects.toThrow(
    /already has data|another Lorrybook/
  );
});

test('a damaged backup restores nothing, and a whole one gives the same answers and PDFs', async () => {
  const DATABASE_URL = await testDatabaseUrl();
  const settings = readSettings({
    PORT: '0',
    DATA_DIR: join(scratch, 'copy'),
    DATABASE_URL,
    PUBLIC_URL,
  });
  const damaged = join(scratch, 'damaged');
  cpSync(backup, damaged, { recursive: true });
  truncateSync(tableFile(damaged, 'ledger_entries'), 40);
  await expect(restore(settings, damaged)).rejects.toThrow(/ledger_entries is damaged/);

  // An installation that has been started, but never used, still counts as empty.
  await (await startServer(settings)).close();
  await restore(settings, backup);
  const copy = await startServer(settings);
  const answers = await readEverything(copy.url, world).finally(copy.close);
  expect(answers).toEqual(expected);
});

const emptyInstallation = async (name) =>
  readSettings({ DATA_DIR: join(scratch, name), DATABASE_URL: await testDatabaseUrl() });

test('a missing file is named, and the rest is saved and restored', async () => {
  const { database, files, settings } = server.services;
  const [{ photoPath }] = await database.db.select().from(pods);
  await files.remove(photoPath);
  const outcome = { files: whole.files - 1, missingFiles: [photoPath] };
  const folder = join(scratch, 'lacking');
  expect(await backUp(settings, folder)).toMatchObject(outcome);
  expect(await restore(await emptyInstallation('from-lacking'), folder)).toMatchObject(
    outcome
  );
});

// One jsonb array holds 256 MB, which is too much to try on the embedded database.
test.runIf(server.services.settings.DATABASE_URL)(
  'rows that are too large to load together are restored',
  async () => {
    const { database, settings } = server.services;
    await database.db.execute(sql`
    insert into parties (company_id, id, name, phone, city, address)
    select ${world.ids.company}, gen_random_uuid(), 'Long', '9822012345', 'Pune', repeat('x', 10000000)
    from generate_series(1, 28)`);
    const folder = join(scratch, 'large');
    await backUp(settings, folder);
    const copy = await emptyInstallation('from-large');
    await restore(copy, folder);
    const whole = sql`octet_length(address) = 10000000`;
    expect(await withDatabase(copy, async ({ db }) => db.$count(parties, whole))).toBe(
      28
    );
  }
);
