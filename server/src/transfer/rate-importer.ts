import { randomUUID } from 'node:crypto';
import { describePlace } from '@lorrybook/domain/bookings/route';
import { KILOGRAMS, RUPEES, STATE } from '@lorrybook/domain/csv/cells';
import type { CsvRow } from '@lorrybook/domain/csv/row';
import { groupBy } from '@lorrybook/domain/lists';
import { type RateTerms, rateTermsSchema } from '@lorrybook/domain/rates/calls';
import { describeRate } from '@lorrybook/domain/rates/quote';
import { RATE_COLUMNS, type RateColumn } from '@lorrybook/domain/transfer/rate-columns';
import { and, inArray } from 'drizzle-orm';
import { rates } from '../db/schema/rates';
import type { Work } from '../db/work';
import { type RateColumns, rateColumns, saveRate } from '../rates/rate-card';
import { BASIS } from './choices';
import type { Importer, ReadyRow } from './importer';
import { type PartyBook, readNamedParty } from './party-book';
import type { Twins } from './twins';

type Row = CsvRow<RateColumn>;
type StoredRate = RateColumns & { id: string };

/** Null for a lane's own rate. A contract's party must be here already. */
function readPartyId(work: Work, row: Row, book: PartyBook): string | null {
  const named = readNamedParty(work, row, {
    name: 'party',
    phone: 'partyPhone',
    gstin: 'partyGstin',
  });
  if (!named.name) return null;
  const [match, another] = book.matches(named);
  if (!match) row.refuse('party', 'No such party. Import parties first');
  if (another)
    row.refuse('party', 'Several parties have this name. Give the party’s phone');
  return match?.id ?? null;
}

function readRate(row: Row, partyId: string | null): RateTerms | undefined {
  const vehicleType = row.text('vehicleType') || null;
  const basis = row.read('basis', BASIS) ?? (vehicleType ? 'per_vehicle' : undefined);
  if (!basis) row.refuse('basis', `Give a Basis. ${BASIS.advice}`);
  const terms = {
    fromCity: row.text('fromCity'),
    toCity: row.text('toCity'),
    toStateCode: row.read('toStateCode', STATE),
    basis: basis ?? 'per_kg',
    vehicleType,
    ratePaise: row.read('ratePaise', RUPEES),
    minimumPaise: row.read('minimumPaise', RUPEES),
    minimumKg: row.read('minimumKg', KILOGRAMS) || null,
    partyId,
  };
  return row.check(rateTermsSchema, terms, (field) => field as RateColumn);
}

const laneOf = ({ fromKey, toKey, vehicleKey, partyId }: RateColumns): string =>
  JSON.stringify([fromKey, toKey, vehicleKey, partyId]);

/** Gives a way to find the stored rate that each of these would replace. */
async function storedRates(
  { tx }: Work,
  wanted: readonly RateColumns[]
): Promise<(rate: RateColumns) => StoredRate | undefined> {
  const keys = (key: 'fromKey' | 'toKey'): string[] => wanted.map((rate) => rate[key]);
  const stored = await tx
    .select()
    .from(rates)
    .where(
      and(inArray(rates.fromKey, keys('fromKey')), inArray(rates.toKey, keys('toKey')))
    );
  const byLane = groupBy(stored, laneOf);
  return (rate) => {
    const alike = byLane.get(laneOf(rate)) ?? [];
    // A sheet seldom names the state that the form filled in.
    const only = alike.length === 1 && !rate.toStateCode ? alike[0] : undefined;
    return alike.find(({ toStateCode }) => toStateCode === rate.toStateCode) ?? only;
  };
}

function isUnchanged(rate: RateColumns, stored: StoredRate | undefined): boolean {
  const priced = ['basis', 'ratePaise', 'minimumPaise', 'minimumKg'] as const;
  return priced.every((field) => stored?.[field] === rate[field]);
}

/** Saves those that differ from what is stored, and gives them. */
export async function addRates(
  work: Work,
  all: readonly RateTerms[]
): Promise<RateTerms[]> {
  if (all.length === 0) return [];
  const storedAs = await storedRates(work, all.map(rateColumns));
  const saved: RateTerms[] = [];
  for (const terms of all) {
    const rate = rateColumns(terms);
    const stored = storedAs(rate);
    if (isUnchanged(rate, stored)) continue;
    const toStateCode = stored?.toStateCode ?? terms.toStateCode;
    await saveRate(work, stored?.id ?? randomUUID(), { ...terms, toStateCode });
    saved.push(terms);
  }
  return saved;
}

/** A row for a lane that has a rate replaces it, and the preview says so. */
export function rateImporter(book: PartyBook, twins: Twins): Importer<RateColumn> {
  const rowOfLane = new Map<string, number>();

  function makeReady(row: Row, terms: RateTerms, stored?: StoredRate): ReadyRow[] {
    const rate = rateColumns(terms);
    const lane = stored?.id ?? laneOf(rate) + rate.toStateCode;
    const earlier = rowOfLane.get(lane);
    if (earlier) row.refuse('toCity', `Row ${earlier} has this lane too`);
    else rowOfLane.set(lane, row.number);
    if (earlier || isUnchanged(rate, stored)) return [];
    const route = `${rate.fromCity} → ${describePlace(rate.toCity, rate.toStateCode)}`;
    const title = rate.partyId ? `${route}, for ${row.peek('party')}` : route;
    const detail = describeRate(rate);
    const change = stored && `From ${describeRate(stored)} to ${detail}`;
    if (twins.leavesOut(row.number, title, change)) return [];
    const entry = { parties: [], rate: terms };
    return [{ row: row.number, title, detail, amountPaise: 0, entry }];
  }

  async function plan(work: Work, rows: Row[]): Promise<ReadyRow[]> {
    const sound = rows.flatMap((row) => {
      const terms = readRate(row, readPartyId(work, row, book));
      return terms && row.faults.length === 0 ? [{ row, terms }] : [];
    });
    const storedAs = await storedRates(
      work,
      sound.map(({ terms }) => rateColumns(terms))
    );
    return sound.flatMap(({ row, terms }) =>
      makeReady(row, terms, storedAs(rateColumns(terms)))
    );
  }
  return { rules: RATE_COLUMNS, dayColumns: [], plan };
}
