import { idsOf, sumOf } from '@lorrybook/domain/lists';
import type { Leg, Trip } from '@lorrybook/domain/trips/record';
import { type LoadSummary, summariseLegs } from '@lorrybook/domain/trips/summary';
import { count, eq, getTableColumns, min, sql, sum } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';
import { isOneOf } from '../db/matching';
import { consignments, packageLines } from '../db/schema/bookings';
import { branches } from '../db/schema/company';
import { legs } from '../db/schema/deliveries';
import { parties } from '../db/schema/parties';
import type { Work } from '../db/work';
import { amountsToCollect, OWING } from '../invoices/collection';
import { takingsOn } from '../ledger/payments';
import { withNoteWorded } from '../timeline/events';

const consignor = alias(parties, 'consignor');
const consignee = alias(parties, 'consignee');

const CONTACT = ['name', 'phone', 'address', 'city'] as const;

const originCity = sql<string>`coalesce(${consignments.pickupCity}, ${branches.city})`;
const fromCity = sql<string>`coalesce(${legs.fromCity}, ${originCity})`;
const goods = sql<string>`(
  select coalesce(string_agg(${packageLines.description}, ', ' order by ${packageLines.position}), '')
  from ${packageLines}
  where ${packageLines.consignmentId} = ${consignments.id} and ${packageLines.description} <> ''
)`;

export async function readLegs(work: Work, tripId: string): Promise<Leg[]> {
  const driverId = work.member?.role === 'driver' ? work.member.id : undefined;
  const rows = await work.tx
    .select({
      ...OWING,
      ...pick(getTableColumns(consignments), [
        'number',
        'type',
        'flag',
        'destCity',
        'destStateCode',
        'destBranchId',
        'capacityT',
        'packageCount',
        'weightKg',
        'vehicleType',
        'ewayBillNo',
        'remark',
      ]),
      originCity,
      goods,
      fromCity,
      leftIn: legs.leftIn,
      missingCount: legs.missingCount,
      outAgain: legs.outAgain,
      takings: takingsOn(tripId, driverId),
      consignor: pick(consignor, CONTACT),
      consignee: pick(consignee, CONTACT),
      loadedAt: legs.loadedAt,
      leftAt: legs.leftAt,
      outcome: legs.outcome,
      note: legs.note,
      coded: legs.coded,
    })
    .from(legs)
    .innerJoin(consignments, eq(consignments.id, legs.consignmentId))
    .innerJoin(consignor, eq(consignor.id, consignments.consignorId))
    .innerJoin(consignee, eq(consignee.id, consignments.consigneeId))
    .innerJoin(branches, eq(branches.id, consignments.originBranchId))
    .where(eq(legs.tripId, tripId))
    .orderBy(legs.ordinal);
  const due = await amountsToCollect(
    work,
    rows.filter(({ outcome }) => outcome === null || outcome === 'delivered')
  );
  return rows.map((row) => ({
    ...withNoteWorded(row),
    collectPaise: (row.outcome === null && !row.flag && due.get(row.id)) || 0,
    unpaidPaise: (row.outcome === 'delivered' && due.get(row.id)) || 0,
    collectedPaise: sumOf(row.takings, ({ amountPaise }) => amountPaise),
  }));
}

export async function summariseTrips(
  { tx }: Work,
  listed: readonly Pick<Trip, 'id' | 'stops'>[]
): Promise<Map<string, LoadSummary>> {
  const alike = {
    tripId: legs.tripId,
    outcome: legs.outcome,
    type: consignments.type,
    destCity: consignments.destCity,
    destStateCode: consignments.destStateCode,
    destBranchId: consignments.destBranchId,
    fromCity,
    leftIn: legs.leftIn,
  };
  const groups = await tx
    .select({
      ...alike,
      count: count(),
      weightKg: sum(consignments.weightKg).mapWith(Number),
    })
    .from(legs)
    .innerJoin(consignments, eq(consignments.id, legs.consignmentId))
    .innerJoin(branches, eq(branches.id, consignments.originBranchId))
    .where(isOneOf(legs.tripId, idsOf(listed)))
    .groupBy(...Object.values(alike))
    .orderBy(min(legs.ordinal));
  return new Map(
    listed.map(({ id, stops }) => [
      id,
      summariseLegs(
        groups.filter(({ tripId }) => tripId === id),
        stops
      ),
    ])
  );
}
