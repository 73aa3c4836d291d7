import { toast } from 'burnt';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { isWorthRetrying, messageOf } from '@/lib/errors';

/** A phone's own toast is a line or two that soon goes, so it would cut a refusal short. */
const TOAST_ROOM = Platform.OS === 'web' ? Number.POSITIVE_INFINITY : 32;

export const useRetryOffer = create<{
  offer: { message: string; retry?: () => unknown } | null;
}>(() => ({ offer: null }));

export function withdrawRetryOffer(): void {
  useRetryOffer.setState({ offer: null });
}

// Android shows only a toast's title, so the whole sentence goes there.
export function toastDone(title: string): void {
  toast({ title, preset: 'done', duration: 2.5, haptic: 'success' });
}

/** Shows why something failed, with Retry where trying again could help. */
export function toastFailure(error: unknown, retry?: () => unknown): void {
  const message = messageOf(error);
  if (retry && isWorthRetrying(error)) {
    useRetryOffer.setState({ offer: { message, retry } });
  } else if (message.length > TOAST_ROOM) {
    useRetryOffer.setState({ offer: { message } });
  } else {
    // In a browser the error preset's cross looks like a button that closes the toast.
    const preset = Platform.OS === 'web' ? 'none' : 'error';
    toast({ title: message, preset, duration: 6, haptic: 'error' });
  }
}
