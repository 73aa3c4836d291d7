import { sumKg } from '../bookings/totals';
import { sumOf } from '../lists';
import type { Leg, Trip } from './record';
import { stopsOf } from './stops';

export type LoadSummary = Pick<
  Trip,
  | 'type'
  | 'originCity'
  | 'destCities'
  | 'consignmentCount'
  | 'deliveredCount'
  | 'unloadedCount'
  | 'weightKg'
>;

/** Legs that share a destination and an outcome may come as one row, with their `count`. */
type Counted = Pick<
  Leg,
  | 'type'
  | 'fromCity'
  | 'leftIn'
  | 'destBranchId'
  | 'destCity'
  | 'destStateCode'
  | 'weightKg'
  | 'outcome'
> & {
  count?: number;
};

const total = (legs: readonly Counted[]): number => sumOf(legs, ({ count = 1 }) => count);

export function summariseLegs(
  legs: readonly Counted[],
  stops?: Trip['stops']
): LoadSummary {
  const carried = legs.filter(({ outcome }) => outcome !== 'removed');
  return {
    type: carried[0]?.type ?? null,
    originCity: carried[0]?.fromCity ?? null,
    destCities: [...new Set(stopsOf(carried, stops).map(({ city }) => city))],
    consignmentCount: total(carried),
    deliveredCount: total(carried.filter(({ outcome }) => outcome === 'delivered')),
    unloadedCount: total(carried.filter(({ outcome }) => outcome === 'unloaded')),
    weightKg: sumKg(carried.map(({ weightKg }) => weightKg)),
  };
}
