import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  belongsTo,
  companyKey,
  companyRules,
  decimal,
  instant,
  ordinal,
} from '../columns';
import { members } from './company';

export const trips = pgTable(
  'trips',
  {
    ...companyKey(),
    ordinal: ordinal(),
    vehicleNo: text().notNull(),
    driverMemberId: uuid().notNull(),
    capacityKg: decimal(9, 3),
    status: text({ enum: ['planned', 'running', 'completed'] }).notNull(),
    startedAt: instant(),
    endedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('trip_driver', table, table.driverMemberId, members),
    index('trips_newest').on(table.companyId, table.ordinal),
  ]
);
