import { brokenRule } from '@lorrybook/domain/api/problem';
import type { StatusChange } from '@lorrybook/domain/bookings/calls';
import { destinationOf } from '@lorrybook/domain/bookings/place';
import { faultText } from '@lorrybook/domain/language/translate';
import { groupBy, idsOf } from '@lorrybook/domain/lists';
import { listNumbers } from '@lorrybook/domain/messages/wording';
import type { FailedAttempt, LoadStep } from '@lorrybook/domain/trips/input';
import { conditionOf } from '@lorrybook/domain/trips/load';
import { stopsOf } from '@lorrybook/domain/trips/stops';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { lockConsignment } from '../bookings/locks';
import { moveConsignments } from '../bookings/moves';
import { placeGoods } from '../bookings/place';
import type { ConsignmentRow } from '../db/schema/bookings';
import { statusEvents } from '../db/schema/bookings';
import { legs } from '../db/schema/deliveries';
import type { TripRow } from '../db/schema/trips';
import type { MemberWork } from '../db/work';
import { isAboard, lockLoad } from '../goods/legs';
import { arriveAgain } from '../goods/out-again';
import { notify } from '../notifications/notify';
import { retakeEvents } from '../timeline/dating';
import { addEvents, type EventDetails, happenedAt, storedNote } from '../timeline/events';
import { sayWhere } from '../tracking/check-in';
import { sightGoods } from '../tracking/last-location';
import {
  assertOnRoad,
  handlingTrip,
  hasDriven,
  isOnlyReported,
  lockTrip,
} from '../trips/access';
import { alertStaff, announceTrip, keepAlert, numbersOf } from '../trips/alerts';
import { holdIfOutOfTurn } from '../trips/held-steps';
import { isAtTheWheel, timeStep } from '../trips/timing';

/** Flags a step that a driver took with goods which the office has since put elsewhere. */
async function flagIfOvertaken(
  work: MemberWork,
  trip: TripRow,
  rows: readonly ConsignmentRow[],
  code: 'arrived_unaware' | 'attempted_unaware',
  at: string
): Promise<void> {
  const strays = rows.filter(
    (row) => row.tripId !== trip.id || isOnlyReported(work, trip)
  );
  if (strays.length === 0) return;
  const numbers = numbersOf(strays);
  if (!hasDriven(work, trip)) {
    throw brokenRule(
      'not_aboard',
      faultText('No longer on this trip: {numbers}.', { numbers: listNumbers(numbers) })
    );
  }
  await alertStaff(work, trip, {
    code,
    by: work.member.name,
    numbers,
    at,
  });
}

async function markArrived(
  work: MemberWork,
  rows: readonly ConsignmentRow[],
  details: EventDetails
): Promise<void> {
  const at = happenedAt(work, details.at);
  for (const [city, here] of groupBy(rows, ({ destCity }) => destCity)) {
    await moveConsignments(work, here, 'arrived', { ...details, city });
    const offTruck = here.filter(({ loadedAt }) => loadedAt === null);
    await placeGoods(work, offTruck, destinationOf, at);
    await sightGoods(work, idsOf(offTruck), city, at);
  }
}

/** The truck is at the town of the goods that it has brought, unless they are for several. */
async function sayArrived(
  work: MemberWork,
  trip: TripRow,
  rows: readonly ConsignmentRow[],
  at: string
): Promise<void> {
  const stops = stopsOf(rows.filter((row) => isAboard(row, trip) && !row.flag));
  const goods = stops.length === 1 ? stops[0]?.consignments[0] : undefined;
  if (!goods) return;
  await sayWhere(
    work,
    trip.id,
    { city: goods.destCity, stateCode: goods.destStateCode },
    at
  );
}

/** In transit, and not on some other truck. */
function canArriveWith(trip: TripRow, row: ConsignmentRow): boolean {
  return row.status === 'in_transit' && !row.flag && (row.tripId ?? trip.id) === trip.id;
}

