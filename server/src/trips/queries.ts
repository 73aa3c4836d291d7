import type { Page } from '@lorrybook/domain/api/paging';
import { found, notFound } from '@lorrybook/domain/api/problem';
import { readConsignmentNumber } from '@lorrybook/domain/bookings/number';
import { isStaff } from '@lorrybook/domain/company/roles';
import { tidyPlate } from '@lorrybook/domain/india/plate';
import { idsOf } from '@lorrybook/domain/lists';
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
import { isAmong } from '../db/matching';
import { keyset } from '../db/paging';
import { consignments } from '../db/schema/bookings';
import { members } from '../db/schema/company';
import { legs } from '../db/schema/deliveries';
import { heldSteps, tripAlerts, trips } from '../db/schema/trips';
import { searchRecords } from '../db/search';
import type { MemberWork, Work } from '../db/work';
import { isReplaced, withinReach } from './access';
import { readAlerts } from './alerts';
import { readFormerDrivers } from './drivers';
import { readHeldSteps } from './held-steps';
import { readLegs, summariseTrips } from './leg-queries';
import { asHeLeftIt, leftHisMark } from './past-trip';

function selectTrips({ tx }: Work, where: SQL | undefined) {
  return tx
    .select({
      ...getTableColumns(trips),
      driverName: members.name,
      driverPhone: members.phone,
      needsAttention: sql<boolean>`exists (select from ${tripAlerts} where ${tripAlerts.tripId} = ${trips.id} and ${tripAlerts.clearedBy} is null)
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

async function textMatches(work: Work, text: string): Promise<SQL | undefined> {
  const number = readConsignmentNumber(text);
  if (!number) {
    const isTrip = await searchRecords(work, trips.id, [
      [trips.vehicleNo, tidyPlate(text)],
      [trips.hiredDriverName, text],
    ]);
    const isDriver = await searchRecords(work, members.id, [[members.name, text]]);
    return or(isTrip(trips.id), isDriver(trips.driverMemberId));
  }
  const carriers = work.tx
    .select({ id: legs.tripId })
    .from(legs)
    .innerJoin(consignments, eq(consignments.id, legs.consignmentId))
    .where(eq(consignments.number, number));
  // `MH 12 3456`, an old plate, reads as a consignment number too.
  return or(isAmong(trips.id, carriers), eq(trips.vehicleNo, tidyPlate(text)));
}

export async function listTrips(work: MemberWork, query: TripQuery): Promise<Page<Trip>> {
  const { tx, member } = work;
  const staff = isStaff(member.role);
  const keys = keyset(query, { ordinal: trips.ordinal }, 'desc');
  const alerted = union(
    tx
      .select({ id: tripAlerts.tripId })
      .from(tripAlerts)
      .where(isNull(tripAlerts.clearedBy)),
    tx.select({ id: heldSteps.tripId }).from(heldSteps).where(isNull(heldSteps.verdict))
  );
  const wantsOpen = query.open || (query.status ?? 'completed') !== 'completed';
  const filter = and(
    keys.after,
    staff
      ? undefined
      : or(
          eq(trips.driverMemberId, member.id),
          wantsOpen ? undefined : leftHisMark(work)
        ),
    query.driverMemberId ? eq(trips.driverMemberId, query.driverMemberId) : undefined,
    query.vehicleNo ? eq(trips.vehicleNo, query.vehicleNo) : undefined,
    query.status && eq(trips.status, query.status),
    query.hired && (query.hired === 'true' ? isNotNull : isNull)(trips.hiredDriverName),
    query.open && inArray(trips.status, ['planned', 'running']),
    query.needsAttention && inArray(trips.id, alerted),
    query.q ? await textMatches(work, query.q) : undefined
  );
  const { items, nextCursor } = keys.page(
    await selectTrips(work, filter)
      .orderBy(...keys.order)
      .limit(keys.limit)
  );
  const summaries = await summariseTrips(work, idsOf(items));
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
    ...summariseLegs(shown),
    needsAttention: staff && trip.needsAttention,
    ...splitLegs(shown),
    alerts: staff ? await readAlerts(work, id) : [],
    formerDrivers: staff ? await readFormerDrivers(work, id) : [],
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
