import type { Crewman } from '@lorrybook/domain/messages/notices';
import { readConsignment } from '../bookings/queries';
import { readMember } from '../company/members';
import type { ConsignmentRow } from '../db/schema/bookings';
import type { TripRow } from '../db/schema/trips';
import type { Work } from '../db/work';
import { readTripRow } from '../trips/access';
import { laden, tellDriver } from '../trips/save-trip';

async function crewmanOf(work: Work, trip: TripRow): Promise<Crewman> {
  const { vehicleNo, hiredDriverName, hiredDriverPhone } = trip;
  if (hiredDriverName)
    return { vehicleNo, name: hiredDriverName, phone: hiredDriverPhone };
  const { name, phone } = await readMember(work, trip.driverMemberId);
  return { vehicleNo, name, phone };
}

/** Tells both drivers what goes from one truck to the other, where, and whom to ring. */
export async function tellOfMove(
  work: Work,
  fromTripId: string,
  to: TripRow,
  moved: readonly ConsignmentRow[]
): Promise<void> {
  const [first] = moved;
  if (!first) return;
  const from = await readTripRow(work, fromTripId);
  const { lastCity, originCity } = await readConsignment(work, first.id);
  // Nothing may have been heard from a truck on the road.
  const city = lastCity ?? (from.startedAt ? null : originCity);
  await tellDriver(work, from, {
    code: 'load_moved_off',
    ...laden(from, moved),
    city,
    other: await crewmanOf(work, to),
  });
  await tellDriver(work, to, {
    code: 'load_moved_on',
    ...laden(to, moved),
    city,
    other: await crewmanOf(work, from),
  });
}
