import { RATE_BASES } from '@lorrybook/domain/rates/calls';
import { pgTable, text, unique } from 'drizzle-orm/pg-core';
import { companyKey, companyRules, paise } from '../columns';

export const rates = pgTable(
  'rates',
  {
    ...companyKey(),
    fromCity: text().notNull(),
    toCity: text().notNull(),
    toStateCode: text(),
    basis: text({ enum: RATE_BASES }).notNull(),
    vehicleType: text(),
    ratePaise: paise().notNull(),
    minimumPaise: paise().notNull(),
    /** The names above, without case or spacing. */
    fromKey: text().notNull(),
    toKey: text().notNull(),
    vehicleKey: text().notNull(),
  },
  (table) => [
    ...companyRules(table),
    unique('rate_lane')
      .on(
        table.companyId,
        table.fromKey,
        table.toKey,
        table.vehicleKey,
        table.toStateCode
      )
      .nullsNotDistinct(),
  ]
);
