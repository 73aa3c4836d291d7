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
import { and, eq, gte, isNull, lte, type SQL, sql } from 'drizzle-orm';
import { keyset } from '../db/paging';
import { IS_OPENING, IS_UNSETTLED, invoices } from '../db/schema/invoices';
import { payments } from '../db/schema/payments';
import type { Work } from '../db/work';
import { partiesById, partyMatcher, readParty } from '../parties/queries';
import { moneyByDay } from './revenue';

const OWED = sql`greatest(total_paise - paid_paise, 0)`;

const added = (amount: SQL, only: SQL = sql`true`): SQL<number> =>
  sql`coalesce(sum(${amount}) filter (where ${only}), 0)`.mapWith(Number);

function isInBand({ from, to }: AgeingBand, today: Day): SQL | undefined {
  return and(
    from === null ? undefined : lte(invoices.dueAt, addDays(today, -from)),
    to === null ? undefined : gte(invoices.dueAt, addDays(today, -to))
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
    excessPaise: added(sql`greatest(paid_paise - total_paise, 0)`),
  };
}

/** One party's, or everyone's together. */
export async function readAgeing(work: Work, partyId?: string): Promise<Ageing> {
  const [ageing] = await work.tx
    .select(ageingColumns(work))
    .from(invoices)
    .where(and(IS_UNSETTLED, partyId ? eq(invoices.partyId, partyId) : undefined));
  return found(ageing, 'Total');
}

export async function listAgeing(
  work: Work,
  query: SearchQuery
): Promise<Page<PartyAgeing>> {
  const columns = { partyId: invoices.partyId, ...ageingColumns(work) };
  const { outstandingPaise, partyId } = columns;
  const keys = keyset(query, { outstandingPaise, partyId }, 'desc');
  const matches = query.q ? await partyMatcher(work, query.q) : undefined;
  const { items, nextCursor } = keys.page(
    await work.tx
      .select(columns)
      .from(invoices)
      .where(and(IS_UNSETTLED, matches?.(partyId)))
      .groupBy(partyId)
      .having(keys.after)
      .orderBy(...keys.order)
      .limit(keys.limit)
  );
  const named = await partiesById(
    work,
    items.map((each) => each.partyId)
  );
  return {
    items: items.map((each) => ({
      ...each,
      partyName: found(named.get(each.partyId), 'Party').name,
    })),
    nextCursor,
  };
}

export async function readAccount(work: Work, partyId: string): Promise<PartyAccount> {
  const party = await readParty(work, partyId);
  const ageing = await readAgeing(work, partyId);
  const [opening] = await work.tx
    .select({ amountPaise: invoices.totalPaise, asOf: sql<Day>`issued_at::text` })
    .from(invoices)
    .where(and(IS_OPENING, eq(invoices.partyId, partyId)));
  const [advances] = await work.tx
    .select({ paise: added(sql`amount_paise + tds_paise`) })
    .from(payments)
    .where(
      and(
        eq(payments.partyId, partyId),
        isNull(payments.invoiceId),
        isNull(payments.reversedAt)
      )
    );
  const advancesPaise = advances?.paise ?? 0;
  return {
    ...ageing,
    party,
    opening: opening ?? null,
    advancesPaise,
    balancePaise: ageing.outstandingPaise - ageing.excessPaise - advancesPaise,
  };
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
