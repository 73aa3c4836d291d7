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
import { isAmong } from '../db/matching';
import { keyset } from '../db/paging';
import { consignments } from '../db/schema/bookings';
import { members } from '../db/schema/company';
import { legs } from '../db/schema/deliveries';
import { tripAlerts, trips } from '../db/schema/trips';
import { searchRecords } from '../db/search';
import type { MemberWork, Work } from '../db/work';
import { isReplaced, withinReach } from './access';
import { readAlerts } from './alerts';
import { readLegs, summariseTrips } from './leg-queries';

function selectTrips({ tx }: Work, where: SQL | undefined) {
  return tx
    .select({
      ...getTableColumns(trips),
      driverName: members.name,
      driverPhone: members.phone,
      needsAttention: sql<boolean>`exists (select from ${tripAlerts} where ${tripAlerts.tripId} = ${trips.id} and ${tripAlerts.clearedBy} is null)`,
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
  const alerted = tx
    .select({ id: tripAlerts.tripId })
    .from(tripAlerts)
    .where(isNull(tripAlerts.clearedBy));
  const filter = and(
    keys.after,
    staff ? undefined : eq(trips.driverMemberId, member.id),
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
  return {
    items: items.map((trip) => ({
      ...trip,
      ...(summaries.get(trip.id) ?? summariseLegs([])),
      needsAttention: staff && trip.needsAttention,
    })),
    nextCursor,
  };
}

/** The answer to a write. A driver whom the office has replaced gets it without its load. */
export async function tripAnswer(work: MemberWork, id: string): Promise<TripDetail> {
  const [row] = await selectTrips(work, and(eq(trips.id, id), withinReach(work)));
  const trip = found(row, 'Trip');
  const staff = isStaff(work.member.role);
  const all = isReplaced(work, trip) ? [] : await readLegs(work, id);

  return {
    ...trip,
    ...summariseLegs(all),
    needsAttention: staff && trip.needsAttention,
    ...splitLegs(all),
    alerts: staff ? await readAlerts(work, id) : [],
  };
}

export async function readTrip(work: MemberWork, id: string): Promise<TripDetail> {
  const trip = await tripAnswer(work, id);
  if (isReplaced(work, trip)) throw notFound('Trip');
  return trip;
}
