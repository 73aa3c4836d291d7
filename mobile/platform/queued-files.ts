import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '@/outbox/ports';

// The system may empty the cache folder, and iOS moves the documents folder on an update.
// So files live in the documents folder, and their paths are made afresh each time.
const folder = (): Directory => new Directory(Paths.document, 'outbox');
const fileNamed = (name: string): File => new File(folder(), name);

export const queuedFiles: FileStore = {
  async keep(name, sourceUri) {
    folder().create({ idempotent: true });
    if (!sourceUri.startsWith('data:')) return new File(sourceUri).copy(fileNamed(name));
    const base64 = sourceUri.slice(sourceUri.indexOf(',') + 1);
    fileNamed(name).write(base64, { encoding: 'base64' });
  },
  read: async (name) => (fileNamed(name).exists ? fileNamed(name) : undefined),
  remove: async (name) => fileNamed(name).delete(),
  list: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],
};

/** A URI at which a queued file can be shown, or saved with a job again. */
export async function queuedFileUri(name: string): Promise<string | undefined> {
  return fileNamed(name).exists ? fileNamed(name).uri : undefined;
}
