import { date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, companyKey, companyRules, decimal, instant } from '../columns';
import { members } from './company';

/** The register. A trip names its vehicle by number, so it needs no row here. */
export const vehicles = pgTable(
  'vehicles',
  {
    ...companyKey(),
    vehicleNo: text().notNull(),
    capacityKg: decimal(9, 3),
    usualDriverId: uuid(),
    /** When it was last given a trip, or else added. */
    usedAt: instant().notNull(),
    /** Of its GPS box's device id. */
    trackerHash: text(),
    lastHeardAt: instant(),
    insuranceExpiry: date(),
    permitExpiry: date(),
    fitnessExpiry: date(),
    pucExpiry: date(),
    /** Those that staff have had of these dates. */
    reminders: text().array().notNull().default([]),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('vehicle_driver', table, table.usualDriverId, members),
    uniqueIndex('vehicle_number').on(table.companyId, table.vehicleNo),
    uniqueIndex('vehicle_tracker').on(table.trackerHash),
    index('vehicles_recent').on(table.companyId, table.usedAt),
  ]
);
