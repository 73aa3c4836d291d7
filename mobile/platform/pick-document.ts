import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

interface PickedDocument {
  name: string;
  uri: string;
  size: number | undefined;
  mimeType: string | undefined;
  /** For `send`'s `files`. */
  blob: Blob;
}

/** Null if the user picks nothing. */
export async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const [picked] = assets ?? [];
  if (!picked) return null;
  const { name, uri, size, mimeType, file } = picked;
  // Only a browser gives `file`.
  return { name, uri, size, mimeType, blob: file ?? new File(uri) };
}
