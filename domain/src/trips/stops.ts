import { nameKey } from '../bookings/route';
import { stateName } from '../india/states';
import { groupBy } from '../lists';
import { countOf } from '../words';
import type { Leg, Trip, TripDetail } from './record';

interface Bound {
  destCity: string;
  destStateCode?: string | null;
}

export interface Stop<T extends Bound = Leg> {
  city: string;
  consignments: T[];
}

/**
 * The load by destination town, in the order in which each town first appears. Towns of one
 * name in different states are separate stops, and only those are named with their state.
 */
export function stopsOf<T extends Bound>(load: readonly T[]): Stop<T>[] {
  const stated = load.filter(({ destStateCode }) => destStateCode);
  const shared = new Set(
    [...groupBy(stated, ({ destCity }) => nameKey(destCity))]
      .filter(([, goods]) => new Set(goods.map((each) => each.destStateCode)).size > 1)
      .map(([name]) => name)
  );
  const townOf = ({ destCity, destStateCode }: Bound): string =>
    shared.has(nameKey(destCity)) && destStateCode
      ? `${destCity} (${stateName(destStateCode)})`
      : destCity;
  const byTown = groupBy(load, (goods) => nameKey(townOf(goods)));
  return [...byTown.values()].map((consignments) => ({
    city: consignments[0] ? townOf(consignments[0]) : '',
    consignments,
  }));
}

/** `Mumbai`, `Nashik, Mumbai`, or `Nashik, Mumbai and 2 more`. */
export function nameTowns(towns: readonly string[]): string {
  const rest = towns.length - 2;
  return rest > 1 ? `${towns.slice(0, 2).join(', ')} and ${rest} more` : towns.join(', ');
}

export type Cargo = { count: number; towns: string[] };

export function cargoOf(load: readonly Bound[]): Cargo {
  return { count: load.length, towns: stopsOf(load).map(({ city }) => city) };
}

/** `3 consignments to Nashik, Mumbai`. */
export function describeCargo({ count, towns }: Cargo): string {
  if (count === 0) return 'Nothing is loaded';
  return `${countOf(count, 'consignment')} to ${nameTowns(towns)}`;
}

/** `Pune → Nashik, Mumbai`, or `Within Pune`. */
export function describeJourney({
  originCity,
  destCities,
}: Pick<Trip, 'originCity' | 'destCities'>): string {
  if (originCity === null) return 'Nothing loaded';
  return destCities.every((city) => nameKey(city) === nameKey(originCity))
    ? `Within ${originCity}`
    : `${originCity} → ${nameTowns(destCities)}`;
}

export function stillAboard(trip: Pick<TripDetail, 'consignments'>): Leg[] {
  return trip.consignments.filter(({ outcome }) => outcome === null);
}

const URGENCY: ((leg: Leg) => boolean)[] = [
  ({ status, outcome, note }) => !outcome && status === 'arrived' && !note,
  ({ status, outcome }) => !outcome && status !== 'arrived',
  ({ outcome }) => !outcome,
  () => true,
];

/** The stop that the truck is at, those ahead, those with a failed attempt, and those done. */
export function stopsByUrgency(load: readonly Leg[]): Stop[] {
  const rank = ({ consignments }: Stop): number =>
    URGENCY.findIndex((holds) => consignments.some(holds));
  return stopsOf(load).sort((one, other) => rank(one) - rank(other));
}

export type NextStep =
  | { kind: 'start' }
  | { kind: 'arrive'; stops: Stop[] }
  | { kind: 'deliver'; consignment: Leg }
  | { kind: 'end' };

/** What the driver does next. Goods that could not be delivered hold nothing up. */
export function nextStep(
  trip: Pick<TripDetail, 'status' | 'consignments'>
): NextStep | undefined {
  const aboard = stillAboard(trip);
  if (trip.status === 'planned') return aboard.length > 0 ? { kind: 'start' } : undefined;
  if (trip.status === 'completed') return undefined;
  const consignment = aboard.find(({ status, note }) => status === 'arrived' && !note);
  if (consignment) return { kind: 'deliver', consignment };
  const stops = stopsOf(aboard.filter(({ status }) => status === 'in_transit'));
  return stops.length > 0 ? { kind: 'arrive', stops } : { kind: 'end' };
}
