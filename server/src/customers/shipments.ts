import type { Page, PageQuery } from '@lorrybook/domain/api/paging';
import { FLAG_LABELS, STATUS_LABELS } from '@lorrybook/domain/bookings/status';
import type { CsvColumn } from '@lorrybook/domain/csv/write';
import type { ShipmentFilter } from '@lorrybook/domain/customers/calls';
import { plainRupees } from '@lorrybook/domain/money';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import { FOLLOWS_TRIP, LAST_LOCATION } from '../bookings/last-location';
import { bookingFilter } from '../bookings/search';
import { lookUp } from '../db/matching';
import { keyset } from '../db/paging';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import { branches } from '../db/schema/company';
import { parties } from '../db/schema/parties';
import { tripPositions } from '../db/schema/tracking';
import type { Work } from '../db/work';

const SHOWN = {
  id: consignments.id,
  ordinal: consignments.ordinal,
  number: consignments.number,
  partyInvoiceNo: consignments.partyInvoiceNo,
  status: consignments.status,
  flag: consignments.flag,
  destCity: consignments.destCity,
  pickupDate: consignments.pickupDate,
  expectedDate: consignments.expectedDate,
  deliveredOn: consignments.deliveredOn,
  packageCount: consignments.packageCount,
  weightKg: consignments.weightKg,
};

/** All that a party may know of a consignment that it sends, receives or pays for. */
export interface CustomerShipment extends Pick<ConsignmentRow, keyof typeof SHOWN> {
  consignorName: string;
  consigneeName: string;
  originCity: string;
  lastCity: string | null;
  lastSeenAt: string | null;
  hasPod: boolean;
  /** Before GST. These two are null unless the party pays for it. */
  chargesPaise: number | null;
  billNumber: string | null;
}

const ROLES = [consignments.consignorId, consignments.consigneeId, consignments.payerId];

export const belongsToParty = (partyId: string): SQL =>
  or(...ROLES.map((role) => eq(role, partyId))) as SQL;

const ofItsInvoice = (column: SQL): SQL =>
  sql`(select ${column} from invoices where invoices.id = ${consignments.invoiceId})`;

/** An invoice can go to another of its parties than the one that the terms name. */
export const isPaidBy = (partyId: string): SQL<boolean> =>
  sql`coalesce(${ofItsInvoice(sql`party_id`)}, ${consignments.payingPartyId}) = ${partyId}`;

const CHARGES = sql`(freight_paise + loading_paise + other_paise
  + added_freight_paise + added_loading_paise + added_other_paise)`;

export async function listShipments(
  work: Work,
  partyId: string,
  query: ShipmentFilter & PageQuery & { id?: string }
): Promise<Page<CustomerShipment>> {
  const { q, bill, id } = query;
  const keys = keyset(query, { ordinal: consignments.ordinal }, 'desc');
  const wanted = and(
    (await bookingFilter(work, { reference: q })).where,
    id ? eq(consignments.id, id) : undefined,
    bill ? and(eq(consignments.invoiceId, bill), isPaidBy(partyId)) : undefined,
    keys.after
  );
  // One page from each role's own index, so that a large party's history is never sorted.
  const newest = ROLES.map(
    (role) => sql`(select id from ${consignments} where ${and(eq(role, partyId), wanted)}
      order by ordinal desc limit ${keys.limit})`
  );
  const ifPaying = <T>(value: SQL): SQL<T | null> =>
    sql`case when ${isPaidBy(partyId)} and ${consignments.status} <> 'cancelled' then ${value} end`;
  const rows = await work.tx
    .select({
      ...SHOWN,
      consignorName: lookUp<string>(parties.name, parties, consignments.consignorId),
      consigneeName: lookUp<string>(parties.name, parties, consignments.consigneeId),
      originCity: sql<string>`coalesce(${consignments.pickupCity}, ${lookUp(branches.city, branches, consignments.originBranchId)})`,
      lastCity: LAST_LOCATION.lastCity,
      lastSeenAt: LAST_LOCATION.lastSeenAt,
      hasPod: sql<boolean>`(select true from pods where consignment_id = ${consignments.id} and not held limit 1) is not null`,
      chargesPaise: ifPaying<number>(CHARGES),
      billNumber: ifPaying<string>(ofItsInvoice(sql`number`)),
    })
    .from(consignments)
    .leftJoin(tripPositions, FOLLOWS_TRIP)
    .where(sql`${consignments.id} = any(array(${sql.join(newest, sql` union all `)}))`)
    .orderBy(...keys.order)
    .limit(keys.limit);
  return keys.page(rows);
}

export const progressOf = ({ status, flag }: CustomerShipment): string =>
  flag ? FLAG_LABELS[flag] : STATUS_LABELS[status];

export const SHIPMENT_COLUMNS: CsvColumn<CustomerShipment>[] = [
  ['LR number', (row) => row.number],
  ['Party invoice number', (row) => row.partyInvoiceNo],
  ['Pickup date', (row) => row.pickupDate],
  ['Consignor', (row) => row.consignorName],
  ['Consignee', (row) => row.consigneeName],
  ['From', (row) => row.originCity],
  ['To', (row) => row.destCity],
  ['Packages', (row) => row.packageCount],
  ['Weight (kg)', (row) => row.weightKg],
  ['Status', progressOf],
  ['Last location', (row) => row.lastCity],
  ['Expected', (row) => row.expectedDate],
  ['Delivered', (row) => row.deliveredOn],
  ['POD', (row) => (row.hasPod ? 'Yes' : 'No')],
  [
    'Charges before GST',
    (row) => (row.chargesPaise === null ? '' : plainRupees(row.chargesPaise)),
  ],
  ['Freight bill', (row) => row.billNumber],
];
