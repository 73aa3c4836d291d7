import { z } from 'zod';
import type { Consignment } from '../bookings/record';
import { HOUR_MS, type Instant, MINUTE_MS } from '../time';
import { countOf } from '../words';
import type { Point } from './distance';

/** Past this, a position is shown with its age. */
export const FRESH_FOR_MS = 15 * MINUTE_MS;

export const lastLocationSchema = z.object({
  /** Null where a person or a partner named the town. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  city: z.string().nullable(),
  at: z.string(),
});
export type LastLocation = z.infer<typeof lastLocationSchema>;

export const tripPositionSchema = lastLocationSchema.extend({
  /** Only on the live connection: the time of a posted town that this one replaces. */
  corrects: z.string().optional(),
  tripId: z.string(),
  /** When it came to this spot. Null without a fix. */
  stillSince: z.string().nullable(),
});
export type TripPosition = z.infer<typeof tripPositionSchema>;

/** The later of two positions, by the time of the fix. */
export function newerOf<T extends { at: string }>(
  one: T | null | undefined,
  other: T | null | undefined
): T | null {
  return (one && (!other || one.at >= other.at) ? one : other) ?? null;
}

/** `42 min`, `3 h 5 min`, `4 days`. */
export function formatSpan(ms: number): string {
  const minutes = Math.floor(ms / MINUTE_MS);
  const hours = Math.floor(ms / HOUR_MS);
  if (hours >= 48) return countOf(Math.floor(hours / 24), 'day');
  if (hours < 2) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** `Last seen 42 min ago`, or nothing while the position is fresh. */
export function lastSeenLabel(at: Instant, now: number): string | null {
  const age = now - new Date(at).getTime();
  return age > FRESH_FOR_MS ? `Last seen ${formatSpan(age)} ago` : null;
}

export function formatPoint({ lat, lng }: Point): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

/** A fix at sea or abroad has no town. */
export function placeName(city: string | null): string {
  return city ?? 'Far from any town';
}

/** Whether a consignment is on a truck that has left, and so moves with it. */
export function isAboard({
  status,
  tripId,
}: Pick<Consignment, 'status' | 'tripId'>): boolean {
  return tripId !== null && (status === 'in_transit' || status === 'arrived');
}

export function lastLocationOf({
  lastLat: lat,
  lastLng: lng,
  lastCity: city,
  lastSeenAt: at,
}: Pick<
  Consignment,
  'lastLat' | 'lastLng' | 'lastCity' | 'lastSeenAt'
>): LastLocation | null {
  return at === null ? null : { lat, lng, city, at };
}

/** Whether a sighting is near enough in time to say where a step was taken. */
export function isFresh(seenAt: string | null, at: string): boolean {
  return seenAt !== null && Math.abs(Date.parse(at) - Date.parse(seenAt)) <= FRESH_FOR_MS;
}
