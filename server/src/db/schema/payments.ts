import { CHARGE_HEADS } from '@lorrybook/domain/invoices/billing-calls';
import { SETTLING_METHODS } from '@lorrybook/domain/invoices/record';
import { sql } from 'drizzle-orm';
import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, companyKey, companyRules, instant, ordinal, paise } from '../columns';
import { consignments } from './bookings';
import { invoices } from './invoices';
import { parties } from './parties';

export const IS_MONEY = sql`(method <> 'credit')`;

/**
 * All money received, and credit moved between a party's invoices, which nets to 0.
 * With no invoice yet, a row is a receipt on its consignment.
 */
export const payments = pgTable(
  'payments',
  {
    ...companyKey(),
    ordinal: ordinal(),
    /** Its invoice's party, or else whoever owes its consignment's freight. */
    partyId: uuid().notNull(),
    invoiceId: uuid(),
    consignmentId: uuid(),
    /** Its consignment's origin, for reports. */
    branchId: uuid(),
    spreadId: uuid(),
    amountPaise: paise().notNull(),
    tdsPaise: paise().notNull(),
    method: text({ enum: SETTLING_METHODS }).notNull(),
    reference: text().notNull(),
    at: instant().notNull(),
    /** The Indian day of `at`. */
    receivedOn: date().notNull(),
    byName: text().notNull(),
    reversedAt: instant(),
    reversedOn: date(),
    reversedByName: text(),
    reversalReason: text(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('payment_party', table, table.partyId, parties),
    belongsTo('payment_invoice', table, table.invoiceId, invoices),
    belongsTo('payment_consignment', table, table.consignmentId, consignments),
    index('payments_newest').on(table.companyId, table.ordinal),
    index('payments_by_day').on(table.companyId, table.receivedOn),
    index('payments_by_party').on(table.companyId, table.partyId),
    index('payments_by_invoice').on(table.companyId, table.invoiceId),
    index('payments_by_consignment')
      .on(table.companyId, table.consignmentId)
      .where(sql`consignment_id is not null`),
    index('payments_by_spread')
      .on(table.companyId, table.spreadId)
      .where(sql`spread_id is not null`),
  ]
);
export type PaymentRow = typeof payments.$inferSelect;

/** Charges and deductions added after booking. Their sums are kept on the consignment. */
export const adjustments = pgTable(
  'adjustments',
  {
    ...companyKey(),
    ordinal: ordinal(),
    consignmentId: uuid().notNull(),
    head: text({ enum: CHARGE_HEADS }).notNull(),
    amountPaise: paise().notNull(),
    reason: text().notNull(),
    byName: text().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('adjustment_consignment', table, table.consignmentId, consignments),
    index('adjustments_by_consignment').on(table.companyId, table.consignmentId),
  ]
);
