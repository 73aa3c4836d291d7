import type { Page } from '@lorrybook/domain/api/paging';
import { indianDay } from '@lorrybook/domain/time';
import {
  type BoardQuery,
  type BoardTrip,
  CONCERNS,
  type Concern,
  LONG_STOP_MS,
  MANUAL_SILENCE_MS,
} from '@lorrybook/domain/tracking/journey';
import { FRESH_FOR_MS } from '@lorrybook/domain/tracking/position';
import { and, count, eq, lt, type SQL, sql } from 'drizzle-orm';
import { IS_ABOARD } from '../bookings/last-location';
import { isOneOf } from '../db/matching';
import { keyset } from '../db/paging';
import { consignments } from '../db/schema/bookings';
import { members } from '../db/schema/company';
import { tripPositions } from '../db/schema/tracking';
import { trips } from '../db/schema/trips';
import type { Work } from '../db/work';
import { readOutlooks } from './outlook';

/** Each running trip with its place in `CONCERNS`, and the time since which that has held. */
function ranked({ tx, now }: Work) {
  const { at, lat, stillSince } = tripPositions;
  const ago = (ms: number): SQL =>
    sql`${new Date(Date.parse(now) - ms).toISOString()}::timestamptz`;
  const heard = sql`greatest(${at}, ${trips.startedAt})`;
  const isManual = sql`${lat} is null and (${at} is not null or ${trips.hiredDriverName} is not null)`;
  const isSilent = sql`${heard} < case when ${isManual} then ${ago(MANUAL_SILENCE_MS)} else ${ago(FRESH_FOR_MS)} end`;
  const isStopped = sql`${at} - ${stillSince} >= ${`${LONG_STOP_MS} ms`}::interval`;
  const overdue = tx
    .select({ id: consignments.tripId })
    .from(consignments)
    .where(and(IS_ABOARD, lt(consignments.expectedDate, indianDay(now))));
  const since = sql`case when ${isSilent} then ${heard} when ${isStopped} then ${stillSince} else ${trips.startedAt} end`;
  return tx
    .select({
      id: trips.id,
      rank: sql<number>`case when ${isSilent} then 0 when ${isStopped} then 1 when ${trips.id} in ${overdue} then 2 else 3 end`.as(
        'rank'
      ),
      since: sql<number>`date_part('epoch', ${since})`.as('since'),
    })
    .from(trips)
    .leftJoin(tripPositions, eq(tripPositions.tripId, trips.id))
    .where(eq(trips.status, 'running'))
    .as('ranked');
}

export async function countBoard(work: Work): Promise<Record<Concern, number>> {
  const running = ranked(work);
  const rows = await work.tx
    .select({ rank: running.rank, trips: count() })
    .from(running)
    .groupBy(sql`1`);
  const counts = { silent: 0, stopped: 0, late: 0, none: 0 };
  for (const row of rows) counts[CONCERNS[row.rank] as Concern] = row.trips;
  return counts;
}

export async function listBoard(work: Work, query: BoardQuery): Promise<Page<BoardTrip>> {
  const running = ranked(work);
  const keys = keyset(
    query,
    { rank: sql`rank`, since: sql`since`, id: running.id },
    'asc'
  );
  const { items, nextCursor } = keys.page(
    await work.tx
      .select()
      .from(running)
      .where(
        and(
          keys.after,
          query.concern && eq(running.rank, CONCERNS.indexOf(query.concern))
        )
      )
      .orderBy(...keys.order)
      .limit(keys.limit)
  );
  const ids = items.map(({ id }) => id);
  const outlookOf = await readOutlooks(work, ids);
  const crews = await work.tx
    .select({ trip: trips, name: members.name, phone: members.phone })
    .from(trips)
    .innerJoin(members, eq(members.id, trips.driverMemberId))
    .where(isOneOf(trips.id, ids));
  const crewOf = new Map(crews.map((crew) => [crew.trip.id, crew]));
  return {
    nextCursor,
    items: items.map(({ id, rank }) => {
      const { trip, name, phone } = crewOf.get(id) as (typeof crews)[number];
      return {
        id,
        vehicleNo: trip.vehicleNo,
        driverName: trip.hiredDriverName ?? name,
        driverPhone: trip.hiredDriverName === null ? phone : trip.hiredDriverPhone,
        startedAt: trip.startedAt ?? trip.createdAt,
        concern: CONCERNS[rank] as Concern,
        ...outlookOf(id),
      };
    }),
  };
}
