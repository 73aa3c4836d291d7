import { execFileSync, type SpawnSyncOptions } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import pg from 'pg';
import { findProgram } from './find-program';
import { freePort } from './free-port';

const DEBIAN = '/usr/lib/postgresql';

/** The folder that holds PostgreSQL's server programs, if they are installed. */
export function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN)
    ? readdirSync(DEBIAN).map((v) => join(DEBIAN, v, 'bin'))
    : [];
  const initdb = findProgram(['initdb'], debian);
  return initdb && dirname(initdb);
}

/** PostgreSQL refuses to run as root. */
function serverAccount(): Pick<SpawnSyncOptions, 'uid' | 'gid'> {
  if (process.getuid?.() !== 0) return {};
  const [uid, gid] = ['-u', '-g'].map((flag) =>
    Number(execFileSync('id', [flag, 'nobody']))
  );
  return { uid, gid };
}

export interface Cluster {
  url: string;
  start(): void;
  /** `immediate` is a crash: the next start has to recover. */
  stop(mode: 'fast' | 'immediate'): void;
  remove(): void;
}

/** A throwaway PostgreSQL on loopback, with its default durability. */
export async function startCluster(): Promise<Cluster> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed');
  const folder = mkdtempSync(join(tmpdir(), 'lorrybook-postgres-'));
  const account = serverAccount();
  if (account.uid && account.gid) chownSync(folder, account.uid, account.gid);
  const run = (program: string, ...args: string[]): void => {
    execFileSync(join(programs, program), ['-D', 'data', ...args], {
      ...account,
      cwd: folder,
    });
  };
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k '' -N 300`;
  const cluster: Cluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => run('pg_ctl', '-w', '-l', 'log', '-o', options, 'start'),
    stop: (mode) => run('pg_ctl', '-w', '-m', mode, 'stop'),
    remove() {
      cluster.stop('immediate');
      rmSync(folder, { recursive: true });
    },
  };
  run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync'
  );
  cluster.start();
  return cluster;
}

/** Makes an empty database in the cluster, and gives its URL. */
export async function createDatabase(clusterUrl: string): Promise<string> {
  const name = `lorrybook_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(`/${name}`, clusterUrl).href;
}
