import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './file-store';

export function openDiskStore(dataDir: string): FileStore {
  const locate = (path: string): string => join(dataDir, 'files', path);
  return {
    async put(path, bytes) {
      const file = locate(path);
      const partial = `${file}.${randomUUID()}.partial`;
      await mkdir(dirname(file), { recursive: true, mode: 0o700 });
      try {
        await writeFile(partial, bytes, { flush: true });
        await rename(partial, file);
      } finally {
        await rm(partial, { force: true });
      }
    },
    get: (path) => readFile(locate(path)),
  };
}
