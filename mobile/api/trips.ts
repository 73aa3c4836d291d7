import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import { type Pod, podCalls } from '@lorrybook/domain/pods/calls';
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

export function useConsignments(ids: readonly string[]): UseQueryResult<Consignment[]> {
  return useQuery({
    queryKey: ['/trips/new', 'one', { query: { ids } }] satisfies CallKey,
    queryFn: () =>
      Promise.all(ids.map((id) => send(bookingCalls.read, { params: { id } }))),
    meta: { saved: false, staleOn: ['consignment', 'trip'] },
    gcTime: 0,
  });
}
