import { randomUUID } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from '../settings';
import type { EmbeddedEngine } from './embedded-engine';

// Only the running server can copy the embedded database safely. A backup asks for a copy by
// making a `.wanted` folder, so the right to ask is the right to write in the data folder.
const LOOK_EVERY_MS = 500;
const PATIENCE_MS = 10 * 60_000;

const snapshotsIn = (dataDir: string): string => join(dataDir, 'snapshots');

/** Answers requests for a copy until the returned function is called. */
export function serveSnapshots(dataDir: string, engine: EmbeddedEngine): () => void {
  const folder = snapshotsIn(dataDir);
  rmSync(folder, { recursive: true, force: true });
  const copyInto = (wanted: string): void => {
    if (!existsSync(wanted)) return;
    try {
      // Synchronous, so no query runs meanwhile: the copy is the database at one moment.
      cpSync(join(dataDir, 'database'), join(wanted, 'database'), { recursive: true });
    } catch (error) {
      rmSync(join(wanted, 'database'), { recursive: true, force: true });
      writeFileSync(join(wanted, 'fault'), (error as Error).message);
    }
    renameSync(wanted, wanted.replace(/wanted$/, 'ready'));
  };
  const timer = setInterval(() => {
    const names = existsSync(folder) ? readdirSync(folder) : [];
    for (const name of names.filter((each) => each.endsWith('.wanted'))) {
      // If even the fault cannot be written, the backup gives up waiting and says so.
      engine.alone(() => copyInto(join(folder, name))).catch(() => {});
    }
  }, LOOK_EVERY_MS).unref();
  return () => clearInterval(timer);
}

/** Runs `use` on a data folder that holds a fresh copy of the running server's database. */
export async function withSnapshot<T>(
  dataDir: string,
  use: (copy: string) => Promise<T>
): Promise<T> {
  const name = join(snapshotsIn(dataDir), randomUUID());
  const [wanted, ready] = [`${name}.wanted`, `${name}.ready`];
  mkdirSync(wanted, { recursive: true });
  try {
    const deadline = Date.now() + PATIENCE_MS;
    while (existsSync(wanted) && Date.now() < deadline) await sleep(LOOK_EVERY_MS / 5);
    if (existsSync(join(ready, 'database'))) return await use(ready);
    const fault = join(ready, 'fault');
    const reason = existsSync(fault) ? readFileSync(fault, 'utf8') : 'it did not answer';
    throw new SetupError(`The running server could not copy its database: ${reason}.`);
  } finally {
    for (const folder of [wanted, ready])
      rmSync(folder, { recursive: true, force: true });
  }
}
