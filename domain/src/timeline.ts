import type { StatusEvent } from './bookings/record';
import {
  addDays,
  type Day,
  formatInstant,
  indianDay,
  MINUTE_MS,
  startOfDay,
} from './time';

/** Two clocks differ by this much, and a typed time has no seconds. */
const SLACK_MS = 2 * MINUTE_MS;
const MAX_DAYS_BEFORE_PICKUP = 30;

/** A step cannot have happened before this. */
export interface Bound {
  at: string;
  by: 'step' | 'pickup' | 'long_before_pickup';
}

/** Paperwork can be entered late, so the first step on the road is held only to the pickup date. */
export function pickupBound(pickupDate: Day): Bound {
  return {
    at: startOfDay(addDays(pickupDate, -MAX_DAYS_BEFORE_PICKUP)),
    by: 'long_before_pickup',
  };
}

/** Goods can be booked long before their pickup, so a pickup still to come counts as today's. */
export function bookingBound(pickupDate: Day, now: string): Bound {
  return pickupBound(startOfDay(pickupDate) < now ? pickupDate : indianDay(now));
}

/** A hand-over that was entered with no time says only that the partner had the goods by then. */
export function handOverBound(
  { at, enteredAt }: { at: string; enteredAt: string | null },
  pickupDate: Day
): Bound {
  const pickup = startOfDay(pickupDate);
  const isTimed = enteredAt !== null && at < enteredAt;
  return isTimed || at < pickup ? { at, by: 'step' } : { at: pickup, by: 'pickup' };
}

export function stepBounds(times: readonly (string | null | undefined)[]): Bound[] {
  return times.flatMap((at) => (at ? { at, by: 'step' } : []));
}

export function isWellBefore(at: string, other: string): boolean {
  return Date.parse(other) - Date.parse(at) > SLACK_MS;
}

/** A time that was given and cannot be true, and what rules it out. */
export type Misdating = { claimedAt: string; bound: Bound };

export interface Dating {
  at: string;
  fault?: Misdating;
}

/** When a step is recorded as having happened: as claimed if that can be true, and otherwise now. */
export function dateStep(
  claimedAt: string | undefined,
  now: string,
  bounds: readonly Bound[]
): Dating {
  if (!claimedAt || claimedAt >= now) return { at: now };
  const [bound] = bounds
    .filter(({ at }) => at > claimedAt)
    .sort((one, other) => other.at.localeCompare(one.at));
  if (!bound) return { at: claimedAt };
  const earliest = bound.at < now ? bound.at : now;
  return isWellBefore(claimedAt, earliest)
    ? { at: now, fault: { claimedAt, bound } }
    : { at: earliest };
}

/** Follows "is", as in "That is before the step that it follows, on …". */
export function describeBound({ at, by }: Bound): string {
  if (by === 'pickup') return 'before the pickup date';
  return by === 'long_before_pickup'
    ? `more than ${MAX_DAYS_BEFORE_PICKUP} days before the pickup date`
    : `before the step that it follows, on ${formatInstant(at)}`;
}

export function describeMisdating({ claimedAt, bound }: Misdating): string {
  return `Dated when it arrived: it said ${formatInstant(claimedAt)}, which is ${describeBound(bound)}`;
}

/** Sorts events, given as they were written, by when they happened. Moves never change places. */
export function inOrderOfTime<T extends Pick<StatusEvent, 'kind' | 'at'>>(
  events: readonly T[]
): T[] {
  let [bookedAt, reached] = [0, 0];
  return events
    .map((event) => {
      const at = Date.parse(event.at);
      if (event.kind === 'note') return { event, place: Math.max(at, bookedAt) };
      bookedAt ||= at;
      reached = Math.max(at, reached);
      return { event, place: reached };
    })
    .sort((one, other) => one.place - other.place)
    .map(({ event }) => event);
}
