import { pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { belongsTo, companyKey, companyRules, instant } from '../columns';
import { members } from './company';

/** A driver's one-time sign-in code. Its id is the member's, so a new code ends the old. */
export const driverCodes = pgTable(
  'driver_codes',
  { ...companyKey(), codeHash: text().notNull(), expiresAt: instant().notNull() },
  (table) => [
    ...companyRules(table),
    belongsTo('driver_code_member', table, table.id, members),
    uniqueIndex('driver_code_hash').on(table.codeHash),
  ]
);

/** A hired driver's link. Its id is that of the member who stands for him. */
export const driverLinks = pgTable(
  'driver_links',
  {
    ...companyKey(),
    tokenHash: text().notNull(),
    /** Null for as long as he has the trip. */
    expiresAt: instant(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('driver_link_member', table, table.id, members),
    uniqueIndex('driver_link_hash').on(table.tokenHash),
  ]
);
