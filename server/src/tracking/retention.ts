import { DAY_MS } from '@lorrybook/domain/time';
import { sql } from 'drizzle-orm';
import type { Services } from '../services';

/** Makes room for the coming weeks' pings, and removes those older than `PING_DAYS`. */
export async function tendPings({ database, settings, now }: Services): Promise<void> {
  const today = now();
  const keepFrom = settings.PING_DAYS
    ? new Date(today.getTime() - settings.PING_DAYS * DAY_MS).toISOString()
    : null;
  await database.db.execute(sql`select tend_pings(${today.toISOString()}, ${keepFrom})`);
}
