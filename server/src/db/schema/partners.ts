import {
  EVENT_OUTCOMES,
  PARTNER_MODES,
  PARTNER_TYPES,
} from '@lorrybook/domain/partners/kinds';
import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import {
  belongsTo,
  companyId,
  companyKey,
  companyPolicy,
  companyRules,
  instant,
  ordinal,
  sortName,
} from '../columns';

export const partners = pgTable(
  'partners',
  {
    ...companyKey(),
    name: text().notNull(),
    sortName: sortName(),
    type: text({ enum: PARTNER_TYPES }).notNull().default('other'),
    mode: text({ enum: PARTNER_MODES }).notNull(),
    /** Null in manual mode. */
    webhookSecretHash: text(),
  },
  (table) => [
    ...companyRules(table),
    uniqueIndex('partner_secret').on(table.webhookSecretHash),
  ]
);
export type PartnerRow = typeof partners.$inferSelect;

/** Every event that a partner has sent, so that none is applied twice. */
export const partnerEvents = pgTable(
  'partner_events',
  {
    companyId: companyId(),
    partnerId: uuid().notNull(),
    eventId: text().notNull(),
    ordinal: ordinal(),
    docket: text().notNull(),
    status: text().notNull(),
    outcome: text({ enum: EVENT_OUTCOMES }).notNull(),
    receivedAt: instant().notNull(),
    dismissedAt: instant(),
  },
  (table) => [
    primaryKey({
      name: 'partner_event',
      columns: [table.companyId, table.partnerId, table.eventId],
    }),
    companyPolicy(),
    belongsTo('partner_event_partner', table, table.partnerId, partners),
    index('partner_events_unmatched')
      .on(table.companyId, table.ordinal)
      .where(sql`outcome = 'unknown_docket'`),
  ]
);
