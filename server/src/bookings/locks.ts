import { found, notFound } from '@lorrybook/domain/api/problem';
import { isOneOf } from '../db/matching';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import type { Work } from '../db/work';

/** Locks in id order, so that two clerks who take the same goods queue and never deadlock. */
export async function lockConsignments(
  { tx }: Work,
  ids: readonly string[]
): Promise<ConsignmentRow[]> {
  const rows = await tx
    .select()
    .from(consignments)
    .where(isOneOf(consignments.id, ids))
    .orderBy(consignments.id)
    .for('no key update');
  if (rows.length < new Set(ids).size) throw notFound('Consignment');
  return rows;
}

export async function lockConsignment(work: Work, id: string): Promise<ConsignmentRow> {
  return found((await lockConsignments(work, [id]))[0], 'Consignment');
}
