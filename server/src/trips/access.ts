import { brokenRule, found, notFound } from '@lorrybook/domain/api/problem';
import type { Member } from '@lorrybook/domain/company/members';
import { isStaff } from '@lorrybook/domain/company/roles';
import { faultText } from '@lorrybook/domain/language/translate';
import { drives } from '@lorrybook/domain/trips/record';
import { and, arrayContains, desc, eq, or, type SQL, sql } from 'drizzle-orm';
import { legs } from '../db/schema/deliveries';
import { type TripRow, trips } from '../db/schema/trips';
import type { MemberWork, Work } from '../db/work';

/** `drives`, as a condition on `trips`. */
export function isTripOf({ id, linkTripId }: Member): SQL {
  return linkTripId
    ? sql`(${eq(trips.id, linkTripId)} and ${eq(trips.linkMemberId, id)})`
    : eq(trips.driverMemberId, id);
}

/** Staff reach every trip. A driver reaches those that are or once were theirs. */
export function withinReach({ member }: MemberWork): SQL | undefined {
  if (isStaff(member.role)) return undefined;
  return or(isTripOf(member), arrayContains(trips.formerDriverIds, [member.id]));
}

/** Lock a trip before its consignments, never after. */
export async function lockTrip(work: MemberWork, id: string): Promise<TripRow> {
  const [trip] = await work.tx
    .select()
    .from(trips)
    .where(and(eq(trips.id, id), withinReach(work)))
    .for('no key update');
  return found(trip, 'Trip');
}

/** Takes no lock, so it may follow a lock on goods. */
export async function readTripRow({ tx }: Work, id: string): Promise<TripRow> {
  const [trip] = await tx.select().from(trips).where(eq(trips.id, id));
  return found(trip, 'Trip');
}

/** A driver whose trip has been given to someone else. */
export function isReplaced(
  { member }: MemberWork,
  trip: Pick<TripRow, 'driverMemberId' | 'linkMemberId'>
): boolean {
  return !isStaff(member.role) && !drives(member, trip);
}

export interface StepWork extends MemberWork {
  /** Staff have accepted this step of the member's, so it counts whoever has the trip. */
  isAccepted?: boolean;
}

/** What a replaced driver does to a trip that another now runs is only reported. */
export function isOnlyReported(work: StepWork, trip: TripRow): boolean {
  return isReplaced(work, trip) && !work.isAccepted;
}

/** Its driver, now or earlier: someone who may have acted on the road with no signal. */
export function hasDriven({ member }: MemberWork, trip: TripRow): boolean {
  return drives(member, trip) || trip.formerDriverIds.includes(member.id);
}

/**
 * The trip through which this member handles a consignment: the one that has it now, or else
 * the last that had it. To a driver, goods that were on no trip of theirs do not exist.
 */
export async function handlingTrip(
  work: MemberWork,
  consignmentId: string
): Promise<TripRow | undefined> {
  const [row] = await work.tx
    .select({ trip: trips })
    .from(legs)
    .innerJoin(trips, eq(trips.id, legs.tripId))
    .where(and(eq(legs.consignmentId, consignmentId), withinReach(work)))
    .orderBy(sql`${legs.outcome} is not null`, desc(legs.ordinal))
    .limit(1);
  if (!row && !isStaff(work.member.role)) throw notFound('Consignment');
  return row?.trip;
}

export function assertOpen(trip: TripRow): void {
  if (trip.status !== 'completed') return;
  throw brokenRule('trip_ended', faultText('The trip of {vehicleNo} has ended.', trip));
}

/** A step on the road needs a running trip, unless the office changed it behind its driver. */
export function assertOnRoad(work: MemberWork, trip: TripRow): void {
  if (trip.status === 'running' || isOnlyReported(work, trip)) return;
  if (trip.status === 'planned') {
    throw brokenRule(
      'trip_not_started',
      faultText('{vehicleNo} has not left yet.', trip)
    );
  }
  const endedByOffice = trip.startedAt !== null && trip.endedBy !== work.member.id;
  if (!endedByOffice || !hasDriven(work, trip)) assertOpen(trip);
}
