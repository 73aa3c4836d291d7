import { brokenRule, type Refusal } from '@lorrybook/domain/api/problem';
import { faultText } from '@lorrybook/domain/language/translate';
import type { Notice } from '@lorrybook/domain/messages/notices';
import { isHired } from '@lorrybook/domain/trips/record';
import { type Cargo, cargoOf } from '@lorrybook/domain/trips/stops';
import { and, eq, isNull, ne } from 'drizzle-orm';
import { readMember } from '../company/members';
import { refuseBreach } from '../db/faults';
import type { ConsignmentRow } from '../db/schema/bookings';
import { type TripRow, trips } from '../db/schema/trips';
import type { Work } from '../db/work';
import { notify } from '../notifications/notify';
import { announceTrip } from './alerts';
import { keepLinkInStep } from './driver-link';
import { endTurn } from './drivers';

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
    faultText('{name} is still running {vehicleNo}. End that trip first.', {
      name,
      vehicleNo: other.vehicleNo,
    })
  );
}

/** A truck and what it carries, for a notification. */
export function laden(
  { vehicleNo, stops }: TripRow,
  load: readonly ConsignmentRow[]
): Cargo & { vehicleNo: string } {
  return { vehicleNo, ...cargoOf(load, stops) };
}

export async function tellDriver(
  work: Work,
  trip: TripRow,
  coded: Notice
): Promise<void> {
  if (isHired(trip)) return;
  await notify(work, {
    event: 'trip_assigned',
    memberId: trip.driverMemberId,
    coded,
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
  const isOtherMember = next.driverMemberId !== trip.driverMemberId;
  if (isOtherMember || next.hiredDriverName !== trip.hiredDriverName)
    await endTurn(work, trip);
  if (isOtherMember) {
    next.formerDriverIds = [...new Set([...trip.formerDriverIds, trip.driverMemberId])];
    await tellDriver(work, trip, { code: 'trip_taken', vehicleNo: trip.vehicleNo });
    announceTrip(work, trip);
  }
  Object.assign(next, await keepLinkInStep(work, trip, next));
  const raced = brokenRule(
    'driver_busy',
    faultText('This driver has just started another trip.')
  );
  await work.tx
    .update(trips)
    .set({
      ...changes,
      formerDriverIds: next.formerDriverIds,
      linkMemberId: next.linkMemberId,
    })
    .where(eq(trips.id, trip.id))
    .catch(refuseBreach('one_running_trip', raced));
  announceTrip(work, next);
  return next;
}
