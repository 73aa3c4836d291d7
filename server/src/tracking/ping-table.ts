import { bigint, boolean, customType, pgTable, real, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

const STEPS_PER_DEGREE = 1e7;

export const packDegrees = (degrees: number): number =>
  Math.round(degrees * STEPS_PER_DEGREE);

const degrees = customType<{ data: number; driverData: number }>({
  dataType: () => 'integer',
  toDriver: packDegrees,
  fromDriver: (steps) => steps / STEPS_PER_DEGREE,
});

/** For queries only: drizzle cannot declare partitions, so db/migrations/0008_pings.sql makes it. */
export const pings = pgTable('pings', {
  tripOrdinal: bigint({ mode: 'number' }).notNull(),
  at: instant().notNull(),
  id: uuid().notNull(),
  lat: degrees('lat_e7').notNull(),
  lng: degrees('lng_e7').notNull(),
  accuracyM: real().notNull(),
  /** It passed the checks, so the truck is believed to have been there. */
  trusted: boolean().notNull(),
});
