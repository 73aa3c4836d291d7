import { safeFileName } from '@/lib/file-name';
import type { OutgoingFile } from './share-file';

export async function shareFile({
  name,
  mimeType,
  content,
}: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}
