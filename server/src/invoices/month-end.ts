import { BYTE_ORDER_MARK, csvLines } from '@lorrybook/domain/csv/write';
import { documentsSheet } from '@lorrybook/domain/invoices/gstr1';
import type { BookEntry } from '@lorrybook/domain/invoices/month-book';
import { monthSheet } from '@lorrybook/domain/invoices/month-end';
import type { MonthFile } from '@lorrybook/domain/invoices/month-end-calls';
import { MonthTotals } from '@lorrybook/domain/invoices/month-totals';
import { idsOf } from '@lorrybook/domain/lists';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, SelectedFields } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { isOneOf } from '../db/matching';
import { invoiceNotes, invoices } from '../db/schema/invoices';
import { type InTurn, pagesById } from '../db/turns';
import type { Work } from '../db/work';
import { readFiling } from './filing';

function isInMonth(day: PgColumn, month: string): SQL {
  const first = sql`${`${month}-01`}::date`;
  return sql`${day} >= ${first} and ${day} < (${first} + interval '1 month')::date`;
}

// Its return type is left to drizzle, whose columns carry the row's types.
const entryColumns = (document: Document) => ({
  id: document.id,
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

type Document = typeof invoices | typeof invoiceNotes;

/** Invoices in number order, then credit notes and debit notes in theirs. */
async function selectDocuments<Columns extends SelectedFields>(
  { tx }: Work,
  columns: (document: Document) => Columns,
  where: (document: Document) => SQL | undefined
): Promise<SelectResultFields<Columns>[]> {
  const issued = await tx
    .select(columns(invoices) as SelectedFields)
    .from(invoices)
    .where(where(invoices))
    .orderBy(invoices.sequence);
  const notes = await tx
    .select(columns(invoiceNotes) as SelectedFields)
    .from(invoiceNotes)
    .innerJoin(invoices, eq(invoices.id, invoiceNotes.invoiceId))
    .where(where(invoiceNotes))
    .orderBy(invoiceNotes.kind, invoiceNotes.sequence);
  return [...issued, ...notes] as SelectResultFields<Columns>[];
}

const isInBook =
  (month: string, branchGstin: string) =>
  (document: Document): SQL | undefined =>
    and(eq(invoices.branchGstin, branchGstin), isInMonth(document.issuedAt, month));

/** One GSTIN's documents of a month. */
export async function readMonth(
  work: Work,
  month: string,
  gstin?: string
): Promise<BookEntry[]> {
  const { gstin: filerGstin, branchGstin } = await readFiling(work, month, gstin);
  const entries = await selectDocuments(work, entryColumns, isInBook(month, branchGstin));
  return entries.map((entry) => ({ ...entry, filerGstin }));
}

interface MonthBook {
  filerGstin: string;
  /** All of the month in number order, or those that `ids` name in theirs. */
  pages(ids?: readonly string[]): AsyncGenerator<BookEntry[]>;
}

/** The same, for a file of any size: only the ids are held. */
export async function openMonth(
  inTurn: InTurn,
  month: string,
  gstin?: string
): Promise<MonthBook> {
  const { gstin: filerGstin, branchGstin } = await inTurn((work) =>
    readFiling(work, month, gstin)
  );
  const all = idsOf(
    await inTurn((work) =>
      selectDocuments(work, ({ id }) => ({ id }), isInBook(month, branchGstin))
    )
  );
  const read = async (work: Work, ids: string[]): Promise<BookEntry[]> => {
    const entries = await selectDocuments(work, entryColumns, ({ id }) =>
      isOneOf(id, ids)
    );
    return entries.map((entry) => ({ ...entry, filerGstin }));
  };
  return { filerGstin, pages: (ids = all) => pagesById(inTurn, ids, read) };
}

const A_ROW_FOR_EACH: MonthFile[] = ['register', 'b2b', 'b2cl', 'cdnr', 'cdnur'];

export async function* monthCsv(
  inTurn: InTurn,
  { month, file, gstin }: { month: string; file: MonthFile; gstin?: string | undefined }
): AsyncGenerator<string> {
  const book = await openMonth(inTurn, month, gstin);
  // The register is for a spreadsheet. In the offline tool a mark would spoil the first heading.
  yield (file === 'register' ? BYTE_ORDER_MARK : '') +
    csvLines([monthSheet([], file).headings]);
  if (A_ROW_FOR_EACH.includes(file)) {
    for await (const page of book.pages()) yield csvLines(monthSheet(page, file).rows);
    return;
  }
  const totals = new MonthTotals();
  for await (const page of book.pages()) totals.add(page);
  yield csvLines(
    (file === 'docs' ? documentsSheet(totals.runs) : monthSheet(totals.sums, file)).rows
  );
}
