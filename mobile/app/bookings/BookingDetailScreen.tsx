import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import type { ReactNode } from 'react';
import { useCall } from '@/api/queries';
import { PendingBooking } from '@/components/bookings/detail/PendingBooking';
import { StoredBooking } from '@/components/bookings/detail/StoredBooking';
import { Screen, Unavailable } from '@/components/kit';
import { useQueuedBooking } from '@/features/bookings/queued-bookings';

export function BookingDetailScreen({ id }: { id: string }): ReactNode {
  const queued = useQueuedBooking(id);
  const unsent = queued !== undefined && queued.job.state !== 'sent';
  const query = useCall(bookingCalls.read, { params: { id } }, { enabled: !unsent });
  if (query.data && !unsent)
    return <StoredBooking booking={query.data} onRefresh={query.refetch} />;
  // One that was just sent stays on the screen while its number is fetched.
  if (queued && (unsent || !query.error)) return <PendingBooking booking={queued} />;
  return (
    <Screen title="Booking">
      <Unavailable query={query} />
    </Screen>
  );
}
