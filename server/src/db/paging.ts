import type { Page, PageQuery } from '@lorrybook/domain/api/paging';
import { invalidField } from '@lorrybook/domain/api/problem';
import { asc, desc, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { z } from 'zod';

const cursorSchema = z.array(z.union([z.string(), z.number()]));

function readCursor(cursor: string, length: number): (string | number)[] {
  try {
    const json = Buffer.from(cursor, 'base64url').toString();
    return cursorSchema.length(length).parse(JSON.parse(json));
  } catch {
    throw invalidField('cursor', "Use the previous page's nextCursor");
  }
}

interface Keyset<K extends string> {
  after: SQL | undefined;
  order: SQL[];
  /** One more than the page, to learn whether another follows. */
  limit: number;
  page<Row extends Record<K, unknown>>(rows: Row[]): Page<Row>;
}

/** Pages by key, so that the last page costs what the first does. `key` must be unique. */
export function keyset<K extends string>(
  { cursor, limit }: PageQuery,
  key: Record<K, SQLWrapper>,
  direction: 'asc' | 'desc'
): Keyset<K> {
  const names = Object.keys(key) as K[];
  const columns = names.map((name) => key[name]);
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    after: cursor
      ? sql`${columns} ${beyond} ${readCursor(cursor, names.length)}`
      : undefined,
    order: columns.map((column) => (direction === 'asc' ? asc(column) : desc(column))),
    limit: limit + 1,
    page(rows) {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      const next = last && JSON.stringify(names.map((name) => last[name]));
      return {
        items: rows.slice(0, limit),
        nextCursor: next ? Buffer.from(next).toString('base64url') : null,
      };
    },
  };
}
