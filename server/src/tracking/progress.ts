import { metresBetween, type Point } from '@lorrybook/domain/tracking/distance';
import type { Progress } from '@lorrybook/domain/tracking/journey';
import type { LastLocation } from '@lorrybook/domain/tracking/position';
import { type Town, townNamed } from '../towns/towns';

/** Roads wind: a route is about this much longer than the straight line. */
const ROAD_FACTOR = 1.25;
/** A town is known by its centre, so this near is there. */
const ARRIVED_WITHIN_M = 5_000;

export interface Place {
  city: string;
  stateCode: string | null;
}

export const townOf = (place: Place | undefined): Town | undefined =>
  place && townNamed(place.city, place.stateCode);

/** A location's coordinates or, if a person named it, those of its town. */
export function pointOf(
  location: LastLocation | null | undefined,
  lastPassed: Place | undefined
): Point | undefined {
  if (!location) return undefined;
  const { lat, lng, city } = location;
  if (lat !== null && lng !== null) return { lat, lng };
  const stateCode = lastPassed?.city === city ? lastPassed.stateCode : null;
  return city === null ? undefined : townOf({ city, stateCode });
}

/** Towards the furthest destination, from straight lines, since there is no map to route on. */
export function estimateProgress(
  from: Point | undefined,
  here: Point | undefined,
  destinations: Place[]
): Progress | null {
  if (!from || !here) return null;
  const [to] = destinations
    .flatMap((place) => townOf(place) ?? [])
    .sort((a, b) => metresBetween(from, b) - metresBetween(from, a));
  // A delivery within one town has no distance to measure.
  if (!to || metresBetween(from, to) <= Math.max(ARRIVED_WITHIN_M, to.reachM))
    return null;
  const left = metresBetween(here, to);
  if (left < ARRIVED_WITHIN_M) return { destination: to.name, share: 1, kmLeft: 0 };
  const km = (left * ROAD_FACTOR) / 1000;
  const step = km > 100 ? 10 : 5;
  return {
    destination: to.name,
    share: Math.max(0, 1 - left / metresBetween(from, to)),
    kmLeft: Math.round(km / step) * step,
  };
}
