import type { SQL } from 'drizzle-orm';
import type {
  PgDatabase,
  PgQueryResultHKT,
  PgTransactionConfig,
} from 'drizzle-orm/pg-core';
import type { Settings } from '../settings';

/** A connection or a transaction, on either database. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Log {
  warn(details: object, message: string): void;
  error(details: object, message: string): void;
}

export interface Listener {
  onMessage(payload: string): void;
  /** The connection was lost and is back, so messages may have been missed. */
  onGap(): void;
}

export interface Database {
  /** Sees every company. Never use it inside a transaction: the embedded database hangs. */
  db: Db;
  transaction<T>(run: (tx: Db) => Promise<T>, config?: PgTransactionConfig): Promise<T>;
  listen(channel: string, listener: Listener): Promise<void>;
  /** Reaches the channel's listeners on every server. A payload is one line. */
  notify(channel: string, payloads: string[]): Promise<void>;
  close(): Promise<void>;
}

/** Opens the database that the settings name, with its schema up to date. */
export async function openDatabase(
  settings: Settings,
  log: Log,
  upgrade?: (tx: Db) => Promise<void>
): Promise<Database> {
  if (settings.DATABASE_URL) {
    const { openPostgres } = await import('./postgres');
    return openPostgres(settings.DATABASE_URL, log, upgrade);
  }
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(settings.DATA_DIR, log, upgrade);
}

/** For a command that needs the database for one job. */
export async function withDatabase<T>(
  settings: Settings,
  use: (database: Database) => Promise<T>
): Promise<T> {
  const database = await openDatabase(settings, console);
  return use(database).finally(database.close);
}

/** The rows of a raw query. `bigint`, `count` and `sum` come as numbers on both databases. */
export async function selectRows<T>(db: Db, query: SQL): Promise<T[]> {
  const { rows } = (await db.execute(query)) as { rows: T[] };
  return rows;
}
