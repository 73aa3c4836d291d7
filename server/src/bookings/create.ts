import { found } from '@lorrybook/domain/api/problem';
import type { NewBooking } from '@lorrybook/domain/bookings/input';
import { consignmentNumber } from '@lorrybook/domain/bookings/number';
import { indianDay } from '@lorrybook/domain/time';
import { eq, sql } from 'drizzle-orm';
import { consignments, packageLines } from '../db/schema/bookings';
import { branches } from '../db/schema/company';
import type { MemberWork, Work } from '../db/work';
import { takeAdvance } from '../invoices/booking-hooks';
import { notify } from '../notifications/notify';
import { addEvents } from './moves';
import { bookedColumns, packageRows, readReferences } from './prepare';

interface Numbered {
  number: string;
  sequence: number;
}

/** Each branch's row stays locked until the commit, so its numbers have no gap or twin. */
async function takeNumbers(
  work: Work,
  bookings: readonly NewBooking[]
): Promise<Map<string, Numbered>> {
  const numbers = new Map<string, Numbered>();
  const today = indianDay(work.now);
  for (const branchId of [
    ...new Set(bookings.map((each) => each.originBranchId)),
  ].sort()) {
    const own = bookings.filter((each) => each.originBranchId === branchId);
    const [branch] = await work.tx
      .update(branches)
      .set({ lastSequence: sql`${branches.lastSequence} + ${own.length}` })
      .where(eq(branches.id, branchId))
      .returning({ code: branches.code, lastSequence: branches.lastSequence });
    const { code, lastSequence } = found(branch, 'Branch');
    own.forEach(({ id }, index) => {
      const sequence = lastSequence - own.length + 1 + index;
      numbers.set(id, { sequence, number: consignmentNumber(code, today, sequence) });
    });
  }
  return numbers;
}

type NewRow = typeof consignments.$inferInsert;

/** Books up to a few hundred consignments in a fixed number of statements, and tells nobody. */
export async function addBookings(
  work: MemberWork,
  bookings: readonly NewBooking[]
): Promise<NewRow[]> {
  const known = await readReferences(work, bookings);
  const checked = bookings.map(({ id, advance: _, ...booking }) => ({
    id,
    ...bookedColumns(booking, known),
  }));
  const numbers = await takeNumbers(work, bookings);
  const rows = checked.map((columns) => ({
    ...columns,
    ...(numbers.get(columns.id) as Numbered),
    status: 'booked' as const,
    createdBy: work.member.id,
    createdAt: work.now,
    updatedAt: work.now,
  }));
  await work.tx.insert(consignments).values(rows);
  const lines = bookings.flatMap((booking) => packageRows(booking.id, booking));
  if (lines.length > 0) await work.tx.insert(packageLines).values(lines);
  await addEvents(work, 'move', rows, {});
  for (const { id, advance } of bookings)
    if (advance) await takeAdvance(work, id, advance);
  return rows;
}

export async function book(work: MemberWork, booking: NewBooking): Promise<void> {
  const [row] = await addBookings(work, [booking]);
  await notify(work, {
    event: 'booking_created',
    title: `New booking ${row?.number}`,
    body: `To ${booking.destCity}, booked by ${work.member.name}.`,
    subject: 'consignment',
    subjectId: booking.id,
  });
}
