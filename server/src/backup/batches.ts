import { type SQL, sql } from 'drizzle-orm';
import { type Db, selectRows } from '../db/database';

const ROWS_AT_ONCE = 2000;
/** Rows are loaded in batches of at most this size. A larger row goes alone. */
export const CHARACTERS_AT_ONCE = 4_000_000;
/** A longer row is read alone, so that a batch of them cannot fill the memory. */
export const LONGEST_BATCHED_BYTES = 16_000;

/** The rows of a query of any length, a batch at a time. It needs a transaction. */
export async function* inBatches<Row>(tx: Db, query: SQL): AsyncGenerator<Row[]> {
  await tx.execute(sql`declare batches no scroll cursor for ${query}`);
  for (;;) {
    const rows = await selectRows<Row>(tx, sql.raw(`fetch ${ROWS_AT_ONCE} from batches`));
    if (rows.length === 0) break;
    yield rows;
  }
  await tx.execute(sql`close batches`);
}
