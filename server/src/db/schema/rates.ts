import { RATE_BASES } from '@lorrybook/domain/rates/basis';
import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, companyKey, companyRules, decimal, paise } from '../columns';
import { parties } from './parties';

export const rates = pgTable(
  'rates',
  {
    ...companyKey(),
    partyId: uuid(),
    fromCity: text().notNull(),
    toCity: text().notNull(),
    toStateCode: text(),
    basis: text({ enum: RATE_BASES }).notNull(),
    vehicleType: text(),
    ratePaise: paise().notNull(),
    minimumPaise: paise().notNull(),
    minimumKg: decimal(8, 3),
    /** The names above, without case or spacing. Any truck is `*`. */
    fromKey: text().notNull(),
    toKey: text().notNull(),
    vehicleKey: text().notNull(),
  },
  (table) => [
    ...companyRules(table),
    belongsTo('rate_party', table, table.partyId, parties).onDelete('cascade'),
    unique('rate_lane')
      .on(
        table.companyId,
        table.fromKey,
        table.toKey,
        table.vehicleKey,
        table.toStateCode,
        table.partyId
      )
      .nullsNotDistinct(),
  ]
);
