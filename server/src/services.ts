import type { FastifyBaseLogger } from 'fastify';
import type { ChangeFeed } from './db/change-feed';
import type { Database } from './db/database';
import type { FileStore } from './files/file-store';
import type { HeavyWork } from './heavy-work';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** Everything outside the process that a capability may use. */
export interface Services {
  settings: Settings;
  database: Database;
  files: FileStore;
  mailer: Mailer;
  changes: ChangeFeed;
  heavy: HeavyWork;
  log: FastifyBaseLogger;
  now(): Date;
  publicUrl(): string;
}
