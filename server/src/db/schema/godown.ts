import { SHORTAGE_OUTCOMES } from '@lorrybook/domain/godown/calls';
import type { TallyLine } from '@lorrybook/domain/godown/tally';
import type { Challan } from '@lorrybook/domain/trips/record';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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

export const tripSeries = pgTable(
  'trip_series',
  { companyId: companyId().primaryKey(), lastSequence: integer().notNull() },
  () => [companyPolicy()]
);

/** What a trip left with, under the trip's id. */
export const challans = pgTable(
  'challans',
  { ...companyKey(), content: jsonb().$type<Challan>().notNull() },
  (table) => [...companyRules(table), belongsTo('challan_trip', table, table.id, trips)]
);

export const unloadings = pgTable(
  'unloadings',
  {
    ...companyKey(),
    ordinal: ordinal(),
    tripId: uuid().notNull(),
    placeName: text().notNull(),
    byName: text().notNull(),
    at: instant().notNull(),
    lines: jsonb().$type<TallyLine[]>().notNull(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('unloading_trip', table, table.tripId, trips),
    index('unloadings_by_trip').on(table.companyId, table.tripId),
  ]
);

/** Packages that one leg lost or damaged. */
export const shortages = pgTable(
  'shortages',
  {
    ...companyKey(),
    ordinal: ordinal(),
    consignmentId: uuid().notNull(),
    tripId: uuid().notNull(),
    branchId: uuid(),
    placeName: text().notNull(),
    at: instant().notNull(),
    /** Goes down as packages are found. What is left never rejoins its consignment. */
    shortCount: integer().notNull(),
    damagedCount: integer().notNull(),
    outcome: text({ enum: SHORTAGE_OUTCOMES }),
    claimPaise: paise(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('shortage_consignment', table, table.consignmentId, consignments),
    belongsTo('shortage_trip', table, table.tripId, trips),
    belongsTo('shortage_branch', table, table.branchId, branches),
    index('shortages_by_consignment').on(table.companyId, table.consignmentId),
    index('shortages_open')
      .on(table.companyId, table.ordinal)
      .where(sql`outcome is null`),
  ]
);
export type ShortageRow = typeof shortages.$inferSelect;
