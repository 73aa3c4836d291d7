import { createWriteStream, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createBrotliCompress } from 'node:zlib';
import { create } from 'tar';
import { Ground } from '../bench/drills/ground';
import { readStoredRecords } from '../e2e/support/stored-records';
import { currentFormat } from '../server/src/db/migrate';
import { runCommand } from '../server/src/testing/server-process';
import { buildWorld } from '../server/src/testing/walk/world';
import { ROOT } from './run';

// Keeps a made-up company's data folder and backup, for every later version to open.
const file = join(ROOT, `e2e/fixtures/format-${currentFormat()}.tar.br`);
if (existsSync(file)) throw new Error(`${file} exists, and a fixture is never replaced.`);

await Ground.use(async (ground) => {
  const cwd = ground.folder();
  const server = await ground.server({ DATA_DIR: join(cwd, 'data') });
  const { admin, ids } = await buildWorld(server);
  const token = admin.tokens?.token ?? '';
  const records = await readStoredRecords(server.url, token, ids);
  writeFileSync(
    join(cwd, 'expected.json'),
    JSON.stringify({ takenAt: new Date(), token, ids, records })
  );
  await server.stop();
  console.log(
    (await runCommand(['backup', join(cwd, 'backup')], server.environment)).output
  );
  mkdirSync(join(ROOT, 'e2e/fixtures'), { recursive: true });
  const filter = (path: string): boolean => !path.includes('outbox');
  const params = {
    [constants.BROTLI_PARAM_QUALITY]: 9,
    [constants.BROTLI_PARAM_LGWIN]: 24,
  };
  await pipeline(
    create({ cwd, filter, portable: true }, ['data', 'backup', 'expected.json']),
    createBrotliCompress({ params }),
    createWriteStream(file)
  );
});
