import type { Partner } from '@lorrybook/domain/partners/calls';
import { eq } from 'drizzle-orm';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import type { Work } from '../db/work';
import { notify } from '../notifications/notify';
import { drawBackMoves } from '../timeline/dating';
import { addEvents, type EventDetails, happenedAt } from '../timeline/events';

/** What a step changes of the last location: nothing, unless it names a city and is the newest. */
export function sighting(
  work: Work,
  { lastSeenAt }: ConsignmentRow,
  { city, at }: EventDetails
): Partial<ConsignmentRow> {
  const seenAt = happenedAt(work, at);
  if (!city || (lastSeenAt && seenAt < lastSeenAt)) return {};
  return { lastCity: city, lastSeenAt: seenAt, lastLat: null, lastLng: null };
}

/** A step short of delivery, whether the partner sent it or staff typed it. */
export async function noteStep(
  work: Work,
  consignment: ConsignmentRow,
  partner: Partner,
  step: EventDetails
): Promise<void> {
  await work.tx
    .update(consignments)
    .set({ ...sighting(work, consignment, step), updatedAt: work.now })
    .where(eq(consignments.id, consignment.id));
  await drawBackMoves(work, [consignment], happenedAt(work, step.at));
  await addEvents(work, 'note', [consignment], { ...step, city: step.city || null });
  await notify(work, {
    event: 'partner_update',
    coded: {
      code: 'partner_update',
      number: consignment.number,
      partner: partner.name,
      note: step.note ?? '',
      city: step.city || null,
    },
    subject: 'consignment',
    subjectId: consignment.id,
  });
}
