import { BYTE_ORDER_MARK, csvLines } from '@lorrybook/domain/csv/write';
import type { BookEntry } from '@lorrybook/domain/invoices/month-book';
import { monthSheet } from '@lorrybook/domain/invoices/month-end';
import type { MonthFile } from '@lorrybook/domain/invoices/month-end-calls';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { invoiceNotes, invoices } from '../db/schema/invoices';
import type { Work } from '../db/work';
import { readFiling } from './filing';

function isInMonth(day: PgColumn, month: string): SQL {
  const first = sql`${`${month}-01`}::date`;
  return sql`${day} >= ${first} and ${day} < (${first} + interval '1 month')::date`;
}

// Its return type is left to drizzle, whose columns carry the row's types.
const entryColumns = (document: typeof invoices | typeof invoiceNotes) => ({
  kind:
    document === invoices
      ? sql<BookEntry['kind']>`'invoice'`
      : sql<BookEntry['kind']>`${invoiceNotes.kind}`,
  number: sql<string>`${document.number}`,
  sequence: sql<number>`${document.sequence}`,
  issuedAt: sql<string>`${document.issuedAt}::text`,
  subtotalPaise: document.subtotalPaise,
  cgstPaise: document.cgstPaise,
  sgstPaise: document.sgstPaise,
  igstPaise: document.igstPaise,
  roundOffPaise: document.roundOffPaise,
  taxPaise: document.taxPaise,
  totalPaise: document.totalPaise,
  isVoid: sql<boolean>`${invoices.status} = 'void' and not ${invoices.voidedByNote}`,
  partyName: invoices.partyName,
  partyGstin: invoices.partyGstin,
  sac: invoices.sac,
  treatment: invoices.treatment,
  taxRatePct: invoices.taxRatePct,
  placeOfSupply: invoices.placeOfSupply,
  taxKind: invoices.taxKind,
  invoiceNumber: sql<string>`${invoices.number}`,
  invoiceIssuedAt: sql<string>`${invoices.issuedAt}::text`,
  invoiceTotalPaise: invoices.totalPaise,
});

/** One GSTIN's invoices of a month in number order, then its credit notes and its debit notes in theirs. */
export async function readMonth(
  work: Work,
  month: string,
  gstin?: string
): Promise<BookEntry[]> {
  const { tx } = work;
  const { gstin: filerGstin, branchGstin } = await readFiling(work, month, gstin);
  const isOwn = eq(invoices.branchGstin, branchGstin);
  const issued = await tx
    .select(entryColumns(invoices))
    .from(invoices)
    .where(and(isOwn, isInMonth(invoices.issuedAt, month)))
    .orderBy(invoices.sequence);
  const notes = await tx
    .select(entryColumns(invoiceNotes))
    .from(invoiceNotes)
    .innerJoin(invoices, eq(invoices.id, invoiceNotes.invoiceId))
    .where(and(isOwn, isInMonth(invoiceNotes.issuedAt, month)))
    .orderBy(invoiceNotes.kind, invoiceNotes.sequence);
  return [...issued, ...notes].map((entry) => ({ ...entry, filerGstin }));
}

export function monthCsv(entries: readonly BookEntry[], file: MonthFile): string {
  const { headings, rows } = monthSheet(entries, file);
  // The register is for a spreadsheet. In the offline tool a mark would spoil the first heading.
  return (file === 'register' ? BYTE_ORDER_MARK : '') + csvLines([headings, ...rows]);
}
