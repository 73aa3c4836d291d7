import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { endLinkIfAllSent, holdsNothing } from '@/actions/driver-links';
import { useMe } from '@/api/session';
import { useTracking } from '@/features/sync/tracking';
import { useOutbox } from '@/outbox/current';

/**
 * Ends a hired driver's link once the server has his trip as over, and all that he recorded.
 * It waits for him to be on the trip's own screen, so that no open form is lost.
 */
export function useLinkEnding(tripId: string, isOver: boolean): void {
  const isHis = useMe().member.linkTripId === tripId;
  const isFocused = useIsFocused();
  const isTracking = useTracking(({ trip }) => Boolean(trip));
  const isDue = isHis && isOver && isFocused && !isTracking;
  const looksDone = useOutbox((state) => isDue && holdsNothing(state));
  useEffect(() => {
    if (looksDone) endLinkIfAllSent().catch(console.warn);
  }, [looksDone]);
}
