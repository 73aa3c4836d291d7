import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { ROOT, run } from './run';

const WEB_APP = join(ROOT, 'mobile/dist');
const STAMP = join(WEB_APP, '.sources');
const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios)$|\.test\.tsx?$/;

function sourceFiles(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? sourceFiles(path) : [path];
    });
}

function sourcesHash(): string {
  const hash = createHash('sha256').update(readFileSync(join(ROOT, 'package-lock.json')));
  for (const file of ['mobile', 'domain'].flatMap((name) =>
    sourceFiles(join(ROOT, name))
  )) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Exports the app for the web, unless the last export came from the same sources. */
export function buildWebApp(): void {
  const sources = sourcesHash();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  console.log('Building the web app. This takes a minute or two, once.');
  run('npx expo export --platform web --output-dir dist', join(ROOT, 'mobile'), {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    NODE_ENV: 'production',
  });
  writeFileSync(STAMP, sources);
}
