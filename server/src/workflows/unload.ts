import { brokenRule } from '@lorrybook/domain/api/problem';
import { isStaff } from '@lorrybook/domain/company/roles';
import { listNumbers } from '@lorrybook/domain/messages/wording';
import type { Unloading } from '@lorrybook/domain/trips/input';
import { forbidden } from '../auth/access';
import type { MemberWork } from '../db/work';
import { isAboard, lockLoad, takeOff } from '../goods/legs';
import { readSpot, receiveAt } from '../goods/spots';
import { checkIn } from '../tracking/check-in';
import { hasDriven, isOnlyReported, lockTrip } from '../trips/access';
import { alertStaff, numbersOf } from '../trips/alerts';
import { timeStep } from '../trips/timing';

export async function unloadTrip(
  work: MemberWork,
  tripId: string,
  { consignmentIds, reason = '', ...step }: Unloading
): Promise<void> {
  const trip = await lockTrip(work, tripId);
  const { vehicleNo } = trip;
  const replaced = isOnlyReported(work, trip);
  const isPlanned = trip.status === 'planned';
  if (isPlanned && !replaced && !isStaff(work.member.role)) throw forbidden('staff');
  const spot = await readSpot(work, step);
  if (isPlanned && !replaced && spot) {
    throw brokenRule('trip_not_started', `${vehicleNo} has not left yet.`);
  }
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
      reason: reason || (spot?.name ?? ''),
    });
  }
  const at = await timeStep(work, trip, leaving, step);
  if (leaving.length === 0) return;
  if (!spot) {
    const code = isPlanned ? 'held_off' : 'unloaded';
    return takeOff(work, leaving, { at, note: { code, vehicleNo, reason } });
  }
  await checkIn(work, trip.id, { id: step.id, ...spot.town, at });
  const note = { code: 'unloaded_at', vehicleNo, place: spot.name, reason } as const;
  await takeOff(work, leaving, { at, note, place: spot.place });
  await receiveAt(work, spot, leaving, at);
}
