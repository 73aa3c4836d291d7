import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';
import { ROOT, run } from './run';

const WEB_APP = join(ROOT, 'mobile/dist');
const STAMP = join(WEB_APP, '.sources');
const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios)$|\.test\.tsx?$/;

function filesIn(folder: string, skipped: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skipped.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path, skipped) : [path];
    });
}

function sourcesHash(): string {
  const hash = createHash('sha256').update(readFileSync(join(ROOT, 'package-lock.json')));
  for (const file of ['mobile', 'domain'].flatMap((name) =>
    filesIn(join(ROOT, name), NOT_SOURCE)
  )) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/**
 * The minifier leaves a few characters such as · in templates. One of them is enough to make a
 * browser decode, hold and hash the whole script at two bytes a character, at every start.
 */
function escapeScripts(): void {
  for (const file of filesIn(join(WEB_APP, '_expo/static/js'), /\.map$/)) {
    const ascii = readFileSync(file, 'utf8').replace(
      /[\u0080-\uffff]/g,
      (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
    );
    writeFileSync(file, ascii);
  }
}

/** Adds the worker that keeps the app's files in the browser, for a start with no connection. */
function buildServiceWorker(): void {
  const files = filesIn(WEB_APP, /^\./).map((file) => ({
    url: relative(WEB_APP, file).replaceAll(sep, '/'),
    revision: createHash('sha256').update(readFileSync(file)).digest('hex').slice(0, 16),
  }));
  buildSync({
    entryPoints: [join(ROOT, 'mobile/web/service-worker.ts')],
    outfile: join(WEB_APP, 'sw.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files) },
  });
}

/** Compresses once here, so that the server only has to pick the file that a browser accepts. */
function compressFiles(): void {
  const params = {
    [constants.BROTLI_PARAM_QUALITY]: constants.BROTLI_MAX_QUALITY,
    [constants.BROTLI_PARAM_LGWIN]: 24,
  };
  for (const file of filesIn(WEB_APP, /^\.|\.(png|woff2)$/)) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params }));
    writeFileSync(`${file}.gz`, gzipSync(bytes));
  }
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
  escapeScripts();
  buildServiceWorker();
  compressFiles();
  writeFileSync(STAMP, sources);
}
