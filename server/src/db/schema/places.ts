import { PLACE_KINDS } from '@lorrybook/domain/bookings/place';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { belongsTo, companyId, companyPolicy, instant, ordinal } from '../columns';
import { consignments } from './bookings';
import { branches } from './company';
import { partners } from './partners';
import { trips } from './trips';

/** Every place that a consignment has been in, in order. Only `placeGoods` writes it. */
export const places = pgTable(
  'places',
  {
    companyId: companyId(),
    consignmentId: uuid().notNull(),
    ordinal: ordinal(),
    kind: text({ enum: PLACE_KINDS }).notNull(),
    branchId: uuid(),
    city: text(),
    tripId: uuid(),
    partnerId: uuid(),
    since: instant().notNull(),
    isCurrent: boolean().notNull().default(true),
  },
  (table) => [
    primaryKey({
      name: 'place',
      columns: [table.companyId, table.consignmentId, table.ordinal],
    }),
    companyPolicy(),
    belongsTo('place_consignment', table, table.consignmentId, consignments),
    belongsTo('place_branch', table, table.branchId, branches),
    belongsTo('place_trip', table, table.tripId, trips),
    belongsTo('place_partner', table, table.partnerId, partners),
    uniqueIndex('one_place')
      .on(table.companyId, table.consignmentId)
      .where(sql`is_current`),
    index('goods_at_branch')
      .on(table.companyId, table.branchId, table.consignmentId)
      .where(sql`is_current and branch_id is not null`),
  ]
);
