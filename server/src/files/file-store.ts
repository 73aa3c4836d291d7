import type { Settings } from '../settings';
import { unavailable } from '../unavailable';
import { openDiskStore } from './disk-store';
import { openS3Store } from './s3-store';

/** Holds POD photos, signatures and PDFs. A path is made by the server, never by a user. */
export interface FileStore {
  /** Resolves once the bytes would survive a power cut. */
  put(path: string, bytes: Uint8Array): Promise<void>;
  get(path: string): Promise<Buffer>;
  /** A file that is not there is no fault. */
  remove(path: string): Promise<void>;
  /** Every file under a folder, with its time in epoch milliseconds. */
  list(folder: string): AsyncIterable<{ path: string; storedAt: number }>;
}

function refuse(cause: NodeJS.ErrnoException): never {
  throw cause.code === 'ENOSPC'
    ? unavailable('disk_full', "The server's disk is full, so nothing was saved.", cause)
    : unavailable(
        'files_unavailable',
        'The server cannot reach its stored files.',
        cause
      );
}

export function openFileStore({ S3_URL, DATA_DIR }: Settings): FileStore {
  const store = S3_URL ? openS3Store(S3_URL) : openDiskStore(DATA_DIR);
  return {
    put: (path, bytes) => store.put(path, bytes).catch(refuse),
    get: (path) => store.get(path).catch(refuse),
    remove: (path) => store.remove(path).catch(refuse),
    list: store.list,
  };
}
