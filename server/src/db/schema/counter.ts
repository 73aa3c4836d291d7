import type { MoneyReceipt } from '@lorrybook/domain/counter/calls';
import {
  integer,
  jsonb,
  pgTable,
  primaryKey,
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
} from '../columns';
import { consignments } from './bookings';
import { branches } from './company';

/** When a consignee was last told. It counts only if the goods were already where they lie now. */
export const informedMarks = pgTable(
  'informed_marks',
  { companyId: companyId(), consignmentId: uuid().notNull(), at: instant().notNull() },
  (table) => [
    primaryKey({
      name: 'informed_mark',
      columns: [table.companyId, table.consignmentId],
    }),
    companyPolicy(),
    belongsTo('informed_mark_consignment', table, table.consignmentId, consignments),
  ]
);

/** The paper as it was issued. Its money is in the ledger, on each consignment. */
export const moneyReceipts = pgTable(
  'money_receipts',
  {
    ...companyKey(),
    branchId: uuid().notNull(),
    sequence: integer().notNull(),
    content: jsonb().$type<MoneyReceipt>().notNull(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('money_receipt_branch', table, table.branchId, branches),
    uniqueIndex('money_receipt_number').on(
      table.companyId,
      table.branchId,
      table.sequence
    ),
  ]
);
