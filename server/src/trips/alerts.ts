import { randomUUID } from 'node:crypto';
import { type Alert, wordAlert } from '@lorrybook/domain/messages/alerts';
import type { TripDetail } from '@lorrybook/domain/trips/record';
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

/** Keeps the alert on the trip until someone has seen it, and tells the staff. */
export async function alertStaff(work: Work, trip: TripRow, alert: Alert): Promise<void> {
  await work.tx
    .insert(tripAlerts)
    .values({ id: randomUUID(), tripId: trip.id, coded: alert, at: work.now });
  await notify(work, {
    event: 'needs_attention',
    coded: { code: 'alert', about: trip.vehicleNo, alert },
    subject: 'trip',
    subjectId: trip.id,
  });
  announceTrip(work, trip);
}

/** About one consignment, which may be on no trip. */
export async function alertAbout(
  work: Work,
  goods: { id: string; number: string },
  trip: TripRow | undefined,
  alert: Alert
): Promise<void> {
  if (trip) return alertStaff(work, trip, alert);
  await notify(work, {
    event: 'needs_attention',
    coded: { code: 'alert', about: goods.number, alert },
    subject: 'consignment',
    subjectId: goods.id,
  });
}

export async function readAlerts(
  { tx }: Work,
  tripId: string
): Promise<TripDetail['alerts']> {
  const rows = await tx
    .select()
    .from(tripAlerts)
    .where(eq(tripAlerts.tripId, tripId))
    .orderBy(tripAlerts.ordinal);
  return rows.map((row) => (row.coded ? { ...row, message: wordAlert(row.coded) } : row));
}

export async function clearAlerts(work: MemberWork, tripId: string): Promise<void> {
  announceTrip(work, await lockTrip(work, tripId));
  await work.tx
    .update(tripAlerts)
    .set({ clearedBy: work.member.name })
    .where(and(eq(tripAlerts.tripId, tripId), isNull(tripAlerts.clearedBy)));
}

export function numbersOf(rows: readonly { number: string }[]): string[] {
  return rows.map(({ number }) => number);
}
