import { idsOf } from '@lorrybook/domain/lists';
import type { Leg, Trip } from '@lorrybook/domain/trips/record';
import { wasOnTheRoad } from '@lorrybook/domain/trips/turns';
import { and, eq, gt, not, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { isAmong, isOneOf } from '../db/matching';
import { pods } from '../db/schema/deliveries';
import { formerDrivers, heldSteps, type TripRow, trips } from '../db/schema/trips';
import type { MemberWork } from '../db/work';
import { readPastTurns } from './drivers';

/** Trips that the member had on the road before another took over, or sent a held step for. */
export function leftHisMark({ tx, member }: MemberWork): SQL {
  const driven = tx
    .select({ id: formerDrivers.tripId })
    .from(formerDrivers)
    .innerJoin(trips, eq(trips.id, formerDrivers.tripId))
    .where(
      and(eq(formerDrivers.memberId, member.id), gt(formerDrivers.until, trips.startedAt))
    );
  const held = tx
    .select({ id: heldSteps.tripId })
    .from(heldSteps)
    .where(eq(heldSteps.memberId, member.id));
  return isAmong(trips.id, union(driven, held));
}

type PastTrip = Pick<
  Trip,
  'status' | 'startedAt' | 'endedAt' | 'endReason' | 'replacedAt'
>;

/** A trip as its replaced driver left it: what he did, and nothing of what came after. */
export async function asHeLeftIt(
  work: MemberWork,
  trip: TripRow,
  load: readonly Leg[]
): Promise<{ past: PastTrip; own: Leg[] }> {
  const turns = await readPastTurns(work, trip);
  const proofs = await work.tx
    .select({ id: pods.consignmentId })
    .from(pods)
    .where(
      and(
        isOneOf(pods.consignmentId, idsOf(load)),
        eq(pods.byMemberId, work.member.id),
        not(pods.held)
      )
    );
  const delivered = new Set(idsOf(proofs));
  const replacedAt = turns.at(-1)?.until ?? trip.createdAt;
  const startedAt = trip.startedAt && trip.startedAt < replacedAt ? trip.startedAt : null;
  return {
    past: {
      status: 'completed',
      startedAt,
      endedAt: replacedAt,
      endReason: '',
      replacedAt,
    },
    own: load.filter(
      ({ id, leftAt }) =>
        leftAt && (delivered.has(id) || wasOnTheRoad(trip, turns, leftAt))
    ),
  };
}
