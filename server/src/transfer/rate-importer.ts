import { randomUUID } from 'node:crypto';
import { describePlace } from '@lorrybook/domain/bookings/route';
import { oneOf, RUPEES, STATE } from '@lorrybook/domain/csv/cells';
import type { CsvRow } from '@lorrybook/domain/csv/row';
import { groupBy } from '@lorrybook/domain/lists';
import { formatRupees } from '@lorrybook/domain/money';
import {
  RATE_BASIS_LABELS,
  type RateTerms,
  rateTermsSchema,
} from '@lorrybook/domain/rates/calls';
import { RATE_COLUMNS, type RateColumn } from '@lorrybook/domain/transfer/rate-columns';
import { and, inArray } from 'drizzle-orm';
import { rates } from '../db/schema/rates';
import type { Work } from '../db/work';
import { type RateColumns, rateColumns, saveRate } from '../rates/rate-card';
import type { Importer, ReadyRow } from './importer';
import type { Twins } from './twins';

type Row = CsvRow<RateColumn>;
type StoredRate = RateColumns & { id: string };

const BASIS = oneOf(
  {
    per_kg: ['Kg', 'Kgs', 'Weight'],
    per_package: [
      'Package',
      'Pkg',
      'Per pkg',
      'Box',
      'Per box',
      'Article',
      'Per article',
    ],
    per_vehicle: ['Vehicle', 'Truck', 'Per truck', 'Trip', 'Per trip', 'FTL', 'Fixed'],
  },
  'Write Per kg, Per package or Per vehicle'
);

function readRate(row: Row): RateTerms | undefined {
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
  };
  return row.check(rateTermsSchema, terms, (field) => field as RateColumn);
}

function describeRate({
  ratePaise,
  basis,
  vehicleType,
  minimumPaise,
}: RateColumns): string {
  const unit = vehicleType
    ? `per ${vehicleType}`
    : RATE_BASIS_LABELS[basis].toLowerCase();
  const least = minimumPaise ? `, at least ${formatRupees(minimumPaise)}` : '';
  return `${formatRupees(ratePaise)} ${unit}${least}`;
}

const laneOf = ({ fromKey, toKey, vehicleKey }: RateColumns): string =>
  JSON.stringify([fromKey, toKey, vehicleKey]);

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
  const priced = ['basis', 'ratePaise', 'minimumPaise'] as const;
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
export function rateImporter(twins: Twins): Importer<RateColumn> {
  const rowOfLane = new Map<string, number>();

  function makeReady(row: Row, terms: RateTerms, stored?: StoredRate): ReadyRow[] {
    const rate = rateColumns(terms);
    const lane = stored?.id ?? laneOf(rate) + rate.toStateCode;
    const earlier = rowOfLane.get(lane);
    if (earlier) row.refuse('toCity', `Row ${earlier} has this lane too`);
    else rowOfLane.set(lane, row.number);
    if (earlier || isUnchanged(rate, stored)) return [];
    const title = `${rate.fromCity} → ${describePlace(rate.toCity, rate.toStateCode)}`;
    const detail = describeRate(rate);
    const change = stored && `From ${describeRate(stored)} to ${detail}`;
    if (twins.leavesOut(row.number, title, change)) return [];
    const entry = { parties: [], rate: terms };
    return [{ row: row.number, title, detail, amountPaise: 0, entry }];
  }

  async function plan(work: Work, rows: Row[]): Promise<ReadyRow[]> {
    const sound = rows.flatMap((row) => {
      const terms = readRate(row);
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
