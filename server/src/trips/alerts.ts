import { randomUUID } from 'node:crypto';
import { idsOf } from '@lorrybook/domain/lists';
import { type Alert, wordAlert } from '@lorrybook/domain/messages/alerts';
import type { TripDetail } from '@lorrybook/domain/trips/record';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { type TripRow, tripAlerts } from '../db/schema/trips';
import type { MemberWork, Work } from '../db/work';
import { notify } from '../notifications/notify';
import { lockTrip } from './access';
import { ALERT_IS_OPEN } from './open-alerts';

export function announceTrip(
  work: Work,
  { id, driverMemberId }: Pick<TripRow, 'id' | 'driverMemberId'>
): void {
  work.announce({ topic: 'trip', id, memberId: driverMemberId });
}

/** Keeps an alert on the trip until someone has seen it or, given `waiting`, dealt with those goods. */
export async function keepAlert(
  work: Work,
  trip: TripRow,
  alert: Alert,
  waiting?: readonly { id: string }[]
): Promise<void> {
  await work.tx.insert(tripAlerts).values({
    ...{ id: randomUUID(), tripId: trip.id, coded: alert, at: work.now },
    consignmentIds: waiting && idsOf(waiting),
  });
}

/** Keeps the alert, and tells the staff. */
export async function alertStaff(
  work: Work,
  trip: TripRow,
  alert: Alert,
  waiting?: readonly { id: string }[]
): Promise<void> {
  await keepAlert(work, trip, alert, waiting);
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
  alert: Alert,
  waiting?: readonly { id: string }[]
): Promise<void> {
  if (trip) return alertStaff(work, trip, alert, waiting);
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
    .select({ ...getTableColumns(tripAlerts), isOpen: ALERT_IS_OPEN })
    .from(tripAlerts)
    .where(eq(tripAlerts.tripId, tripId))
    .orderBy(tripAlerts.ordinal);
  return rows.map(({ isOpen, ...row }) => ({
    ...row,
    message: row.coded ? wordAlert(row.coded) : row.message,
    clearedBy: isOpen ? null : (row.clearedBy ?? ''),
  }));
}

export async function clearAlerts(work: MemberWork, tripId: string): Promise<void> {
  announceTrip(work, await lockTrip(work, tripId));
  await work.tx
    .update(tripAlerts)
    .set({ clearedBy: work.member.name })
    .where(
      and(
        eq(tripAlerts.tripId, tripId),
        isNull(tripAlerts.clearedBy),
        isNull(tripAlerts.consignmentIds)
      )
    );
}

export function numbersOf(rows: readonly { number: string }[]): string[] {
  return rows.map(({ number }) => number);
}
