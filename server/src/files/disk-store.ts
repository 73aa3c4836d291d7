import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './file-store';

/** A file's name is only as safe as the folders that lead to it. */
async function syncFolders(deepest: string, highest: string): Promise<void> {
  // Windows cannot open a folder, and journals its entries itself.
  if (process.platform === 'win32') return;
  const folder = await open(deepest, 'r');
  await folder.sync().finally(() => folder.close());
  if (deepest !== highest) await syncFolders(dirname(deepest), highest);
}

export function openDiskStore(dataDir: string): FileStore {
  const locate = (path: string): string => join(dataDir, 'files', path);
  return {
    async put(path, bytes) {
      const file = locate(path);
      const partial = `${file}.${randomUUID()}.partial`;
      const firstMade = await mkdir(dirname(file), { recursive: true, mode: 0o700 });
      try {
        await writeFile(partial, bytes, { flush: true });
        await rename(partial, file);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await syncFolders(dirname(file), dirname(firstMade ?? file));
    },
    get: (path) => readFile(locate(path)),
  };
}
