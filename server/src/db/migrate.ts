import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { DB_FOLDER } from '../folders';
import { SetupError } from '../settings';
import { type Db, selectRows } from './database';

const MIGRATIONS = { migrationsFolder: join(DB_FOLDER, 'migrations') };

const readScript = (...path: string[]): string =>
  readFileSync(join(DB_FOLDER, 'sql', ...path), 'utf8');

interface Migrator {
  db: Db;
  runScript(script: string): Promise<unknown>;
  applyMigrations(config: typeof MIGRATIONS): Promise<void>;
}

/** Names the format of stored data: the time stamp of the newest migration. */
export function currentFormat(): number {
  return Math.max(...readMigrationFiles(MIGRATIONS).map((each) => each.folderMillis));
}

export function refuseNewerFormat(thing: string, format: number): void {
  if (format <= currentFormat()) return;
  throw new SetupError(
    `This ${thing} was written by a newer Lorrybook. Upgrade to open it.`
  );
}

async function refuseNewerSchema(db: Db): Promise<void> {
  const [table] = await selectRows<{ exists: boolean }>(
    db,
    sql`select to_regclass('drizzle.__drizzle_migrations') is not null as exists`
  );
  if (!table?.exists) return;
  const [applied] = await selectRows<{ newest: number | null }>(
    db,
    sql`select max(created_at) as newest from drizzle.__drizzle_migrations`
  );
  refuseNewerFormat('database', applied?.newest ?? 0);
}

/** Tables change by numbered migrations. The role, routines and grants are restated each time. */
export async function migrate({
  db,
  runScript,
  applyMigrations,
}: Migrator): Promise<void> {
  await refuseNewerSchema(db);
  await runScript(readScript('prepare.sql'));
  await applyMigrations(MIGRATIONS);
  for (const name of readdirSync(join(DB_FOLDER, 'sql/routines')).sort()) {
    await runScript(readScript('routines', name));
  }
  await runScript(readScript('grants.sql'));
}
