import { groupBy } from '@lorrybook/domain/lists';
import type { Progress } from '@lorrybook/domain/tracking/journey';
import type { TripPosition } from '@lorrybook/domain/tracking/position';
import { plannedStopOf } from '@lorrybook/domain/trips/stops';
import { and, asc, desc, eq, type SQL, sql } from 'drizzle-orm';
import { IS_ABOARD } from '../bookings/last-location';
import { isOneOf } from '../db/matching';
import { consignments } from '../db/schema/bookings';
import { branches } from '../db/schema/company';
import { legs } from '../db/schema/deliveries';
import { townsPassed } from '../db/schema/tracking';
import { trips } from '../db/schema/trips';
import type { Work } from '../db/work';
import { estimateProgress, type Place, pointOf, townOf } from './progress';
import { readPositions } from './queries';

interface Outlook {
  position: TripPosition | null;
  progress: Progress | null;
  destCities: string[];
  expectedDate: string | null;
}

/** For a query that joins the origin branch. */
export const ORIGIN_CITY = sql<string>`coalesce(${consignments.pickupCity}, ${branches.city})`;

/** One row for each trip and route, however many parcels share it. */
function readRoutes({ tx }: Work, tripIds: string[]) {
  const route = {
    tripId: consignments.tripId,
    originCity: ORIGIN_CITY,
    originState: consignments.pickupStateCode,
    city: consignments.destCity,
    stateCode: consignments.destStateCode,
    destBranchId: consignments.destBranchId,
  };
  return tx
    .select({
      ...route,
      expectedDate: sql<string>`min(${consignments.expectedDate})::text`,
    })
    .from(consignments)
    .innerJoin(branches, eq(branches.id, consignments.originBranchId))
    .where(and(isOneOf(consignments.tripId, tripIds), IS_ABOARD))
    .groupBy(...Object.values(route))
    .orderBy(sql`min(${consignments.ordinal})`);
}

function readEnds({ tx }: Work, tripIds: string[]) {
  const { city, stateCode, byHand, at, tripId } = townsPassed;
  const end = (order: SQL): SQL<(Place & { byHand: boolean }) | null> =>
    sql`(${tx
      .select({
        town: sql`json_build_object('city', ${city}, 'stateCode', ${stateCode}, 'byHand', ${byHand})`,
      })
      .from(townsPassed)
      .where(eq(tripId, trips.id))
      .orderBy(order)
      .limit(1)})`;
  const start = tx
    .select({ city: legs.fromCity })
    .from(legs)
    .where(and(eq(legs.tripId, trips.id), eq(legs.loadedAt, trips.startedAt)))
    .limit(1);
  return tx
    .select({
      id: trips.id,
      stops: trips.stops,
      fromCity: sql<string | null>`(${start})`,
      first: end(asc(at)),
      last: end(desc(at)),
    })
    .from(trips)
    .where(isOneOf(trips.id, tripIds));
}

/** Where each trip is and where its goods are going, in three queries for them all. */
export async function readOutlooks(
  work: Work,
  tripIds: string[]
): Promise<(tripId: string) => Outlook> {
  const positions = groupBy(await readPositions(work, tripIds), ({ tripId }) => tripId);
  const routesByTrip = groupBy(await readRoutes(work, tripIds), ({ tripId }) => tripId);
  const ends = groupBy(await readEnds(work, tripIds), ({ id }) => id);
  return (tripId) => {
    const position = positions.get(tripId)?.[0] ?? null;
    const { first, last, fromCity, stops = [] } = ends.get(tripId)?.[0] ?? {};
    const routes = (routesByTrip.get(tripId) ?? []).map((route) => {
      const stop = plannedStopOf({ ...route, destCity: route.city }, stops);
      return stop?.branchId && stop.city !== route.city
        ? { ...route, city: stop.city, stateCode: null }
        : route;
    });
    const [route] = routes;
    const booked =
      fromCity && fromCity !== route?.originCity
        ? { city: fromCity, stateCode: null }
        : route && { city: route.originCity, stateCode: route.originState };
    // A truck may set off from a yard elsewhere, so the first fix knows best where it began.
    const from =
      townOf(first && !first.byHand ? first : booked) ?? townOf(first ?? undefined);
    return {
      position,
      progress: estimateProgress(from, pointOf(position, last ?? undefined), routes),
      destCities: [...new Set(routes.map(({ city }) => city))],
      expectedDate: routes.map(({ expectedDate }) => expectedDate).sort()[0] ?? null,
    };
  };
}
