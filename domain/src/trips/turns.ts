import { isWellBefore } from '../timeline';
import type { Trip } from './record';

/** The time for which someone had a trip. */
export interface Turn {
  since: string;
  until: string;
}

/** Whether a driver who has lost a trip could have set off with it at that time. */
export function couldHaveLeft(turns: readonly Turn[], at: string): boolean {
  return turns.some(({ since, until }) => !isWellBefore(at, since) && at < until);
}

/** Whether he had it on the road at that time. */
export function wasOnTheRoad(
  { startedAt }: Pick<Trip, 'startedAt'>,
  turns: readonly Turn[],
  at: string
): boolean {
  if (startedAt === null || isWellBefore(at, startedAt)) return false;
  return couldHaveLeft(
    turns.filter(({ until }) => startedAt < until),
    at
  );
}
