import type { Page, PageQuery } from '@lorrybook/domain/api/paging';
import { found } from '@lorrybook/domain/api/problem';
import type { Member } from '@lorrybook/domain/company/members';
import { isStaff } from '@lorrybook/domain/company/roles';
import { withNoticeWorded } from '@lorrybook/domain/messages/notices';
import type { InboxItem } from '@lorrybook/domain/notifications/calls';
import { DAY_MS } from '@lorrybook/domain/time';
import {
  and,
  arrayContains,
  desc,
  eq,
  isNull,
  lt,
  not,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { keyset } from '../db/paging';
import { inboxMarks, notifications } from '../db/schema/notifications';
import type { MemberWork, Work } from '../db/work';
import type { Services } from '../services';

const KEPT_DAYS = 90;

/** A member hears what is addressed to them and, unless a driver, what is for all staff. */
function audiencesOf({ id, role }: Member): SQL[] {
  const own = eq(notifications.memberId, id);
  return isStaff(role) ? [own, isNull(notifications.memberId)] : [own];
}

export async function listInbox(
  { tx, member }: MemberWork,
  query: PageQuery
): Promise<Page<InboxItem>> {
  const keys = keyset(query, { ordinal: notifications.ordinal }, 'desc');
  const [mark] = await tx.select().from(inboxMarks).where(eq(inboxMarks.id, member.id));
  const rows = [];
  // Each audience comes off the index in order. Joined by OR, the whole inbox would be sorted.
  for (const audience of audiencesOf(member)) {
    const newest = await tx
      .select()
      .from(notifications)
      .where(and(audience, keys.after))
      .orderBy(desc(notifications.memberId), ...keys.order)
      .limit(keys.limit);
    rows.push(...newest);
  }
  return keys.page(
    rows
      .sort((one, other) => other.ordinal - one.ordinal)
      .map((row) => ({
        ...withNoticeWorded(row),
        read:
          row.ordinal <= (mark?.readThrough ?? 0) ||
          (row.memberId === null && row.ordinal <= (mark?.joinedAfter ?? 0)) ||
          row.causedBy === member.id ||
          row.readBy.includes(member.id),
      }))
  );
}

async function ordinalInInbox({ tx, member }: MemberWork, id: string): Promise<number> {
  const [row] = await tx
    .select({ ordinal: notifications.ordinal })
    .from(notifications)
    .where(and(eq(notifications.id, id), or(...audiencesOf(member))));
  return found(row, 'Notification').ordinal;
}

export async function markRead(work: MemberWork, id: string): Promise<void> {
  await ordinalInInbox(work, id);
  const { readBy } = notifications;
  await work.tx
    .update(notifications)
    .set({ readBy: sql`array_append(${readBy}, ${work.member.id}::uuid)` })
    .where(and(eq(notifications.id, id), not(arrayContains(readBy, [work.member.id]))));
}

/** It names the newest that the member saw, so that one arriving just then stays unread. */
export async function markAllRead(work: MemberWork, throughId: string): Promise<void> {
  const readThrough = await ordinalInInbox(work, throughId);
  await work.tx
    .insert(inboxMarks)
    .values({ id: work.member.id, readThrough })
    .onConflictDoUpdate({
      target: [inboxMarks.companyId, inboxMarks.id],
      set: { readThrough: sql`greatest(${inboxMarks.readThrough}, ${readThrough})` },
    });
}

/** What the staff were told before is no news to a newcomer. What was addressed to them still is. */
export async function startInbox({ tx }: Work, memberId: string): Promise<void> {
  const [newest] = await tx
    .select({ ordinal: notifications.ordinal })
    .from(notifications)
    .where(isNull(notifications.memberId))
    .orderBy(desc(notifications.memberId), desc(notifications.ordinal))
    .limit(1);
  if (!newest) return;
  const joinedAfter = newest.ordinal;
  await tx
    .insert(inboxMarks)
    .values({ id: memberId, readThrough: 0, joinedAfter })
    .onConflictDoUpdate({
      target: [inboxMarks.companyId, inboxMarks.id],
      set: { joinedAfter },
    });
}

export async function dropOldNotifications({ database, now }: Services): Promise<void> {
  const oldest = new Date(now().getTime() - KEPT_DAYS * DAY_MS).toISOString();
  await database.db.delete(notifications).where(lt(notifications.at, oldest));
}
