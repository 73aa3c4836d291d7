import { and, eq, type SQL, sql } from 'drizzle-orm';
import { consignments } from '../db/schema/bookings';
import { tripPositions } from '../db/schema/tracking';
import type { Work } from '../db/work';

export const IS_ABOARD = sql`${consignments.status} in ('in_transit', 'arrived')`;

/**
 * The time from which a consignment follows its trip. Null for goods that were there from the
 * start, since the office may press Start hours after the truck has left.
 */
export const FOLLOWS_SINCE = sql`greatest(${consignments.lastSeenAt}, (
  select ${consignments.loadedAt} from trips carrier
  where carrier.id = ${consignments.tripId} and carrier.started_at < ${consignments.loadedAt}))`;

/** Joins a consignment to its trip's position, only while it is aboard. */
export const FOLLOWS_TRIP = and(
  eq(tripPositions.tripId, consignments.tripId),
  IS_ABOARD,
  sql`${tripPositions.at} >= coalesce(${FOLLOWS_SINCE}, '-infinity')`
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

/** The trip whose moves are this consignment's, and from when. */
export async function readFollowed(
  { tx }: Work,
  id: string
): Promise<{ tripId: string; since: string | null } | undefined> {
  const [row] = await tx
    .select({
      tripId: consignments.tripId,
      since: FOLLOWS_SINCE.mapWith(consignments.loadedAt),
    })
    .from(consignments)
    .where(and(eq(consignments.id, id), IS_ABOARD));
  return row?.tripId ? { tripId: row.tripId, since: row.since } : undefined;
}
