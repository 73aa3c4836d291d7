import { randomUUID } from 'node:crypto';
import { someOf } from '@lorrybook/domain/words';
import { and, eq, isNull } from 'drizzle-orm';
import { type TripRow, tripAlerts } from '../db/schema/trips';
import type { MemberWork, Work } from '../db/work';
import { notify } from '../notifications/notify';
import { lockTrip } from './access';

export function announceTrip(
  work: Work,
  { id, driverMemberId }: Pick<TripRow, 'id' | 'driverMemberId'>
): void {
  work.announce({ topic: 'trip', id, memberId: driverMemberId });
}

/** Keeps the message on the trip until someone has seen it, and tells the staff. */
export async function alertStaff(
  work: Work,
  trip: TripRow,
  message: string
): Promise<void> {
  await work.tx
    .insert(tripAlerts)
    .values({ id: randomUUID(), tripId: trip.id, message, at: work.now });
  await notify(work, {
    event: 'needs_attention',
    title: `${trip.vehicleNo} needs attention`,
    body: message,
    subject: 'trip',
    subjectId: trip.id,
  });
  announceTrip(work, trip);
}

export async function clearAlerts(work: MemberWork, tripId: string): Promise<void> {
  announceTrip(work, await lockTrip(work, tripId));
  await work.tx
    .update(tripAlerts)
    .set({ clearedBy: work.member.name })
    .where(and(eq(tripAlerts.tripId, tripId), isNull(tripAlerts.clearedBy)));
}

/** `PUN-26-000001, PUN-26-000002 and 3 more`. */
export function numbersOf(rows: readonly { number: string }[]): string {
  return someOf(rows.map(({ number }) => number).sort());
}
