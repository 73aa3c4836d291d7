import { BYTE_ORDER_MARK, csvLines } from '@lorrybook/domain/csv/write';
import type { BookEntry } from '@lorrybook/domain/invoices/month-book';
import { monthSheet } from '@lorrybook/domain/invoices/month-end';
import type { MonthFile } from '@lorrybook/domain/invoices/month-end-calls';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { readCompany } from '../company/company';
import { creditNotes, invoices } from '../db/schema/invoices';
import type { Work } from '../db/work';

function isInMonth(day: PgColumn, month: string): SQL {
  const first = sql`${`${month}-01`}::date`;
  return sql`${day} >= ${first} and ${day} < (${first} + interval '1 month')::date`;
}

// Its return type is left to drizzle, whose columns carry the row's types.
const entryColumns = (document: typeof invoices | typeof creditNotes) => ({
  kind: sql<
    BookEntry['kind']
  >`${document === invoices ? 'invoice' : 'credit_note'}::text`,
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
  isVoid: sql<boolean>`${invoices.status} = 'void'`,
  partyName: invoices.partyName,
  partyGstin: invoices.partyGstin,
  sac: invoices.sac,
  treatment: invoices.treatment,
  taxRatePct: invoices.taxRatePct,
  placeOfSupply: invoices.placeOfSupply,
  taxKind: invoices.taxKind,
  invoiceNumber: sql<string>`${invoices.number}`,
  invoiceTotalPaise: invoices.totalPaise,
});

/** The month's invoices in number order, and then its credit notes in theirs. */
export async function readMonth(work: Work, month: string): Promise<BookEntry[]> {
  const { tx } = work;
  const { gstin: filerGstin } = await readCompany(work);
  const issued = await tx
    .select(entryColumns(invoices))
    .from(invoices)
    .where(isInMonth(invoices.issuedAt, month))
    .orderBy(invoices.sequence);
  const credited = await tx
    .select(entryColumns(creditNotes))
    .from(creditNotes)
    .innerJoin(invoices, eq(invoices.id, creditNotes.invoiceId))
    .where(isInMonth(creditNotes.issuedAt, month))
    .orderBy(creditNotes.sequence);
  return [...issued, ...credited].map((entry) => ({ ...entry, filerGstin }));
}

export function monthCsv(entries: readonly BookEntry[], file: MonthFile): string {
  const { headings, rows } = monthSheet(entries, file);
  // The register is for a spreadsheet. In the offline tool a mark would spoil the first heading.
  return (file === 'register' ? BYTE_ORDER_MARK : '') + csvLines([headings, ...rows]);
}
