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

/** The browser keeps a blob outside the page's memory, and moves a large one to disk. */
export async function receiveFile(
  { name }: FileLabel,
  response: Response
): Promise<() => Promise<void>> {
  const blob = await response.blob();
  return async () => save(blob, name);
}
