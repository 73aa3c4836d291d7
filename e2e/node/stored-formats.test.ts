import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { extract } from 'tar';
import { afterAll, describe, expect, test } from 'vitest';
import { restore } from '../../server/src/backup/restore';
import { startServer } from '../../server/src/server';
import { readSettings } from '../../server/src/settings';
import { readStoredRecords } from '../support/stored-records';

const FIXTURES = fileURLToPath(new URL('../fixtures', import.meta.url));
const scratch = mkdtempSync(join(tmpdir(), 'lorrybook-'));
afterAll(() => rmSync(scratch, { recursive: true }));

describe.each(readdirSync(FIXTURES))('what %s holds', (name) => {
  const folder = join(scratch, name);
  mkdirSync(folder);
  extract({ file: join(FIXTURES, name), cwd: folder, brotli: true, sync: true });
  const { takenAt, token, ids, records } = JSON.parse(
    readFileSync(join(folder, 'expected.json'), 'utf8')
  );
  const settingsFor = (dataDir) =>
    readSettings({ PORT: '0', DATA_DIR: join(folder, dataDir) });

  async function expectWhole(dataDir) {
    const server = await startServer(settingsFor(dataDir), {
      now: () => new Date(takenAt),
    });
    const stored = await readStoredRecords(server.url, token, ids).finally(server.close);
    expect(stored).toMatchObject(records);
  }

  test('opens whole as a data folder', () => expectWhole('data'));

  test('restores whole as a backup', async () => {
    await restore(settingsFor('restored'), join(folder, 'backup'));
    await expectWhole('restored');
  });
});
