import {
  closeSync,
  existsSync,
  mkdirSync,
  openSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { SetupError } from '../settings';
import { currentFormat, refuseNewerFormat } from './migrate';

export class FolderInUse extends SetupError {}

/**
 * Takes the folder for this process, since two on one folder lose rows, and returns the way
 * to give it back. The system frees the lock if the process dies.
 */
export function claimDataFolder(dataDir: string): () => void {
  // Kept outside the database, because merely opening that writes to it.
  const formatFile = join(dataDir, 'format');
  const format = existsSync(formatFile) ? Number(readFileSync(formatFile, 'utf8')) : 0;
  refuseNewerFormat('data folder', format);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = openSync(join(dataDir, 'database.lock'), 'a');
  if (!tryLock(lock)) {
    closeSync(lock);
    throw new FolderInUse(
      `DATA_DIR: another Lorrybook is using ${dataDir}. Stop it, or choose another folder.`
    );
  }
  if (format < currentFormat())
    writeFileSync(formatFile, `${currentFormat()}\n`, { flush: true });
  return () => closeSync(lock);
}
