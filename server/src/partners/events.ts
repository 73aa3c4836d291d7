import type { Page, PageQuery } from '@lorrybook/domain/api/paging';
import type { PartnerEvent, UnmatchedEvent } from '@lorrybook/domain/partners/calls';
import type { EventOutcome } from '@lorrybook/domain/partners/kinds';
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import { keyset } from '../db/paging';
import { type ConsignmentRow, statusEvents } from '../db/schema/bookings';
import { partnerEvents, partners } from '../db/schema/partners';
import type { Work } from '../db/work';
import { happenedAt } from '../timeline/events';

const UNMATCHED = sql`${partnerEvents.outcome} = 'unknown_docket'`;

export async function judgeEvent(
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
    .where(and(UNMATCHED, keys.after))
    .orderBy(...keys.order)
    .limit(keys.limit);
  return keys.page(rows);
}
