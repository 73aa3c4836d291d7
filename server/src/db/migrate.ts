import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';
import { DB_FOLDER } from '../folders';
import { SetupError } from '../settings';
import { type Db, selectRows } from './database';

const readScript = (...path: string[]): string =>
  readFileSync(join(DB_FOLDER, 'sql', ...path), 'utf8');

const allMigrations = (): MigrationMeta[] =>
  readMigrationFiles({ migrationsFolder: join(DB_FOLDER, 'migrations') });

/** Brings the tables to today's format, within one transaction. */
export type Upgrade = (tx: Db) => Promise<void>;

/** Names the format of stored data: the time stamp of the newest migration. */
export function currentFormat(): number {
  return Math.max(...allMigrations().map((each) => each.folderMillis));
}

export function refuseNewerFormat(thing: string, format: number): void {
  if (format <= currentFormat()) return;
  throw new SetupError(
    `This ${thing} was written by a newer Lorrybook. Upgrade to open it.`
  );
}

/** 0 for a database that has no tables yet. */
export async function storedFormat(db: Db): Promise<number> {
  const [applied] = await selectRows<{ newest: number | null }>(
    db,
    sql`select max(created_at) as newest from drizzle.__drizzle_migrations`
  );
  return applied?.newest ?? 0;
}

/**
 * Runs the migrations that the database lacks, and gives each format as it is reached.
 * Drizzle's own migrator cannot pause between two, which is where a restore loads its rows.
 */
export async function* migrateInSteps(tx: Db): AsyncGenerator<number> {
  const stored = await storedFormat(tx);
  yield stored;
  for (const { sql: statements, hash, folderMillis } of allMigrations()) {
    if (folderMillis <= stored) continue;
    for (const statement of statements) await tx.execute(sql.raw(statement));
    await tx.execute(
      sql`insert into drizzle.__drizzle_migrations (hash, created_at)
          values (${hash}, ${folderMillis})`
    );
    yield folderMillis;
  }
}

export async function undoMigrations(tx: Db): Promise<void> {
  await tx.execute(sql.raw(readScript('wipe.sql')));
}

async function migrateAtOnce(tx: Db): Promise<void> {
  for await (const _ of migrateInSteps(tx));
}

/** After tables are filled or rewritten, reads are planned badly until this has run. */
export async function refreshStatistics(db: Db): Promise<void> {
  await db.execute(sql`vacuum (analyze)`);
}

/** Tables change by numbered migrations. The role, routines and grants are restated each time. */
export async function migrate(
  db: Db,
  runScript: (script: string) => Promise<unknown>,
  upgrade: Upgrade = migrateAtOnce
): Promise<void> {
  await runScript(readScript('prepare.sql'));
  const stored = await storedFormat(db);
  refuseNewerFormat('database', stored);
  await db.transaction(upgrade);
  for (const name of readdirSync(join(DB_FOLDER, 'sql/routines')).sort()) {
    await runScript(readScript('routines', name));
  }
  await runScript(readScript('grants.sql'));
  if (stored > 0 && stored < currentFormat()) await refreshStatistics(db);
}
