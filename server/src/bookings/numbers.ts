import { found } from '@lorrybook/domain/api/problem';
import type { NewBooking } from '@lorrybook/domain/bookings/input';
import { consignmentNumber } from '@lorrybook/domain/bookings/number';
import { indianDay } from '@lorrybook/domain/time';
import { eq, sql } from 'drizzle-orm';
import { branches } from '../db/schema/company';
import type { Work } from '../db/work';

export interface Numbered {
  number: string;
  sequence: number;
}

/** Each branch's row stays locked until the commit, so its numbers have no gap or twin. */
export async function takeNumbers(
  work: Work,
  bookings: readonly NewBooking[],
  at: string
): Promise<Map<string, Numbered>> {
  const numbers = new Map<string, Numbered>();
  const day = indianDay(at);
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
      numbers.set(id, { sequence, number: consignmentNumber(code, day, sequence) });
    });
  }
  return numbers;
}
