import { found } from '@lorrybook/domain/api/problem';
import type { Payment } from '@lorrybook/domain/invoices/record';
import type { Taking } from '@lorrybook/domain/trips/record';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { selectRows } from '../db/database';
import { isOneOf } from '../db/matching';
import { consignments } from '../db/schema/bookings';
import { allocations, type EntryRow, entries } from '../db/schema/ledger';
import type { Work } from '../db/work';
import { IS_IN_PLACE } from './allocations';
import { STANDS, standingEntries } from './reverse';

// Written without a parameter, so that a query and its partial index match.
export const IS_PAYMENT = sql`(${entries.kind} = 'payment')`;

/** What counts towards a consignment's invoice, if it was taken on that consignment. */
const IS_RECEIPT = sql`(${entries.kind} in ('payment', 'write_off', 'refund'))`;

/** The rounding of a consignment's receipt is a part of that receipt, and is never listed. */
const IS_LISTED = sql`(${entries.kind} in ('payment', 'credit_use', 'refund')
  or ${entries.kind} = 'write_off' and ${entries.consignmentId} is null)`;

interface PostedPayment extends Payment {
  entryId: string;
  invoiceNumber: string | null;
}

const iso = (instant: SQL): SQL =>
  sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
const numberOf = (billId: SQL): SQL =>
  sql`coalesce((select number from invoices where invoices.id = ${billId}),
    (select number from other_bills where other_bills.id = ${billId}))`;

/** Payments as the API gives them, oldest first. A use of credit or a refund gives one for each of its bills. */
export function readPayments(
  { tx }: Work,
  where: SQL | undefined
): Promise<PostedPayment[]> {
  const { id, ordinal, kind, note, at } = entries;
  const ifWhole = (whole: SQL, part: SQL): SQL =>
    sql`case when ${kind} in ('payment', 'write_off') or consignment_id is not null
      then ${whole} else ${part} end`;
  return selectRows(
    tx,
    sql`
      select paid.*, ${numberOf(sql`"invoiceId"`)} as "invoiceNumber",
        ${iso(sql`undone.at`)} as "reversedAt",
        undone.by_name as "reversedByName", undone.note as "reversalReason"
      from (
        select ${ifWhole(sql`${id}`, sql`${allocations.id}`)} as id, ${id} as "entryId", ${ordinal},
          ${allocations.billId} as "invoiceId", consignment_id as "consignmentId",
          ${ifWhole(sql`receipt_id`, sql`${id}`)} as "spreadId",
          ${ifWhole(sql`${entries.amountPaise}`, sql`${allocations.amountPaise}`)} as "amountPaise",
          tds_paise as "tdsPaise", 
          coalesce(method, case ${kind} when 'write_off' then ${kind} else 'credit' end) as method,
          case when ${kind} = 'credit_use' and ${allocations.amountPaise} < 0
            then coalesce(${entries.number}, ${numberOf(sql`${entries.invoiceId}`)})
            else ${note} end as reference,
          ${iso(sql`${at}`)} as at, by_name as "byName"
        from ${entries} left join ${allocations} on ${allocations.entryId} = ${id} and ${IS_IN_PLACE}
        where ${IS_LISTED} and ${where}
      ) as paid
      left join lateral (
        select * from ${entries} where reverses_id = "entryId" limit 1
      ) as undone on true
      order by paid.ordinal`
  );
}

/** `id` may be that of either end of a use of credit, or of any part of a refund. */
export async function readPayment(work: Work, id: string): Promise<PostedPayment> {
  const parts = await readPayments(work, eq(entries.id, id));
  const own = parts.find((each) => each.id === id) ?? parts[0];
  return found(own ?? (await readPayments(work, eq(allocations.id, id)))[0], 'Payment');
}

/** The entry behind whatever `readPayment` finds. */
export async function readEntryOf(work: Work, id: string): Promise<EntryRow> {
  const { entryId } = await readPayment(work, id);
  const [entry] = await work.tx.select().from(entries).where(eq(entries.id, entryId));
  return found(entry, 'Payment');
}

export async function settlingOf(
  work: Work,
  billId: string
): Promise<Record<'payments' | 'writeOffs', Payment[]>> {
  const all = await readPayments(work, eq(allocations.billId, billId));
  return {
    payments: all.filter(({ method }) => method !== 'write_off'),
    writeOffs: all.filter(({ method }) => method === 'write_off'),
  };
}

export function paymentsOnConsignment(work: Work, id: string): Promise<Payment[]> {
  return readPayments(work, eq(entries.consignmentId, id));
}

export function standingReceipts(
  work: Work,
  consignmentIds: readonly string[]
): Promise<EntryRow[]> {
  return standingEntries(
    work,
    and(isOneOf(entries.consignmentId, consignmentIds), IS_RECEIPT)
  );
}

/** For a query of consignments: the money that stands of what a trip's drivers, or one, took for each. */
export function takingsOn(tripId: string, driverId?: string): SQL<Taking[]> {
  return sql`(
    select coalesce(json_agg(json_build_object('memberId', ${entries.driverId},
      'name', (select name from members where members.id = ${entries.driverId}),
      'method', ${entries.method}, 'amountPaise', ${entries.amountPaise})
      order by ${entries.ordinal}), '[]')
    from ${entries}
    where ${entries.consignmentId} = ${consignments.id} and ${entries.tripId} = ${tripId}
      and ${IS_PAYMENT} and ${STANDS} and ${driverId ? eq(entries.driverId, driverId) : sql`true`}
  )`;
}
