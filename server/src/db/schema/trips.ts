import type { Alert } from '@lorrybook/domain/messages/alerts';
import { HELD_STEP_KINDS, VERDICTS } from '@lorrybook/domain/trips/held-steps';
import { type PlannedStop, TRIP_STATUSES } from '@lorrybook/domain/trips/record';
import { sql } from 'drizzle-orm';
import {
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  belongsTo,
  companyId,
  companyKey,
  companyPolicy,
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
    number: text().notNull(),
    stops: jsonb().$type<PlannedStop[]>().notNull().default([]),
    /** Every town of its goods and stops, one to a line, to search by. */
    towns: text().notNull().default(''),
    vehicleNo: text().notNull(),
    driverMemberId: uuid().notNull(),
    /** Those it was taken from. Their phones may still hold work for it. */
    formerDriverIds: uuid().array().notNull().default([]),
    hiredDriverName: text(),
    hiredDriverPhone: text(),
    /** Who stands for the hired driver, once he has been given a link. */
    linkMemberId: uuid(),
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
    uniqueIndex('trip_number').on(table.companyId, table.number),
    index('trips_by_town').using('gin', table.towns.op('gin_trgm_ops')),
    belongsTo('trip_link_member', table, table.linkMemberId, members),
    index('trips_newest').on(table.companyId, table.ordinal),
    index('trips_by_status').on(table.companyId, table.status, table.ordinal),
    index('trips_by_driver').on(table.companyId, table.driverMemberId, table.ordinal),
    index('trips_by_vehicle').on(table.companyId, table.vehicleNo, table.startedAt),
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

/** Who had a trip before its present driver, whose own turn began when the last of these ended. */
export const formerDrivers = pgTable(
  'former_drivers',
  {
    companyId: companyId(),
    tripId: uuid().notNull(),
    ordinal: ordinal(),
    memberId: uuid().notNull(),
    hiredDriverName: text(),
    hiredDriverPhone: text(),
    since: instant().notNull(),
    until: instant().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'former_driver',
      columns: [table.companyId, table.tripId, table.ordinal],
    }),
    companyPolicy(),
    belongsTo('former_driver_trip', table, table.tripId, trips),
    belongsTo('former_driver_member', table, table.memberId, members),
    index('former_drivers_by_member').on(table.companyId, table.memberId),
  ]
);

/** Steps that wait for staff to accept or reject them. A proof's own row is in `pods`. */
export const heldSteps = pgTable(
  'held_steps',
  {
    ...companyKey(),
    ordinal: ordinal(),
    tripId: uuid().notNull(),
    memberId: uuid().notNull(),
    kind: text({ enum: HELD_STEP_KINDS }).notNull(),
    /** The call's body, to be taken as it was sent. */
    step: jsonb().$type<object>().notNull(),
    at: instant().notNull(),
    enteredAt: instant().notNull(),
    verdict: text({ enum: VERDICTS }),
    decidedBy: text(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('held_step_trip', table, table.tripId, trips),
    belongsTo('held_step_member', table, table.memberId, members),
    index('held_steps_by_trip').on(table.companyId, table.tripId),
  ]
);
export type HeldStepRow = typeof heldSteps.$inferSelect;

export const tripAlerts = pgTable(
  'trip_alerts',
  {
    ...companyKey(),
    ordinal: ordinal(),
    tripId: uuid().notNull(),
    /** Filled only in rows from before alerts had codes. */
    message: text().notNull().default(''),
    coded: jsonb().$type<Alert>(),
    at: instant().notNull(),
    /** The goods that keep it open until they are dealt with. Null where seeing it is enough. */
    consignmentIds: uuid().array(),
    clearedBy: text(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('alert_trip', table, table.tripId, trips),
    index('alerts_by_trip').on(table.companyId, table.tripId),
    index('alerts_open').on(table.companyId, table.tripId).where(sql`cleared_by is null`),
  ]
);
