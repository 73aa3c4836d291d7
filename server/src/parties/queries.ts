import type { Page, SearchQuery } from '@lorrybook/domain/api/paging';
import { found } from '@lorrybook/domain/api/problem';
import type { Party } from '@lorrybook/domain/parties/calls';
import { phoneDigitsIn } from '@lorrybook/domain/parties/matching';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { selectRows } from '../db/database';
import { containing, isOneOf } from '../db/matching';
import { keyset } from '../db/paging';
import { parties } from '../db/schema/parties';
import type { Work } from '../db/work';

const FEW_PARTIES = 200;

/**
 * Finds the parties whose name or phone holds `text`, and gives the condition that a column
 * is one of them. A few are listed outright, so that the planner can use their indexes.
 */
export async function partyMatcher(
  { tx }: Work,
  text: string
): Promise<(column: PgColumn) => SQL> {
  const digits = phoneDigitsIn(text);
  const phonePattern = digits && containing(digits);
  const matches = sql`select id from matching_parties(${containing(text)}, ${phonePattern}) as id`;
  const first = await selectRows<{ id: string }>(
    tx,
    sql`${matches} limit ${FEW_PARTIES + 1}`
  );
  const ids = first.map(({ id }) => id);
  return (column) =>
    ids.length > FEW_PARTIES ? sql`${column} in (${matches})` : isOneOf(column, ids);
}

export async function listParties(work: Work, query: SearchQuery): Promise<Page<Party>> {
  const keys = keyset(query, { sortName: parties.sortName, id: parties.id }, 'asc');
  const matches = query.q ? await partyMatcher(work, query.q) : undefined;
  const rows = await work.tx
    .select()
    .from(parties)
    .where(and(keys.after, matches?.(parties.id)))
    .orderBy(...keys.order)
    .limit(keys.limit);
  return keys.page(rows);
}

export async function readParty({ tx }: Work, id: string): Promise<Party> {
  const [party] = await tx.select().from(parties).where(eq(parties.id, id));
  return found(party, 'Party');
}

export async function partiesById(
  { tx }: Work,
  ids: readonly string[]
): Promise<Map<string, Party>> {
  const rows = await tx.select().from(parties).where(isOneOf(parties.id, ids));
  return new Map(rows.map((party) => [party.id, party]));
}
