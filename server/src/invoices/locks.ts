import { brokenRule, found } from '@lorrybook/domain/api/problem';
import { isInForce } from '@lorrybook/domain/invoices/status';
import { eq, type SQL } from 'drizzle-orm';
import { type InvoiceRow, invoices } from '../db/schema/invoices';
import type { Work } from '../db/work';

// `ledger/bills.ts` gives the order in which locks are taken.

export async function readInvoiceRow({ tx }: Work, id: string): Promise<InvoiceRow> {
  const [row] = await tx.select().from(invoices).where(eq(invoices.id, id));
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

export async function lockInvoice(work: Work, id: string): Promise<InvoiceRow> {
  return found((await lockInvoices(work, eq(invoices.id, id)))[0], 'Invoice');
}

/** `action` ends the sentence "It cannot …". */
export function assertInForce({ status, number }: InvoiceRow, action: string): void {
  if (isInForce(status)) return;
  throw status === 'draft'
    ? brokenRule('invoice_is_draft', `A draft cannot ${action}. Issue it first.`)
    : brokenRule('invoice_is_void', `${number} is void, so it cannot ${action}.`);
}
