import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, companyKey, companyRules } from '../columns';
import { parties } from './parties';

export const invoices = pgTable(
  'invoices',
  { ...companyKey(), number: text(), partyId: uuid().notNull() },
  (table) => [
    ...companyRules(table),
    belongsTo('invoice_party', table, table.partyId, parties),
  ]
);
