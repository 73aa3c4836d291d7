import { afterAll, inject } from 'vitest';
import { createDatabase } from './postgres';
import { type ScratchServer, startScratchServer } from './scratch-server';

/** A new database on the run's PostgreSQL, or nothing when the run is on the embedded one. */
export async function testDatabaseUrl(): Promise<string | undefined> {
  const clusterUrl = inject('clusterUrl');
  return clusterUrl && createDatabase(clusterUrl);
}

/** A server for one test file. Await it at the top of the file. */
export async function testServer(
  environment: NodeJS.ProcessEnv = {}
): Promise<ScratchServer> {
  const server = await startScratchServer(
    {
      DATABASE_URL: await testDatabaseUrl(),
      ...environment,
    },
    inject('blankDataFolder')
  );
  afterAll(() => server.close());
  return server;
}
