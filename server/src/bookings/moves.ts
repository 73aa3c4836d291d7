import { found, notFound } from '@lorrybook/domain/api/problem';
import {
  assertCanMove,
  type EventSource,
  type Status,
} from '@lorrybook/domain/bookings/status';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { isOneOf } from '../db/matching';
import { type ConsignmentRow, consignments, statusEvents } from '../db/schema/bookings';
import type { Work } from '../db/work';
import { billOnDelivery } from '../invoices/booking-hooks';
import { notify } from '../notifications/notify';
import { keepLastLocation } from '../tracking/last-location';

export interface EventDetails {
  /** When it happened. Left out or in the future, it is now. */
  at?: string | undefined;
  note?: string;
  city?: string | null;
  lat?: number | null;
  lng?: number | null;
  /** Left out, it follows from who is acting. */
  source?: EventSource;
}

export function happenedAt({ now }: Work, at: string | undefined): string {
  return at && at < now ? at : now;
}

/** Locks in id order, so that two clerks who take the same goods queue and never deadlock. */
export async function lockConsignments(
  { tx }: Work,
  ids: readonly string[]
): Promise<ConsignmentRow[]> {
  const rows = await tx
    .select()
    .from(consignments)
    .where(isOneOf(consignments.id, ids))
    .orderBy(consignments.id)
    .for('no key update');
  if (rows.length < new Set(ids).size) throw notFound('Consignment');
  return rows;
}

export async function lockConsignment(work: Work, id: string): Promise<ConsignmentRow> {
  return found((await lockConsignments(work, [id]))[0], 'Consignment');
}

function sourceOf({ member }: Work): EventSource {
  if (!member) return 'partner';
  return member.role === 'driver' ? 'driver' : 'staff';
}

/** Puts one event on each consignment's timeline, under the status that it has now. */
export async function addEvents(
  work: Work,
  kind: 'move' | 'note',
  rows: readonly Pick<ConsignmentRow, 'id' | 'status'>[],
  details: EventDetails
): Promise<void> {
  if (rows.length === 0) return;
  const event = {
    ...details,
    kind,
    source: details.source ?? sourceOf(work),
    byName: work.member?.name,
    at: happenedAt(work, details.at),
  };
  await work.tx
    .insert(statusEvents)
    .values(rows.map(({ id, status }) => ({ ...event, consignmentId: id, status })));
  for (const { id } of rows) work.announce({ topic: 'consignment', id });
}

async function afterDelivery(work: Work, delivered: ConsignmentRow): Promise<void> {
  await notify(work, {
    event: 'delivered',
    title: `${delivered.number} delivered`,
    body: `Delivered at ${delivered.destCity}.`,
    subject: 'consignment',
    subjectId: delivered.id,
  });
  await billOnDelivery(work, delivered);
}

/** The only way that a status changes. The rows must be locked; they come back as changed. */
export async function moveConsignments(
  work: Work,
  rows: readonly ConsignmentRow[],
  status: Status,
  details: EventDetails = {},
  alsoSet: PgUpdateSetSource<typeof consignments> = {}
): Promise<ConsignmentRow[]> {
  if (rows.length === 0) return [];
  for (const row of rows) assertCanMove(row, status);
  const ids = rows.map(({ id }) => id);
  const at = happenedAt(work, details.at);
  if (status === 'delivered') await keepLastLocation(work, ids, at);
  const moved = await work.tx
    .update(consignments)
    .set({
      status,
      updatedAt: work.now,
      ...(status === 'in_transit' && { loadedAt: at }),
      ...(status === 'delivered' && { deliveredAt: at }),
      ...alsoSet,
    })
    .where(isOneOf(consignments.id, ids))
    .returning();
  await addEvents(work, 'move', moved, details);
  if (status === 'delivered') for (const row of moved) await afterDelivery(work, row);
  return moved;
}
