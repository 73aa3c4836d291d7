import { isStaff } from '@lorrybook/domain/company/roles';
import type { Alert } from '@lorrybook/domain/messages/alerts';
import type { HeldStep, HeldStepKind } from '@lorrybook/domain/trips/held-steps';
import { type Leg, wasCalledOff } from '@lorrybook/domain/trips/record';
import { couldHaveLeft, wasOnTheRoad } from '@lorrybook/domain/trips/turns';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isOneOf } from '../db/matching';
import { members } from '../db/schema/company';
import { legs } from '../db/schema/deliveries';
import { heldSteps, type TripRow } from '../db/schema/trips';
import type { MemberWork, Work } from '../db/work';
import { notify } from '../notifications/notify';
import { happenedAt } from '../timeline/events';
import { isReplaced, lockTrip, type StepWork } from './access';
import { announceTrip } from './alerts';
import { readPastTurns } from './drivers';

/** What any step may carry. */
export interface SentStep {
  id: string;
  at?: string | undefined;
  consignmentId?: string;
  consignmentIds?: string[] | undefined;
  reason?: string | undefined;
  city?: string | null | undefined;
  receiverName?: string;
  collectedPaise?: number;
}

function goodsIn({ consignmentId, consignmentIds = [] }: SentStep): string[] {
  return consignmentId ? [consignmentId] : consignmentIds;
}

const other = alias(legs, 'other');

/** Some of the goods were taken off this trip and had left on another by then, or instead. */
async function hadGoneOn(
  { tx }: Work,
  trip: TripRow,
  ids: string[],
  at: string
): Promise<boolean> {
  const gone = await tx
    .select({ id: legs.consignmentId })
    .from(legs)
    .innerJoin(other, eq(other.consignmentId, legs.consignmentId))
    .where(
      and(
        eq(legs.tripId, trip.id),
        isOneOf(legs.consignmentId, ids),
        sql`${legs.outcome} <> 'delivered' and ${other.loadedAt} is not null`,
        sql`(${other.ordinal} > ${legs.ordinal} or coalesce(${other.outcome} = 'delivered', true))`,
        sql`(${legs.loadedAt} is null or ${other.loadedAt} <= ${at}::timestamptz)`
      )
    )
    .limit(1);
  return gone.length > 0;
}

/** A driver's step from a time when the trip, or the goods, were not his. */
export async function isOutOfTurn(
  work: StepWork,
  trip: TripRow,
  kind: HeldStepKind,
  step: SentStep
): Promise<boolean> {
  if (isStaff(work.member.role) || work.isAccepted) return false;
  const at = happenedAt(work, step.at);
  const hasLostTrip = isReplaced(work, trip) || wasCalledOff(trip);
  if (hasLostTrip) {
    const turns = await readPastTurns(work, trip);
    const wasHis =
      kind === 'start' ? couldHaveLeft(turns, at) : wasOnTheRoad(trip, turns, at);
    if (!wasHis) return true;
  }
  const claimsGoods = kind === 'pod' || (kind === 'start' && hasLostTrip);
  return claimsGoods && hadGoneOn(work, trip, goodsIn(step), at);
}

/** Staff are told of a trip's first waiting step, since a phone sends a whole day's at once. */
export async function holdStep(
  work: MemberWork,
  trip: TripRow,
  kind: HeldStepKind,
  step: SentStep,
  alert: Alert = { code: 'step_held', by: work.member.name }
): Promise<void> {
  const { tx, member, now } = work;
  const at = happenedAt(work, step.at);
  const waiting = and(eq(heldSteps.tripId, trip.id), isNull(heldSteps.verdict));
  const isFirst = (await tx.$count(heldSteps, waiting)) === 0;
  await tx.insert(heldSteps).values({
    ...{ id: step.id, tripId: trip.id, memberId: member.id, kind },
    ...{ step: { ...step, at }, at, enteredAt: now },
  });
  announceTrip(work, { id: trip.id, driverMemberId: member.id });
  if (!isFirst) return;
  await notify(work, {
    event: 'needs_attention',
    coded: {
      code: 'alert',
      about: trip.vehicleNo,
      alert,
    },
    subject: 'trip',
    subjectId: trip.id,
  });
}

/** True if the step now waits for staff, and is not to be taken. */
export async function holdIfOutOfTurn(
  work: StepWork,
  tripId: string,
  kind: HeldStepKind,
  step: SentStep
): Promise<boolean> {
  if (isStaff(work.member.role)) return false;
  const trip = await lockTrip(work, tripId);
  const isHeld = await isOutOfTurn(work, trip, kind, step);
  if (isHeld) await holdStep(work, trip, kind, step);
  return isHeld;
}

/** In the order in which they happened. A driver gets his own. */
export async function readHeldSteps(
  { tx, member }: MemberWork,
  tripId: string,
  load: readonly Leg[]
): Promise<HeldStep[]> {
  const rows = await tx
    .select({ ...getTableColumns(heldSteps), byName: members.name })
    .from(heldSteps)
    .innerJoin(members, eq(members.id, heldSteps.memberId))
    .where(
      and(
        eq(heldSteps.tripId, tripId),
        isStaff(member.role) ? undefined : eq(heldSteps.memberId, member.id)
      )
    )
    .orderBy(heldSteps.at, heldSteps.ordinal);
  return rows.map((row) => {
    const step = row.step as SentStep;
    const named = new Set(goodsIn(step));
    return {
      ...row,
      numbers: load.filter(({ id }) => named.has(id)).map(({ number }) => number),
      detail: step.reason ?? step.city ?? step.receiverName ?? '',
      collectedPaise: step.collectedPaise ?? 0,
    };
  });
}
