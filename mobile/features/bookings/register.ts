import { type BookingFilterQuery, bookingCalls } from '@lorrybook/domain/bookings/calls';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import { read } from '@/api/client';

const PAGE_ROWS = 500;

/** Everything that the list gives for these filters, oldest first. */
export async function fetchRegister(filter: BookingFilterQuery): Promise<Consignment[]> {
  const bookings: Consignment[] = [];
  let cursor: string | undefined;
  do {
    const page = await read(bookingCalls.list, {
      query: { ...filter, cursor, limit: PAGE_ROWS },
    });
    bookings.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return bookings.reverse();
}
