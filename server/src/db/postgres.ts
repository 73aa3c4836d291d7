import { HOUR_MS } from '@lorrybook/domain/time';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { SetupError } from '../settings';
import type { Database, Db, Listener, Log } from './database';
import { migrate, type Upgrade } from './migrate';

const MIGRATION_LOCK = 7_202_601;
const RELISTEN_MS = 1000;
/** A listening connection sends nothing by itself, so only a question shows that it is dead. */
const PROBE_EVERY_MS = 5000;
const PROBE_PATIENCE_MS = 10_000;

// Paise and counts stay far below 2^53, and the embedded database reads them as numbers too.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const asDb = (client: pg.Pool | pg.PoolClient | pg.Client): Db =>
  drizzle({ client, casing: 'snake_case' });

async function migrateUnderLock(
  config: pg.ClientConfig,
  upgrade?: Upgrade
): Promise<void> {
  const client = new pg.Client(config);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `DATABASE_URL: cannot connect (${error.message || error.code}).`
    );
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(asDb(client), (script) => client.query(script), upgrade);
  } finally {
    await client.end();
  }
}

/** Holds one connection on a channel, and opens it again whenever it drops. */
async function keepListening(
  config: pg.ClientConfig,
  channel: string,
  listener: Listener
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;
  const connect = async (): Promise<void> => {
    const opened = new pg.Client({ ...config, query_timeout: PROBE_PATIENCE_MS });
    client = opened;
    const probing = setInterval(() => {
      opened.query('select').catch(() => opened.connection.stream.destroy());
    }, PROBE_EVERY_MS).unref();
    client.on('notification', ({ payload }) => listener.onMessage(payload ?? ''));
    // `end` follows every error, and a failed attempt too.
    client.on('error', () => {});
    client.once('end', () => {
      clearInterval(probing);
      if (stopped) return;
      retry = setTimeout(
        () => connect().then(listener.onGap, () => client.end()),
        RELISTEN_MS
      );
    });
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
  };
  await connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
}

export async function openPostgres(
  url: string,
  log: Log,
  upgrade?: Upgrade
): Promise<Database> {
  const config = {
    connectionString: url,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 15_000,
  };
  await migrateUnderLock(config, upgrade);
  // A new connection's first calls are slow, since it has yet to read the catalog.
  const pool = new pg.Pool({ ...config, max: 16, idleTimeoutMillis: HOUR_MS });
  pool.on('error', (error) =>
    log.warn({ err: error }, 'An idle database connection dropped')
  );
  // A connection that drops while in use fails its query; unheard, it would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  const stops: (() => Promise<void>)[] = [];
  // One wrapper for each connection, since a wrapper caches its column names.
  const wrappers = new WeakMap<pg.PoolClient, Db>();
  return {
    db: asDb(pool),
    async transaction(run, options) {
      const client = await pool.connect();
      const db = wrappers.get(client) ?? asDb(client);
      wrappers.set(client, db);
      try {
        return await db.transaction(run, options);
      } finally {
        client.release();
      }
    },
    async listen(channel, listener) {
      stops.push(await keepListening(config, channel, listener));
    },
    async notify(channel, payloads) {
      await pool.query(
        `select pg_notify($1, payload) from string_to_table($2, E'\\n') payload`,
        [channel, payloads.join('\n')]
      );
    },
    async close() {
      await Promise.all(stops.map((stop) => stop()));
      await pool.end();
    },
  };
}
