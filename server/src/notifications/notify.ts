import { randomUUID } from 'node:crypto';
import type { Notice } from '@lorrybook/domain/messages/notices';
import type {
  NotificationEvent,
  NotificationSubject,
} from '@lorrybook/domain/notifications/events';
import { readCompany } from '../company/company';
import { notifications } from '../db/schema/notifications';
import type { Work } from '../db/work';

interface Dispatch {
  event: NotificationEvent;
  /** The one member to tell. Left out, all staff are told. */
  memberId?: string;
  coded: Notice;
  subject: NotificationSubject;
  subjectId: string;
}

/** Writes a notification in the transaction that causes it, unless the company has muted it. */
export async function notify(work: Work, notice: Dispatch): Promise<void> {
  const { mutedNotifications } = await readCompany(work);
  if (mutedNotifications.includes(notice.event)) return;
  const id = randomUUID();
  await work.tx
    .insert(notifications)
    .values({ ...notice, id, causedBy: work.member?.id, at: work.now });
  const { memberId } = notice;
  work.announce({
    topic: 'notification',
    id,
    memberId,
    onlyMember: memberId !== undefined,
  });
}
