import { createApp, mountRoutes } from './app/app';
import { openChangeFeed } from './db/change-feed';
import { openDatabase } from './db/database';
import { openFileStore } from './files/file-store';
import { HeavyWork } from './heavy-work';
import { openMailer } from './mail/mailer';
import { type PushSender, relayPushes } from './notifications/push';
import type { Services } from './services';
import { type Settings, SetupError } from './settings';

const SHUTDOWN_GRACE_MS = 20_000;

export interface RunningServer {
  url: string;
  services: Services;
  /** Finishes the requests in hand, then lets go of the database. */
  close(): Promise<void>;
}

export interface ServerOptions {
  now?: () => Date;
  /** Hears the subject and recipient of each mail that goes to the local outbox. */
  onOutboxMail?: (line: string) => void;
  /** Reaches closed apps. Open ones hear through the live connection without it. */
  pushSender?: PushSender;
}

export async function startServer(
  settings: Settings,
  { now = () => new Date(), onOutboxMail, pushSender }: ServerOptions = {}
): Promise<RunningServer> {
  const app = createApp(settings);
  const database = await openDatabase(settings, app.log);
  const close = async (): Promise<void> => {
    const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await app.close();
    clearTimeout(cutOff);
    await database.close();
  };
  try {
    const services: Services = {
      settings,
      database,
      now,
      log: app.log,
      files: openFileStore(settings),
      mailer: openMailer(settings, onOutboxMail),
      changes: await openChangeFeed(database, app.log),
      // PostgreSQL's pool has 16 connections, and the embedded database one.
      heavy: new HeavyWork(settings.DATABASE_URL ? 12 : 1),
      publicUrl: () => settings.PUBLIC_URL ?? app.listeningOrigin,
    };
    if (pushSender) relayPushes(services, pushSender);
    await mountRoutes(app, services);
    await app.listen({ host: settings.HOST, port: settings.PORT });
    return { url: app.listeningOrigin, services, close };
  } catch (error) {
    await close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new SetupError(
      `PORT: ${settings.PORT} is in use. Stop what uses it, or choose another.`
    );
  }
}
