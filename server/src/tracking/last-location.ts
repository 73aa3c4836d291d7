import { DAY_MS } from '@lorrybook/domain/time';
import type { Fix } from '@lorrybook/domain/tracking/ping-rule';
import { type LastLocation, newerOf } from '@lorrybook/domain/tracking/position';
import { and, desc, eq, gte, lte, type SQL, sql } from 'drizzle-orm';
import { FOLLOWS_SINCE, IS_ABOARD } from '../bookings/last-location';
import { isOneOf } from '../db/matching';
import { consignments } from '../db/schema/bookings';
import { townsPassed } from '../db/schema/tracking';
import { trips } from '../db/schema/trips';
import type { Work } from '../db/work';
import { nearestTown } from '../towns/towns';
import { pings } from './ping-table';

/** An older fix says nothing of a place, and each week searched is a partition to plan for. */
const FIX_HOLDS_MS = 30 * DAY_MS;

/** Where each consignment's trip was at a moment, which need not be where it is now. */
async function placesAt(
  { tx }: Work,
  goods: SQL | undefined,
  moment: SQL,
  earliestMoment: string
): Promise<(LastLocation & { id: string })[]> {
  const stale = new Date(Date.parse(earliestMoment) - FIX_HOLDS_MS).toISOString();
  const fix = tx
    .select({ lat: pings.lat, lng: pings.lng, at: pings.at })
    .from(pings)
    .where(
      and(
        eq(pings.tripOrdinal, trips.ordinal),
        gte(pings.at, stale),
        lte(pings.at, moment),
        pings.trusted
      )
    )
    .orderBy(desc(pings.at))
    .limit(1)
    .as('fix');
  const town = tx
    .select({ city: townsPassed.city, at: townsPassed.at })
    .from(townsPassed)
    .where(and(eq(townsPassed.tripId, trips.id), lte(townsPassed.at, moment)))
    .orderBy(desc(townsPassed.at))
    .limit(1)
    .as('town');
  const rows = await tx
    .select({
      id: consignments.id,
      fix: { lat: fix.lat, lng: fix.lng, at: fix.at },
      town: { city: town.city, at: town.at },
    })
    .from(consignments)
    .innerJoin(trips, eq(trips.id, consignments.tripId))
    .leftJoinLateral(fix, sql`true`)
    .leftJoinLateral(town, sql`true`)
    .where(goods);
  return rows.flatMap(({ id, fix, town }) => {
    const place = newerOf<LastLocation>(
      fix && { ...fix, city: nearestTown(fix)?.name ?? null },
      town && { ...town, lat: null, lng: null }
    );
    return place ? [{ id, ...place }] : [];
  });
}

async function pinDown(
  work: Work,
  goods: SQL | undefined,
  moment: SQL,
  earliestMoment: string
): Promise<void> {
  const places = await placesAt(work, goods, moment, earliestMoment);
  if (places.length === 0) return;
  const pinned = await work.tx
    .update(consignments)
    .set({
      lastLat: sql`place.lat`,
      lastLng: sql`place.lng`,
      lastCity: sql`place.city`,
      lastSeenAt: sql`place.at`,
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(places)}::text::json)
          as place (id uuid, lat float8, lng float8, city text, at timestamptz)`
    )
    .where(
      sql`${consignments.id} = place.id and place.at > coalesce(${FOLLOWS_SINCE}, '-infinity')`
    )
    .returning({ id: consignments.id });
  for (const { id } of pinned) work.announce({ topic: 'consignment', id });
}

/** Keeps, on goods that are about to leave their trip, where it was when they left. */
export async function keepLastLocation(
  work: Work,
  ids: readonly string[],
  at: string = work.now
): Promise<void> {
  const goods = and(isOneOf(consignments.id, ids), IS_ABOARD);
  // An upload in flight either commits before the pings are read below, or sees this mark.
  await work.tx.execute(sql`
    insert into trip_positions (trip_id, unloaded_at)
    select distinct trip_id, ${at}::timestamptz from ${consignments}
    where ${goods} and trip_id is not null order by trip_id
    on conflict (company_id, trip_id) do update set
      version = trip_positions.version + 1,
      unloaded_at = greatest(trip_positions.unloaded_at, excluded.unloaded_at)`);
  await pinDown(work, goods, sql`${at}::timestamptz`, at);
}

/** A POD can reach the server before the pings that led up to it. */
export function correctDeliveredPlaces(
  work: Work,
  tripId: string,
  fixes: Pick<Fix, 'at'>[]
): Promise<void> {
  const oldest = new Date(Math.min(...fixes.map(({ at }) => at))).toISOString();
  const goods = and(
    eq(consignments.tripId, tripId),
    gte(consignments.deliveredAt, oldest)
  );
  return pinDown(work, goods, sql`${consignments.deliveredAt}`, oldest);
}

/** For goods that follow no truck: a step has said which town they are in. */
export async function sightGoods(
  { tx }: Work,
  ids: readonly string[],
  city: string,
  at: string
): Promise<void> {
  await tx
    .update(consignments)
    .set({ lastCity: city, lastLat: null, lastLng: null, lastSeenAt: at })
    .where(isOneOf(consignments.id, ids));
}
