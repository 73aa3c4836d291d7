import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from '@/lib/file-name';

export interface FileLabel {
  name: string;
  mimeType: string;
}

export interface OutgoingFile extends FileLabel {
  content: string | Uint8Array;
}

function emptyFile({ name }: FileLabel): File {
  const file = new File(Paths.cache, safeFileName(name));
  file.create({ overwrite: true });
  return file;
}

const offer = (file: File, { name, mimeType }: FileLabel): Promise<void> =>
  shareAsync(file.uri, { mimeType, dialogTitle: name });

/** Offers a file in the share sheet, from which it can be saved too. A browser downloads it. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  const file = emptyFile(outgoing);
  file.write(outgoing.content);
  await offer(file, outgoing);
}

/** Writes an answer to a file piece by piece, and once it is whole gives the way to share it. */
export async function receiveFile(
  label: FileLabel,
  { body }: Response
): Promise<() => Promise<void>> {
  const file = emptyFile(label);
  try {
    await body?.pipeTo(file.writableStream());
  } catch (error) {
    file.delete();
    throw error;
  }
  return () => offer(file, label);
}
