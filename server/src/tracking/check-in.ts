import { brokenRule } from '@lorrybook/domain/api/problem';
import { faultText } from '@lorrybook/domain/language/translate';
import type { CheckIn } from '@lorrybook/domain/tracking/calls';
import { isFresh } from '@lorrybook/domain/tracking/position';
import { and, eq, sql } from 'drizzle-orm';
import { IS_ABOARD } from '../bookings/last-location';
import { consignments } from '../db/schema/bookings';
import { townsPassed, tripPositions } from '../db/schema/tracking';
import type { MemberWork, Work } from '../db/work';
import { happenedAt } from '../timeline/events';
import { townNamed } from '../towns/towns';
import { hasDriven, lockTrip } from '../trips/access';
import { holdIfOutOfTurn } from '../trips/held-steps';
import { correctDeliveredPlaces } from './last-location';

type NamedTown = Pick<CheckIn, 'city' | 'stateCode'>;
type Town = { city: string; stateCode: string | null };

/** The list's spelling where the town is known, and otherwise the words as they were typed. */
export function placeNamed({ city, stateCode }: NamedTown): Town {
  const town = townNamed(city, stateCode);
  return { city: town?.name ?? city, stateCode: town?.stateCode ?? stateCode ?? null };
}

/** Like a ping, a town moves the last location only if it is newer. */
async function recordTown(
  work: Work,
  tripId: string,
  place: Town,
  at: string
): Promise<void> {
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

/** A step on the road says where the truck is. A fix that has just said the same keeps its coordinates. */
export async function sayWhere(
  work: Work,
  tripId: string,
  town: NamedTown,
  at: string
): Promise<void> {
  const place = placeNamed(town);
  const [last] = await work.tx
    .select()
    .from(tripPositions)
    .where(eq(tripPositions.tripId, tripId));
  const isSameTown = last?.city === place.city;
  if (isSameTown && last.lat !== null && isFresh(last.at, at)) return;
  await recordTown(work, tripId, place, at);
  if (isSameTown) return;
  const aboard = await work.tx
    .select({ id: consignments.id })
    .from(consignments)
    .where(and(eq(consignments.tripId, tripId), IS_ABOARD));
  for (const { id } of aboard) work.announce({ topic: 'consignment', id });
}

/** Records "now at this town". */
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
    throw brokenRule('trip_not_running', faultText('This trip is not running.'));
  }
  await recordTown(work, tripId, placeNamed(input), at);
}
