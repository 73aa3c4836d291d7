import type { Change } from '@lorrybook/domain/api/changes';
import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../db/database';

const CHANNEL = 'lorrybook_changes';
// NOTIFY takes under 8,000 bytes.
const CHANGES_PER_MESSAGE = 50;

export interface ChangeSubscriber {
  onChanges(companyId: string, changes: Change[]): void;
  onGap(): void;
}

/** Carries committed changes to every server on the database. */
export interface ChangeFeed {
  publish(companyId: string, changes: Change[]): void;
  subscribe(subscriber: ChangeSubscriber): void;
}

export async function openChangeFeed(
  database: Database,
  log: FastifyBaseLogger
): Promise<ChangeFeed> {
  const subscribers: ChangeSubscriber[] = [];
  await database.listen(CHANNEL, {
    onMessage(payload) {
      const [companyId, changes] = JSON.parse(payload) as [string, Change[]];
      for (const subscriber of subscribers) subscriber.onChanges(companyId, changes);
    },
    onGap() {
      for (const subscriber of subscribers) subscriber.onGap();
    },
  });
  return {
    subscribe: (subscriber) => subscribers.push(subscriber),
    publish(companyId, changes) {
      for (let from = 0; from < changes.length; from += CHANGES_PER_MESSAGE) {
        const payload = JSON.stringify([
          companyId,
          changes.slice(from, from + CHANGES_PER_MESSAGE),
        ]);
        database.db
          .execute(sql`select pg_notify(${CHANNEL}, ${payload})`)
          .catch((error) => log.warn({ err: error }, 'A live update was not sent'));
      }
    },
  };
}
