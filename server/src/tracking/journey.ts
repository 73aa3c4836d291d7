import { found } from '@lorrybook/domain/api/problem';
import type { Journey } from '@lorrybook/domain/tracking/journey';
import { lastLocationOf } from '@lorrybook/domain/tracking/position';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { FOLLOWS_TRIP, LAST_LOCATION, readFollowed } from '../bookings/last-location';
import { consignments } from '../db/schema/bookings';
import { branches } from '../db/schema/company';
import { legs } from '../db/schema/deliveries';
import { townsPassed, tripPositions } from '../db/schema/tracking';
import { trips } from '../db/schema/trips';
import type { MemberWork, Work } from '../db/work';
import { ORIGIN_CITY, readOutlooks } from './outlook';
import { estimateProgress, pointOf, townOf } from './progress';
import { readVisibleTrip } from './queries';

/** Kanyakumari to Srinagar and back passes fewer. */
const MAX_TOWNS = 500;

const TOWN = {
  city: townsPassed.city,
  stateCode: townsPassed.stateCode,
  at: townsPassed.at,
  byHand: townsPassed.byHand,
};

/** Of several sightings in a row at one town, the earliest is when it got there. */
function arrivals<T extends { city: string }>(newestFirst: T[]): T[] {
  return newestFirst.filter(({ city }, index) => city !== newestFirst[index + 1]?.city);
}

export async function readTripJourney(work: MemberWork, id: string): Promise<Journey> {
  const { status } = await readVisibleTrip(work, id);
  const { position, progress } = (await readOutlooks(work, [id]))(id);
  const towns = await work.tx
    .select(TOWN)
    .from(townsPassed)
    .where(eq(townsPassed.tripId, id))
    .orderBy(desc(townsPassed.at))
    .limit(MAX_TOWNS);
  return {
    tripId: status === 'running' ? id : null,
    since: null,
    location: position,
    towns: arrivals(towns),
    progress,
  };
}

export async function readConsignmentJourney(work: Work, id: string): Promise<Journey> {
  const [row] = await work.tx
    .select({
      ...LAST_LOCATION,
      stillSince: tripPositions.stillSince,
      status: consignments.status,
      flag: consignments.flag,
      origin: { city: ORIGIN_CITY, stateCode: consignments.pickupStateCode },
      destination: { city: consignments.destCity, stateCode: consignments.destStateCode },
    })
    .from(consignments)
    .innerJoin(branches, eq(branches.id, consignments.originBranchId))
    .leftJoin(tripPositions, FOLLOWS_TRIP)
    .where(eq(consignments.id, id));
  const booking = found(row, 'Consignment');
  const towns = await work.tx
    .select(TOWN)
    .from(legs)
    .innerJoin(trips, eq(trips.id, legs.tripId))
    .innerJoin(townsPassed, eq(townsPassed.tripId, legs.tripId))
    .where(
      and(
        eq(legs.consignmentId, id),
        isNotNull(legs.loadedAt),
        sql`(${townsPassed.at} >= ${legs.loadedAt} or ${legs.loadedAt} <= ${trips.startedAt})`,
        sql`${townsPassed.at} <= coalesce(${legs.leftAt}, 'infinity')`
      )
    )
    .orderBy(desc(townsPassed.at))
    .limit(MAX_TOWNS);

  const last = lastLocationOf(booking);
  const location = last && { ...last, stillSince: booking.stillSince };
  const isMoving =
    ['in_transit', 'handed_to_partner'].includes(booking.status) && !booking.flag;
  const from = townOf(booking.origin) ?? townOf(towns.at(-1));
  return {
    tripId: null,
    since: null,
    ...(await readFollowed(work, id)),
    location,
    towns: arrivals(towns),
    progress: isMoving
      ? estimateProgress(from, pointOf(location, towns[0]), [booking.destination])
      : null,
  };
}
