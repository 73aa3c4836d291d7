import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { SetupError } from '../settings';

const manifestSchema = z.object({
  format: z.number(),
  takenAt: z.string(),
  /** How many rows each table had. */
  rows: z.record(z.string(), z.int()),
  files: z.int(),
  /** Files that a record names, and that were not there to copy. */
  missingFiles: z.array(z.string()).default([]),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const tableFile = (backup: string, table: string): string =>
  join(backup, 'tables', `${table}.jsonl.gz`);

/** Written last, so a backup that was cut short has none. */
export function writeManifest(backup: string, manifest: Manifest): void {
  writeFileSync(join(backup, 'manifest.json'), `${JSON.stringify(manifest, null, 2)}\n`, {
    flush: true,
  });
}

export function readManifest(backup: string): Manifest {
  const file = join(backup, 'manifest.json');
  if (!existsSync(file))
    throw new SetupError(`${backup} is not a finished backup: it has no manifest.json.`);
  return manifestSchema.parse(JSON.parse(readFileSync(file, 'utf8')));
}
