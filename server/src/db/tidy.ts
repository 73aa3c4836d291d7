import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { type Db, selectRows } from './database';

/** The embedded database has no autovacuum or checkpointer, so this does their work. */
export async function tidyEmbedded(db: Db): Promise<void> {
  await db.execute(sql`select pg_stat_force_next_flush()`);
  const worn = await selectRows<{ name: string }>(
    db,
    sql`select relname as name from pg_stat_user_tables
        where schemaname = 'public'
          and (n_dead_tup > 50 + n_live_tup / 10 or n_mod_since_analyze > 50 + n_live_tup / 5)`
  );
  for (const { name } of worn) {
    await db.execute(sql`vacuum (analyze) ${sql.identifier(name)}`);
    // Calls are served between tables.
    await nextTurn();
  }
  await db.execute(sql`checkpoint`);
}
