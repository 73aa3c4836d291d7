import { getTableName, or, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { selectRows } from './database';
import { containing, isOneOf, lookUp } from './matching';
import type { Work } from './work';

export const FEW_MATCHES = 500;

/** The condition that a column holds the id of a record which was found. */
export type Matcher = (column: PgColumn | SQL) => SQL;

/** Under row-level security a plain `false` is planned as a parallel scan, which is slow to start. */
export const matchesNothing: Matcher = (column) => isOneOf(column, []);

/**
 * Finds the records in which a column holds its text. A few are listed outright, so that a
 * query can reach their rows by index. Many are met soon enough by testing each row in turn.
 */
export async function searchRecords(
  { tx }: Work,
  id: PgColumn,
  searches: [column: PgColumn, text: string | null, inLowerCase?: PgColumn][]
): Promise<Matcher> {
  const tests = searches.flatMap(([column, text, lowered = sql`lower(${column})`]) =>
    text ? { column, text, lowered } : []
  );
  const found = await selectRows<{ id: string }>(
    tx,
    sql`select id from matching_ids(${getTableName(id.table)},
      ${sql.param(tests.map(({ column }) => toSnakeCase(column.name)))}::text[],
      ${sql.param(tests.map(({ text }) => containing(text)))}::text[], ${FEW_MATCHES + 1}) as id`
  );
  const ids = found.map((row) => row.id);
  if (ids.length === 0) return matchesNothing;
  if (ids.length <= FEW_MATCHES) return (column) => isOneOf(column, ids);
  const matches = or(
    ...tests.map(({ lowered, text }) => sql`strpos(${lowered}, lower(${text})) > 0`)
  ) as SQL;
  return (column) => (column === id ? matches : lookUp(matches, id.table, column));
}
