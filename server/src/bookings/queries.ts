import type { Page } from '@lorrybook/domain/api/paging';
import { found } from '@lorrybook/domain/api/problem';
import type { BookingQuery } from '@lorrybook/domain/bookings/calls';
import type { Consignment, ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { inOrderOfTime } from '@lorrybook/domain/timeline';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { isAmong, lookUp } from '../db/matching';
import { keyset } from '../db/paging';
import {
  type ConsignmentRow,
  consignments,
  packageLines,
  statusEvents,
} from '../db/schema/bookings';
import { branches } from '../db/schema/company';
import { lorryReceipts } from '../db/schema/lorry-receipts';
import { parties } from '../db/schema/parties';
import { partners } from '../db/schema/partners';
import { tripPositions } from '../db/schema/tracking';
import { trips } from '../db/schema/trips';
import type { Work } from '../db/work';
import { partiesById } from '../parties/queries';
import { withNoteWorded } from '../timeline/events';
import { FOLLOWS_TRIP, LAST_LOCATION } from './last-location';
import { CURRENT_PLACE } from './place';
import { bookingFilter } from './search';

type ListedConsignment = Consignment &
  Pick<ConsignmentDetail, 'destBranchName' | 'partnerName'> &
  Pick<ConsignmentRow, 'ordinal' | 'bookedOn'>;

/** Consignments with their names and last location, oldest first unless `order` says otherwise. */
function selectConsignments(
  { tx }: Work,
  where: SQL | undefined,
  order: SQL[] = [sql`${consignments.ordinal}`]
): Promise<ListedConsignment[]> {
  const { originBranchId } = consignments;
  return tx
    .select({
      ...getTableColumns(consignments),
      ...LAST_LOCATION,
      ...CURRENT_PLACE,
      consignorName: lookUp<string>(parties.name, parties, consignments.consignorId),
      consigneeName: lookUp<string>(parties.name, parties, consignments.consigneeId),
      originBranchName: lookUp<string>(branches.name, branches, originBranchId),
      originCity: sql<string>`coalesce(${consignments.pickupCity}, ${lookUp(branches.city, branches, originBranchId)})`,
      destBranchName: lookUp<string | null>(
        branches.name,
        branches,
        consignments.destBranchId
      ),
      partnerName: lookUp<string | null>(partners.name, partners, consignments.partnerId),
      vehicleNo: lookUp<string | null>(trips.vehicleNo, trips, consignments.tripId),
    })
    .from(consignments)
    .leftJoin(tripPositions, FOLLOWS_TRIP)
    .where(where)
    .orderBy(...order);
}

export async function listConsignments(
  work: Work,
  query: BookingQuery
): Promise<Page<Consignment>> {
  const { where, isDated } = await bookingFilter(work, query);
  const { bookedOn, ordinal } = consignments;
  const keys = isDated
    ? keyset(query, { bookedOn, ordinal }, 'desc')
    : keyset(query, { ordinal }, 'desc');
  // The page is chosen first, so that only its rows are joined.
  const page = work.tx
    .select({ id: consignments.id })
    .from(consignments)
    .where(and(keys.after, where))
    .orderBy(...keys.order)
    .limit(keys.limit);
  return keys.page(
    await selectConsignments(work, isAmong(consignments.id, page), keys.order)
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
  const [receipt] = await tx.select().from(lorryReceipts).where(eq(lorryReceipts.id, id));
  return {
    ...consignment,
    issued: receipt?.content ?? null,
    originBranch: found(originBranch, 'Branch'),
    consignor: found(named.get(consignorId), 'Consignor'),
    consignee: found(named.get(consigneeId), 'Consignee'),
    payer: named.get(payerId ?? '') ?? null,
    packages: await tx
      .select()
      .from(packageLines)
      .where(eq(packageLines.consignmentId, id))
      .orderBy(packageLines.position),
    events: await tx
      .select()
      .from(statusEvents)
      .where(eq(statusEvents.consignmentId, id))
      .orderBy(statusEvents.ordinal)
      .then((rows) => inOrderOfTime(rows.map(withNoteWorded))),
  };
}
