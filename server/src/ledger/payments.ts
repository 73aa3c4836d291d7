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

export const IS_RECEIPT_OR_WRITE_OFF = sql`(${entries.kind} in ('payment', 'write_off'))`;

interface PostedPayment extends Payment {
  entryId: string;
  invoiceNumber: string | null;
}

const iso = (instant: SQL): SQL =>
  sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
const numberOf = (invoiceId: SQL): SQL =>
  sql`(select number from invoices where invoices.id = ${invoiceId})`;

/** Payments as the API gives them, oldest first. A use of credit gives one for each of its bills. */
export function readPayments({ tx }: Work, where: SQL): Promise<PostedPayment[]> {
  const { id, ordinal, kind, note, at } = entries;
  const ifMoney = (money: SQL, credit: SQL): SQL =>
    sql`case when ${IS_PAYMENT} then ${money} else ${credit} end`;
  return selectRows(
    tx,
    sql`
      select paid.*, ${numberOf(sql`"invoiceId"`)} as "invoiceNumber",
        ${iso(sql`undone.at`)} as "reversedAt",
        undone.by_name as "reversedByName", undone.note as "reversalReason"
      from (
        select ${ifMoney(sql`${id}`, sql`${allocations.id}`)} as id, ${id} as "entryId", ${ordinal},
          ${allocations.billId} as "invoiceId", consignment_id as "consignmentId",
          ${ifMoney(sql`receipt_id`, sql`${id}`)} as "spreadId",
          ${ifMoney(sql`${entries.amountPaise}`, sql`${allocations.amountPaise}`)} as "amountPaise",
          tds_paise as "tdsPaise", coalesce(method, 'credit') as method,
          case when ${allocations.amountPaise} < 0 then ${numberOf(sql`${entries.invoiceId}`)}
            else ${note} end as reference,
          ${iso(sql`${at}`)} as at, by_name as "byName"
        from ${entries} left join ${allocations} on ${allocations.entryId} = ${id} and ${IS_IN_PLACE}
        where ${kind} in ('payment', 'credit_use') and ${where}
      ) as paid
      left join lateral (
        select * from ${entries} where reverses_id = "entryId" limit 1
      ) as undone on true
      order by paid.ordinal`
  );
}

/** `id` may be that of either end of a use of credit. */
export async function readPayment(work: Work, id: string): Promise<PostedPayment> {
  const [own] = (await readPayments(work, eq(entries.id, id))).filter(
    (each) => each.id === id
  );
  return found(own ?? (await readPayments(work, eq(allocations.id, id)))[0], 'Payment');
}

/** The entry behind a payment, or behind either end of a use of credit. */
export async function readEntryOf(
  work: Work,
  id: string
): Promise<Pick<EntryRow, 'id' | 'consignmentId' | 'receiptId'>> {
  const { consignmentId, receiptId } = entries;
  const [own] = await work.tx
    .select({ id: entries.id, consignmentId, receiptId })
    .from(entries)
    .where(and(eq(entries.id, id), IS_PAYMENT));
  return (
    own ?? {
      id: (await readPayment(work, id)).entryId,
      consignmentId: null,
      receiptId: null,
    }
  );
}

export function paymentsOnBill(work: Work, id: string): Promise<Payment[]> {
  return readPayments(work, eq(allocations.billId, id));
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
    and(isOneOf(entries.consignmentId, consignmentIds), IS_RECEIPT_OR_WRITE_OFF)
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
