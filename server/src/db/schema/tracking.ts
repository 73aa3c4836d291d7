import { doublePrecision, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, companyId, companyPolicy, instant } from '../columns';
import { trips } from './trips';

/** Where each trip was last seen. A ping changes this one row, whatever is aboard. */
export const tripPositions = pgTable(
  'trip_positions',
  {
    companyId: companyId(),
    tripId: uuid().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    city: text(),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.tripId] }),
    companyPolicy(),
    belongsTo('position_trip', table, table.tripId, trips),
  ]
);
