import { MINUTE_MS } from '@lorrybook/domain/time';
import type { Journey, journeyCalls } from '@lorrybook/domain/tracking/journey';
import { newerOf } from '@lorrybook/domain/tracking/position';
import { useEffect } from 'react';
import { useCall } from '@/api/queries';
import { useIsShown, useShownPosition } from './useShownPosition';

type JourneyCall = (typeof journeyCalls)['ofTrip' | 'ofConsignment'];

/** A journey whose location moves with each ping. The rest is fetched again town by town. */
export function useJourney(call: JourneyCall, id: string): Journey | undefined {
  const refetchInterval = useIsShown() ? MINUTE_MS : undefined;
  const { data, refetch } = useCall(call, { params: { id } }, { refetchInterval });
  const live = useShownPosition(data?.tripId);
  const isOwn = live && live.at >= (data?.since ?? '');
  const location = newerOf(data?.location, isOwn ? live : null);

  const newCity = location?.city === data?.location?.city ? undefined : location?.city;
  useEffect(() => {
    if (newCity !== undefined) void refetch();
  }, [newCity, refetch]);
  return data && { ...data, location };
}
