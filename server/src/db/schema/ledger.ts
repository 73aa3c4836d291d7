import type { ExpenseAccount } from '@lorrybook/domain/cash/heads';
import type { HireKind } from '@lorrybook/domain/hire/kinds';
import type { StatementKind } from '@lorrybook/domain/invoices/account-calls';
import { PAYMENT_METHODS } from '@lorrybook/domain/invoices/record';
import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  pgTable,
  primaryKey,
  smallint,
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
  instant,
  ordinal,
  paise,
} from '../columns';
import { consignments } from './bookings';
import { invoices } from './invoices';
import { parties } from './parties';
import { trips } from './trips';

/** Those that move a branch's or a driver's money, and name no party. */
export const CASH_KINDS = [
  'expense',
  'driver_advance',
  'hand_in',
  'remittance',
  'cash_difference',
  'cash_opening',
] as const;
type CashKind = (typeof CASH_KINDS)[number];

/** A kind that a party's statement shows is named there, with its label. */
export type EntryKind = StatementKind | HireKind | CashKind | 'credit_use' | 'void';

/** The first four have a holder: a party, a branch, a member and a party again. */
export type Account =
  | 'party'
  | 'branch_cash'
  | 'driver_cash'
  | 'truck_owner'
  | 'lorry_hire'
  | 'tds_payable'
  | 'bank'
  | 'tds'
  | 'freight'
  | 'cgst'
  | 'sgst'
  | 'igst'
  | 'round_off'
  | 'written_off'
  | 'cash_difference'
  | ExpenseAccount
  | 'opening';

// Written without parameters, so that a query and its partial index match.
export const HAS_TDS = sql`(tds_paise <> 0)`;
export const ENTERED_IN_A_LATER_MONTH = sql`(day < date_trunc('month', entered_at at time zone interval '05:30'))`;
export const IS_OWNERS = sql`(account = 'truck_owner')`;
export const IS_CASH_OPENING = sql`(kind = 'cash_opening')`;
export const IS_MONEY = sql`(kind in ('payment', 'refund'))`;

// Triggers refuse any change to a row of the first three tables.

