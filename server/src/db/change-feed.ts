import { setTimeout as sleep } from 'node:timers/promises';
import type { Change } from '@lorrybook/domain/api/changes';
import type { TripPosition } from '@lorrybook/domain/tracking/position';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database';

const CHANNEL = 'lorrybook_changes';
// NOTIFY takes under 8,000 bytes.
const MAX_PAYLOAD_BYTES = 7_900;
const CHANGES_PER_EVENT = 50;
/** NOTIFY takes a lock on the whole cluster, so a busy server sends one this often. */
const GATHER_MS = 20;

export type FeedEvent =
  | { kind: 'changes'; companyId: string; changes: Change[] }
  | { kind: 'position'; companyId: string; position: TripPosition }
  | { kind: 'signOut'; sessionId: string };

export interface FeedSubscriber {
  /** In order, so that nothing reaches a viewer after the event that ends their access. */
  onEvent(event: FeedEvent): void;
  /** Events may have been missed. */
  onGap(): void;
}

/** Carries what was committed to every server on the database, this one included. */
export interface ChangeFeed {
  publish(companyId: string, changes: Change[]): void;
  send(event: FeedEvent): void;
  subscribe(subscriber: FeedSubscriber): void;
  /** Resolves once all that was published has left this server. */
  drained(): Promise<void>;
}

function packPayloads(events: FeedEvent[]): string[] {
  const payloads: string[][] = [];
  let bytes = Number.POSITIVE_INFINITY;
  for (const event of events) {
    const json = JSON.stringify(event);
    const size = Buffer.byteLength(json) + 1;
    if (bytes + size > MAX_PAYLOAD_BYTES) {
      payloads.push([]);
      bytes = 0;
    }
    payloads.at(-1)?.push(json);
    bytes += size;
  }
  return payloads.map((parts) => `[${parts.join(',')}]`);
}

export async function openChangeFeed(
  database: Database,
  log: FastifyBaseLogger
): Promise<ChangeFeed> {
  const subscribers: FeedSubscriber[] = [];
  let waiting: FeedEvent[] = [];
  let sending: Promise<void> | undefined;

  const onGap = (): void => {
    for (const subscriber of subscribers) subscriber.onGap();
  };
  await database.listen(CHANNEL, {
    onGap,
    onMessage(payload) {
      for (const event of JSON.parse(payload) as FeedEvent[]) {
        for (const subscriber of subscribers) subscriber.onEvent(event);
      }
    },
  });

  async function sendWaiting(): Promise<void> {
    while (waiting.length > 0) {
      const payloads = packPayloads(waiting);
      waiting = [];
      try {
        await database.notify(CHANNEL, payloads);
      } catch (error) {
        log.warn({ err: error }, 'A live update was not sent');
        onGap();
      }
      await sleep(GATHER_MS);
    }
    sending = undefined;
  }

  function send(event: FeedEvent): void {
    waiting.push(event);
    sending ??= Promise.resolve().then(sendWaiting);
  }

  return {
    send,
    subscribe: (subscriber) => subscribers.push(subscriber),
    drained: async () => sending,
    publish(companyId, announced) {
      const changes = [
        ...new Map(announced.map((each) => [JSON.stringify(each), each])).values(),
      ];
      for (let from = 0; from < changes.length; from += CHANGES_PER_EVENT) {
        const part = changes.slice(from, from + CHANGES_PER_EVENT);
        send({ kind: 'changes', companyId, changes: part });
      }
    },
  };
}
