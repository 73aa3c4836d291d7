import type { NewBooking } from '@lorrybook/domain/bookings/input';
import type { OpeningBalance } from '@lorrybook/domain/invoices/account-calls';
import type { NewParty } from '@lorrybook/domain/parties/calls';
import type { RateTerms } from '@lorrybook/domain/rates/calls';
import { sql } from 'drizzle-orm';
import { integer, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import {
  belongsTo,
  companyId,
  companyKey,
  companyPolicy,
  companyRules,
  instant,
} from '../columns';

/** All that one row adds. */
export interface ImportEntry {
  parties: NewParty[];
  rate?: RateTerms;
  booking?: NewBooking & { paperNumber: string | null };
  /** Money that came with the booking. With no amount, all that it owes. */
  receipt?: { amountPaise?: number; method?: 'cash' | 'upi' | 'bank' };
  opening?: OpeningBalance & { partyId: string };
}

/** The file that a member previewed last, and how far its import has come. */
export const imports = pgTable(
  'imports',
  {
    ...companyKey(),
    memberId: uuid().notNull(),
    readyCount: integer().notNull().default(0),
    doneCount: integer().notNull().default(0),
    addedCount: integer().notNull().default(0),
    /** Put off by each batch that is added. */
    expiresAt: instant().notNull().default(sql`now()`),
  },
  companyRules
);

/** Checked rows that wait to be added. A batch is deleted as it is added. */
export const importBatches = pgTable(
  'import_batches',
  {
    companyId: companyId(),
    importId: uuid().notNull(),
    position: integer().notNull(),
    entries: jsonb().$type<ImportEntry[]>().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'import_batch',
      columns: [table.companyId, table.importId, table.position],
    }),
    companyPolicy(),
    belongsTo('import_batch_import', table, table.importId, imports).onDelete('cascade'),
  ]
);