function arrivedAfter(at: string): SQL | undefined {
  const { kind, status } = statusEvents;
  return and(eq(kind, 'move'), eq(status, 'arrived'), gt(statusEvents.at, at));
}

export async function arriveTrip(
  work: MemberWork,
  id: string,
  step: LoadStep
): Promise<void> {
  const { consignmentIds } = step;
  const trip = await lockTrip(work, id);
  assertOnRoad(work, trip);
  const { aboard, named } = await lockLoad(work, trip, consignmentIds);
  const rows = consignmentIds ? named : aboard;
  const arriving = rows.filter((row) => canArriveWith(trip, row));
  const at = await timeStep(work, trip, rows, step);
  const again = await arriveAgain(work, trip, rows, at);
  if (!consignmentIds && arriving.length + again === 0) {
    throw brokenRule(
      'invalid_transition',
      faultText('Nothing on this trip is in transit.')
    );
  }
  await flagIfOvertaken(work, trip, rows, 'arrived_unaware', at);
  if (isAtTheWheel(work, trip)) {
    const carried = rows.filter(({ tripId }) => tripId === trip.id);
    await retakeEvents(work, carried, arrivedAfter(at), at);
  }
  await markArrived(work, arriving, { at });
  await sayArrived(work, trip, consignmentIds ? named : arriving, at);
  announceTrip(work, trip);
}

/** For one consignment, which may be waiting at a branch and on no trip. */
export async function arriveOne(
  work: MemberWork,
  id: string,
  change: StatusChange
): Promise<void> {
  const trip = await handlingTrip(work, id);
  const step = { id: change.id, at: change.at, consignmentIds: [id] };
  if (trip && (await holdIfOutOfTurn(work, trip.id, 'arrive', step))) return;
  const row = await lockConsignment(work, id);
  if (row.flag) {
    throw brokenRule('flagged', `${row.number} is ${conditionOf(row)}.`);
  }
  const at = await timeStep(work, trip, [row], change);
  if (trip && hasDriven(work, trip)) {
    await flagIfOvertaken(work, trip, [row], 'arrived_unaware', at);
  }
  const isOnOtherTruck = trip && row.tripId !== null && row.tripId !== trip.id;
  if (!isOnOtherTruck) await markArrived(work, [row], { note: change.note, at });
  if (!trip) return;
  await sayArrived(work, trip, [row], at);
  announceTrip(work, trip);
}

export async function recordAttempt(
  work: MemberWork,
  id: string,
  { consignmentId, reason, ...timing }: FailedAttempt
): Promise<void> {
  const trip = await lockTrip(work, id);
  assertOnRoad(work, trip);
  const { named } = await lockLoad(work, trip, [consignmentId]);
  const [row] = named as [ConsignmentRow];
  if (row.status === 'delivered' && !hasDriven(work, trip)) {
    throw brokenRule(
      'invalid_transition',
      faultText('{number} is already delivered.', { number: row.number })
    );
  }
  const at = await timeStep(work, trip, named, timing);
  await flagIfOvertaken(work, trip, named, 'attempted_unaware', at);
  await arriveAgain(work, trip, named, at);
  const arrives = canArriveWith(trip, row);
  if (arrives) await markArrived(work, named, { at });
  await sayArrived(work, trip, named, at);
  const note = { code: 'not_delivered', reason } as const;
  await addEvents(work, 'note', [arrives ? { ...row, status: 'arrived' } : row], {
    note,
    at,
  });
  if (row.tripId === id && row.status !== 'delivered') {
    await work.tx
      .update(legs)
      .set(storedNote(note))
      .where(and(eq(legs.tripId, id), eq(legs.consignmentId, consignmentId)));
    await keepAlert(
      work,
      trip,
      { code: 'not_delivered', number: row.number, reason },
      named
    );
  }
  await notify(work, {
    event: 'needs_attention',
    coded: { code: 'not_delivered', number: row.number, reason },
    subject: 'consignment',
    subjectId: row.id,
  });
  announceTrip(work, trip);
}
