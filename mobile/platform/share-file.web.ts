import { v4 as uuid } from 'uuid';
import { safeFileName } from '@/lib/file-name';
import type { FileLabel, OutgoingFile } from './share-file';

function save(blob: Blob, name: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

export async function shareFile({
  name,
  mimeType,
  content,
}: OutgoingFile): Promise<void> {
  save(new Blob([content as BlobPart], { type: mimeType }), name);
}

/** A blob from the network is held in memory, but one from a cache stays on disk, and outlives it. */
async function blobOnDisk(response: Response): Promise<Blob> {
  const name = `download-${uuid()}`;
  const cache = await caches.open(name);
  try {
    await cache.put(response.url, response);
    return await ((await cache.match(response.url)) as Response).blob();
  } finally {
    await caches.delete(name);
  }
}

export async function receiveFile(
  { name }: FileLabel,
  response: Response
): Promise<() => Promise<void>> {
  // Plain HTTP has no caches.
  const blob = await (isSecureContext ? blobOnDisk(response) : response.blob());
  return async () => save(blob, name);
}
