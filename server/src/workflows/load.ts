import { brokenRule } from '@lorrybook/domain/api/problem';
import { isStaff } from '@lorrybook/domain/company/roles';
import { listNumbers } from '@lorrybook/domain/messages/wording';
import { stepBounds } from '@lorrybook/domain/timeline';
import type { FlagChange, Loading, Unloading } from '@lorrybook/domain/trips/input';
import {
  assertCanTravel,
  assertLoadFits,
  canFlag,
  conditionOf,
} from '@lorrybook/domain/trips/load';
import { eq } from 'drizzle-orm';
import { forbidden } from '../auth/access';
import { lockConsignment, lockConsignments } from '../bookings/locks';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import type { TripRow } from '../db/schema/trips';
import type { MemberWork, Work } from '../db/work';
import { assign, board, isAboard, lockLoad, takeOff } from '../goods/legs';
import { boundsOfGoods, dateTypedStep } from '../timeline/dating';
import { addEvents } from '../timeline/events';
import { assertOpen, hasDriven, isOnlyReported, lockTrip } from '../trips/access';
import { alertStaff, numbersOf } from '../trips/alerts';
import { readCrew } from '../trips/queries';
import { timeStep } from '../trips/timing';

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
    `${row.number} is already on ${vehicleNo} with ${driver}.`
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
  assertLoadFits([...(await readLoad(work, trip)), ...coming], trip.capacityKg);
  const bounds = claimedAt ? await boundsOfGoods(work, coming) : [];
  const at = dateTypedStep(work, claimedAt, [...bounds, ...stepBounds([trip.startedAt])]);
  const assigned = await assign(work, trip, coming, at);
  if (trip.status === 'running') await board(work, trip, assigned, at);
  return assigned;
}

export async function unloadTrip(
  work: MemberWork,
  tripId: string,
  { consignmentIds, reason, ...timing }: Unloading
): Promise<void> {
  const trip = await lockTrip(work, tripId);
  const replaced = isOnlyReported(work, trip);
  const isPlanned = trip.status === 'planned';
  if (isPlanned && !replaced && !isStaff(work.member.role)) throw forbidden('staff');
  const { named } = await lockLoad(work, trip, consignmentIds);
  const leaving = replaced ? [] : named.filter((row) => isAboard(row, trip));
  const others = named.filter((row) => !leaving.includes(row));
  if (others.length > 0) {
    if (!hasDriven(work, trip)) {
      throw brokenRule(
        'not_aboard',
        `No longer on this trip: ${listNumbers(numbersOf(others))}.`
      );
    }
    await alertStaff(work, trip, {
      code: 'unloaded_unaware',
      by: work.member.name,
      numbers: numbersOf(others),
      reason,
    });
  }
  const at = await timeStep(work, trip, leaving, timing);
  const code = isPlanned ? 'held_off' : 'unloaded';
  await takeOff(work, leaving, { at, note: { code, vehicleNo: trip.vehicleNo, reason } });
}

export async function flagConsignment(
  work: Work,
  id: string,
  { flag, reason }: FlagChange
): Promise<void> {
  const row = await lockConsignment(work, id);
  if (flag === row.flag) {
    const state = flag ? `already ${flag}` : 'neither withdrawn nor returned';
    throw brokenRule('flag_unchanged', `${row.number} is ${state}.`);
  }
  if (!canFlag(row)) {
    const instead = row.status === 'booked' ? ' Cancel the booking instead.' : '';
    throw brokenRule(
      'invalid_transition',
      `${row.number} is ${conditionOf(row)}, so it cannot be ${flag}.${instead}`
    );
  }
  const note = { code: 'flagged', flag, reason } as const;
  if (row.tripId) await takeOff(work, [row], { note });
  else await addEvents(work, 'note', [row], { note });
  await work.tx
    .update(consignments)
    .set({ flag, flagReason: flag && reason, updatedAt: work.now })
    .where(eq(consignments.id, id));
}
