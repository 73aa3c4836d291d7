import {
  boolean,
  doublePrecision,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { belongsTo, companyId, companyPolicy, instant } from '../columns';
import { trips } from './trips';

// The pings themselves are in migrations/0008_pings.sql: Drizzle cannot describe partitions.

/** Where each trip was last seen. A ping changes this one row, whatever is aboard. */
export const tripPositions = pgTable(
  'trip_positions',
  {
    companyId: companyId(),
    tripId: uuid().notNull(),
    /** Goes up with every write, so that two servers never both build on the same one. */
    version: integer().notNull().default(1),
    /** How many pings were taken for the trip, repeats included. There is a limit. */
    pingCount: integer().notNull().default(0),
    lat: doublePrecision(),
    lng: doublePrecision(),
    city: text(),
    /** Null until a fix has passed the checks, or someone has named a town. */
    at: instant(),
    stillSince: instant(),
    /** What the checks remember from one upload to the next: a `Track`, as JSON. */
    track: text(),
    /** When goods last left the trip. Pings from before then may correct their last place. */
    unloadedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.tripId] }),
    companyPolicy(),
    belongsTo('position_trip', table, table.tripId, trips),
  ]
);

/** The towns that a trip came to. They stay when old pings are removed. */
export const townsPassed = pgTable(
  'towns_passed',
  {
    companyId: companyId(),
    tripId: uuid().notNull(),
    at: instant().notNull(),
    city: text().notNull(),
    stateCode: text(),
    byHand: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.tripId, table.at] }),
    companyPolicy(),
    belongsTo('town_passed_trip', table, table.tripId, trips),
  ]
);
