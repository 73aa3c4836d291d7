import { sql } from 'drizzle-orm';
import { type Db, openDatabase, selectRows } from '../db/database';
import {
  migrateInSteps,
  refreshStatistics,
  refuseNewerFormat,
  storedFormat,
  undoMigrations,
} from '../db/migrate';
import { looseFiles } from '../db/schema/files';
import { openDiskStore } from '../files/disk-store';
import { openFileStore } from '../files/file-store';
import { type Settings, SetupError } from '../settings';
import { copyFiles } from './copy-files';
import { damaged, loadTables } from './load-tables';
import { type Manifest, readManifest } from './manifest';
import { listTables } from './tables';

/** A request for a sign-in code leaves rows in these, though nobody has an account. */
const PASSING_TABLES = ['allowances', 'sign_in_codes'];

/** An installation that was started but never used has today's tables, which must go first. */
async function clearUnused(tx: Db): Promise<void> {
  for (const { name } of await listTables(tx)) {
    if (PASSING_TABLES.includes(name)) continue;
    const rows = await selectRows(tx, sql`select 1 from ${sql.identifier(name)} limit 1`);
    if (rows.length > 0) {
      throw new SetupError(
        'This installation already has data. Restore into a new DATA_DIR or an empty database.'
      );
    }
  }
  if ((await storedFormat(tx)) > 0) await undoMigrations(tx);
}

/** Makes the tables of the backup's own format, fills them, and runs the later migrations. */
async function loadAndMigrate(tx: Db, backup: string, manifest: Manifest): Promise<void> {
  const waiting = new Set(Object.keys(manifest.rows));
  for await (const format of migrateInSteps(tx)) {
    if (format < manifest.format) continue;
    // The first release's pings wait for the later migration that makes their table.
    const ready = (await listTables(tx)).filter(({ name }) => waiting.delete(name));
    await loadTables(tx, ready, backup, manifest);
  }
  for (const name of waiting) throw damaged(name, 'Lorrybook has no such table');
}

/** Fills an empty installation from a backup: all of it, or nothing. */
export async function restore(settings: Settings, backup: string): Promise<Manifest> {
  const manifest = readManifest(backup);
  refuseNewerFormat('backup', manifest.format);
  const database = await openDatabase(settings, console, async (tx) => {
    await clearUnused(tx);
    await loadAndMigrate(tx, backup, manifest);
    Object.assign(
      manifest,
      await copyFiles(tx, openDiskStore(backup), openFileStore(settings))
    );
    // These were on their way to the original's store, and may be its proofs' files by now.
    await tx.delete(looseFiles);
  });
  await refreshStatistics(database.db);
  await database.close();
  return manifest;
}
