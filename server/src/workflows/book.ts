import type { NewBooking } from '@lorrybook/domain/bookings/input';
import { originOf } from '@lorrybook/domain/bookings/place';
import { bookingBound, dateStep } from '@lorrybook/domain/timeline';
import { issueReceipts } from '../bookings/lorry-receipts';
import { type Numbered, takeNumbers } from '../bookings/numbers';
import { placeGoods } from '../bookings/place';
import {
  bookedColumns,
  learnPayerKinds,
  packageRows,
  readReferences,
} from '../bookings/prepare';
import { consignments, packageLines } from '../db/schema/bookings';
import type { MemberWork } from '../db/work';
import { takeAdvance, tellOfReceipt } from '../invoices/receipts';
import { notify } from '../notifications/notify';
import { readParty } from '../parties/queries';
import { withSavedParties } from '../parties/twins';
import { addEvents } from '../timeline/events';
import { flagMisdating } from '../trips/timing';

type NewRow = typeof consignments.$inferInsert;

/** Books up to a few hundred consignments in a fixed number of statements, and tells nobody. */
export async function addBookings(
  work: MemberWork,
  bookings: readonly (NewBooking & { paperNumber?: string | null })[],
  at: string = work.now
): Promise<NewRow[]> {
  await learnPayerKinds(work, bookings);
  const known = await readReferences(work, bookings);
  const checked = bookings.map(({ id, advance, paperNumber, ...booking }) => ({
    id,
    receivedPaise: advance?.amountPaise ?? 0,
    paperNumber,
    ...bookedColumns(booking, known),
  }));
  const numbers = await takeNumbers(work, bookings, at);
  const rows = checked.map(({ receivedPaise: _, ...columns }) => ({
    ...columns,
    ...(numbers.get(columns.id) as Numbered),
    status: 'booked' as const,
    createdBy: work.member.id,
    createdAt: at,
    updatedAt: work.now,
  }));
  await work.tx.insert(consignments).values(rows);
  const lines = bookings.flatMap((booking) => packageRows(booking.id, booking));
  if (lines.length > 0) await work.tx.insert(packageLines).values(lines);
  await issueReceipts(work, checked, known);
  await addEvents(work, 'move', rows, { at });
  await placeGoods(work, rows, originOf, at);
  for (const { id, advance } of bookings)
    if (advance) await takeAdvance(work, id, { ...advance, at });
  return rows;
}

export async function book(
  work: MemberWork,
  { at: claimedAt, ...sent }: NewBooking
): Promise<void> {
  const { booking, aliases } = await withSavedParties(work, sent);
  const bound = bookingBound(booking.pickupDate, work.now);
  const { at, fault } = dateStep(claimedAt, work.now, [bound]);
  const [row] = (await addBookings(work, [booking], at)) as [NewRow];
  await flagMisdating(work, undefined, [row], fault);
  for (const { typedAs, partyId } of aliases) {
    const { name } = await readParty(work, partyId);
    await addEvents(work, 'note', [row], {
      note: { code: 'party_matched', typedAs, name },
    });
  }
  await notify(work, {
    event: 'booking_created',
    coded: {
      code: 'booked',
      number: row.number,
      city: booking.destCity,
      by: work.member.name,
    },
    subject: 'consignment',
    subjectId: booking.id,
  });
  if (row && booking.advance) await tellOfReceipt(work, row, booking.advance);
}
