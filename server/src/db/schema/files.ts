import { boolean, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { companyId, companyPolicy, instant } from '../columns';

/** Files that may be in the store, and that no record names yet. */
export const looseFiles = pgTable(
  'loose_files',
  {
    companyId: companyId(),
    path: text().notNull(),
    since: instant().notNull(),
    /** It is being removed, so no record may name it. */
    givenUp: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.path] }), companyPolicy()]
);
