import { ilike, or, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/** A LIKE pattern in which the user's `%`, `_` and `\` stay text. */
export function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

export function anyContains(
  text: string | undefined,
  ...columns: (PgColumn | SQL)[]
): SQL | undefined {
  return text
    ? or(...columns.map((column) => ilike(column, containing(text))))
    : undefined;
}

/** Sends the ids as one parameter, however many they are. */
export function isOneOf(column: SQLWrapper, ids: readonly string[]): SQL {
  return sql`${column} = any(${`{${ids.join(',')}}`}::uuid[])`;
}

/** For a subquery with few rows. It runs first, so that they are then reached by index. */
export function isAmong(column: PgColumn, few: SQLWrapper): SQL {
  return sql`${column} = any(array${few})`;
}

/** A value of the record that `id` names. Unlike a join, it gives the planner nothing to weigh. */
export function lookUp<T>(value: PgColumn | SQL, table: PgTable, id: SQLWrapper): SQL<T> {
  return sql`(select ${value} from ${table} where ${table}.id = ${id})`;
}

/** A value for each row, picked by a column's id, so that one statement updates them all. */
export function valueFor(
  column: PgColumn,
  values: Iterable<readonly [string, string | number]>
): SQL {
  return sql`(${JSON.stringify(Object.fromEntries(values))}::jsonb ->> ${column}::text)`;
}
