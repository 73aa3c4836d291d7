import { createStore, del, get, keys, set } from 'idb-keyval';
import type { FileStore } from '@/outbox/ports';

// AsyncStorage is localStorage here, which is too small for photos.
const store = createStore('lorrybook-outbox', 'files');

export const queuedFiles: FileStore = {
  keep: async (name, sourceUri) =>
    set(name, await (await fetch(sourceUri)).blob(), store),
  read: (name) => get<Blob>(name, store),
  remove: (name) => del(name, store),
  list: () => keys<string>(store),
};

export async function queuedFileUri(name: string): Promise<string | undefined> {
  const blob = await queuedFiles.read(name);
  return blob && URL.createObjectURL(blob);
}
