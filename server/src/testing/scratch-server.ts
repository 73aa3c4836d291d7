import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type RunningServer, startServer } from '../server';
import { readSettings } from '../settings';
import { BUSY_USERS } from './busy-users';
import type { Site } from './firm';
import { Mailbox } from './mailbox';

export interface ScratchServer extends RunningServer, Site {
  /** Moves the server's clock, which then runs on from there. */
  setClock(at: Date | string | number): void;
}

/** The real server on a free port, with a data folder that is removed when it closes. */
export async function startScratchServer(
  environment: NodeJS.ProcessEnv = {},
  startingFolder?: string
): Promise<ScratchServer> {
  const folder = await mkdtemp(join(tmpdir(), 'lorrybook-'));
  if (startingFolder) await cp(startingFolder, folder, { recursive: true });
  const mailbox = new Mailbox();
  let offsetMs = 0;
  const server = await startServer(
    readSettings({ PORT: '0', DATA_DIR: folder, ...BUSY_USERS, ...environment }),
    {
      now: () => new Date(Date.now() + offsetMs),
      onOutboxMail: mailbox.hear,
    }
  );
  return {
    ...server,
    codeFor: mailbox.codeFor,
    setClock(at) {
      offsetMs = new Date(at).getTime() - Date.now();
    },
    async close() {
      await server.close();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
