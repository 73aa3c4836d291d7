import type { TripPosition } from '@lorrybook/domain/tracking/position';
import { useContext } from 'react';
import { useLivePosition } from '@/api/live';
import { WatchingContext } from '@/api/watching';

/** Whether this screen is the one in front. Those behind stay mounted, and should rest. */
export function useIsShown(): boolean {
  return useContext(WatchingContext);
}

/** A trip's live position, asked for only while the screen that draws it is in front. */
export function useShownPosition(tripId: string | null | undefined): TripPosition | null {
  return useLivePosition(useIsShown() ? tripId : null);
}
