import { invalidField } from '@lorrybook/domain/api/problem';
import type { Status } from '@lorrybook/domain/bookings/status';
import { idsOf } from '@lorrybook/domain/lists';
import {
  type Bound,
  dateStep,
  describeBound,
  handOverBound,
  pickupBound,
  stepBounds,
} from '@lorrybook/domain/timeline';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import { isOneOf } from '../db/matching';
import { type ConsignmentRow, statusEvents } from '../db/schema/bookings';
import type { MemberWork, Work } from '../db/work';
import { sourceOf } from './events';

export type DatedGoods = Pick<ConsignmentRow, 'id' | 'pickupDate'>;

/** Booking and assigning are left out: they are paperwork, which may be entered after the fact. */
const ON_THE_WAY: Status[] = ['in_transit', 'handed_to_partner', 'arrived'];

function movesOf(rows: readonly { id: string }[]): SQL | undefined {
  return and(
    isOneOf(statusEvents.consignmentId, idsOf(rows)),
    eq(statusEvents.kind, 'move')
  );
}

/** What the goods' next step cannot precede. `counts` narrows the moves that bind it. */
export async function boundsOfGoods(
  { tx }: Work,
  rows: readonly DatedGoods[],
  counts?: SQL
): Promise<Bound[]> {
  const { consignmentId, status, at, enteredAt } = statusEvents;
  const moves = await tx
    .select({ consignmentId, status, at, enteredAt })
    .from(statusEvents)
    .where(and(movesOf(rows), inArray(status, ON_THE_WAY), counts));
  return rows.flatMap(({ id, pickupDate }) => [
    pickupBound(pickupDate),
    ...moves
      .filter((move) => move.consignmentId === id)
      .flatMap((move) =>
        move.status === 'handed_to_partner'
          ? handOverBound(move, pickupDate)
          : stepBounds([move.at])
      ),
  ]);
}

/** The time of a step from a form, where one that cannot be true is refused. */
export function dateTypedStep(
  { now }: Work,
  claimedAt: string | undefined,
  bounds: readonly Bound[]
): string {
  const { at, fault } = dateStep(claimedAt, now, bounds);
  if (fault) throw invalidField('at', `That is ${describeBound(fault.bound)}`);
  return at;
}

/** The moves that led up to a step had happened by then, however late they were entered. */
export async function drawBackMoves(
  { tx, now }: Work,
  rows: readonly { id: string }[],
  at: string
): Promise<void> {
  if (at >= now) return;
  await tx
    .update(statusEvents)
    .set({ at })
    .where(and(movesOf(rows), gt(statusEvents.at, at)));
}

/** Gives events that the office entered in a driver's stead to that driver, with his time. */
export async function retakeEvents(
  work: MemberWork,
  rows: readonly { id: string }[],
  which: SQL | undefined,
  at: string
): Promise<void> {
  const retaken = await work.tx
    .update(statusEvents)
    .set({ at, source: sourceOf(work), byName: work.member.name })
    .where(
      and(
        isOneOf(statusEvents.consignmentId, idsOf(rows)),
        eq(statusEvents.source, 'staff'),
        which
      )
    )
    .returning({ id: statusEvents.consignmentId });
  if (retaken.length === 0) return;
  const earlier = inArray(statusEvents.status, ['booked', 'assigned']);
  await work.tx
    .update(statusEvents)
    .set({ at })
    .where(and(movesOf(retaken), earlier, gt(statusEvents.at, at)));
  for (const { id } of retaken) work.announce({ topic: 'consignment', id });
}
