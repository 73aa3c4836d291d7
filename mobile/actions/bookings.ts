import type { CallAnswer, CallBody } from '@lorrybook/domain/api/call';
import type { EditBody } from '@lorrybook/domain/api/edits';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import type { NewBooking } from '@lorrybook/domain/bookings/input';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { successionCalls } from '@lorrybook/domain/bookings/succession';
import type { Coded } from '@lorrybook/domain/messages/wording';
import type { Party } from '@lorrybook/domain/parties/calls';
import { serverNowIso } from '@/api/clock';
import { primeCall } from '@/api/queries';
import type { Named } from '@/features/bookings/form-values';
import type { Succeeding } from '@/features/bookings/successor';
import { currentOutbox, useOutbox } from '@/outbox/current';
import { isJobOf } from '@/outbox/job';
import { unsentJobs } from '@/outbox/jobs';
import { submitJob } from './queue';
import { REPEATABLE, write } from './write';

export function changeBookingStatus(
  id: string,
  body: CallBody<typeof bookingCalls.changeStatus>
): Promise<CallAnswer<typeof bookingCalls.changeStatus>> {
  return write(bookingCalls.changeStatus, { params: { id }, body });
}

export function saveEwayBill(
  id: string,
  body: EditBody<typeof bookingCalls.setEwayBill>
): Promise<CallAnswer<typeof bookingCalls.setEwayBill>> {
  return write(bookingCalls.setEwayBill, { params: { id }, body });
}

export function updateBooking(
  id: string,
  body: CallBody<typeof bookingCalls.update>
): Promise<ConsignmentDetail> {
  return write(bookingCalls.update, { params: { id }, body }).then(showBooking);
}

export const BOOKING_JOBS = {
  booking: ({ consignor, city }: { consignor?: string; city: string }) =>
    `Booking for ${consignor} to ${city}`,
};

function bookingLabel(
  { destCity }: { destCity: string },
  { consignor }: Named
): Coded<typeof BOOKING_JOBS> {
  return { code: 'booking', consignor: consignor?.name, city: destCity };
}

/** Books now, or queues the booking. It waits for any party that is queued. */
export async function submitBooking(
  body: NewBooking,
  named: Named
): Promise<ConsignmentDetail | undefined> {
  const at = firstSavedAt(body.id);
  const outcome = await submitJob({
    id: body.id,
    call: bookingCalls.create,
    input: { body: { ...body, at } },
    label: bookingLabel(body, named),
    line: 'bookings',
    needs: [body.consignorId, body.consigneeId, body.payerId].flatMap((id) => id ?? []),
    fix: { screen: 'BookingForm', params: { queuedId: body.id } },
    display: { ...named, savedAt: at ?? serverNowIso() },
  });
  return outcome.sent ? showBooking(outcome.answer) : undefined;
}

/** A queued booking shows and prints its parties from its own copy of them. */
export async function renameInQueuedBookings(party: Party): Promise<void> {
  const outbox = await currentOutbox();
  for (const job of unsentJobs()) {
    if (!isJobOf(job, bookingCalls.create) || !job.needs.includes(party.id)) continue;
    const display = { ...(job.display as Named) };
    for (const role of ['consignor', 'consignee', 'payer'] as const)
      if (display[role]?.id === party.id) display[role] = party;
    await outbox.relabelJob(job.id, {
      display,
      label: bookingLabel(job.input.body, display),
    });
  }
}

/** A booking that is saved again keeps its time, or the server would take it for another. */
function firstSavedAt(id: string): string | undefined {
  const job = useOutbox.getState().jobs.find((each) => each.id === id);
  return job && isJobOf(job, bookingCalls.create) ? job.input.body.at : serverNowIso();
}

function showBooking(booking: ConsignmentDetail): ConsignmentDetail {
  primeCall(bookingCalls.read, { params: { id: booking.id } }, booking);
  return booking;
}

/** Needs the server, since it changes the first booking too. */
export function bookSuccessor(
  { first, kind, reason }: Succeeding,
  booking: NewBooking
): Promise<ConsignmentDetail> {
  const input = { params: { id: first.id }, body: { ...booking, reason } };
  return write(successionCalls[kind], input, REPEATABLE).then(showBooking);
}
