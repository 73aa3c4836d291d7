import type { Notice } from '@lorrybook/domain/messages/notices';
import {
  NOTIFICATION_EVENTS,
  NOTIFICATION_SUBJECTS,
} from '@lorrybook/domain/notifications/events';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { belongsTo, companyKey, companyRules, instant, ordinal } from '../columns';
import { members } from './company';

export const notifications = pgTable(
  'notifications',
  {
    ...companyKey(),
    ordinal: ordinal(),
    event: text({ enum: NOTIFICATION_EVENTS }).notNull(),
    /** Null means all staff, so that one row serves two thousand of them. */
    memberId: uuid(),
    causedBy: uuid(),
    /** These two are filled only in rows from before notifications had codes. */
    title: text().notNull().default(''),
    body: text().notNull().default(''),
    coded: jsonb().$type<Notice>(),
    subject: text({ enum: NOTIFICATION_SUBJECTS }).notNull(),
    subjectId: uuid().notNull(),
    at: instant().notNull(),
    /** Members who opened it. "Mark all read" moves their inbox mark instead. */
    readBy: uuid().array().notNull().default([]),
    /** Set by the one server that hands it to the push sender. */
    pushed: boolean().notNull().default(false),
  },
  (table) => [
    ...companyRules(table),
    index('notifications_newest').on(table.companyId, table.memberId, table.ordinal),
  ]
);

/** How far each member has marked their inbox as read. `id` is the member's. */
export const inboxMarks = pgTable(
  'inbox_marks',
  {
    ...companyKey(),
    readThrough: bigint({ mode: 'number' }).notNull(),
    /** The newest notification for all staff when they joined the staff. */
    joinedAfter: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('inbox_mark_member', table, table.id, members),
  ]
);

export const deviceTokens = pgTable(
  'device_tokens',
  {
    ...companyKey(),
    memberId: uuid().notNull(),
    sessionId: uuid().notNull(),
    token: text().notNull(),
    platform: text().notNull(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('device_member', table, table.memberId, members),
    uniqueIndex('device_token').on(table.token),
    index('devices_by_session').on(table.sessionId),
  ]
);
