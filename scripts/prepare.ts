import { readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { buildSync } from 'esbuild';
import { ROOT } from './run';
import { buildWebApp } from './web-app';

function buildServer(): void {
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  const outdir = join(ROOT, 'server/dist');
  rmSync(outdir, { recursive: true, force: true });
  buildSync({
    entryPoints: [join(ROOT, 'server/src/cli.ts')],
    external: Object.keys(dependencies),
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The CSV library asks for `stream` with `require`.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
}

// npm runs this when it packs the project, for a tarball or from a git URL. It also runs it after
// a plain install in the checkout, where nothing needs building yet.
const { npm_command, INIT_CWD = '' } = process.env;
if (npm_command === 'pack' || !resolve(INIT_CWD).startsWith(resolve(ROOT))) {
  buildWebApp();
  buildServer();
}
