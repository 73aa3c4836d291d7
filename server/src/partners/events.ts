import type { Page, PageQuery } from '@lorrybook/domain/api/paging';
import type {
  Partner,
  PartnerEvent,
  UnmatchedEvent,
} from '@lorrybook/domain/partners/calls';
import { type EventOutcome, stepLabel } from '@lorrybook/domain/partners/kinds';
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import { happenedAt, moveConsignments } from '../bookings/moves';
import { keyset } from '../db/paging';
import {
  type ConsignmentRow,
  consignments,
  docketKeyOf,
  statusEvents,
} from '../db/schema/bookings';
import { partnerEvents, partners } from '../db/schema/partners';
import type { Work } from '../db/work';
import { noteStep, sighting } from './steps';

const UNMATCHED = sql`${partnerEvents.outcome} = 'unknown_docket'`;

async function judge(
  work: Work,
  consignment: ConsignmentRow | undefined,
  event: PartnerEvent
): Promise<EventOutcome> {
  if (!consignment) return 'unknown_docket';
  if (consignment.status === 'delivered') return 'late';
  if (event.status.toLowerCase() === 'delivered') return 'delivered';
  const newerSteps = await work.tx.$count(
    statusEvents,
    and(
      eq(statusEvents.consignmentId, consignment.id),
      eq(statusEvents.source, 'partner'),
      gt(statusEvents.at, happenedAt(work, event.at))
    )
  );
  return newerSteps > 0 ? 'late' : 'noted';
}

/** False for an event that was seen before, unless its docket was unknown then. */
async function logEvent(
  work: Work,
  partnerId: string,
  { eventId, docket, status }: PartnerEvent,
  outcome: EventOutcome
): Promise<boolean> {
  const logged = await work.tx
    .insert(partnerEvents)
    .values({ partnerId, eventId, docket, status, outcome, receivedAt: work.now })
    .onConflictDoUpdate({
      target: [partnerEvents.companyId, partnerEvents.partnerId, partnerEvents.eventId],
      set: { docket, status, outcome },
      setWhere: UNMATCHED,
    })
    .returning({ eventId: partnerEvents.eventId });
  return logged.length > 0;
}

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
  const outcome = await judge(work, consignment, event);
  const isNew = await logEvent(work, partner.id, event, outcome);
  if (!consignment) {
    work.announce({ topic: 'partner', id: partner.id });
    return outcome;
  }
  if (!isNew) return 'repeated';
  const step = { at: event.at, city: event.city || null, note: event.note ?? '' };
  if (outcome === 'delivered') {
    const seen = sighting(work, consignment, step);
    await moveConsignments(work, [consignment], 'delivered', step, seen);
  } else if (outcome === 'noted') {
    const note = [stepLabel(event.status), step.note].filter(Boolean).join(': ');
    await noteStep(work, consignment, partner, { ...step, note });
  }
  return outcome;
}

export async function listUnmatchedEvents(
  { tx }: Work,
  query: PageQuery
): Promise<Page<UnmatchedEvent>> {
  const keys = keyset(query, { ordinal: partnerEvents.ordinal }, 'desc');
  const rows = await tx
    .select({ ...getTableColumns(partnerEvents), partnerName: partners.name })
    .from(partnerEvents)
    .innerJoin(partners, eq(partners.id, partnerEvents.partnerId))
    .where(and(UNMATCHED, keys.after))
    .orderBy(...keys.order)
    .limit(keys.limit);
  return keys.page(rows);
}
