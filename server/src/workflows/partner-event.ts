import type { Partner, PartnerEvent } from '@lorrybook/domain/partners/calls';
import type { EventOutcome } from '@lorrybook/domain/partners/kinds';
import { and, eq, sql } from 'drizzle-orm';
import { consignments, docketKeyOf } from '../db/schema/bookings';
import type { Work } from '../db/work';
import { judgeEvent, logEvent } from '../partners/events';
import { noteStep, sighting } from '../partners/steps';
import { completeDelivery } from './deliver';

export async function receiveEvent(
  work: Work,
  partner: Partner,
  event: PartnerEvent
): Promise<EventOutcome> {
  // A POD takes the same lock, so only one of the two finds the goods undelivered.
  const [consignment] = await work.tx
    .select()
    .from(consignments)
    .where(
      and(
        eq(consignments.partnerId, partner.id),
        eq(consignments.docketKey, docketKeyOf(sql`${event.docket}`))
      )
    )
    .for('no key update');
  const outcome = await judgeEvent(work, consignment, event);
  const isNew = await logEvent(work, partner.id, event, outcome);
  if (!consignment) {
    work.announce({ topic: 'partner', id: partner.id });
    return outcome;
  }
  if (!isNew) return 'repeated';
  const step = { at: event.at, city: event.city || null, note: event.note ?? '' };
  if (outcome === 'delivered') {
    const seen = sighting(work, consignment, step);
    await completeDelivery(work, consignment, step, seen);
  } else if (outcome === 'noted') {
    const note = { code: 'partner_step', status: event.status, note: step.note } as const;
    await noteStep(work, consignment, partner, { ...step, note });
  }
  return outcome;
}
