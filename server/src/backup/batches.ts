import { type SQL, sql } from 'drizzle-orm';
import { type Db, selectRows } from '../db/database';

export const ROWS_AT_ONCE = 2000;

/** The `text` column of a query of any size, a batch at a time. It needs a transaction. */
export async function* inBatches(tx: Db, query: SQL): AsyncGenerator<string[]> {
  await tx.execute(sql`declare batches no scroll cursor for ${query}`);
  for (;;) {
    const rows = await selectRows<{ text: string }>(
      tx,
      sql.raw(`fetch ${ROWS_AT_ONCE} from batches`)
    );
    if (rows.length === 0) break;
    yield rows.map(({ text }) => text);
  }
  await tx.execute(sql`close batches`);
}
