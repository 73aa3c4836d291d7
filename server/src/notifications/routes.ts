import { notificationCalls } from '@lorrybook/domain/notifications/calls';
import { HOUR_MS } from '@lorrybook/domain/time';
import { whileSignedIn } from '../auth/sessions';
import { repeatChore } from '../http/chores';
import type { Router } from '../http/router';
import { dropAbandonedDevices, registerDevice } from './devices';
import { dropOldNotifications, listInbox, markAllRead, markRead } from './inbox';

export function notificationRoutes(router: Router): void {
  const { db } = router.services.database;

  router.scoped(notificationCalls.list, (work, { query }) => listInbox(work, query));
  router.scoped(notificationCalls.markRead, (work, { params }) =>
    markRead(work, params.id)
  );
  router.scoped(notificationCalls.markAllRead, (work, { body }) =>
    markAllRead(work, body.throughId)
  );
  router.direct(notificationCalls.registerDevice, ({ body }, { caller }) =>
    whileSignedIn(router.services, caller, (tx) => registerDevice(tx, caller, body))
  );

  repeatChore(router, 6 * HOUR_MS, () => dropOldNotifications(router.services));
  repeatChore(router, 6 * HOUR_MS, () => dropAbandonedDevices(db));
}
