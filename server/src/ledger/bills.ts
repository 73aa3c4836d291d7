import { and, eq, type SQL, sql } from 'drizzle-orm';
import { selectRows } from '../db/database';
import { isOneOf } from '../db/matching';
import { IS_UNPAID, invoices } from '../db/schema/invoices';
import { otherBills } from '../db/schema/ledger';
import type { Work } from '../db/work';

// Every write of money takes its locks in one order, so that two of them queue and never deadlock:
// consignments by id, the party, other bills by id, invoices by id, then the number series.

/** What money can settle: an invoice, or an opening balance, which has no number. */
export interface Bill {
  id: string;
  number: string | null;
  totalPaise: number;
  paidPaise: number;
}

export const excessOf = ({ paidPaise, totalPaise }: Bill): number =>
  paidPaise - totalPaise;

export const nameOf = ({ number }: Pick<Bill, 'number'>): string =>
  number ?? 'the opening balance';

export const isInvoice = ({ number }: Bill): boolean => number !== null;

export type BillTable = typeof invoices | typeof otherBills;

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
  return selectRows<Bill>(
    tx,
    sql`${locked(otherBills, sql`null::text as number, 0::bigint as ordinal`)}
      union all ${locked(invoices, sql`number, ordinal`)}
      order by ordinal`
  );
}

export function lockBillsById(work: Work, ids: readonly string[]): Promise<Bill[]> {
  return lockBills(work, (table) => isOneOf(table.id, ids));
}

export function lockUnpaidBills(work: Work, partyId: string): Promise<Bill[]> {
  return lockBills(work, (table) =>
    and(
      eq(table.partyId, partyId),
      table === invoices ? IS_UNPAID : sql`paid_paise < total_paise`
    )
  );
}

/** The party's overpaid bills, with the one that is to use their credit. */
export function lockCredit(work: Work, partyId: string, billId: string): Promise<Bill[]> {
  return lockBills(
    work,
    (table) =>
      sql`(${table.id} = ${billId} or ${table.partyId} = ${partyId} and paid_paise > total_paise)`
  );
}
