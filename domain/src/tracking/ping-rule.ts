import { MINUTE_MS } from '../time';
import { metresBetween } from './distance';

const PING_EVERY_MS = 2 * MINUTE_MS;
const PING_EVERY_M = 200;

/** A position from the device. `at` is in epoch milliseconds. */
export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number;
  at: number;
}

/** Whether a fix is worth keeping, given the last one that was kept. */
export function isPingDue(last: Fix | undefined, fix: Fix): boolean {
  if (!last) return true;
  // Either way in time, so that one fix dated next week does not silence the true ones.
  if (Math.abs(fix.at - last.at) >= PING_EVERY_MS) return true;
  // A rough fix wanders by its own error while the truck stands still.
  return (
    fix.at > last.at && metresBetween(last, fix) >= Math.max(PING_EVERY_M, fix.accuracyM)
  );
}

/**
 * A fix's time by the server's clock. Some phones stamp a fix with their own clock and some
 * with the satellites', so the offset applies only where it brings the fix nearer to now.
 */
export function trueFixTime(at: number, clockOffset: number, serverNow: number): number {
  const corrected = at + clockOffset;
  return Math.abs(corrected - serverNow) < Math.abs(at - serverNow) ? corrected : at;
}
