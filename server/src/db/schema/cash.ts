import type { Uncollected } from '@lorrybook/domain/cash/record';
import {
  date,
  index,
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
  instant,
  paise,
} from '../columns';
import { branches } from './company';

export const dayCloses = pgTable(
  'day_closes',
  {
    ...companyKey(),
    branchId: uuid().notNull(),
    day: date().notNull(),
    /** Later days' cash is summed from here. */
    closingPaise: paise().notNull(),
    countedPaise: paise().notNull(),
    uncollected: jsonb().$type<Uncollected[]>().notNull(),
    note: text().notNull(),
    byName: text().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('close_branch', table, table.branchId, branches),
    uniqueIndex('one_close_a_day').on(table.companyId, table.branchId, table.day),
  ]
);

/** An entry whose own day a branch had closed, and the open day whose book has it instead. */
export const lateEntries = pgTable(
  'late_entries',
  {
    companyId: companyId(),
    branchId: uuid().notNull(),
    entryId: uuid().notNull(),
    day: date().notNull(),
    bookDay: date().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'late_entry',
      columns: [table.companyId, table.entryId, table.branchId],
    }),
    companyPolicy(),
    index('late_entries_by_book').on(table.companyId, table.branchId, table.bookDay),
  ]
);

/** `id` is the expense's. */
export const expenseBills = pgTable(
  'expense_bills',
  { ...companyKey(), photoPath: text().notNull() },
  (table) => companyRules(table)
);
