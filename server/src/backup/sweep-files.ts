import { DAY_MS } from '@lorrybook/domain/time';
import { eq, sql } from 'drizzle-orm';
import { withDatabase } from '../db/database';
import { companies } from '../db/schema/company';
import { pods } from '../db/schema/deliveries';
import { openFileStore } from '../files/file-store';
import type { Settings } from '../settings';

/**
 * Removes the companies' POD files that no proof names, and counts them. It is a command and
 * not a chore, since a restored copy that shares a store would take the original's newer files.
 */
export function sweepFiles(settings: Settings, now = Date.now()): Promise<number> {
  const store = openFileStore(settings);
  return withDatabase(settings, async ({ db }) => {
    let removed = 0;
    for (const { id } of await db.select({ id: companies.id }).from(companies)) {
      const proofs = await db
        .select({
          path: sql<
            string | null
          >`unnest(array[${pods.photoPath}, ${pods.signaturePath}, ${pods.pdfPath}])`,
        })
        .from(pods)
        .where(eq(pods.companyId, id));
      const named = new Set(proofs.map(({ path }) => path));
      for await (const { path, storedAt } of store.list(`${id}/pods`)) {
        // A newer file may be an upload whose proof is not yet committed.
        if (named.has(path) || !(storedAt < now - DAY_MS)) continue;
        await store.remove(path);
        removed += 1;
      }
    }
    return removed;
  });
}
