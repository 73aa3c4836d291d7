import { TAX_TREATMENTS } from '@lorrybook/domain/company/settings';
import { PARTY_KINDS } from '@lorrybook/domain/parties/calls';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { companyKey, companyRules, sortName } from '../columns';

export const parties = pgTable(
  'parties',
  {
    ...companyKey(),
    name: text().notNull(),
    sortName: sortName(),
    phone: text().notNull(),
    gstin: text(),
    address: text().notNull(),
    city: text().notNull(),
    stateCode: text(),
    taxTreatment: text({ enum: TAX_TREATMENTS }),
    kind: text({ enum: PARTY_KINDS }),
  },
  (table) => [
    ...companyRules(table),
    index('parties_by_name').on(table.companyId, table.sortName, table.id),
    index('parties_search').using(
      'gin',
      table.name.op('gin_trgm_ops'),
      table.phone.op('gin_trgm_ops')
    ),
  ]
);
