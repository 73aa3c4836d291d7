import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { ROOT } from './run';

/** Compiles the `lorrybook` command into `server/dist`. */
export function buildServer(): void {
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  const outdir = join(ROOT, 'server/dist');
  rmSync(outdir, { recursive: true, force: true });
  buildSync({
    entryPoints: {
      cli: join(ROOT, 'server/src/cli.ts'),
      'file-worker': join(ROOT, 'server/src/transfer/reading/read-file.ts'),
    },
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
