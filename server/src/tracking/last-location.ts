import { and, eq, type SQL, sql } from 'drizzle-orm';
import { isOneOf } from '../db/matching';
import { consignments } from '../db/schema/bookings';
import { tripPositions } from '../db/schema/tracking';
import type { Work } from '../db/work';

/** Joins a consignment to its trip's position, only while it is aboard. */
export const FOLLOWS_TRIP = and(
  eq(tripPositions.tripId, consignments.tripId),
  sql`${consignments.status} in ('in_transit', 'arrived')`,
  sql`${tripPositions.at} >= greatest(${consignments.loadedAt}, ${consignments.lastSeenAt})`
) as SQL;

const following = sql`${tripPositions.tripId} is not null`;

/** A consignment's last location, in a query that left-joins on `FOLLOWS_TRIP`. */
export const LAST_LOCATION = {
  lastLat: sql<
    number | null
  >`case when ${following} then ${tripPositions.lat} else ${consignments.lastLat} end`,
  lastLng: sql<
    number | null
  >`case when ${following} then ${tripPositions.lng} else ${consignments.lastLng} end`,
  lastCity: sql<
    string | null
  >`case when ${following} then ${tripPositions.city} else ${consignments.lastCity} end`,
  lastSeenAt: sql`coalesce(${tripPositions.at}, ${consignments.lastSeenAt})`.mapWith(
    consignments.lastSeenAt
  ) as SQL<string | null>,
};

/** Keeps the trip's position on goods that are about to leave it. */
export async function keepLastLocation(
  { tx }: Work,
  ids: readonly string[]
): Promise<void> {
  const { lat, lng, city, at } = tripPositions;
  await tx
    .update(consignments)
    .set({
      lastLat: sql`${lat}`,
      lastLng: sql`${lng}`,
      lastCity: sql`${city}`,
      lastSeenAt: sql`${at}`,
    })
    .from(tripPositions)
    .where(and(isOneOf(consignments.id, ids), FOLLOWS_TRIP));
}
