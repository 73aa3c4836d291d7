import type { Page } from '@lorrybook/domain/api/paging';
import { found, notFound } from '@lorrybook/domain/api/problem';
import { isStaff } from '@lorrybook/domain/company/roles';
import type { LadenTrip } from '@lorrybook/domain/trips/challan';
import type { TripQuery } from '@lorrybook/domain/trips/input';
import { splitLegs, type Trip, type TripDetail } from '@lorrybook/domain/trips/record';
import { summariseLegs } from '@lorrybook/domain/trips/summary';
import {
  and,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  isNull,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { keyset } from '../db/paging';
import { members } from '../db/schema/company';
import { heldSteps, tripAlerts, trips } from '../db/schema/trips';
import type { MemberWork, Work } from '../db/work';
import { isReplaced, isTripOf, withinReach } from './access';
import { readAlerts } from './alerts';
import { readFormerDrivers } from './drivers';
import { readHeldSteps } from './held-steps';
import { readLegs, summariseTrips } from './leg-queries';
import { ALERT_IS_OPEN } from './open-alerts';
import { NO_PAPERS, readPapers } from './papers';
import { asHeLeftIt, leftHisMark } from './past-trip';
import { tripMatches } from './search';

function selectTrips({ tx }: Work, where: SQL | undefined) {
  return tx
    .select({
      ...getTableColumns(trips),
      driverName: members.name,
      driverPhone: members.phone,
      needsAttention: sql<boolean>`exists (select from ${tripAlerts} where ${tripAlerts.tripId} = ${trips.id} and ${ALERT_IS_OPEN})
        or exists (select from ${heldSteps} where ${heldSteps.tripId} = ${trips.id} and ${heldSteps.verdict} is null)`,
    })
    .from(trips)
    .innerJoin(members, eq(members.id, trips.driverMemberId))
    .where(where);
}

export async function readCrew(
  work: Work,
  id: string
): Promise<{ vehicleNo: string; driver: string }> {
  const [row] = await selectTrips(work, eq(trips.id, id));
  const { vehicleNo, hiredDriverName, driverName } = found(row, 'Trip');
  return { vehicleNo, driver: hiredDriverName ?? driverName };
}

export async function listTrips(work: MemberWork, query: TripQuery): Promise<Page<Trip>> {
  const { tx, member } = work;
  const staff = isStaff(member.role);
  const keys = keyset(query, { ordinal: trips.ordinal }, 'desc');
  const alerted = union(
    tx.select({ id: tripAlerts.tripId }).from(tripAlerts).where(ALERT_IS_OPEN),
    tx.select({ id: heldSteps.tripId }).from(heldSteps).where(isNull(heldSteps.verdict))
  );
  const wantsOpen = query.open || (query.status ?? 'completed') !== 'completed';
  const filter = and(
    keys.after,
    staff ? undefined : or(isTripOf(member), wantsOpen ? undefined : leftHisMark(work)),
    query.driverMemberId ? eq(trips.driverMemberId, query.driverMemberId) : undefined,
    query.vehicleNo ? eq(trips.vehicleNo, query.vehicleNo) : undefined,
    query.status && eq(trips.status, query.status),
    query.hired && (query.hired === 'true' ? isNotNull : isNull)(trips.hiredDriverName),
    query.open && inArray(trips.status, ['planned', 'running']),
    query.needsAttention && inArray(trips.id, alerted),
    query.q ? await tripMatches(work, query.q) : undefined
  );
  const { items, nextCursor } = keys.page(
    await selectTrips(work, filter)
      .orderBy(...keys.order)
      .limit(keys.limit)
  );
  const summaries = await summariseTrips(work, items);
  const listed: Trip[] = [];
  for (const trip of items) {
    listed.push(
      isReplaced(work, trip)
        ? await tripAnswer(work, trip.id)
        : {
            ...trip,
            ...(summaries.get(trip.id) ?? summariseLegs([])),
            needsAttention: staff && trip.needsAttention,
          }
    );
  }
  return { items: listed, nextCursor };
}

/** A trip and its load, without its alerts and papers. */
export async function readLadenTrip(work: Work, id: string): Promise<LadenTrip> {
  const trip = found((await selectTrips(work, eq(trips.id, id)))[0], 'Trip');
  const load = await readLegs(work, id);
  return { ...trip, ...summariseLegs(load, trip.stops), ...splitLegs(load) };
}

/** The answer to a write. A driver whom the office has replaced gets only what he did. */
export async function tripAnswer(work: MemberWork, id: string): Promise<TripDetail> {
  const [row] = await selectTrips(work, and(eq(trips.id, id), withinReach(work)));
  const trip = found(row, 'Trip');
  const staff = isStaff(work.member.role);
  const load = await readLegs(work, id);
  const left = isReplaced(work, trip) ? await asHeLeftIt(work, trip, load) : undefined;
  const shown = left?.own ?? load;
  return {
    ...trip,
    ...left?.past,
    ...summariseLegs(shown, trip.stops),
    needsAttention: staff && trip.needsAttention,
    ...splitLegs(shown),
    alerts: staff ? await readAlerts(work, id) : [],
    formerDrivers: staff ? await readFormerDrivers(work, id) : [],
    ...(left ? NO_PAPERS : await readPapers(work, id)),
    heldSteps: await readHeldSteps(work, id, load),
  };
}

export async function readTrip(work: MemberWork, id: string): Promise<TripDetail> {
  const trip = await tripAnswer(work, id);
  const isNothingToHim =
    isReplaced(work, trip) &&
    (await work.tx.$count(trips, and(eq(trips.id, id), leftHisMark(work)))) === 0;
  if (isNothingToHim) throw notFound('Trip');
  return trip;
}
