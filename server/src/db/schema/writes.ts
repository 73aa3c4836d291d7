import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { companyKey, companyRules } from '../columns';

/** Every client id that has been applied, so that a retry changes nothing. */
export const writes = pgTable(
  'writes',
  { ...companyKey(), kind: text().notNull(), digest: text().notNull(), answer: jsonb() },
  companyRules
);
