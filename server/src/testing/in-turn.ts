import { eq, sql } from 'drizzle-orm';
import { expect, inject } from 'vitest';
import { consignments } from '../db/schema/bookings';
import type { RunningServer } from '../server';

/**
 * Has every call under way at once, queued for a consignment's lock in the order given.
 * The embedded database runs one transaction at a time, so there they follow each other.
 */
export async function raceInTurn(
  { services }: RunningServer,
  consignmentId: string,
  calls: (() => Promise<unknown>)[]
): Promise<void> {
  if (!inject('clusterUrl')) {
    for (const call of calls) await call();
    return;
  }
  const { db } = services.database;
  const blocked = (): Promise<number> =>
    db.$count(
      sql`pg_stat_activity`,
      sql`datname = current_database() and wait_event_type = 'Lock'`
    );
  const started: Promise<unknown>[] = [];
  let finished = 0;
  await db.transaction(async (tx) => {
    await tx
      .select()
      .from(consignments)
      .where(eq(consignments.id, consignmentId))
      .for('no key update');
    for (const call of calls) {
      started.push(call().finally(() => finished++));
      await expect.poll(async () => (await blocked()) + finished).toBe(started.length);
    }
  });
  await Promise.all(started);
}
