import type { Page } from '@lorrybook/domain/api/paging';
import { found } from '@lorrybook/domain/api/problem';
import { sumKg } from '@lorrybook/domain/bookings/totals';
import type {
  ComingTruck,
  Godown,
  HeldGoods,
  HeldQuery,
  Stock,
  StockTotals,
} from '@lorrybook/domain/godown/calls';
import { groupBy, sumOf } from '@lorrybook/domain/lists';
import {
  and,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  not,
  type SQL,
  sql,
} from 'drizzle-orm';
import { MISSING_COUNT } from '../bookings/missing';
import { liesAt } from '../bookings/place';
import { bookingFilter } from '../bookings/search';
import { isAmong, isOneOf, lookUp } from '../db/matching';
import { keyset } from '../db/paging';
import { consignments } from '../db/schema/bookings';
import { branches } from '../db/schema/company';
import { legs } from '../db/schema/deliveries';
import { shortages } from '../db/schema/godown';
import { parties } from '../db/schema/parties';
import { places } from '../db/schema/places';
import { trips } from '../db/schema/trips';
import type { Work } from '../db/work';
import { amountsToCollect } from '../invoices/collection';

export function listGodowns({ tx }: Work): Promise<Godown[]> {
  return tx.select().from(branches).orderBy(branches.sortName);
}

export async function readGodown({ tx }: Work, id: string): Promise<Godown> {
  return found(
    (await tx.select().from(branches).where(eq(branches.id, id)))[0],
    'Branch'
  );
}

/** Goods that came back to another town wait to go on, though they are `arrived`. */
export function awaitsDelivery({ id, city }: Godown): SQL<boolean> {
  const { status, flag, destBranchId, destCity } = consignments;
  return sql`(${status} = 'arrived' and ${flag} is null and coalesce(${destBranchId} = ${id}, lower(${destCity}) = lower(${city})))`;
}

const LOT = {
  id: consignments.id,
  freightTerms: consignments.freightTerms,
  weightKg: consignments.weightKg,
  packageCount: sql<number>`${consignments.packageCount} - ${MISSING_COUNT}`,
};
type Lot = { id: string; freightTerms: string; weightKg: number; packageCount: number };

async function totaller(
  work: Work,
  all: readonly Lot[]
): Promise<(lots: readonly Lot[]) => StockTotals> {
  const toPayIds = all.flatMap((lot) => (lot.freightTerms === 'to_pay' ? lot.id : []));
  const due = await amountsToCollect(
    work,
    await work.tx.select().from(consignments).where(isOneOf(consignments.id, toPayIds))
  );
  return (lots) => ({
    count: lots.length,
    packageCount: sumOf(lots, (lot) => lot.packageCount),
    weightKg: sumKg(lots.map((lot) => lot.weightKg)),
    collectPaise: sumOf(lots, ({ id }) => due.get(id) ?? 0),
  });
}

export async function readStock(work: Work, id: string): Promise<Stock> {
  const { tx } = work;
  const godown = await readGodown(work, id);
  const lying = await tx
    .select({ ...LOT, isHome: awaitsDelivery(godown) })
    .from(consignments)
    .where(liesAt(work, id));
  const isComing = and(
    eq(legs.toBranchId, id),
    isNull(legs.outcome),
    isNotNull(legs.loadedAt)
  );
  const expected = tx.select({ id: legs.consignmentId }).from(legs).where(isComing);
  const aboard = await tx
    .select({ ...LOT, tripId: consignments.tripId })
    .from(consignments)
    .where(isAmong(consignments.id, expected));
  const loads = groupBy(aboard, ({ tripId }) => tripId ?? '');
  const trucks = await tx
    .select({
      tripId: trips.id,
      tripNumber: trips.number,
      vehicleNo: trips.vehicleNo,
      startedAt: sql`${trips.startedAt}`.mapWith(trips.startedAt),
      fromCity: sql<
        ComingTruck['fromCity']
      >`(select ${legs.fromCity} from ${legs} where ${eq(legs.tripId, trips.id)} and ${isComing} limit 1)`,
    })
    .from(trips)
    .where(isOneOf(trips.id, [...loads.keys()]))
    .orderBy(trips.startedAt);
  const totalsOf = await totaller(work, [...lying, ...aboard]);
  return {
    coming: trucks.map((truck) => ({
      ...truck,
      ...totalsOf(loads.get(truck.tripId) ?? []),
    })),
    onward: totalsOf(lying.filter(({ isHome }) => !isHome)),
    delivery: totalsOf(lying.filter(({ isHome }) => isHome)),
    shortageCount: await tx.$count(shortages, isNull(shortages.outcome)),
  };
}

export async function listHeld(
  work: Work,
  id: string,
  { shelf, ...query }: HeldQuery
): Promise<Page<HeldGoods>> {
  const isHome = awaitsDelivery(await readGodown(work, id));
  const { where } = await bookingFilter(work, { ...query, atBranchId: id });
  const since =
    sql`(select ${places.since} from ${places} where ${eq(places.consignmentId, consignments.id)} and ${places.isCurrent})`.mapWith(
      places.since
    );
  const keys = keyset(query, { since, ordinal: consignments.ordinal }, 'asc');
  const { items, nextCursor } = keys.page(
    await work.tx
      .select({
        ...getTableColumns(consignments),
        since,
        missingCount: MISSING_COUNT,
        consigneeName: lookUp<string>(parties.name, parties, consignments.consigneeId),
        vehicleNo: lookUp<string | null>(trips.vehicleNo, trips, consignments.tripId),
      })
      .from(consignments)
      .where(and(where, keys.after, shelf === 'delivery' ? isHome : not(isHome)))
      .orderBy(...keys.order)
      .limit(keys.limit)
  );
  const due = await amountsToCollect(work, items);
  return {
    items: items.map((row) => ({ ...row, collectPaise: due.get(row.id) ?? 0 })),
    nextCursor,
  };
}
