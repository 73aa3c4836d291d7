import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import { type Pod, podCalls } from '@lorrybook/domain/pods/calls';
import { canTravel, MAX_TRIP_CONSIGNMENTS } from '@lorrybook/domain/trips/load';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { send } from './client';
import { download } from './download';
import type { CallKey } from './query-client';

export function downloadPod(pod: Pick<Pod, 'id'>, number: string): Promise<void> {
  return download(
    podCalls.file,
    { params: { id: pod.id, part: 'pdf' } },
    { name: `POD-${number}.pdf`, mimeType: 'application/pdf' }
  );
}

async function readWholeLoad(tripId: string): Promise<Consignment[]> {
  const query = { tripId, limit: MAX_TRIP_CONSIGNMENTS };
  return (await send(bookingCalls.list, { query })).items.filter(canTravel).reverse();
}

/** What a new trip starts with: the named consignments, or else all that can leave `fromTripId`. */
export function useFirstLoad(
  ids: readonly string[],
  fromTripId?: string
): UseQueryResult<Consignment[]> {
  return useQuery({
    queryKey: ['/trips/new', 'one', { query: { ids, fromTripId } }] satisfies CallKey,
    queryFn: () =>
      ids.length === 0 && fromTripId
        ? readWholeLoad(fromTripId)
        : Promise.all(ids.map((id) => send(bookingCalls.read, { params: { id } }))),
    meta: { saved: false, staleOn: ['consignment', 'trip'] },
    gcTime: 0,
  });
}
