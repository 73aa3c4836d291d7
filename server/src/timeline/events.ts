import type { EventSource } from '@lorrybook/domain/bookings/status';
import { type ConsignmentRow, statusEvents } from '../db/schema/bookings';
import type { Work } from '../db/work';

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