export const entries = pgTable(
  'ledger_entries',
  {
    ...companyKey(),
    ordinal: ordinal(),
    kind: text().$type<EntryKind>().notNull(),
    /** The day whose books it is in. */
    day: date().notNull(),
    at: instant().notNull(),
    enteredAt: instant().notNull(),
    /** Null where a partner's delivery caused it. */
    byName: text(),
    /** Its document's number. */
    number: text(),
    /** A reference, or the reason for it. */
    note: text().notNull(),
    /** The sum on its face. For money, that is without its TDS, and a refund's is below 0. */
    amountPaise: paise().notNull(),
    tdsPaise: paise().notNull(),
    method: text({ enum: PAYMENT_METHODS }),
    partyId: uuid(),
    /** The invoice that it was made on. What it settles is for its allocations to say. */
    invoiceId: uuid(),
    consignmentId: uuid(),
    /** Its consignment's, for reports. */
    originBranchId: uuid(),
    /** The branch or the driver that handled the money. What a driver collects also names his branch. */
    branchId: uuid(),
    driverId: uuid(),
    tripId: uuid(),
    /** The receipt of which it is one part, or whose money it moves. */
    receiptId: uuid(),
    reversesId: uuid(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('entry_party', table, table.partyId, parties),
    belongsTo('entry_invoice', table, table.invoiceId, invoices),
    belongsTo('entry_consignment', table, table.consignmentId, consignments),
    belongsTo('entry_trip', table, table.tripId, trips),
    uniqueIndex('entry_reversed_once')
      .on(table.companyId, table.reversesId)
      .where(sql`reverses_id is not null`),
    index('payments_in_order').on(table.companyId, table.ordinal).where(IS_MONEY),
    index('entries_by_day').on(table.companyId, table.day),
    index('entries_by_branch')
      .on(table.companyId, table.branchId, table.day)
      .where(sql`branch_id is not null`),
    index('cash_openings').on(table.companyId, table.branchId).where(IS_CASH_OPENING),
    index('entries_with_tds').on(table.companyId, table.day).where(HAS_TDS),
    index('entries_entered_later')
      .on(table.companyId, table.enteredAt)
      .where(ENTERED_IN_A_LATER_MONTH),
    index('entries_by_party').on(table.companyId, table.partyId),
    index('entries_by_invoice')
      .on(table.companyId, table.invoiceId)
      .where(sql`invoice_id is not null`),
    index('entries_by_consignment')
      .on(table.companyId, table.consignmentId)
      .where(sql`consignment_id is not null`),
    index('entries_by_trip')
      .on(table.companyId, table.tripId)
      .where(sql`trip_id is not null`),
    index('entries_by_receipt')
      .on(table.companyId, table.receiptId)
      .where(sql`receipt_id is not null`),
  ]
);
export type EntryRow = typeof entries.$inferSelect;

/** Each repeats its entry's day, kind and ordinal, so that an account is read with no join. */
export const lines = pgTable(
  'ledger_lines',
  {
    companyId: companyId(),
    entryId: uuid().notNull(),
    position: smallint().notNull(),
    account: text().$type<Account>().notNull(),
    /** Null also for cash that was taken before cash had holders. */
    holderId: uuid(),
    /** A debit is above 0. */
    amountPaise: paise().notNull(),
    day: date().notNull(),
    kind: text().$type<EntryKind>().notNull(),
    /** A reversal's lines take that of the entry they undo, and so lie beside its own. */
    ordinal: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({
      name: 'line_of_entry',
      columns: [table.companyId, table.entryId, table.position],
    }),
    companyPolicy(),
    index('lines_of_owners')
      .on(table.companyId, table.holderId, table.day)
      .where(IS_OWNERS),
    index('lines_by_holder')
      .on(table.companyId, table.holderId, table.account, table.day, table.amountPaise)
      .where(sql`holder_id is not null`),
  ]
);

/** How much of a bill an entry settles. Below 0, it takes that much back off the bill. */
export const allocations = pgTable(
  'ledger_allocations',
  {
    ...companyKey(),
    entryId: uuid().notNull(),
    /** An invoice, or a row of `other_bills`. */
    billId: uuid().notNull(),
    amountPaise: paise().notNull(),
    /** The allocation that it undoes, which frees a receipt to settle another bill. */
    releasesId: uuid(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('allocation_entry', table, table.entryId, entries),
    index('allocations_by_entry').on(table.companyId, table.entryId),
    index('allocations_by_bill').on(table.companyId, table.billId),
    uniqueIndex('allocation_released_once')
      .on(table.companyId, table.releasesId)
      .where(sql`releases_id is not null`),
  ]
);

export const IS_OPENING = sql`(kind = 'opening')`;

/** What a party owes other than by an invoice. Its total is below 0 for a credit. */
export const otherBills = pgTable(
  'other_bills',
  {
    ...companyKey(),
    kind: text({ enum: ['opening', 'debit_note'] }).notNull(),
    /** A debit note's, whose id this row shares. */
    number: text(),
    invoiceId: uuid(),
    partyId: uuid().notNull(),
    /** The entry that posted its present total. */
    entryId: uuid().notNull(),
    dueAt: date().notNull(),
    totalPaise: paise().notNull(),
    paidPaise: paise().notNull().default(0),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('other_bill_party', table, table.partyId, parties),
    index('other_bills_by_party').on(table.companyId, table.partyId),
    uniqueIndex('one_opening_balance')
      .on(table.companyId, table.partyId)
      .where(IS_OPENING),
  ]
);

/** A kept list of the standing receipts that settle no bill yet. `id` is the entry's. */
export const advances = pgTable(
  'advances',
  { ...companyKey(), partyId: uuid().notNull(), amountPaise: paise().notNull() },
  (table) => [
    ...companyRules(table),
    index('advances_by_party').on(table.companyId, table.partyId),
  ]
);
