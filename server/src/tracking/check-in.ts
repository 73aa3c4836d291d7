import { brokenRule } from '@lorrybook/domain/api/problem';
import type { CheckIn } from '@lorrybook/domain/tracking/calls';
import { sql } from 'drizzle-orm';
import { townsPassed, tripPositions } from '../db/schema/tracking';
import type { MemberWork } from '../db/work';
import { happenedAt } from '../timeline/events';
import { townNamed } from '../towns/towns';
import { hasDriven, lockTrip } from '../trips/access';
import { holdIfOutOfTurn } from '../trips/held-steps';
import { correctDeliveredPlaces } from './last-location';

/** The list's spelling where the town is known, and otherwise the words as they were typed. */
export function placeNamed({ city, stateCode }: CheckIn): {
  city: string;
  stateCode: string | null;
} {
  const town = townNamed(city, stateCode);
  return { city: town?.name ?? city, stateCode: town?.stateCode ?? stateCode ?? null };
}

/** Records "now at this town". Like a ping, it moves the last location only if it is newer. */
export async function checkIn(
  work: MemberWork,
  tripId: string,
  input: CheckIn
): Promise<void> {
  if (await holdIfOutOfTurn(work, tripId, 'town', input)) return;
  const trip = await lockTrip(work, tripId);
  const at = happenedAt(work, input.at);
  const isAfterEnd = trip.endedAt !== null && at > trip.endedAt;
  // Its driver may have set off with a Start that has not arrived.
  if (isAfterEnd || (trip.status === 'planned' && !hasDriven(work, trip))) {
    throw brokenRule('trip_not_running', 'This trip is not running.');
  }
  const place = placeNamed(input);
  const position = { city: place.city, at, lat: null, lng: null, stillSince: null };
  await work.tx
    .insert(tripPositions)
    .values({ tripId, ...position })
    .onConflictDoUpdate({
      target: [tripPositions.companyId, tripPositions.tripId],
      set: { ...position, track: null, version: sql`${tripPositions.version} + 1` },
      setWhere: sql`coalesce(${tripPositions.at}, '-infinity') <= excluded.at`,
    });
  await work.tx
    .insert(townsPassed)
    .values({ tripId, at, ...place, byHand: true })
    .onConflictDoUpdate({
      target: [townsPassed.companyId, townsPassed.tripId, townsPassed.at],
      set: { ...place, byHand: true },
    });
  await correctDeliveredPlaces(work, tripId, [{ at: Date.parse(at) }]);
}
