import { brokenRule } from '@lorrybook/domain/api/problem';
import { isStaff } from '@lorrybook/domain/company/roles';
import type { Counted } from '@lorrybook/domain/godown/tally';
import { faultText } from '@lorrybook/domain/language/translate';
import { partition, sortBy } from '@lorrybook/domain/lists';
import { listNumbers } from '@lorrybook/domain/messages/wording';
import type { Unloading } from '@lorrybook/domain/trips/input';
import { forbidden } from '../auth/access';
import { lockConsignments } from '../bookings/locks';
import type { ConsignmentRow } from '../db/schema/bookings';
import type { TripRow } from '../db/schema/trips';
import type { MemberWork } from '../db/work';
import { receiveGoods } from '../godown/receive';
import { isAboard, lockLoad, setDownBy, takeOff } from '../goods/legs';
import { readSpot } from '../goods/spots';
import { hasDriven, isOnlyReported, lockTrip } from '../trips/access';
import { alertStaff, numbersOf } from '../trips/alerts';
import { timeStep } from '../trips/timing';

/** In the order of the request. Only staff can name goods that the trip never had. */
async function lockCounted(
  work: MemberWork,
  trip: TripRow,
  consignmentIds: readonly string[],
  tally: readonly Counted[]
): Promise<{ named: ConsignmentRow[]; strays: ConsignmentRow[] }> {
  const ids = [
    ...new Set([...consignmentIds, ...tally.map((each) => each.consignmentId)]),
  ];
  const rows = sortBy(await lockConsignments(work, ids), [({ id }) => ids.indexOf(id)]);
  await lockLoad(work, trip, isStaff(work.member.role) ? consignmentIds : ids);
  const [named, strays] = partition(
    rows,
    (row) => consignmentIds.includes(row.id) || isAboard(row, trip)
  );
  return { named, strays };
}

export async function unloadTrip(
  work: MemberWork,
  tripId: string,
  { consignmentIds, reason = '', tally = [], ...step }: Unloading
): Promise<void> {
  const trip = await lockTrip(work, tripId);
  const { vehicleNo } = trip;
  const replaced = isOnlyReported(work, trip);
  const isPlanned = trip.status === 'planned';
  if (isPlanned && !replaced && !isStaff(work.member.role)) throw forbidden('staff');
  const spot = await readSpot(work, step);
  if (isPlanned && !replaced && spot) {
    throw brokenRule(
      'trip_not_started',
      faultText('{vehicleNo} has not left yet.', { vehicleNo })
    );
  }
  const { named, strays } = await lockCounted(work, trip, consignmentIds, tally);
  // The driver and the branch may each enter one unloading, and either may hold the count.
  const recounted = spot ? await setDownBy(work, trip, named, step.branchId ?? null) : [];
  const leaving = replaced
    ? []
    : named.filter((row) => isAboard(row, trip) || recounted.includes(row));
  const others = named.filter((row) => !leaving.includes(row));
  if (others.length > 0) {
    if (!hasDriven(work, trip)) {
      throw brokenRule(
        'not_aboard',
        faultText('No longer on this trip: {numbers}.', {
          numbers: listNumbers(numbersOf(others)),
        })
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
  await receiveGoods(
    work,
    { id: step.id, trip, spot, at, reason, tally },
    leaving,
    strays
  );
}
