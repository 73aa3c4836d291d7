import { and, eq, type SQL, sql } from 'drizzle-orm';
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

type BillTable = typeof invoices | typeof otherBills;

/** Oldest first. It reads only what settling needs, since a large party has a thousand open. */
async function lockBills(
  { tx }: Work,
  where: (table: BillTable) => SQL | undefined
): Promise<Bill[]> {
  const lock = (table: BillTable, number: SQL, ordinal: SQL) =>
    tx
      .select({
        id: table.id,
        number: sql<string | null>`${number}`,
        ordinal: sql`${ordinal}`.mapWith(Number),
        totalPaise: table.totalPaise,
        paidPaise: table.paidPaise,
      })
      .from(table)
      .where(where(table))
      .orderBy(table.id)
      .for('no key update');
  return [
    ...(await lock(otherBills, sql`null`, sql`0`)),
    ...(await lock(invoices, sql`number`, sql`ordinal`)),
  ].sort((a, b) => a.ordinal - b.ordinal);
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
