import { Refusal } from '@lorrybook/domain/api/problem';
import { faultText } from '@lorrybook/domain/language/translate';
import { HOUR_MS } from '@lorrybook/domain/time';
import { and, eq, inArray, lt, not } from 'drizzle-orm';
import { looseFiles } from '../db/schema/files';
import type { Work } from '../db/work';
import type { Services } from '../services';

// A file is stored before its proof is committed, so a refusal or a crash can leave it behind.
// It is noted first, and the note goes in the proof's own transaction. What stays noted is removed.

/** Far longer than a proof takes to commit once its files are stored. */
export const LOOSE_FOR_MS = HOUR_MS;

/** Stores files, by path, which are removed again unless `keepFiles` claims them. */
export async function putLooseFiles(
  { database, files, now }: Services,
  companyId: string,
  contents: Map<string, Uint8Array>
): Promise<void> {
  const since = now().toISOString();
  await database.db
    .insert(looseFiles)
    .values([...contents.keys()].map((path) => ({ companyId, path, since })));
  await Promise.all([...contents].map(([path, bytes]) => files.put(path, bytes)));
}

/** Call it in the transaction that saves the record which names these files. */
export async function keepFiles({ tx }: Work, named: (string | null)[]): Promise<void> {
  const paths = named.filter((path) => path !== null);
  const kept = await tx
    .delete(looseFiles)
    .where(and(inArray(looseFiles.path, paths), not(looseFiles.givenUp)))
    .returning({ path: looseFiles.path });
  if (kept.length < paths.length)
    throw new Refusal(
      503,
      'upload_expired',
      faultText('The upload took too long. Send it again.')
    );
}

export async function removeLooseFiles({
  database: { db },
  files,
  now,
}: Services): Promise<void> {
  const cutoff = new Date(now().getTime() - LOOSE_FOR_MS).toISOString();
  const givenUp = await db
    .update(looseFiles)
    .set({ givenUp: true })
    .where(lt(looseFiles.since, cutoff))
    .returning();
  for (const { companyId, path } of givenUp) {
    await files.remove(path);
    await db
      .delete(looseFiles)
      .where(and(eq(looseFiles.companyId, companyId), eq(looseFiles.path, path)));
  }
}
