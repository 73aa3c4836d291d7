import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Null for the user whom a driver's one-time code signs in. */
  email: text().unique(),
});

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** The code that is mailed beside each short one. Its hash covers the address. */
export const longCodes = pgTable(
  'long_codes',
  {
    codeHash: text().primaryKey(),
    shortHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('long_codes_by_short').on(table.shortHash)]
);

/** A token and its refresh token. Each refresh adds the session's next generation. */
export const grants = pgTable(
  'grants',
  {
    tokenHash: text().primaryKey(),
    refreshHash: text().notNull().unique('grants_refresh_hash'),
    sessionId: uuid().notNull(),
    generation: integer().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    issuedAt: instant().notNull(),
  },
  (table) => [
    index('grants_by_session').on(table.sessionId),
    index('grants_by_user').on(table.userId),
  ]
);

/** Rate limits live here so that they hold across servers. */
export const allowances = pgTable('allowances', {
  key: text().primaryKey(),
  spent: integer().notNull(),
  resetsAt: instant().notNull(),
});
