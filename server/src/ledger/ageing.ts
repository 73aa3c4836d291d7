import type { Page, SearchQuery } from '@lorrybook/domain/api/paging';
import { found } from '@lorrybook/domain/api/problem';
import type {
  Ageing,
  PartyAccount,
  PartyAgeing,
} from '@lorrybook/domain/invoices/account-calls';
import type { InvoiceSummary } from '@lorrybook/domain/invoices/calls';
import { AGEING_BANDS, type AgeingBand } from '@lorrybook/domain/invoices/status';
import { sumOf } from '@lorrybook/domain/lists';
import { addDays, type Day, indianDay } from '@lorrybook/domain/time';
import { and, eq, gte, lte, type SQL, sql } from 'drizzle-orm';
import { keyset } from '../db/paging';
import { IS_UNSETTLED } from '../db/schema/invoices';
import type { Work } from '../db/work';
import { partiesById, partyMatcher, readParty } from '../parties/queries';
import { moneyHeld } from './advances';
import { followUpReader } from './follow-ups';
import { storedOpenings } from './opening';
import { moneyByDay } from './revenue';

/** Every bill with a balance, and every advance: the ledger's kept totals. */
const OPEN_ITEMS = sql`(
  select party_id, due_at, total_paise - paid_paise as owed, 0 as advance from invoices where ${IS_UNSETTLED}
  union all
  select party_id, due_at, total_paise - paid_paise, 0 from other_bills where total_paise <> paid_paise
  union all
  select party_id, null, 0, amount_paise from advances
) as open_items`;
const PARTY_ID = sql<string>`party_id`;
const DUE_AT = sql`due_at`;
const OWED = sql`greatest(owed, 0)`;

const added = (amount: SQL, only: SQL = sql`true`): SQL<number> =>
  sql`coalesce(sum(${amount}) filter (where ${only}), 0)`.mapWith(Number);

function isInBand({ from, to }: AgeingBand, today: Day): SQL | undefined {
  return and(
    from === null ? undefined : lte(DUE_AT, addDays(today, -from)),
    to === null ? undefined : gte(DUE_AT, addDays(today, -to))
  );
}

function ageingColumns({ now }: Work): Record<keyof Ageing, SQL<number>> {
  const bands = AGEING_BANDS.map((band) => [
    band.key,
    added(OWED, isInBand(band, indianDay(now))),
  ]);
  return {
    ...(Object.fromEntries(bands) as Record<AgeingBand['key'], SQL<number>>),
    outstandingPaise: added(OWED),
    excessPaise: added(sql`greatest(-owed, 0)`),
    advancesPaise: added(sql`advance`),
    balancePaise: added(sql`owed - advance`),
  };
}

/** One party's, or everyone's together. */
export async function readAgeing(work: Work, partyId?: string): Promise<Ageing> {
  const [ageing] = await work.tx
    .select(ageingColumns(work))
    .from(OPEN_ITEMS)
    .where(partyId ? eq(PARTY_ID, partyId) : undefined);
  return found(ageing, 'Total');
}

export async function listAgeing(
  work: Work,
  query: SearchQuery
): Promise<Page<PartyAgeing>> {
  const columns = { partyId: PARTY_ID, ...ageingColumns(work) };
  const { outstandingPaise, partyId } = columns;
  const keys = keyset(query, { outstandingPaise, partyId }, 'desc');
  const matches = query.q ? await partyMatcher(work, query.q) : undefined;
  const { items, nextCursor } = keys.page(
    await work.tx
      .select(columns)
      .from(OPEN_ITEMS)
      .where(matches?.(partyId))
      .groupBy(partyId)
      .having(keys.after)
      .orderBy(...keys.order)
      .limit(keys.limit)
  );
  const partyIds = items.map((each) => each.partyId);
  const named = await partiesById(work, partyIds);
  const followUpOf = await followUpReader(work, partyIds);
  return {
    items: items.map((each) => ({
      ...each,
      ...followUpOf(each.partyId),
      partyName: found(named.get(each.partyId), 'Party').name,
    })),
    nextCursor,
  };
}

export async function readAccount(work: Work, partyId: string): Promise<PartyAccount> {
  const party = await readParty(work, partyId);
  const opening = (await storedOpenings(work, [partyId])).get(party.id) ?? null;
  const ageing = await readAgeing(work, partyId);
  const heldPaise = sumOf(await moneyHeld(work, partyId), ({ paise }) => paise);
  return { ...ageing, party, opening, refundablePaise: ageing.excessPaise + heldPaise };
}

export async function readSummary(work: Work): Promise<InvoiceSummary> {
  const today = indianDay(work.now);
  const { outstandingPaise, notDuePaise } = await readAgeing(work);
  const days = await moneyByDay(work, { from: `${today.slice(0, 7)}-01`, to: today });
  return {
    outstandingPaise,
    overduePaise: outstandingPaise - notDuePaise,
    invoicedThisMonthPaise: sumOf(days, (day) => day.invoicedPaise),
    collectedThisMonthPaise: sumOf(days, (day) => day.collectedPaise),
  };
}
