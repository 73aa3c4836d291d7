import type { IssuedReceipt } from '@lorrybook/domain/bookings/issued';
import { jsonb, pgTable } from 'drizzle-orm/pg-core';
import { belongsTo, companyKey, companyRules } from '../columns';
import { consignments } from './bookings';

/** `id` is the consignment's. */
export const lorryReceipts = pgTable(
  'lorry_receipts',
  { ...companyKey(), content: jsonb().$type<IssuedReceipt>().notNull() },
  (table) => [
    ...companyRules(table),
    belongsTo('receipt_consignment', table, table.id, consignments),
  ]
);
