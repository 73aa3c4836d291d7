import type { Page } from '@lorrybook/domain/api/paging';
import { found } from '@lorrybook/domain/api/problem';
import type { BookingQuery } from '@lorrybook/domain/bookings/calls';
import type { Consignment, ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { and, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { keyset } from '../db/paging';
import { consignments, packageLines, statusEvents } from '../db/schema/bookings';
import { branches } from '../db/schema/company';
import { parties } from '../db/schema/parties';
import { partners } from '../db/schema/partners';
import { tripPositions } from '../db/schema/tracking';
import { trips } from '../db/schema/trips';
import type { Work } from '../db/work';
import { partiesById } from '../parties/queries';
import { FOLLOWS_TRIP, LAST_LOCATION } from '../tracking/last-location';
import { bookingFilter } from './search';

const consignor = alias(parties, 'consignor');
const consignee = alias(parties, 'consignee');
const destBranch = alias(branches, 'dest_branch');

export type ListedConsignment = Consignment &
  Pick<ConsignmentDetail, 'destBranchName' | 'partnerName'> & { ordinal: number };

/** Consignments with their names and last location, oldest first unless `order` says otherwise. */
export function selectConsignments(
  { tx }: Work,
  where: SQL | undefined,
  order: SQL[] = [sql`${consignments.ordinal}`]
): Promise<ListedConsignment[]> {
  return tx
    .select({
      ...getTableColumns(consignments),
      ...LAST_LOCATION,
      consignorName: consignor.name,
      consigneeName: consignee.name,
      originBranchName: branches.name,
      originCity: sql<string>`coalesce(${consignments.pickupCity}, ${branches.city})`,
      destBranchName: destBranch.name,
      partnerName: partners.name,
      vehicleNo: trips.vehicleNo,
    })
    .from(consignments)
    .innerJoin(consignor, eq(consignor.id, consignments.consignorId))
    .innerJoin(consignee, eq(consignee.id, consignments.consigneeId))
    .innerJoin(branches, eq(branches.id, consignments.originBranchId))
    .leftJoin(destBranch, eq(destBranch.id, consignments.destBranchId))
    .leftJoin(partners, eq(partners.id, consignments.partnerId))
    .leftJoin(trips, eq(trips.id, consignments.tripId))
    .leftJoin(tripPositions, FOLLOWS_TRIP)
    .where(where)
    .orderBy(...order);
}

export async function listConsignments(
  work: Work,
  query: BookingQuery
): Promise<Page<Consignment>> {
  const keys = keyset(query, { ordinal: consignments.ordinal }, 'desc');
  // The page is chosen first, so that only its rows are joined.
  const page = work.tx
    .select({ id: consignments.id })
    .from(consignments)
    .where(and(keys.after, await bookingFilter(work, query)))
    .orderBy(...keys.order)
    .limit(keys.limit);
  return keys.page(
    await selectConsignments(work, inArray(consignments.id, page), keys.order)
  );
}

export async function readConsignment(
  work: Work,
  id: string
): Promise<ConsignmentDetail> {
  const { tx } = work;
  const [row] = await selectConsignments(work, eq(consignments.id, id));
  const { ordinal: _, ...consignment } = found(row, 'Consignment');
  const { consignorId, consigneeId, payerId } = consignment;
  const named = await partiesById(work, [
    consignorId,
    consigneeId,
    payerId ?? consignorId,
  ]);
  const [originBranch] = await tx
    .select()
    .from(branches)
    .where(eq(branches.id, consignment.originBranchId));
  return {
    ...consignment,
    originBranch: found(originBranch, 'Branch'),
    consignor: found(named.get(consignorId), 'Consignor'),
    consignee: found(named.get(consigneeId), 'Consignee'),
    payer: named.get(payerId ?? '') ?? null,
    packages: await tx
      .select()
      .from(packageLines)
      .where(eq(packageLines.consignmentId, id))
      .orderBy(packageLines.position),
    // In the order written: a phone's step can be dated before the office entered its trip.
    events: await tx
      .select()
      .from(statusEvents)
      .where(eq(statusEvents.consignmentId, id))
      .orderBy(statusEvents.ordinal),
  };
}
