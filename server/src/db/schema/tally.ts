import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { companyId, companyPolicy } from '../columns';
import type { Account } from './ledger';

/** The accountant's own names for our accounts. */
export const tallyNames = pgTable(
  'tally_names',
  {
    companyId: companyId(),
    account: text().$type<Account>().notNull(),
    name: text().notNull(),
  },
  (table) => [
    primaryKey({ name: 'tally_name', columns: [table.companyId, table.account] }),
    companyPolicy(),
  ]
);
