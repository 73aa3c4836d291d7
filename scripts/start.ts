import { serveUntilStopped } from '../server/src/main';
import { readSettings } from '../server/src/settings';
import { buildWebApp } from './web-app';

await buildWebApp();
await serveUntilStopped(() => readSettings(process.env));
