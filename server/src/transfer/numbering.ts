import { found, Refusal } from '@lorrybook/domain/api/problem';
import { consignmentNumber } from '@lorrybook/domain/bookings/number';
import { indianDay } from '@lorrybook/domain/time';
import type { Numbering } from '@lorrybook/domain/transfer/calls';
import { and, eq, lt } from 'drizzle-orm';
import { branches } from '../db/schema/company';
import type { Work } from '../db/work';

export async function readNextNumber(work: Work, branchId: string): Promise<Numbering> {
  const [branch] = await work.tx.select().from(branches).where(eq(branches.id, branchId));
  const { code, lastSequence } = found(branch, 'Branch');
  const sequence = lastSequence + 1;
  return { sequence, number: consignmentNumber(code, indianDay(work.now), sequence) };
}

/** Upwards only, since a number is never used twice. */
export async function raiseNextNumber(
  work: Work,
  branchId: string,
  sequence: number
): Promise<Numbering> {
  await work.tx
    .update(branches)
    .set({ lastSequence: sequence - 1 })
    .where(and(eq(branches.id, branchId), lt(branches.lastSequence, sequence)));
  const next = await readNextNumber(work, branchId);
  if (next.sequence > sequence) {
    const message = `Numbers only go up. Enter ${next.sequence} or more`;
    const errors = [{ path: 'sequence', message }];
    throw new Refusal(409, 'number_too_low', `${message}.`, { errors });
  }
  work.announce({ topic: 'branch', id: branchId });
  return next;
}
