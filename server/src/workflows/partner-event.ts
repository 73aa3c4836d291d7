import type { Partner, PartnerEvent } from '@lorrybook/domain/partners/calls';
import type { EventOutcome } from '@lorrybook/domain/partners/kinds';
import { dateStep } from '@lorrybook/domain/timeline';
import { and, eq, sql } from 'drizzle-orm';
import { consignments, docketKeyOf } from '../db/schema/bookings';
import type { Work } from '../db/work';
import { claimsDelivery, judgeEvent, logEvent } from '../partners/events';
import { noteStep, sighting } from '../partners/steps';
import { boundsOfGoods } from '../timeline/dating';
import { alertAbout } from '../trips/alerts';
import { flagMisdating } from '../trips/timing';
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
  if (outcome === 'late') return outcome;
  const bounds = await boundsOfGoods(work, [consignment]);
  const { at, fault } = dateStep(event.at, work.now, bounds);
  await flagMisdating(work, undefined, [consignment], fault);
  const step = { at, city: event.city || null, note: event.note ?? '' };
  if (outcome === 'delivered') {
    const seen = sighting(work, consignment, step);
    await completeDelivery(work, consignment, step, seen);
  } else {
    const note = { code: 'partner_step', status: event.status, note: step.note } as const;
    await noteStep(work, consignment, partner, { ...step, note });
  }
  const { flag, number } = consignment;
  if (flag && claimsDelivery(event)) {
    await alertAbout(work, consignment, undefined, {
      code: 'partner_delivered_flagged',
      partner: partner.name,
      number,
      flag,
    });
  }
  return outcome;
}
