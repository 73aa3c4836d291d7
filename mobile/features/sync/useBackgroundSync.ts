import { useEffect } from 'react';
import { AppState } from 'react-native';
import { currentOutbox } from '@/outbox/current';
import { onLocationAccessChange } from '@/platform/location';
import { resumeTracking } from './tracking';

function resume(): void {
  currentOutbox()
    .then((outbox) => outbox.flushNow())
    .catch(console.warn);
  resumeTracking().catch(console.warn);
}

/** Takes up a member's queue and tracking when the app opens or comes to the front. */
export function useBackgroundSync(memberId: string | undefined): void {
  useEffect(() => {
    if (!memberId) return;
    resume();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') resume();
    });
    const stopWatching = onLocationAccessChange(resume);
    return () => {
      appState.remove();
      stopWatching();
    };
  }, [memberId]);
}
