import { brokenRule, found } from '@lorrybook/domain/api/problem';
import { isInForce, settledStatus } from '@lorrybook/domain/invoices/status';
import { idsOf } from '@lorrybook/domain/lists';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { isOneOf, valueFor } from '../db/matching';
import { type InvoiceRow, invoices } from '../db/schema/invoices';
import type { Work } from '../db/work';

// Every write here takes its locks in one order, so that two of them queue and never deadlock:
// consignments by id, then the party, then invoices by id, then the number series.

const isInvoice = (id: string): SQL | undefined =>
  and(eq(invoices.id, id), eq(invoices.kind, 'invoice'));

export async function readInvoiceRow({ tx }: Work, id: string): Promise<InvoiceRow> {
  const [row] = await tx.select().from(invoices).where(isInvoice(id));
  return found(row, 'Invoice');
}

export function lockInvoices(
  { tx }: Work,
  where: SQL | undefined
): Promise<InvoiceRow[]> {
  return tx
    .select()
    .from(invoices)
    .where(where)
    .orderBy(invoices.id)
    .for('no key update');
}

export type Balance = Pick<
  InvoiceRow,
  'id' | 'kind' | 'number' | 'ordinal' | 'totalPaise' | 'paidPaise'
>;

export const oldestFirst = (a: Balance, b: Balance): number =>
  Number(b.kind === 'opening') - Number(a.kind === 'opening') || a.ordinal - b.ordinal;

/** Reads only what settling needs, since a large party has a thousand invoices open. */
export function lockBalances({ tx }: Work, where: SQL | undefined): Promise<Balance[]> {
  const { id, kind, number, ordinal, totalPaise, paidPaise } = invoices;
  return tx
    .select({ id, kind, number, ordinal, totalPaise, paidPaise })
    .from(invoices)
    .where(where)
    .orderBy(id)
    .for('no key update');
}

export async function lockInvoice(work: Work, id: string): Promise<InvoiceRow> {
  return found((await lockInvoices(work, isInvoice(id)))[0], 'Invoice');
}

/** `action` ends the sentence "It cannot …". */
export function assertInForce({ status, number }: InvoiceRow, action: string): void {
  if (isInForce(status)) return;
  throw status === 'draft'
    ? brokenRule('invoice_is_draft', `A draft cannot ${action}. Issue it first.`)
    : brokenRule('invoice_is_void', `${number} is void, so it cannot ${action}.`);
}

/** The only way that an issued invoice's `paidPaise` and status change. The rows must be locked. */
export async function settle(
  work: Work,
  rows: readonly Balance[],
  changeFor: (row: Balance) => number
): Promise<void> {
  if (rows.length === 0) return;
  const paid = (row: Balance): number => row.paidPaise + changeFor(row);
  const each = (value: (row: Balance) => string | number): SQL =>
    valueFor(
      invoices.id,
      rows.map((row) => [row.id, value(row)])
    );
  await work.tx
    .update(invoices)
    .set({
      paidPaise: sql`${each(paid)}::bigint`,
      status: each((row) => settledStatus(row.totalPaise, paid(row))),
    })
    .where(isOneOf(invoices.id, idsOf(rows)));
  for (const { id } of rows) work.announce({ topic: 'invoice', id });
}
