// Fails for any regular expression that some text could keep busy.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { INVOICE_SERIAL, REFERENCE_NOISE } from '@lorrybook/domain/bookings/references';
import { LEGAL_FORM, NAME_NOISE } from '@lorrybook/domain/parties/likeness';
import { parseSync, Visitor } from 'oxc-parser';
import { check } from 'recheck';
import { z } from 'zod';
import { SCRIPT_RUN } from '../server/src/pods/fonts';
import { ROOT } from './run';

const FOLDERS = ['domain/src', 'server/src', 'mobile'];
const NOT_SHIPPED = /\.test\.|(?:^|[\\/])(?:node_modules|dist|testing)[\\/]/;

/** Those that are no literal of ours, by the file that makes or uses them. */
const BUILT: Record<string, (RegExp | string)[]> = {
  [join('server/src/pods/fonts.ts')]: [SCRIPT_RUN],
  [join('domain/src/api/fields.ts')]: [z.regexes.email],
  [join('domain/src/bookings/references.ts')]: [REFERENCE_NOISE, INVOICE_SERIAL],
  [join('domain/src/parties/likeness.ts')]: [NAME_NOISE, LEGAL_FORM],
};

const patterns = new Map(
  Object.entries(BUILT).flatMap(([file, built]) =>
    built.map((pattern) => [new RegExp(pattern), file] as const)
  )
);
const faults: string[] = [];

function gatherFrom(file: string): void {
  const text = readFileSync(join(ROOT, file), 'utf8');
  const placeOf = (start: number): string =>
    `${file}:${text.slice(0, start).split('\n').length}`;
  if (text.includes('RegExp(') && !BUILT[file])
    faults.push(`${file} builds a pattern. Add it to scripts/check-patterns.ts`);
  new Visitor({
    Literal({ value, start }) {
      if (value instanceof RegExp) patterns.set(value, placeOf(start));
    },
  }).visit(parseSync(file, text).program);
}

for (const folder of FOLDERS) {
  for (const file of readdirSync(join(ROOT, folder), {
    recursive: true,
    encoding: 'utf8',
  }))
    if (/\.tsx?$/.test(file) && !NOT_SHIPPED.test(file)) gatherFrom(join(folder, file));
}
for (const [pattern, place] of patterns) {
  // With no time limit, a busy machine gives the same verdict.
  const verdict = await check(pattern.source, pattern.flags, { timeout: null });
  if (verdict.status === 'safe') continue;
  const reason =
    verdict.status === 'unknown' ? verdict.error.kind : verdict.complexity.summary;
  faults.push(`${place} ${pattern} is not safe: ${reason}`);
}
for (const fault of faults) console.error(fault);
if (faults.length > 0) process.exit(1);
console.log(`None of ${patterns.size} patterns backtracks.`);
