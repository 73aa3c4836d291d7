import { MINUTE_MS } from '@lorrybook/domain/time';
import { type Fix, isPingDue } from '@lorrybook/domain/tracking/ping-rule';

/** Five missed pings. Less than that is a tunnel or a warehouse roof. */
const PAUSE_MS = 10 * MINUTE_MS;

/** The trip that this device reports for, as it is stored. Times are the server's. */
export interface TrackedTrip {
  tripId: string;
  /** When tracking was last switched on. Left out while it is manual. */
  onSince?: number;
  /** Since when a fix has been awaited: the last ping, or else the switching on. */
  quietSince?: number;
  lastPing?: Fix;
  /** How long the last silence lasted, until the driver has read about it. */
  pausedMs?: number;
}

/** Notes a long silence while tracking should have been on, as when the system killed it. */
export function withPauseNoted(trip: TrackedTrip, now: number): TrackedTrip {
  if (trip.onSince === undefined) return trip;
  const silentMs = now - Math.max(trip.onSince, trip.lastPing?.at ?? 0);
  return silentMs > PAUSE_MS ? { ...trip, onSince: now, pausedMs: silentMs } : trip;
}

/** How long the device has given no fix though tracking is on, once that is worth a warning. */
export function silenceOf({ quietSince }: TrackedTrip, now: number): number | undefined {
  const silentMs = now - (quietSince ?? now);
  return silentMs > PAUSE_MS ? silentMs : undefined;
}

export function isWanted(trip: TrackedTrip, fix: Fix): boolean {
  // The first fix that a system hands over can be a remembered one, from before the trip.
  const isStale = !trip.lastPing && fix.at < (trip.onSince ?? 0);
  return !isStale && isPingDue(trip.lastPing, fix);
}
