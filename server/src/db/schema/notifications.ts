import {
  NOTIFICATION_EVENTS,
  NOTIFICATION_SUBJECTS,
} from '@lorrybook/domain/notifications/events';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companyKey, companyRules, instant, ordinal } from '../columns';

export const notifications = pgTable(
  'notifications',
  {
    ...companyKey(),
    ordinal: ordinal(),
    event: text({ enum: NOTIFICATION_EVENTS }).notNull(),
    /** Null means all staff, so that one row serves two thousand of them. */
    memberId: uuid(),
    causedBy: uuid(),
    title: text().notNull(),
    body: text().notNull(),
    subject: text({ enum: NOTIFICATION_SUBJECTS }).notNull(),
    subjectId: uuid().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    ...companyRules(table),
    index('notifications_newest').on(table.companyId, table.memberId, table.ordinal),
  ]
);
