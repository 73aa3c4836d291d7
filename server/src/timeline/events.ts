import type { EventSource } from '@lorrybook/domain/bookings/status';
import { type CodedNote, type Note, wordNote } from '@lorrybook/domain/messages/notes';
import { type ConsignmentRow, statusEvents } from '../db/schema/bookings';
import type { Work } from '../db/work';

export interface EventDetails {
  /** When it happened. Left out or in the future, it is now. */
  at?: string | undefined;
  note?: Note;
  city?: string | null;
  lat?: number | null;
  lng?: number | null;
  /** Left out, it follows from who is acting. */
  source?: EventSource;
}

export function happenedAt({ now }: Work, at: string | undefined): string {
  return at && at < now ? at : now;
}

interface StoredNote {
  note: string;
  coded: CodedNote | null;
}

export function storedNote(note: Note = ''): StoredNote {
  return typeof note === 'string' ? { note, coded: null } : { note: '', coded: note };
}

export function withNoteWorded<Row extends StoredNote>(row: Row): Row {
  return { ...row, note: wordNote(row.coded ?? row.note) };
}

export function sourceOf({ member }: Work): EventSource {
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
    ...storedNote(details.note),
    kind,
    source: details.source ?? sourceOf(work),
    byName: work.member?.name,
    at: happenedAt(work, details.at),
    enteredAt: work.now,
  };
  await work.tx
    .insert(statusEvents)
    .values(rows.map(({ id, status }) => ({ ...event, consignmentId: id, status })));
  for (const { id } of rows) work.announce({ topic: 'consignment', id });
}
