import { existsSync } from 'node:fs';
import {
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname, join, sep } from 'node:path';
import type { FileStore } from './file-store';

/** A file's name is only as safe as the folders that lead to it. */
async function syncFolders(deepest: string, highest: string): Promise<void> {
  // Windows cannot open a folder, and journals its entries itself.
  if (process.platform === 'win32') return;
  const folder = await open(deepest, 'r');
  await folder.sync().finally(() => folder.close());
  if (deepest !== highest) await syncFolders(dirname(deepest), highest);
}

const partialOf = (file: string): string => `${file}.partial`;

export function openDiskStore(dataDir: string): FileStore {
  const locate = (path: string): string => join(dataDir, 'files', path);
  return {
    async put(path, bytes) {
      const file = locate(path);
      const partial = partialOf(file);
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
    async remove(path) {
      for (const file of [locate(path), partialOf(locate(path))])
        await rm(file, { force: true });
    },
    async *list(folder) {
      if (!existsSync(locate(folder))) return;
      for (const name of await readdir(locate(folder), { recursive: true })) {
        const path = `${folder}/${name.replaceAll(sep, '/')}`;
        // An upload may have renamed it since.
        const entry = await stat(locate(path)).catch(() => undefined);
        if (entry?.isFile()) yield { path, storedAt: entry.mtimeMs };
      }
    },
  };
}
