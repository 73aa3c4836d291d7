import { date, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { belongsTo, companyKey, companyRules, instant } from '../columns';
import { parties } from './parties';

/** What the accounts desk keeps beside a party, once it needs to. `id` is the party's. */
export const customers = pgTable(
  'customers',
  {
    ...companyKey(),
    /** The secret part of its own page's address. */
    link: text(),
    remindedAt: instant(),
    remindedByName: text(),
    promisedOn: date(),
    tallyName: text(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('customer_party', table, table.id, parties).onDelete('cascade'),
    uniqueIndex('customer_link').on(table.link),
  ]
);
