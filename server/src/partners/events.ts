import type { Page, PageQuery } from '@lorrybook/domain/api/paging';
import type { PartnerEvent, UnmatchedEvent } from '@lorrybook/domain/partners/calls';
import type { EventOutcome } from '@lorrybook/domain/partners/kinds';
import { and, eq, getTableColumns, gt, isNull, sql } from 'drizzle-orm';
import { keyset } from '../db/paging';
import { type ConsignmentRow, docketKeyOf, statusEvents } from '../db/schema/bookings';
import { partnerEvents, partners } from '../db/schema/partners';
import type { Work } from '../db/work';
import { happenedAt } from '../timeline/events';
import { readPartner } from './partners';

const UNMATCHED = sql`${partnerEvents.outcome} = 'unknown_docket'`;
const UNSETTLED = and(UNMATCHED, isNull(partnerEvents.dismissedAt));

export function claimsDelivery({ status }: PartnerEvent): boolean {
  return status.toLowerCase() === 'delivered';
}

export async function judgeEvent(
  work: Work,
  consignment: ConsignmentRow | undefined,
  event: PartnerEvent
): Promise<EventOutcome> {
  if (!consignment) return 'unknown_docket';
  if (consignment.status === 'delivered') return 'late';
  if (claimsDelivery(event)) return consignment.flag ? 'noted' : 'delivered';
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
export async function logEvent(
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

export async function listUnmatchedEvents(
  { tx }: Work,
  query: PageQuery
): Promise<Page<UnmatchedEvent>> {
  const keys = keyset(query, { ordinal: partnerEvents.ordinal }, 'desc');
  const rows = await tx
    .select({ ...getTableColumns(partnerEvents), partnerName: partners.name })
    .from(partnerEvents)
    .innerJoin(partners, eq(partners.id, partnerEvents.partnerId))
    .where(and(UNSETTLED, keys.after))
    .orderBy(...keys.order)
    .limit(keys.limit);
  return keys.page(rows);
}

/** The events stay in the log, and still count if they are sent again for a known docket. */
export async function dismissDocket(
  work: Work,
  partnerId: string,
  docket: string
): Promise<number> {
  await readPartner(work, partnerId);
  const dismissed = await work.tx
    .update(partnerEvents)
    .set({ dismissedAt: work.now })
    .where(
      and(
        UNSETTLED,
        eq(partnerEvents.partnerId, partnerId),
        eq(docketKeyOf(sql`${partnerEvents.docket}`), docketKeyOf(sql`${docket}`))
      )
    )
    .returning({ eventId: partnerEvents.eventId });
  work.announce({ topic: 'partner', id: partnerId });
  return dismissed.length;
}
