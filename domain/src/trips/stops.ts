import { nameKey } from '../bookings/route';
import { stateName } from '../india/states';
import { t, tCount } from '../language/translate';
import { groupBy, uniqueBy } from '../lists';
import type { Leg, PlannedStop, Trip, TripDetail } from './record';

interface Bound {
  destCity: string;
  destStateCode?: string | null;
  destBranchId?: string | null;
  leftIn?: string | null;
}

export interface Stop<T extends Bound = Leg> extends PlannedStop {
  consignments: T[];
}

const withState = ({ destCity, destStateCode }: Bound): string =>
  destStateCode ? `${destCity} (${stateName(destStateCode)})` : destCity;

function stopIn(town: string, planned: readonly PlannedStop[]): PlannedStop | undefined {
  return planned.find(({ city }) => nameKey(city) === nameKey(town));
}

/** Where goods come off: at their own branch or town, or else at the last branch on the way. */
export function plannedStopOf(
  goods: Bound,
  planned: readonly PlannedStop[]
): PlannedStop | undefined {
  const atBranches = planned.filter(({ branchId }) => branchId);
  return (
    atBranches.find(({ branchId }) => branchId === goods.destBranchId) ??
    stopIn(withState(goods), planned) ??
    stopIn(goods.destCity, planned) ??
    atBranches.at(-1)
  );
}

/**
 * The load by stop: the planned ones, and then other towns as they first appear. Towns of one
 * name in different states are separate stops, and only those are named with their state.
 */
export function stopsOf<T extends Bound>(
  load: readonly T[],
  planned: readonly PlannedStop[] = []
): Stop<T>[] {
  const stated = load.filter(({ destStateCode }) => destStateCode);
  const shared = new Set(
    [...groupBy(stated, ({ destCity }) => nameKey(destCity))]
      .filter(([, goods]) => new Set(goods.map((each) => each.destStateCode)).size > 1)
      .map(([name]) => name)
  );
  const stopOf = (goods: Bound): PlannedStop => {
    if (goods.leftIn) return stopIn(goods.leftIn, planned) ?? { city: goods.leftIn };
    const city = shared.has(nameKey(goods.destCity)) ? withState(goods) : goods.destCity;
    return plannedStopOf(goods, planned) ?? { city };
  };
  const keyOf = ({ branchId, city }: PlannedStop): string => branchId ?? nameKey(city);
  const byStop = groupBy(load, (goods) => keyOf(stopOf(goods)));
  return uniqueBy([...planned, ...load.map(stopOf)], keyOf).flatMap((stop) => {
    const consignments = byStop.get(keyOf(stop));
    return consignments ? { ...stop, consignments } : [];
  });
}

/** `Mumbai`, `Nashik, Mumbai`, or `Nashik, Mumbai and 2 more`. */
export function nameTowns(towns: readonly string[]): string {
  const rest = towns.length - 2;
  return rest > 1
    ? t('{names} and {rest} more', { names: towns.slice(0, 2).join(', '), rest })
    : towns.join(', ');
}

export type Cargo = { count: number; towns: string[] };

export function cargoOf(load: readonly Bound[], planned?: readonly PlannedStop[]): Cargo {
  return { count: load.length, towns: stopsOf(load, planned).map(({ city }) => city) };
}

/** `3 consignments to Nashik, Mumbai`. */
export function describeCargo({ count, towns }: Cargo): string {
  if (count === 0) return t('Nothing is loaded');
  return t('{goods} to {whom}', {
    goods: tCount(count, '{n} consignment', '{n} consignments'),
    whom: nameTowns(towns),
  });
}

/** `Pune → Nashik, Mumbai`, or `Within Pune`. */
export function describeJourney({
  originCity,
  destCities,
}: Pick<Trip, 'originCity' | 'destCities'>): string {
  if (originCity === null) return t('Nothing loaded');
  return destCities.every((city) => nameKey(city) === nameKey(originCity))
    ? t('Within {city}', { city: originCity })
    : `${originCity} → ${nameTowns(destCities)}`;
}

export function stillAboard(trip: Pick<TripDetail, 'consignments'>): Leg[] {
  return trip.consignments.filter(({ outcome }) => outcome === null);
}

/** It comes off into a godown, so this trip neither delivers it nor collects for it. */
export function isForBranch({ stops = [] }: Pick<Trip, 'stops'>, leg: Leg): boolean {
  return Boolean(plannedStopOf(leg, stops)?.branchId);
}

/** The truck has brought it to its town on this trip, or loaded it there. */
export function hasArrived({ status, outAgain }: Leg): boolean {
  return status === 'arrived' && !outAgain;
}

const URGENCY: ((leg: Leg) => boolean)[] = [
  (leg) => !leg.outcome && hasArrived(leg) && !leg.note,
  (leg) => !leg.outcome && !hasArrived(leg),
  ({ outcome }) => !outcome,
  () => true,
];

/** The stop that the truck is at, those ahead, those with a failed attempt, and those done. */
export function stopsByUrgency(
  load: readonly Leg[],
  planned?: readonly PlannedStop[]
): Stop[] {
  const rank = ({ consignments }: Stop): number =>
    URGENCY.findIndex((holds) => consignments.some(holds));
  return stopsOf(load, planned).sort((one, other) => rank(one) - rank(other));
}

export type NextStep =
  | { kind: 'start' }
  | { kind: 'arrive'; stops: Stop[] }
  | { kind: 'unload'; stop: Stop }
  | { kind: 'deliver'; consignment: Leg }
  | { kind: 'end' };

/** What the driver does next. Goods that could not be delivered hold nothing up. */
export function nextStep(
  trip: Pick<TripDetail, 'status' | 'consignments' | 'stops'>
): NextStep | undefined {
  const aboard = stillAboard(trip);
  if (trip.status === 'planned') return aboard.length > 0 ? { kind: 'start' } : undefined;
  if (trip.status === 'completed') return undefined;
  const atDoor = (leg: Leg): boolean => hasArrived(leg) && !isForBranch(trip, leg);
  // Withdrawn or returned goods go to no door.
  const bound = aboard.filter((leg) => !leg.flag || isForBranch(trip, leg));
  const consignment = bound.find((leg) => atDoor(leg) && !leg.note);
  if (consignment) return { kind: 'deliver', consignment };
  const ahead = stopsOf(
    bound.filter((leg) => !atDoor(leg)),
    trip.stops
  );
  const [stop] = ahead;
  if (!stop) return { kind: 'end' };
  if (stop.branchId) return { kind: 'unload', stop };
  return { kind: 'arrive', stops: ahead.filter(({ branchId }) => !branchId) };
}
