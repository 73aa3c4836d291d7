import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { toastDone } from '@/components/kit/toast';

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text)))
    throw new Error('The browser did not allow copying.');
  toastDone('Copied');
}

/** Opens the share sheet. A desktop browser copies the text instead, and says so. */
export async function shareText(message: string): Promise<void> {
  const hasShareSheet =
    Platform.OS !== 'web' ||
    ('share' in navigator && matchMedia('(pointer: coarse)').matches);
  if (!hasShareSheet) return copyText(message);
  await Share.share({ message }).catch((error: Error) => {
    // A browser reports a closed share sheet as a failure.
    if (error.name !== 'AbortError') throw error;
  });
}
