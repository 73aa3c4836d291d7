import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import type { FileStore } from '../files/file-store';
import { SetupError } from '../settings';
import { inBatches } from './batches';
import type { Table } from './tables';

const FILES_AT_ONCE = 8;

/** Copies every file that a record names in a `…_path` column, and counts them. */
export async function copyFiles(
  tx: Db,
  tables: Table[],
  from: FileStore,
  to: FileStore
): Promise<number> {
  const paths = tables.flatMap(({ name, columns }) =>
    columns
      .filter((column) => column.endsWith('_path'))
      .map(
        (column) =>
          sql`select ${sql.identifier(column)} as text from ${sql.identifier(name)}`
      )
  );
  const copy = async (path: string): Promise<void> => {
    try {
      await to.put(path, await from.get(path));
    } catch (error) {
      const { message } = ((error as Error).cause ?? error) as Error;
      throw new SetupError(`Could not copy the file ${path}: ${message}`);
    }
  };
  let copied = 0;
  const named = sql`select text from (${sql.join(paths, sql` union `)}) as paths where text <> ''`;
  for await (const batch of inBatches(tx, named)) {
    copied += batch.length;
    while (batch.length > 0) await Promise.all(batch.splice(0, FILES_AT_ONCE).map(copy));
  }
  return copied;
}
