import { fileURLToPath } from 'node:url';

// This file and the packaged server are at one depth, `server/src` and `server/dist`.
const inProject = (path: string): string =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const DB_FOLDER = inProject('server/src/db');
export const WEB_APP_FOLDER = inProject('mobile/dist');
export const FILE_WORKER = new URL('file-worker.js', import.meta.url).href;
