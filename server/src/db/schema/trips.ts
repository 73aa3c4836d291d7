import { TRIP_STATUSES } from '@lorrybook/domain/trips/record';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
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
    /** Those it was taken from. Their phones may still hold work for it. */
    formerDriverIds: uuid().array().notNull().default([]),
    hiredDriverName: text(),
    hiredDriverPhone: text(),
    capacityKg: decimal(9, 3),
    status: text({ enum: TRIP_STATUSES }).notNull(),
    startedAt: instant(),
    startedBy: uuid(),
    endedAt: instant(),
    endedBy: uuid(),
    endReason: text().notNull().default(''),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('trip_driver', table, table.driverMemberId, members),
    index('trips_newest').on(table.companyId, table.ordinal),
    index('trips_by_status').on(table.companyId, table.status, table.ordinal),
    index('trips_by_driver').on(table.companyId, table.driverMemberId, table.ordinal),
    index('trips_by_vehicle').on(table.companyId, table.vehicleNo),
    index('trips_hired')
      .on(table.companyId, table.ordinal)
      .where(sql`hired_driver_name is not null`),
    index('trips_search').using(
      'gin',
      table.vehicleNo.op('gin_trgm_ops'),
      table.hiredDriverName.op('gin_trgm_ops')
    ),
    uniqueIndex('one_running_trip')
      .on(table.companyId, table.driverMemberId)
      .where(sql`status = 'running' and hired_driver_name is null`),
  ]
);
export type TripRow = typeof trips.$inferSelect;

export const tripAlerts = pgTable(
  'trip_alerts',
  {
    ...companyKey(),
    ordinal: ordinal(),
    tripId: uuid().notNull(),
    message: text().notNull(),
    at: instant().notNull(),
    clearedBy: text(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('alert_trip', table, table.tripId, trips),
    index('alerts_by_trip').on(table.companyId, table.tripId),
    index('alerts_open').on(table.companyId, table.tripId).where(sql`cleared_by is null`),
  ]
);
