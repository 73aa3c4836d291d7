import { TAX_TREATMENTS } from '@lorrybook/domain/company/settings';
import type { Filing } from '@lorrybook/domain/invoices/month-end-calls';
import { DOCUMENT_KINDS, NOTE_KINDS } from '@lorrybook/domain/invoices/number';
import type { Snapshot } from '@lorrybook/domain/invoices/record';
import { INVOICE_STATUSES } from '@lorrybook/domain/invoices/status';
import { TAX_KINDS } from '@lorrybook/domain/invoices/tax';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  belongsTo,
  companyId,
  companyKey,
  companyPolicy,
  companyRules,
  decimal,
  instant,
  ordinal,
  paise,
} from '../columns';
import { parties } from './parties';

// Written without parameters, so that a query and its partial index match.
export const IS_UNPAID = sql`(status in ('issued', 'part_paid'))`;
export const IS_UNSETTLED = sql`(status in ('issued', 'part_paid') or paid_paise > total_paise)`;
export const IS_AUTOMATIC_DRAFT = sql`(status = 'draft' and automatic)`;

/** The branch's GSTIN whose series and returns a row is in, or '' for the company's own. */
const branchGstin = () => text().notNull().default('');

const amountColumns = () => ({
  subtotalPaise: paise().notNull(),
  cgstPaise: paise().notNull(),
  sgstPaise: paise().notNull(),
  igstPaise: paise().notNull(),
  roundOffPaise: paise().notNull(),
  taxPaise: paise().notNull(),
  totalPaise: paise().notNull(),
});

/** Each origin branch's stretch of the subtotal, as `[from, to]` in paise. */
export type BranchShares = Record<string, [number, number]>;

/** Invoices and drafts. A draft's party details and tax are worked out again whenever it is read. */
export const invoices = pgTable(
  'invoices',
  {
    ...companyKey(),
    ordinal: ordinal(),
    status: text({ enum: INVOICE_STATUSES }).notNull(),
    automatic: boolean().notNull().default(false),
    number: text(),
    sequence: integer(),
    branchGstin: branchGstin(),
    partyId: uuid().notNull(),
    partyName: text().notNull(),
    partyGstin: text(),
    consignmentIds: uuid().array().notNull(),
    /** With `pickupStateCode`, what a draft's tax is worked out from. */
    chosenTreatment: text({ enum: TAX_TREATMENTS }),
    /** Its consignments' own, which a draft follows where none was chosen. */
    goodsTreatment: text({ enum: TAX_TREATMENTS }),
    pickupStateCode: text().notNull(),
    treatment: text({ enum: TAX_TREATMENTS }).notNull(),
    taxRatePct: decimal(4, 2).notNull(),
    placeOfSupply: text().notNull(),
    taxKind: text({ enum: TAX_KINDS }).notNull(),
    sac: text().notNull(),
    ...amountColumns(),
    /** The sum of its allocations in the ledger. */
    paidPaise: paise().notNull().default(0),
    /** The sum of its credit notes. */
    creditedPaise: paise().notNull().default(0),
    branchShares: jsonb().$type<BranchShares>().notNull().default({}),
    issuedAt: date(),
    dueAt: date(),
    issuedByName: text(),
    paymentLinkId: text(),
    voidedAt: instant(),
    voidedByName: text(),
    voidReason: text(),
    voidedByNote: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('invoice_party', table, table.partyId, parties),
    check('invoice_paid', sql`paid_paise >= 0`),
    uniqueIndex('invoice_number').on(table.companyId, table.number),
    uniqueIndex('invoice_payment_link')
      .on(table.paymentLinkId)
      .where(sql`payment_link_id is not null`),
    index('invoices_newest').on(table.companyId, table.ordinal),
    index('invoices_by_status').on(table.companyId, table.status, table.ordinal),
    index('invoices_by_party').on(table.companyId, table.partyId, table.ordinal),
    index('invoices_by_sequence').on(table.companyId, table.sequence),
    index('invoices_by_day').on(table.companyId, table.issuedAt, table.ordinal),
    index('invoices_unpaid').on(table.companyId, table.ordinal).where(IS_UNPAID),
    index('invoices_unsettled').on(table.companyId, table.partyId).where(IS_UNSETTLED),
    index('automatic_drafts')
      .on(table.companyId, table.partyId)
      .where(IS_AUTOMATIC_DRAFT),
  ]
);
export type InvoiceRow = typeof invoices.$inferSelect;

/** What an invoice printed when it was issued. A row is never changed. */
export const invoiceSnapshots = pgTable(
  'invoice_snapshots',
  { ...companyKey(), content: jsonb().$type<Snapshot>().notNull() },
  (table) => [
    ...companyRules(table),
    belongsTo('snapshot_invoice', table, table.id, invoices),
  ]
);

/** Credit and debit notes. A row is never changed. */
export const invoiceNotes = pgTable(
  'invoice_notes',
  {
    ...companyKey(),
    ordinal: ordinal(),
    kind: text({ enum: NOTE_KINDS }).notNull(),
    invoiceId: uuid().notNull(),
    /** The debit note that it credits, if not the invoice itself. */
    debitNoteId: uuid(),
    partyId: uuid().notNull(),
    number: text().notNull(),
    sequence: integer().notNull(),
    issuedAt: date().notNull(),
    reason: text().notNull(),
    byName: text().notNull(),
    ...amountColumns(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('note_invoice', table, table.invoiceId, invoices),
    uniqueIndex('note_number').on(table.companyId, table.number),
    index('notes_by_invoice').on(table.companyId, table.invoiceId),
    index('notes_by_party').on(table.companyId, table.partyId),
    index('notes_by_day').on(table.companyId, table.issuedAt),
  ]
);

/** The last number given in each series, in each financial year. */
export const documentSeries = pgTable(
  'document_series',
  {
    companyId: companyId(),
    branchGstin: branchGstin(),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    year: integer().notNull(),
    lastSequence: integer().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'series',
      columns: [table.companyId, table.branchGstin, table.kind, table.year],
    }),
    companyPolicy(),
  ]
);

/** A month that has been marked as filed, though it may since have been reopened. */
export const filedMonths = pgTable(
  'filed_months',
  {
    companyId: companyId(),
    branchGstin: branchGstin(),
    month: text().notNull(),
    filed: boolean().notNull(),
    /** As it was at the filing, since the company's own can be corrected. */
    gstin: text().notNull(),
    filings: jsonb().$type<Filing['filings']>().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'filed_month',
      columns: [table.companyId, table.branchGstin, table.month],
    }),
    companyPolicy(),
  ]
);
