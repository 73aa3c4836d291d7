import { and, eq, type SQL, sql } from 'drizzle-orm';
import { selectRows } from '../db/database';
import { isOneOf } from '../db/matching';
import { IS_UNPAID, invoices } from '../db/schema/invoices';
import { otherBills } from '../db/schema/ledger';
import type { Work } from '../db/work';

// Every write of money takes its locks in one order, so that two of them queue and never deadlock:
// consignments by id, the party, other bills by id, invoices by id, then the number series.

/** What money can settle: an invoice, a debit note, or an opening balance, which has no number. */
export interface Bill {
  id: string;
  number: string | null;
  totalPaise: number;
  paidPaise: number;
  /** An invoice has neither of these, and only a debit note has the second. */
  kind?: 'opening' | 'debit_note' | null;
  invoiceId?: string | null;
}

export const excessOf = ({ paidPaise, totalPaise }: Bill): number =>
  paidPaise - totalPaise;

export const nameOf = ({ number }: Pick<Bill, 'number'>): string =>
  number ?? 'the opening balance';

export const isInvoice = ({ kind }: Bill): boolean => !kind;

/** What an entry that settles this bill says it was made on. A debit note has its invoice's id. */
export function madeOn(bill: Bill | undefined): {
  invoiceId: string | null;
  number: string | null;
} {
  if (!bill) return { invoiceId: null, number: null };
  return isInvoice(bill)
    ? { invoiceId: bill.id, number: null }
    : { invoiceId: bill.invoiceId ?? null, number: bill.number };
}

export type BillTable = typeof invoices | typeof otherBills;

/** For a row of `other_bills`. Null for an opening balance. */
export const DEBIT_NOTE_DAY = sql`(select issued_at from invoice_notes where invoice_notes.id = other_bills.id)`;

export function isUnpaidOf(table: BillTable, partyId: string): SQL | undefined {
  return and(
    eq(table.partyId, partyId),
    table === invoices ? IS_UNPAID : sql`paid_paise < total_paise`
  );
}

/** Oldest first. It reads only what settling needs, since a large party has a thousand open. */
function lockBills(
  { tx }: Work,
  where: (table: BillTable) => SQL | undefined
): Promise<Bill[]> {
  const locked = (table: BillTable, columns: SQL): SQL => sql`
    select * from (
      select id, total_paise as "totalPaise", paid_paise as "paidPaise", ${columns}
      from ${table} where ${where(table)} order by id for no key update
    ) as bills`;
  const other = sql`number, kind, invoice_id as "invoiceId", ${DEBIT_NOTE_DAY} as day, 0::bigint as ordinal`;
  return selectRows<Bill>(
    tx,
    sql`${locked(otherBills, other)} union all ${locked(invoices, sql`number, null::text, null::uuid, issued_at, ordinal`)}
      order by day nulls first, kind nulls first, ordinal, number`
  );
}

export function lockBillsById(work: Work, ids: readonly string[]): Promise<Bill[]> {
  return lockBills(work, (table) => isOneOf(table.id, ids));
}

export function lockDebitNotes(
  work: Work,
  partyId: string,
  invoiceId: string
): Promise<Bill[]> {
  const isOwn = and(eq(otherBills.partyId, partyId), eq(otherBills.invoiceId, invoiceId));
  return lockBills(work, (table) => (table === otherBills ? isOwn : sql`false`));
}

/** All of a party's, or those among `ids`. */
export function lockUnpaidBills(
  work: Work,
  partyId: string,
  ids?: readonly string[]
): Promise<Bill[]> {
  return lockBills(work, (table) =>
    and(isUnpaidOf(table, partyId), ids && isOneOf(table.id, ids))
  );
}

/** The party's overpaid bills, with any that are to use their credit. */
export function lockCredit(
  work: Work,
  partyId: string,
  billIds: readonly string[] = []
): Promise<Bill[]> {
  return lockBills(
    work,
    (table) =>
      sql`(${isOneOf(table.id, billIds)} or ${table.partyId} = ${partyId} and paid_paise > total_paise)`
  );
}
