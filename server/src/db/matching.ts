import { ilike, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** A LIKE pattern in which the user's `%`, `_` and `\` stay text. */
export function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

export function anyContains(
  text: string | undefined,
  ...columns: PgColumn[]
): SQL | undefined {
  return text
    ? or(...columns.map((column) => ilike(column, containing(text))))
    : undefined;
}

/** Sends the ids as one parameter, however many they are. */
export function isOneOf(column: PgColumn, ids: readonly string[]): SQL {
  return sql`${column} = any(${`{${ids.join(',')}}`}::uuid[])`;
}
