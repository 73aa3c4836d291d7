import { Refusal } from '@lorrybook/domain/api/problem';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { readConsignmentNumber } from '@lorrybook/domain/bookings/number';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import {
  hasReference,
  MAX_REFERENCE_LENGTH,
} from '@lorrybook/domain/bookings/references';
import { readLabel } from '@lorrybook/domain/bookings/tracking-link';
import { uniqueBy } from '@lorrybook/domain/lists';
import { loadTrip } from '@/actions/trips';
import { read } from '@/api/client';
import { isOnline } from '@/api/connection';
import { Unreachable } from '@/api/errors';
import { primeCall } from '@/api/queries';
import { savedItems } from '@/api/saved-items';
import { chooseAction } from '@/components/kit';
import { unsentJobs } from '@/outbox/jobs';

const MOST_OFFERED = 6;

/** A part of a number, a mark or a party's invoice can fit several bookings. The user says which. */
async function theOneOf(found: Consignment[], text: string): Promise<Consignment> {
  const [first] = found;
  const named = readConsignmentNumber(text) ?? text.trim();
  if (!first)
    throw new Refusal(404, 'not_found', `No booking has the number or mark ${named}.`);
  if (found.length === 1) return first;
  const offered = found.slice(0, MOST_OFFERED);
  const choice = await chooseAction({
    title: `Several bookings fit ${named}`,
    ...(found.length > MOST_OFFERED && {
      message: 'These are the newest. For another, type more of its number.',
    }),
    actions: offered.map(({ number, consigneeName, destCity }) => ({
      label: `${number} · ${consigneeName}, ${destCity}`,
    })),
  });
  const chosen = offered[choice ?? -1];
  if (!chosen)
    throw new Refusal(
      422,
      'several_found',
      `Several bookings fit ${named}, and none was chosen.`
    );
  return chosen;
}

/** The booking's id, if the text is a label's code. */
function idIn(text: string): string | undefined {
  const target = readLabel(text);
  return target && 'id' in target ? target.id : undefined;
}

/** From a label, or from any number or mark that a search takes. */
export async function bookingFor(text: string): Promise<Consignment> {
  const id = idIn(text);
  if (!id) {
    const query = {
      reference: text.slice(0, MAX_REFERENCE_LENGTH),
      limit: MOST_OFFERED + 1,
    };
    return theOneOf((await read(bookingCalls.list, { query })).items, query.reference);
  }
  const input = { params: { id } };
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

/** The id of the booking to open. Offline, it is looked for among what the device has saved. */
export async function bookingIdFor(text: string): Promise<string> {
  const id = idIn(text);
  const isQueued = unsentJobs().some((job) => job.id === id);
  if (isOnline() && !isQueued) return (await bookingFor(text)).id;
  if (id) return id;
  const saved = savedItems<Consignment>(bookingCalls.list).filter((booking) =>
    hasReference(booking, text)
  );
  if (saved.length === 0) throw new Unreachable('offline');
  return (
    await theOneOf(
      uniqueBy(saved, (booking) => booking.id),
      text
    )
  ).id;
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
