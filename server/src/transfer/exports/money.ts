import { METHOD_LABELS } from '@lorrybook/domain/invoices/record';
import { balanceOf, statusLabel } from '@lorrybook/domain/invoices/status';
import { TREATMENT_LABELS } from '@lorrybook/domain/invoices/tax-wording';
import { groupBy, idsOf, sumOf } from '@lorrybook/domain/lists';
import { and, ne } from 'drizzle-orm';
import { isOneOf } from '../../db/matching';
import { keyset } from '../../db/paging';
import { type InvoiceRow, invoiceNotes, invoices } from '../../db/schema/invoices';
import { listPayments, type RegisteredPayment } from '../../ledger/payment-register';
import { type ExportSheet, rupeesColumn, stateColumn } from './sheet';

type Note = { number: string; totalPaise: number };

/** Every invoice that has a number, void ones too. */
export const INVOICE_SHEET: ExportSheet<
  InvoiceRow & Record<'credits' | 'debits', Note[]>
> = {
  columns: [
    ['Invoice', (row) => row.number],
    ['Date', (row) => row.issuedAt],
    ['Due date', (row) => row.dueAt],
    ['Status', (row) => statusLabel(row)],
    ['Party', (row) => row.partyName],
    ['GSTIN', (row) => row.partyGstin],
    stateColumn('Place of supply', (row) => row.placeOfSupply),
    ['Tax treatment', (row) => TREATMENT_LABELS[row.treatment]],
    ['Tax rate (%)', (row) => row.taxRatePct],
    ['Consignments', (row) => row.consignmentIds.length],
    rupeesColumn('Subtotal', (row) => row.subtotalPaise),
    rupeesColumn('CGST', (row) => row.cgstPaise),
    rupeesColumn('SGST/UTGST', (row) => row.sgstPaise),
    rupeesColumn('IGST', (row) => row.igstPaise),
    rupeesColumn('Round off', (row) => row.roundOffPaise),
    rupeesColumn('Total', (row) => row.totalPaise),
    ['Credit notes', ({ credits }) => credits.map(({ number }) => number).join('; ')],
    rupeesColumn('Credited', ({ credits }) => sumOf(credits, (note) => note.totalPaise)),
    rupeesColumn('Settled', (row) => row.paidPaise),
    rupeesColumn('Balance', (row) => balanceOf(row).balancePaise),
    ['Void reason', (row) => row.voidReason],
    ['Debit notes', ({ debits }) => debits.map(({ number }) => number).join('; ')],
    rupeesColumn('Debited', ({ debits }) => sumOf(debits, (note) => note.totalPaise)),
  ],
  async readPage({ tx }, query) {
    const keys = keyset(query, { ordinal: invoices.ordinal }, 'asc');
    const { items, nextCursor } = keys.page(
      await tx
        .select()
        .from(invoices)
        .where(and(keys.after, ne(invoices.status, 'draft')))
        .orderBy(...keys.order)
        .limit(keys.limit)
    );
    const notes = await tx
      .select()
      .from(invoiceNotes)
      .where(isOneOf(invoiceNotes.invoiceId, idsOf(items)))
      .orderBy(invoiceNotes.ordinal);
    const notesOf = groupBy(notes, ({ kind, invoiceId }) => `${kind} ${invoiceId}`);
    return {
      items: items.map((row) => ({
        ...row,
        credits: notesOf.get(`credit_note ${row.id}`) ?? [],
        debits: notesOf.get(`debit_note ${row.id}`) ?? [],
      })),
      nextCursor,
    };
  },
};

/** All money received, with advances that have no invoice yet and payments since reversed. A refund is below 0. */
export const PAYMENT_SHEET: ExportSheet<RegisteredPayment> = {
  columns: [
    ['Date', (row) => row.day],
    ['Party', (row) => row.partyName],
    ['Invoice', (row) => row.billName],
    ['LR number', (row) => row.consignmentNumber],
    ['Method', (row) => METHOD_LABELS[row.method]],
    ['Reference', (row) => row.note],
    rupeesColumn('Amount', (row) => row.amountPaise),
    rupeesColumn('TDS', (row) => row.tdsPaise),
    rupeesColumn('Collected', (row) =>
      row.reversedOn ? 0 : Math.max(row.amountPaise, 0)
    ),
    ['Recorded by', (row) => row.byName],
    ['Reversed on', (row) => row.reversedOn],
    ['Reversal reason', (row) => row.reversalReason],
  ],
  readPage: listPayments,
};
