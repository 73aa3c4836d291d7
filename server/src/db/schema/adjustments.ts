import { CHARGE_HEADS } from '@lorrybook/domain/invoices/billing-calls';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, companyKey, companyRules, instant, ordinal, paise } from '../columns';
import { consignments } from './bookings';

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
