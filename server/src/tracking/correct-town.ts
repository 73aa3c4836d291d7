import { found } from '@lorrybook/domain/api/problem';
import type { TownCorrection } from '@lorrybook/domain/tracking/calls';
import type { TripPosition } from '@lorrybook/domain/tracking/position';
import { and, desc, eq, sql } from 'drizzle-orm';
import { isOneOf } from '../db/matching';
import { consignments } from '../db/schema/bookings';
import { legs } from '../db/schema/deliveries';
import { townsPassed, tripPositions } from '../db/schema/tracking';
import type { MemberWork } from '../db/work';
import { lockTrip } from '../trips/access';
import { announceTrip } from '../trips/alerts';
import { placeNamed } from './check-in';
import { readPositions } from './queries';

/** Changes or removes a town that was posted by hand, wherever it became a last location. Gives the position for open screens. */
export async function correctTown(
  work: MemberWork,
  tripId: string,
  { at, city, stateCode }: TownCorrection
): Promise<TripPosition> {
  const { tx } = work;
  const trip = await lockTrip(work, tripId);
  const ofTrip = eq(townsPassed.tripId, tripId);
  const [removed] = await tx
    .delete(townsPassed)
    .where(and(ofTrip, eq(townsPassed.at, at), townsPassed.byHand))
    .returning();
  const wrong = found(removed, 'Posted town');
  if (city)
    await tx.insert(townsPassed).values({ ...wrong, ...placeNamed({ city, stateCode }) });

  const [right] = await tx
    .select()
    .from(townsPassed)
    .where(and(ofTrip, sql`${townsPassed.at} <= ${at}`))
    .orderBy(desc(townsPassed.at))
    .limit(1);
  const seen = { city: right?.city ?? null, at: right?.at ?? null };
  await tx
    .update(tripPositions)
    .set({ ...seen, version: sql`${tripPositions.version} + 1` })
    .where(
      and(
        eq(tripPositions.tripId, tripId),
        eq(tripPositions.at, at),
        eq(tripPositions.city, wrong.city)
      )
    );
  const carried = await tx
    .select({ id: legs.consignmentId })
    .from(legs)
    .where(eq(legs.tripId, tripId));
  await tx
    .update(consignments)
    .set({ lastCity: seen.city, lastSeenAt: seen.at })
    .where(
      and(
        isOneOf(
          consignments.id,
          carried.map(({ id }) => id)
        ),
        eq(consignments.lastSeenAt, at),
        eq(consignments.lastCity, wrong.city)
      )
    );
  announceTrip(work, trip);
  for (const { id } of carried) work.announce({ topic: 'consignment', id });
  const nowhere = { tripId, at, city: null, lat: null, lng: null, stillSince: null };
  const [position = nowhere] = await readPositions(work, [tripId]);
  return { ...position, corrects: at };
}
