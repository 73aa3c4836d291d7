import type { CodedNote } from '@lorrybook/domain/messages/notes';
import { LEG_OUTCOMES } from '@lorrybook/domain/trips/record';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  belongsTo,
  companyId,
  companyKey,
  companyPolicy,
  companyRules,
  instant,
  ordinal,
  paise,
} from '../columns';
import { consignments } from './bookings';
import { branches } from './company';
import { trips } from './trips';

/** A consignment's stay on one trip. It remains after the goods have moved on. */
export const legs = pgTable(
  'legs',
  {
    companyId: companyId(),
    tripId: uuid().notNull(),
    consignmentId: uuid().notNull(),
    ordinal: ordinal(),
    loadedAt: instant(),
    leftAt: instant(),
    outcome: text({ enum: LEG_OUTCOMES }),
    note: text().notNull().default(''),
    coded: jsonb().$type<CodedNote>(),
    /** Null on some old legs, which start at the booking's own town. */
    fromCity: text(),
    leftIn: text(),
    /** The branch that is to expect the goods. */
    toBranchId: uuid(),
    missingCount: integer().notNull().default(0),
    outAgain: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.tripId, table.consignmentId] }),
    companyPolicy(),
    belongsTo('leg_trip', table, table.tripId, trips),
    belongsTo('leg_consignment', table, table.consignmentId, consignments),
    belongsTo('leg_branch', table, table.toBranchId, branches),
    index('legs_coming')
      .on(table.companyId, table.toBranchId)
      .where(sql`outcome is null`),
    index('legs_by_consignment').on(table.companyId, table.consignmentId),
  ]
);

export const pods = pgTable(
  'pods',
  {
    ...companyKey(),
    ordinal: ordinal(),
    consignmentId: uuid().notNull(),
    receiverName: text().notNull(),
    receiverPhone: text(),
    remark: text().notNull(),
    shortCount: integer().notNull(),
    damagedCount: integer().notNull(),
    collectedPaise: paise().notNull(),
    photoPath: text(),
    signaturePath: text(),
    pdfPath: text().notNull(),
    city: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    byName: text().notNull(),
    /** Null where an old proof's name fits no member, or several. */
    byMemberId: uuid(),
    at: instant().notNull(),
    receiptId: uuid(),
    /** Staff have not accepted it, so it proves nothing and its money is not counted. */
    held: boolean().notNull().default(false),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('pod_consignment', table, table.consignmentId, consignments),
    index('pods_by_consignment').on(table.companyId, table.consignmentId, table.ordinal),
  ]
);
