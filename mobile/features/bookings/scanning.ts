import { Refusal } from '@lorrybook/domain/api/problem';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import { type LabelTarget, readLabel } from '@lorrybook/domain/bookings/tracking-link';
import { loadTrip } from '@/actions/trips';
import { read } from '@/api/client';
import { isOnline } from '@/api/connection';
import { Unreachable } from '@/api/errors';
import { primeCall } from '@/api/queries';
import { savedItems } from '@/api/saved-items';
import { unsentJobs } from '@/outbox/jobs';

function targetOf(text: string): LabelTarget {
  const target = readLabel(text);
  if (target) return target;
  throw new Refusal(
    422,
    'not_a_label',
    'That is not a label or a consignment number like PUN-26-123.'
  );
}

const isQueued = (target: LabelTarget): boolean =>
  'id' in target && unsentJobs().some(({ id }) => id === target.id);

async function fetchBooking(target: LabelTarget): Promise<Consignment> {
  if ('number' in target) {
    const { items } = await read(bookingCalls.list, { query: { q: target.number } });
    const booking = items.find(({ number }) => number === target.number);
    if (booking) return booking;
    throw new Refusal(404, 'not_found', `No booking has the number ${target.number}.`);
  }
  const input = { params: { id: target.id } };
  const booking = await read(bookingCalls.read, input).catch((error: unknown) => {
    if (!(error instanceof Refusal && error.status === 404)) throw error;
    throw new Refusal(
      404,
      'not_found',
      'This label is another company’s, or its booking has not been sent yet.'
    );
  });
  primeCall(bookingCalls.read, input, booking);
  return booking;
}

export function bookingFor(text: string): Promise<Consignment> {
  return fetchBooking(targetOf(text));
}

/** The id of the booking to open. Offline, it is looked for among what the device has saved. */
export async function bookingIdFor(text: string): Promise<string> {
  const target = targetOf(text);
  if (isOnline() && !isQueued(target)) return (await fetchBooking(target)).id;
  if ('id' in target) return target.id;
  const saved = savedItems<Consignment>(bookingCalls.list).find(
    ({ number }) => number === target.number
  );
  if (!saved) throw new Unreachable('offline');
  return saved.id;
}

export interface Loaded {
  booking: Consignment;
  /** Any one package loads its whole booking, so this is common and no fault. */
  wasAboard: boolean;
}

export async function loadOntoTrip(tripId: string, text: string): Promise<Loaded> {
  const booking = await bookingFor(text);
  const wasAboard = booking.tripId === tripId;
  if (!wasAboard) {
    await loadTrip(tripId, { consignmentIds: [booking.id] });
  }
  return { booking, wasAboard };
}
