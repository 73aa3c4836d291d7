import type { Page, PageQuery } from '@lorrybook/domain/api/paging';
import { found } from '@lorrybook/domain/api/problem';
import { isStaff } from '@lorrybook/domain/company/roles';
import type { Ping } from '@lorrybook/domain/tracking/calls';
import type { TripPosition } from '@lorrybook/domain/tracking/position';
import { and, eq, type SQL } from 'drizzle-orm';
import { isOneOf } from '../db/matching';
import { keyset } from '../db/paging';
import { tripPositions } from '../db/schema/tracking';
import { type TripRow, trips } from '../db/schema/trips';
import type { MemberWork, Work } from '../db/work';
import { isTripOf } from '../trips/access';
import { pings } from './ping-table';

/** Staff may follow every trip, and a driver those that are theirs now. */
function mayFollow({ member }: MemberWork): SQL | undefined {
  return isStaff(member.role) ? undefined : isTripOf(member);
}

export async function visibleTripIds(work: MemberWork, ids: string[]): Promise<string[]> {
  const rows = await work.tx
    .select({ id: trips.id })
    .from(trips)
    .where(and(isOneOf(trips.id, ids), mayFollow(work)));
  return rows.map(({ id }) => id);
}

export async function readVisibleTrip(work: MemberWork, id: string): Promise<TripRow> {
  const [trip] = await work.tx
    .select()
    .from(trips)
    .where(and(eq(trips.id, id), mayFollow(work)));
  return found(trip, 'Trip');
}

export async function readPositions(
  { tx }: Work,
  ids: string[]
): Promise<TripPosition[]> {
  const { tripId, lat, lng, city, at, stillSince } = tripPositions;
  const rows = await tx
    .select({ tripId, lat, lng, city, at, stillSince })
    .from(tripPositions)
    .where(isOneOf(tripId, ids));
  return rows.filter((row): row is TripPosition => row.at !== null);
}

export async function listPings(
  work: MemberWork,
  tripId: string,
  query: PageQuery
): Promise<Page<Ping & { tripId: string }>> {
  const { ordinal } = await readVisibleTrip(work, tripId);
  const keys = keyset(query, { at: pings.at, id: pings.id }, 'asc');
  const rows = await work.tx
    .select()
    .from(pings)
    .where(and(eq(pings.tripOrdinal, ordinal), keys.after))
    .orderBy(...keys.order)
    .limit(keys.limit);
  return keys.page(rows.map((row) => ({ ...row, tripId })));
}
