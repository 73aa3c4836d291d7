import { applyEdit, type Edit } from '@lorrybook/domain/api/edits';
import type { Page, SearchQuery } from '@lorrybook/domain/api/paging';
import { found, invalidField, validated } from '@lorrybook/domain/api/problem';
import { nameKey } from '@lorrybook/domain/bookings/route';
import { isForFullLoads } from '@lorrybook/domain/rates/basis';
import {
  MAX_RATES_FROM_A_CITY,
  type Rate,
  type RateTerms,
  rateTermsSchema,
} from '@lorrybook/domain/rates/calls';
import { countOf } from '@lorrybook/domain/words';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { refuseBreach } from '../db/faults';
import { lockRow } from '../db/lock-row';
import { anyContains, lookUp } from '../db/matching';
import { keyset } from '../db/paging';
import { parties } from '../db/schema/parties';
import { rates } from '../db/schema/rates';
import type { Work } from '../db/work';
import { readParty } from '../parties/queries';

const PARTY_NAME = lookUp<string | null>(parties.name, parties, rates.partyId);

export async function listRates(
  { tx }: Work,
  query: SearchQuery & { fromCity?: string }
): Promise<Page<Rate>> {
  const { fromKey, toKey, vehicleKey, id } = rates;
  const keys = keyset(query, { fromKey, toKey, vehicleKey, id }, 'asc');
  const rows = await tx
    .select({ ...getTableColumns(rates), partyName: PARTY_NAME })
    .from(rates)
    .where(
      and(
        keys.after,
        query.fromCity ? eq(fromKey, nameKey(query.fromCity)) : undefined,
        anyContains(query.q, rates.fromCity, rates.toCity, PARTY_NAME)
      )
    )
    .orderBy(...keys.order)
    .limit(keys.limit);
  return keys.page(rows);
}

export type RateColumns = Omit<typeof rates.$inferSelect, 'companyId' | 'id'>;

export function rateColumns(terms: RateTerms): RateColumns {
  const isFullLoad = isForFullLoads(terms.basis);
  const vehicleType = (isFullLoad && terms.vehicleType) || null;
  return {
    ...terms,
    vehicleType,
    toStateCode: terms.toStateCode ?? null,
    partyId: terms.partyId ?? null,
    minimumPaise: isFullLoad ? 0 : terms.minimumPaise,
    minimumKg: (terms.basis === 'per_tonne' && terms.minimumKg) || null,
    fromKey: nameKey(terms.fromCity),
    toKey: nameKey(terms.toCity),
    vehicleKey: isFullLoad ? nameKey(vehicleType ?? '') || '*' : '',
  };
}

export async function saveRate(work: Work, id: string, terms: RateTerms): Promise<Rate> {
  const columns = rateColumns(terms);
  const partyName = terms.partyId ? (await readParty(work, terms.partyId)).name : null;
  const load = columns.vehicleType ?? (columns.vehicleKey ? 'any truck' : 'parcels');
  const taken = invalidField(
    'toCity',
    `This lane already has a rate for ${load}${partyName ? ` with ${partyName}` : ''}`
  );
  await work.tx
    .insert(rates)
    .values({ id, ...columns })
    .onConflictDoUpdate({ target: [rates.companyId, rates.id], set: columns })
    .catch(refuseBreach('rate_lane', taken));
  const fromHere = await work.tx.$count(rates, eq(rates.fromKey, columns.fromKey));
  if (fromHere > MAX_RATES_FROM_A_CITY) {
    throw invalidField(
      'fromCity',
      `A city can have at most ${countOf(MAX_RATES_FROM_A_CITY, 'rate')}`
    );
  }
  work.announce({ topic: 'rate', id });
  return { id, partyName, ...columns };
}

export async function updateRate(
  work: Work,
  id: string,
  edit: Edit<RateTerms>
): Promise<Rate> {
  const stored = await lockRow(work, rates, id, 'Rate');
  const terms = validated(rateTermsSchema, { ...stored, ...applyEdit(stored, edit) });
  return saveRate(work, id, terms);
}

export async function removeRate(work: Work, id: string): Promise<void> {
  const removed = await work.tx.delete(rates).where(eq(rates.id, id)).returning();
  found(removed[0], 'Rate');
  work.announce({ topic: 'rate', id });
}
