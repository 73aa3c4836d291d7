import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import type { FileStore } from '../files/file-store';
import { SetupError } from '../settings';
import { inBatches } from './batches';
import type { Manifest } from './manifest';
import { listTables } from './tables';

const FILES_AT_ONCE = 8;

type Copied = Pick<Manifest, 'files' | 'missingFiles'>;

/**
 * Copies every file that a record names in a `…_path` column. One that is gone is named, since
 * trying again would not bring it back. Any other fault stops the work.
 */
export async function copyFiles(tx: Db, from: FileStore, to: FileStore): Promise<Copied> {
  const paths = (await listTables(tx)).flatMap(({ name, columns }) =>
    columns
      .filter((column) => column.endsWith('_path'))
      .map(
        (column) =>
          sql`select ${sql.identifier(column)} as path from ${sql.identifier(name)}`
      )
  );
  const copied: Copied = { files: 0, missingFiles: [] };
  const copy = async ({ path }: { path: string }): Promise<void> => {
    try {
      await to.put(path, await from.get(path));
      copied.files += 1;
    } catch (error) {
      const { code, message } = ((error as Error).cause ??
        error) as NodeJS.ErrnoException;
      if (code !== 'ENOENT')
        throw new SetupError(`Could not copy the file ${path}: ${message}`);
      copied.missingFiles.push(path);
    }
  };
  const named = sql`select path from (${sql.join(paths, sql` union `)}) as paths where path <> ''`;
  for await (const batch of inBatches<{ path: string }>(tx, named)) {
    while (batch.length > 0) await Promise.all(batch.splice(0, FILES_AT_ONCE).map(copy));
  }
  copied.missingFiles.sort();
  return copied;
}
