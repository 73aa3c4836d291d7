import { brokenRule, invalidField, type Refusal } from '@lorrybook/domain/api/problem';
import { isStaff } from '@lorrybook/domain/company/roles';
import type { Crew, Loading, NewTrip } from '@lorrybook/domain/trips/input';
import { assertLoadFits } from '@lorrybook/domain/trips/load';
import { isHired } from '@lorrybook/domain/trips/record';
import { describeCargo } from '@lorrybook/domain/trips/stops';
import { and, eq, isNull, ne } from 'drizzle-orm';
import { readMember } from '../company/members';
import { refuseBreach } from '../db/faults';
import { type TripRow, trips } from '../db/schema/trips';
import type { MemberWork, Work } from '../db/work';
import { notify } from '../notifications/notify';
import { lockTrip } from './access';
import { announceTrip } from './alerts';
import { lockLoad, takeOff } from './legs';
import { assertOpen, loadTrip, readLoad } from './loading';

async function assertCanRun(work: Work, crew: Crew): Promise<void> {
  const { name, active, role } = await readMember(work, crew.driverMemberId);
  if (!active) throw brokenRule('driver_inactive', `${name} is no longer on your staff.`);
  if (crew.hiredDriverPhone && !crew.hiredDriverName) {
    throw invalidField('hiredDriverName', 'Enter the driver’s name');
  }
  if (crew.hiredDriverName && !isStaff(role)) {
    throw invalidField('driverMemberId', 'Choose office staff to run a hired truck');
  }
}

/** The refusal, if this member is at the wheel of some other running trip. */
export async function busyElsewhere(
  work: Work,
  { id, driverMemberId }: Pick<TripRow, 'id' | 'driverMemberId'>
): Promise<Refusal | undefined> {
  const [other] = await work.tx
    .select({ vehicleNo: trips.vehicleNo })
    .from(trips)
    .where(
      and(
        eq(trips.driverMemberId, driverMemberId),
        eq(trips.status, 'running'),
        isNull(trips.hiredDriverName),
        ne(trips.id, id)
      )
    );
  if (!other) return undefined;
  const { name } = await readMember(work, driverMemberId);
  return brokenRule(
    'driver_busy',
    `${name} is still running ${other.vehicleNo}. End that trip first.`
  );
}

async function tellDriver(
  work: Work,
  trip: TripRow,
  title: string,
  body: string
): Promise<void> {
  if (isHired(trip)) return;
  await notify(work, {
    event: 'trip_assigned',
    memberId: trip.driverMemberId,
    title,
    body,
    subject: 'trip',
    subjectId: trip.id,
  });
}

/** Writes changes to a locked trip, and gives it back as changed. */
export async function saveTrip(
  work: Work,
  trip: TripRow,
  changes: Partial<TripRow>
): Promise<TripRow> {
  const next = { ...trip, ...changes };
  if (next.status === 'running' && !isHired(next)) {
    const busy = await busyElsewhere(work, next);
    if (busy) throw busy;
  }
  if (next.driverMemberId !== trip.driverMemberId) {
    next.formerDriverIds = [...new Set([...trip.formerDriverIds, trip.driverMemberId])];
    const body = 'It has gone to another driver.';
    await tellDriver(work, trip, `${trip.vehicleNo} is no longer your trip`, body);
    announceTrip(work, trip);
  }
  const raced = brokenRule('driver_busy', 'This driver has just started another trip.');
  await work.tx
    .update(trips)
    .set({ ...changes, formerDriverIds: next.formerDriverIds })
    .where(eq(trips.id, trip.id))
    .catch(refuseBreach('one_running_trip', raced));
  announceTrip(work, next);
  return next;
}

export async function planTrip(
  work: MemberWork,
  { consignmentIds, fromTripId, ...crew }: NewTrip
): Promise<void> {
  await assertCanRun(work, crew);
  const [trip] = (await work.tx
    .insert(trips)
    .values({ ...crew, status: 'planned', createdAt: work.now })
    .returning()) as [TripRow];
  const load = await loadTrip(work, trip, { consignmentIds, fromTripId });
  await tellDriver(
    work,
    trip,
    `New trip on ${trip.vehicleNo}`,
    `${describeCargo(load)}.`
  );
}

export async function addToTrip(
  work: MemberWork,
  id: string,
  loading: Loading
): Promise<void> {
  const trip = await lockTrip(work, id);
  const added = await loadTrip(work, trip, loading);
  // At the dock, a push for each scanned label would only be noise.
  if (added.length === 0 || trip.status !== 'running') return;
  await tellDriver(work, trip, `Added to ${trip.vehicleNo}`, `${describeCargo(added)}.`);
}

export async function changeTrip(
  work: MemberWork,
  id: string,
  changes: Partial<Crew>
): Promise<void> {
  const trip = await lockTrip(work, id);
  assertOpen(trip);
  if (changes.hiredDriverName === null) changes.hiredDriverPhone = null;
  const crew = { ...trip, ...changes };
  if (trip.status === 'running' && crew.vehicleNo !== trip.vehicleNo) {
    throw brokenRule(
      'trip_started',
      `${trip.vehicleNo} has left. To change the vehicle, move its goods to another trip.`
    );
  }
  await assertCanRun(work, crew);
  const load = await readLoad(work, trip);
  if (crew.capacityKg !== trip.capacityKg) assertLoadFits(load, crew.capacityKg);
  const saved = await saveTrip(work, trip, changes);
  for (const { id } of load) work.announce({ topic: 'consignment', id });
  const body = `${describeCargo(load)}.`;
  if (saved.driverMemberId !== trip.driverMemberId) {
    await tellDriver(work, saved, `New trip on ${saved.vehicleNo}`, body);
  } else if (saved.vehicleNo !== trip.vehicleNo) {
    await tellDriver(work, saved, `Your trip is now on ${saved.vehicleNo}`, body);
  }
}

export async function callOffTrip(
  work: MemberWork,
  id: string,
  { reason }: { reason: string }
): Promise<void> {
  const trip = await lockTrip(work, id);
  assertOpen(trip);
  if (trip.status === 'running') {
    throw brokenRule('trip_started', `${trip.vehicleNo} has left. End the trip instead.`);
  }
  const { aboard } = await lockLoad(work, trip);
  await takeOff(work, aboard, {
    note: `Trip of ${trip.vehicleNo} called off: ${reason}`,
  });
  await saveTrip(work, trip, {
    status: 'completed',
    endedAt: work.now,
    endedBy: work.member.id,
    endReason: reason,
  });
  await tellDriver(work, trip, `Your trip on ${trip.vehicleNo} is called off`, reason);
}
