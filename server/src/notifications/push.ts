import { withNoticeWorded } from '@lorrybook/domain/messages/notices';
import {
  type Device,
  type PushMessage,
  pushMessageSchema,
} from '@lorrybook/domain/notifications/calls';
import { and, eq, isNotNull, ne, or } from 'drizzle-orm';
import { members } from '../db/schema/company';
import { deviceTokens, notifications } from '../db/schema/notifications';
import { inCompany, type Work } from '../db/work';
import type { Services } from '../services';

/** The server's end of a push service, such as FCM or APNs. */
export interface PushSender {
  send(message: PushMessage, devices: Device[]): Promise<void>;
}

/** Hands each committed notification to the sender once, however many servers hear of it. */
export function relayPushes(services: Services, sender: PushSender): void {
  const relay = async (companyId: string, id: string): Promise<void> => {
    const push = await inCompany(services, { companyId, member: null }, (work) =>
      claim(work, id)
    );
    if (push && push.devices.length > 0) await sender.send(push.message, push.devices);
  };
  services.changes.subscribe({
    onEvent(event) {
      if (event.kind !== 'changes') return;
      for (const { id } of event.changes.filter(
        ({ topic }) => topic === 'notification'
      )) {
        relay(event.companyId, id).catch((error) =>
          services.log.warn({ err: error }, 'A push was not sent')
        );
      }
    },
    // A push that is missed is still in the inbox.
    onGap() {},
  });
}

async function claim(
  { tx }: Work,
  id: string
): Promise<{ message: PushMessage; devices: Device[] } | null> {
  const [row] = await tx
    .update(notifications)
    .set({ pushed: true })
    .where(and(eq(notifications.id, id), eq(notifications.pushed, false)))
    .returning();
  if (!row) return null;
  const devices = await tx
    .select({ token: deviceTokens.token, platform: deviceTokens.platform })
    .from(deviceTokens)
    .innerJoin(members, eq(members.id, deviceTokens.memberId))
    .where(
      and(
        or(isNotNull(members.userId), isNotNull(members.codeUserId)),
        row.memberId ? eq(members.id, row.memberId) : ne(members.role, 'driver'),
        row.causedBy ? ne(members.id, row.causedBy) : undefined
      )
    );
  return { message: pushMessageSchema.parse(withNoticeWorded(row)), devices };
}
