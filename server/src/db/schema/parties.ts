import { TAX_TREATMENTS } from '@lorrybook/domain/company/settings';
import { PARTY_KINDS } from '@lorrybook/domain/parties/calls';
import { LEGAL_FORM, NAME_NOISE } from '@lorrybook/domain/parties/likeness';
import { type SQL, sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, companyKey, companyRules, sortName } from '../columns';

export const plainNameOf = (name: SQL): SQL =>
  sql`regexp_replace(regexp_replace(lower(${name}), '${sql.raw(NAME_NOISE)}', '', 'g'), '${sql.raw(LEGAL_FORM)}', '')`;

/** Written without parameters, so that a query and its partial index match. */
export const MAY_BE_COLLECTOR = sql`gstin like '%C_'`;

export const parties = pgTable(
  'parties',
  {
    ...companyKey(),
    name: text().notNull(),
    sortName: sortName(),
    plainName: text().generatedAlwaysAs(plainNameOf(sql`name`)),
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
    index('parties_by_plain_name').on(table.companyId, table.plainName),
    index('parties_by_phone').on(table.companyId, table.phone),
    index('parties_by_gstin')
      .on(table.companyId, table.gstin)
      .where(sql`gstin is not null`),
    index('tax_collectors').on(table.companyId).where(MAY_BE_COLLECTOR),
    index('parties_search').using(
      'gin',
      table.name.op('gin_trgm_ops'),
      table.phone.op('gin_trgm_ops')
    ),
  ]
);

/** A party that a device added, and that turned out to be saved already. */
export const partyAliases = pgTable(
  'party_aliases',
  { ...companyKey(), partyId: uuid().notNull(), typedAs: text().notNull() },
  (table) => [
    ...companyRules(table),
    belongsTo('alias_party', table, table.partyId, parties),
  ]
);
