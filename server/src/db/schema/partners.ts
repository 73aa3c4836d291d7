import { pgTable, text } from 'drizzle-orm/pg-core';
import { companyKey, companyRules } from '../columns';

export const partners = pgTable(
  'partners',
  {
    ...companyKey(),
    name: text().notNull(),
    mode: text({ enum: ['manual', 'api'] }).notNull(),
    webhookSecretHash: text(),
  },
  companyRules
);
