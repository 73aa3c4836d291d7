import { type SQL, sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigint,
  customType,
  type ForeignKeyBuilder,
  foreignKey,
  numeric,
  type PgPolicy,
  type PrimaryKeyBuilder,
  pgPolicy,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

// Column helpers leave their return types to drizzle, whose builders carry the row's types.

export const CURRENT_COMPANY = sql`(current_setting('app.company_id'))::uuid`;

/** A moment in time, read and written as ISO 8601 in UTC, like the API's. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (stored) => new Date(stored).toISOString(),
});

export const paise = () => bigint({ mode: 'number' });

export const decimal = (precision: number, scale: number) =>
  numeric({ precision, scale, mode: 'number' });

/** The order in which rows were written, to sort and page by. */
export const ordinal = () =>
  bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity();

/** The `name` column in lower case, to sort and page by. */
export const sortName = () => text().notNull().generatedAlwaysAs(sql`lower(name)`);

export const companyId = () => uuid().notNull().default(CURRENT_COMPANY);

export const companyKey = () => ({ companyId: companyId(), id: uuid().notNull() });

export function companyPolicy(
  isOwn: SQL = sql`company_id = ${CURRENT_COMPANY}`
): PgPolicy {
  return pgPolicy('own_company', { using: isOwn });
}

interface Keyed {
  companyId: AnyPgColumn;
  id: AnyPgColumn;
}

/** Ids come from clients, so they are unique within a company and no further. */
export function companyRules(table: Keyed): [PrimaryKeyBuilder, PgPolicy] {
  return [primaryKey({ columns: [table.companyId, table.id] }), companyPolicy()];
}

/** A reference that cannot point into another company. */
export function belongsTo(
  name: string,
  table: { companyId: AnyPgColumn },
  column: AnyPgColumn,
  parent: Keyed
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [table.companyId, column],
    foreignColumns: [parent.companyId, parent.id],
  });
}
