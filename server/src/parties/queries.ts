import type { Page, SearchQuery } from '@lorrybook/domain/api/paging';
import { found } from '@lorrybook/domain/api/problem';
import type { Party } from '@lorrybook/domain/parties/calls';
import { phoneDigitsIn } from '@lorrybook/domain/parties/matching';
import { and, eq } from 'drizzle-orm';
import { isAmong, isOneOf } from '../db/matching';
import { keyset } from '../db/paging';
import { parties } from '../db/schema/parties';
import { type Matcher, searchRecords } from '../db/search';
import type { Work } from '../db/work';

/** Finds the parties whose name or phone holds `text`. */
export function partyMatcher(work: Work, text: string): Promise<Matcher> {
  return searchRecords(work, parties.id, [
    [parties.name, text, parties.sortName],
    [parties.phone, phoneDigitsIn(text)],
  ]);
}

export async function listParties(work: Work, query: SearchQuery): Promise<Page<Party>> {
  const keys = keyset(query, { sortName: parties.sortName, id: parties.id }, 'asc');
  const matches = query.q ? await partyMatcher(work, query.q) : undefined;
  // The page is chosen from the index of names alone.
  const page = work.tx
    .select({ id: parties.id })
    .from(parties)
    .where(and(keys.after, matches?.(parties.id)))
    .orderBy(...keys.order)
    .limit(keys.limit);
  const rows = await work.tx
    .select()
    .from(parties)
    .where(isAmong(parties.id, page))
    .orderBy(...keys.order);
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
