import { brokenRule } from '@lorrybook/domain/api/problem';
import { idsOf } from '@lorrybook/domain/lists';
import { stepBounds } from '@lorrybook/domain/timeline';
import type { Loading } from '@lorrybook/domain/trips/input';
import {
  assertCanTravel,
  assertLoadFits,
  TWO_TRUCKS_ADVICE,
} from '@lorrybook/domain/trips/load';
import { eq } from 'drizzle-orm';
import { lockConsignments } from '../bookings/locks';
import { missingCounts } from '../bookings/missing';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import type { TripRow } from '../db/schema/trips';
import type { Work } from '../db/work';
import { assign, board, isAboard } from '../goods/legs';
import { boundsOfGoods, dateTypedStep } from '../timeline/dating';
import { assertOpen } from '../trips/access';
import { readCrew } from '../trips/queries';

export function readLoad({ tx }: Work, trip: TripRow): Promise<ConsignmentRow[]> {
  return tx.select().from(consignments).where(eq(consignments.tripId, trip.id));
}

async function assertFree(
  work: Work,
  row: ConsignmentRow,
  fromTripId: Loading['fromTripId']
): Promise<void> {
  assertCanTravel(row);
  if (row.tripId === null || row.tripId === fromTripId) return;
  const { vehicleNo, driver } = await readCrew(work, row.tripId);
  throw brokenRule(
    'on_another_trip',
    `${row.number} is already on ${vehicleNo} with ${driver}.${row.type === 'ftl' ? ` ${TWO_TRUCKS_ADVICE}` : ''}`
  );
}

/** Goods that are on this trip already are left as they are, so a repeat changes nothing. */
export async function loadTrip(
  work: Work,
  trip: TripRow,
  { consignmentIds, fromTripId, at: claimedAt }: Loading
): Promise<ConsignmentRow[]> {
  assertOpen(trip);
  const coming = (await lockConsignments(work, consignmentIds))
    .filter((row) => !isAboard(row, trip))
    .sort((a, b) => consignmentIds.indexOf(a.id) - consignmentIds.indexOf(b.id));
  if (coming.length === 0) return [];
  for (const row of coming) await assertFree(work, row, fromTripId);
  const missing = await missingCounts(work, idsOf(coming));
  const lost = coming.find(
    (row) => row.packageCount > 0 && missing.get(row.id) === row.packageCount
  );
  if (lost) {
    throw brokenRule(
      'goods_missing',
      `Every package of ${lost.number} is missing. Mark them found first.`
    );
  }
  assertLoadFits([...(await readLoad(work, trip)), ...coming], trip.capacityKg);
  const bounds = claimedAt ? await boundsOfGoods(work, coming) : [];
  const at = dateTypedStep(work, claimedAt, [...bounds, ...stepBounds([trip.startedAt])]);
  const assigned = await assign(work, trip, coming, at);
  if (trip.status === 'running') await board(work, trip, assigned, at);
  return assigned;
}
