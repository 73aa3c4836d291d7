import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { SetupError } from '../settings';
import { type Db, selectRows } from './database';

const HERE = fileURLToPath(new URL('.', import.meta.url));
const MIGRATIONS = { migrationsFolder: join(HERE, 'migrations') };

const readScript = (...path: string[]): string =>
  readFileSync(join(HERE, 'sql', ...path), 'utf8');

export interface Migrator {
  db: Db;
  runScript(script: string): Promise<unknown>;
  applyMigrations(config: typeof MIGRATIONS): Promise<void>;
}

async function refuseUnknownSchema(db: Db): Promise<void> {
  const [table] = await selectRows<{ exists: boolean }>(
    db,
    sql`select to_regclass('drizzle.__drizzle_migrations') is not null as exists`
  );
  if (!table?.exists) return;
  const known = new Set(readMigrationFiles(MIGRATIONS).map((each) => each.folderMillis));
  const applied = await selectRows<{ created_at: number }>(
    db,
    sql`select created_at from drizzle.__drizzle_migrations`
  );
  if (applied.some((each) => !known.has(each.created_at))) {
    throw new SetupError(
      'This database was written by a newer version of Lorrybook. Upgrade, or restore an older backup.'
    );
  }
}

/** Tables change by numbered migrations. The role, routines and grants are restated each time. */
export async function migrate({
  db,
  runScript,
  applyMigrations,
}: Migrator): Promise<void> {
  await refuseUnknownSchema(db);
  await runScript(readScript('prepare.sql'));
  await applyMigrations(MIGRATIONS);
  for (const name of readdirSync(join(HERE, 'sql/routines')).sort()) {
    await runScript(readScript('routines', name));
  }
  await runScript(readScript('grants.sql'));
}
