import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from '@/lib/file-name';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** Offers a file in the share sheet, from which it can be saved too. A browser downloads it. */
export async function shareFile({
  name,
  mimeType,
  content,
}: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, safeFileName(name));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
