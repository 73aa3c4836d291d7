import type { Change } from '@lorrybook/domain/api/changes';
import type { PushMessage } from '@lorrybook/domain/notifications/calls';
import type { PushChannel } from '@lorrybook/domain/notifications/push-channel';
import { v4 as newId } from 'uuid';
import { fetchNewest } from '@/api/notifications';
import { alertsAllowed } from '@/platform/alerts';

/** A burst, such as a whole truck being delivered, raises only its newest few. */
const MOST_AT_ONCE = 5;
const REST_MS = 2_000;

const token = `live:${newId()}`;
const listeners = new Set<(message: PushMessage) => void>();
const announced = new Set<string>();
let fetching = false;

/** Pushes over the app's own live connection. It cannot wake a closed app. */
export const livePushChannel: PushChannel = {
  register: async () => ((await alertsAllowed()) ? token : null),
  onMessage(callback) {
    listeners.add(callback);
    return () => listeners.delete(callback);
  },
};

/** The live connection carries only ids. The words come from the member's own inbox. */
export function feedLivePushes(changes: readonly Change[]): void {
  if (listeners.size === 0) return;
  for (const { topic, id } of changes) if (topic === 'notification') announced.add(id);
  if (!fetching) void deliverAnnounced();
}

async function deliverAnnounced(): Promise<void> {
  fetching = true;
  while (announced.size > 0) {
    const ids = new Set(announced);
    announced.clear();
    // If this fails, so has the connection, and the inbox catches up when that returns.
    const newest = await fetchNewest(50).catch(() => []);
    const unread = newest.filter(({ id, read }) => ids.has(id) && !read);
    for (const message of unread.slice(0, MOST_AT_ONCE).reverse()) {
      for (const listener of listeners) listener(message);
    }
    await new Promise((rested) => setTimeout(rested, REST_MS));
  }
  fetching = false;
}
