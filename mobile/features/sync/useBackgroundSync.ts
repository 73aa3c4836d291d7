import { tripCalls } from '@lorrybook/domain/trips/calls';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onReconnect } from '@/api/connection';
import { useCall } from '@/api/queries';
import { currentOutbox } from '@/outbox/current';
import { onLocationAccessChange } from '@/platform/location';
import { checkDiscarded, useDiscarded } from './discarded';
import { resumeTracking, stopTracking, useTracking } from './tracking';

function resume(): void {
  currentOutbox()
    .then((outbox) => outbox.flushNow())
    .catch(console.warn);
  resumeTracking().catch(console.warn);
  checkDiscarded().catch(console.warn);
}

/** An open app hears at once that the office ended the trip, and need not send one more ping. */
function useStopWhenEnded(): void {
  const id = useTracking(({ trip }) => trip?.tripId) ?? '';
  const { data } = useCall(tripCalls.read, { params: { id } }, { enabled: id !== '' });
  // A trip that was called off before it left runs after all, if its driver had started it.
  const hasEnded = data?.status === 'completed' && data.startedAt !== null;
  useEffect(() => {
    if (hasEnded) stopTracking(id).catch(console.warn);
  }, [hasEnded, id]);
}

/** Takes up a member's queue and tracking when the app opens or comes to the front. */
export function useBackgroundSync(memberId: string | undefined): void {
  useStopWhenEnded();
  useEffect(() => {
    if (!memberId) return;
    resume();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') resume();
    });
    const stopWatching = onLocationAccessChange(resume);
    const stopAsking = onReconnect(() => checkDiscarded().catch(console.warn));
    return () => {
      stopAsking();
      useDiscarded.setState([], true);
      appState.remove();
      stopWatching();
    };
  }, [memberId]);
}
