import { explainingFaults, serveUntilStopped } from '../server/src/main';
import { readSettings } from '../server/src/settings';
import { buildWebApp } from './web-app';

const settings = await explainingFaults(() => readSettings(process.env));
buildWebApp();
await serveUntilStopped(settings);
