import type { IssuedReceipt } from '@lorrybook/domain/bookings/issued';
import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { belongsTo, companyKey, companyRules, ordinal } from '../columns';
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

/** The newest is the company's logo. The earlier ones stay, for reprints. */
export const logos = pgTable(
  'logos',
  { ...companyKey(), ordinal: ordinal(), image: text() },
  (table) => [...companyRules(table)]
);
