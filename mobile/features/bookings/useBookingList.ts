import { type BookingFilterQuery, bookingCalls } from '@lorrybook/domain/bookings/calls';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import { usePages } from '@/api/queries';
import type { PagedSource } from '@/components/kit';
import { fitsQuery, type QueuedBooking, useQueuedBookings } from './queued-bookings';

export type ListedBooking = Consignment | QueuedBooking;

/** The server's bookings, under those that still wait on this device. */
export function useBookingList(query: BookingFilterQuery): PagedSource<ListedBooking> {
  const pages = usePages(
    bookingCalls.list,
    { query },
    { keepPrevious: true, saved: !query.q }
  );
  const queued = useQueuedBookings(pages.dataUpdatedAt || undefined).filter(
    (booking) =>
      fitsQuery(booking, query) && !pages.items.some(({ id }) => id === booking.id)
  );
  return {
    ...pages,
    items: queued.length > 0 ? [...queued, ...pages.items] : pages.items,
  };
}
