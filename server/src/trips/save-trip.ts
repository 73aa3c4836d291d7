import { brokenRule, type Refusal } from '@lorrybook/domain/api/problem';
import { isHired } from '@lorrybook/domain/trips/record';
import { and, eq, isNull, ne } from 'drizzle-orm';
import { readMember } from '../company/members';
import { refuseBreach } from '../db/faults';
import { type TripRow, trips } from '../db/schema/trips';
import type { Work } from '../db/work';
import { notify } from '../notifications/notify';
import { announceTrip } from './alerts';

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

export async function tellDriver(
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
