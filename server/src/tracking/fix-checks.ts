import { HOUR_MS, MINUTE_MS } from '@lorrybook/domain/time';
import { metresBetween } from '@lorrybook/domain/tracking/distance';
import type { Fix } from '@lorrybook/domain/tracking/ping-rule';
import { FRESH_FOR_MS } from '@lorrybook/domain/tracking/position';

export const CLOCK_SLACK_MS = 2 * MINUTE_MS;
const VAGUE_M = 500;
const TOP_SPEED_KMH = 150;
/** Phones overstate their accuracy, most of all among buildings. */
const DRIFT_M = 2_000;

export interface Circumstances {
  now: number;
  startedAt: number | null;
  endedAt: number | null;
  /** The time of the trip's last location, which a person may have given. */
  seenAt: number | null;
  /** The last fix that passed. */
  last: Fix | undefined;
  /** Whether the sender was with the truck at a time. */
  hadTripAt(at: number): boolean;
}

export function couldTravel(from: Fix, to: Fix): boolean {
  const driven = (Math.abs(to.at - from.at) / HOUR_MS) * TOP_SPEED_KMH * 1000;
  return metresBetween(from, to) <= driven + from.accuracyM + to.accuracyM + DRIFT_M;
}

/** A fix becomes the last location unless one of these finds fault. It is stored either way. */
const CHECKS = [
  ['future', (fix, { now }) => fix.at > now + CLOCK_SLACK_MS],
  [
    'afterTrip',
    (fix, { endedAt }) => endedAt !== null && fix.at > endedAt + CLOCK_SLACK_MS,
  ],
  // A receiver that has no fix yet can report 0, 0.
  ['nowhere', (fix) => fix.lat === 0 && fix.lng === 0],
  ['calledOff', (_, { startedAt, endedAt }) => startedAt === null && endedAt !== null],
  ['formerDriver', (fix, { hadTripAt }) => !hadTripAt(fix.at)],
  ['late', (fix, { seenAt }) => seenAt !== null && fix.at <= seenAt],
  [
    'vague',
    (fix, { last }) =>
      last !== undefined &&
      fix.accuracyM > Math.max(VAGUE_M, 2 * last.accuracyM) &&
      fix.at - last.at <= FRESH_FOR_MS,
  ],
  ['jump', (fix, { last }) => last !== undefined && !couldTravel(last, fix)],
] as const satisfies [string, (fix: Fix, circumstances: Circumstances) => boolean][];

type Fault = (typeof CHECKS)[number][0];

export function faultOf(fix: Fix, circumstances: Circumstances): Fault | undefined {
  return CHECKS.find(([, findsFault]) => findsFault(fix, circumstances))?.[0];
}
