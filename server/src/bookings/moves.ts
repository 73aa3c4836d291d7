import { assertCanMove, type Status } from '@lorrybook/domain/bookings/status';
import { isOneOf } from '../db/matching';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import type { Work } from '../db/work';
import { drawBackMoves } from '../timeline/dating';
import { addEvents, type EventDetails, happenedAt } from '../timeline/events';

/** The only way that a status changes. The rows must be locked; they come back as changed. */
export async function moveConsignments(
  work: Work,
  rows: readonly ConsignmentRow[],
  status: Status,
  details: EventDetails = {},
  alsoSet: Partial<ConsignmentRow> = {}
): Promise<ConsignmentRow[]> {
  if (rows.length === 0) return [];
  for (const row of rows) assertCanMove(row, status);
  const ids = rows.map(({ id }) => id);
  const at = happenedAt(work, details.at);
  const changes = {
    status,
    updatedAt: work.now,
    ...(status === 'in_transit' && { loadedAt: at }),
    ...(status === 'delivered' && { deliveredAt: at }),
    ...alsoSet,
  };
  await work.tx.update(consignments).set(changes).where(isOneOf(consignments.id, ids));
  const moved = rows.map((row) => ({ ...row, ...changes }));
  await drawBackMoves(work, moved, at);
  await addEvents(work, 'move', moved, details);
  return moved;
}
