import { isDeliveryBranch } from '@lorrybook/domain/bookings/place';
import { nameKey } from '@lorrybook/domain/bookings/route';
import { groupBy, idsOf } from '@lorrybook/domain/lists';
import { plannedStopOf } from '@lorrybook/domain/trips/stops';
import { and, eq, sql } from 'drizzle-orm';
import { missingCounts } from '../bookings/missing';
import { CURRENT_TOWN } from '../bookings/place';
import { isOneOf } from '../db/matching';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import { branches } from '../db/schema/company';
import { legs } from '../db/schema/deliveries';
import { type TripRow, trips } from '../db/schema/trips';
import type { Work } from '../db/work';

export function legsOf(trip: Pick<TripRow, 'id'>, rows: readonly { id: string }[]) {
  return and(eq(legs.tripId, trip.id), isOneOf(legs.consignmentId, idsOf(rows)));
}

/** Makes the trip findable by these towns too. */
export async function addTowns(
  { tx }: Work,
  trip: TripRow,
  towns: readonly string[]
): Promise<void> {
  await tx
    .update(trips)
    .set({
      towns: sql`(select coalesce(string_agg(distinct town, E'\n'), '') from unnest(string_to_array(${trips.towns}, E'\n') || ${sql.param([...new Set(towns)])}::text[]) as town)`,
    })
    .where(eq(trips.id, trip.id));
}

/** Says which branch, if any, is to expect each of these goods from the trip. */
export async function routeLegs(
  { tx }: Work,
  trip: TripRow,
  rows: readonly ConsignmentRow[]
): Promise<void> {
  const all = await tx.select().from(branches).orderBy(branches.ordinal);
  const expectedAt = (row: ConsignmentRow): string | null =>
    plannedStopOf(row, trip.stops)?.branchId ??
    all.find((branch) => isDeliveryBranch(row, branch))?.id ??
    null;
  for (const [toBranchId, together] of groupBy(rows, expectedAt)) {
    await tx.update(legs).set({ toBranchId }).where(legsOf(trip, together));
  }
}

/** Records, for goods that have just been given to a trip, where they start and with what. */
export async function openLegs(
  work: Work,
  trip: TripRow,
  rows: readonly ConsignmentRow[]
): Promise<void> {
  const { tx } = work;
  const missing = await missingCounts(work, idsOf(rows));
  const lying = await tx
    .select({ id: consignments.id, town: CURRENT_TOWN })
    .from(consignments)
    .where(isOneOf(consignments.id, idsOf(rows)));
  const townOf = new Map(lying.map(({ id, town }) => [id, town]));
  const startOf = ({ id, status, destCity }: ConsignmentRow): string => {
    const fromCity = townOf.get(id) ?? null;
    const isAway = fromCity !== null && nameKey(fromCity) !== nameKey(destCity);
    const outAgain = status === 'arrived' && isAway;
    return JSON.stringify({ fromCity, outAgain, missingCount: missing.get(id) ?? 0 });
  };
  for (const [start, together] of groupBy(rows, startOf)) {
    await tx.update(legs).set(JSON.parse(start)).where(legsOf(trip, together));
  }
  await routeLegs(work, trip, rows);
  await addTowns(work, trip, [
    ...lying.flatMap(({ town }) => town ?? []),
    ...rows.map(({ destCity }) => destCity),
    ...trip.stops.map(({ city }) => city),
  ]);
}
