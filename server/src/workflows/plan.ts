import { applyEdit, type Edit } from '@lorrybook/domain/api/edits';
import { brokenRule, invalidField } from '@lorrybook/domain/api/problem';
import { isStaff } from '@lorrybook/domain/company/roles';
import type { Crew, Loading, NamedSpot, NewTrip } from '@lorrybook/domain/trips/input';
import { assertLoadFits } from '@lorrybook/domain/trips/load';
import type { PlannedStop } from '@lorrybook/domain/trips/record';
import { readMember } from '../company/members';
import { type TripRow, trips } from '../db/schema/trips';
import type { MemberWork, Work } from '../db/work';
import { lockLoad, takeOff } from '../goods/legs';
import { addTowns, routeLegs } from '../goods/routing';
import { readSpot } from '../goods/spots';
import { assertOpen, lockTrip } from '../trips/access';
import { takeTripNumber } from '../trips/papers';
import { laden, saveTrip, tellDriver } from '../trips/save-trip';
import { noteVehicle } from '../vehicles/register';
import { loadTrip, readLoad } from './load';
import { tellOfMove } from './tell-of-move';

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

async function readStops(
  work: Work,
  named: readonly NamedSpot[]
): Promise<PlannedStop[]> {
  const stops: PlannedStop[] = [];
  for (const { branchId, city } of named) {
    const branch = await readSpot(work, { branchId });
    if (branchId && branch) stops.push({ city: branch.town.city, branchId });
    else if (city) stops.push({ city });
  }
  return stops;
}

export async function setStops(
  work: MemberWork,
  id: string,
  named: readonly NamedSpot[]
): Promise<void> {
  const trip = await lockTrip(work, id);
  assertOpen(trip);
  const saved = await saveTrip(work, trip, { stops: await readStops(work, named) });
  await routeLegs(work, saved, (await lockLoad(work, trip)).aboard);
  await addTowns(
    work,
    saved,
    saved.stops.map(({ city }) => city)
  );
}

export async function planTrip(
  work: MemberWork,
  { consignmentIds, fromTripId, stops = [], ...crew }: NewTrip
): Promise<void> {
  await assertCanRun(work, crew);
  const [trip] = (await work.tx
    .insert(trips)
    .values({
      ...crew,
      status: 'planned',
      number: await takeTripNumber(work),
      stops: await readStops(work, stops),
      createdAt: work.now,
    })
    .returning()) as [TripRow];
  const load = await loadTrip(work, trip, { consignmentIds, fromTripId });
  await noteVehicle(work, crew);
  await tellDriver(work, trip, { code: 'trip_given', ...laden(trip, load) });
  if (fromTripId) await tellOfMove(work, fromTripId, trip, load);
}

export async function addToTrip(
  work: MemberWork,
  id: string,
  loading: Loading
): Promise<void> {
  const trip = await lockTrip(work, id);
  const added = await loadTrip(work, trip, loading);
  if (loading.fromTripId) return tellOfMove(work, loading.fromTripId, trip, added);
  // At the dock, a push for each scanned label would only be noise.
  if (added.length === 0 || trip.status !== 'running') return;
  await tellDriver(work, trip, { code: 'load_added', ...laden(trip, added) });
}

export async function changeTrip(
  work: MemberWork,
  id: string,
  edit: Edit<Crew>
): Promise<void> {
  const trip = await lockTrip(work, id);
  assertOpen(trip);
  const changes = applyEdit(trip, edit);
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
  await noteVehicle(work, saved);
  for (const { id } of load) work.announce({ topic: 'consignment', id });

  if (saved.driverMemberId !== trip.driverMemberId) {
    await tellDriver(work, saved, { code: 'trip_given', ...laden(saved, load) });
  } else if (saved.vehicleNo !== trip.vehicleNo) {
    await tellDriver(work, saved, { code: 'vehicle_changed', ...laden(saved, load) });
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
    note: { code: 'called_off', vehicleNo: trip.vehicleNo, reason },
  });
  await saveTrip(work, trip, {
    status: 'completed',
    endedAt: work.now,
    endedBy: work.member.id,
    endReason: reason,
  });
  await tellDriver(work, trip, {
    code: 'trip_called_off',
    vehicleNo: trip.vehicleNo,
    reason,
  });
}
