import Papa from 'papaparse';
import { invalidField, type Refusal } from '../api/problem';
import { type Placement, tidyCell } from './row';

export interface ColumnRule {
  heading: string;
  /** Other headings that people give it, the likeliest first. */
  also?: readonly string[];
  required?: boolean;
}
export type ColumnRules<Key extends string> = Record<Key, ColumnRule>;

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 30;
// A unit that we assume anyway, or a hint at the date's form. Any other unit must not match.
const HEADING_ASIDE =
  /\b(?:in )?(?:rs|inr|rupees|kgs?|optional|required)\b|\bin ₹|\bdd\W?mm\W?y+\b/g;

export function unreadableFile(message: string): Refusal {
  return invalidField('file', message);
}

function headingKey(heading: string): string {
  return heading
    .toLowerCase()
    .replace(/_|['’]s\b/g, ' ')
    .replace(HEADING_ASIDE, '')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '')
    .replace(/(?:number|num)$/, 'no');
}

/** No heading serves two columns: the earlier rule takes it. */
function place<Key extends string>(
  headings: readonly string[],
  rules: ColumnRules<Key>
): Map<Key, Placement> {
  const free: (string | null)[] = headings.map((heading) => headingKey(heading) || null);
  const placements = new Map<Key, Placement>();
  for (const key of Object.keys(rules) as Key[]) {
    const { heading, also = [] } = rules[key];
    const index = [heading, ...also]
      .map((name) => free.indexOf(headingKey(name)))
      .find((found) => found >= 0);
    if (index === undefined) continue;
    placements.set(key, { index, heading: headings[index] ?? '' });
    free[index] = null;
  }
  return placements;
}

export interface Header<Key extends string> {
  delimiter: string;
  index: number;
  headings: string[];
  placements: Map<Key, Placement>;
}

/** The separator and the row that give the most known headings. A title may stand above. */
export function findHeader<Key extends string>(
  text: string,
  rules: ColumnRules<Key>
): Header<Key> | undefined {
  const candidates = SEPARATORS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: HEADER_WITHIN_ROWS }).data.map(
      (cells, index) => {
        const headings = cells.map(tidyCell);
        return { delimiter, index, headings, placements: place(headings, rules) };
      }
    )
  );
  return candidates.sort((one, other) => other.placements.size - one.placements.size)[0];
}

export function checkHeader<Key extends string>(
  header: Header<Key> | undefined,
  rules: ColumnRules<Key>
): asserts header {
  const missing = (Object.keys(rules) as Key[])
    .filter((key) => rules[key].required && !header?.placements.has(key))
    .map((key) => `“${rules[key].heading}”`)
    .join(', ');
  if (!header?.placements.size) {
    throw unreadableFile(`No row has the headings ${missing}. Start from the template.`);
  }
  const row = `Row ${header.index + 1}`;
  if (missing) {
    throw unreadableFile(
      `${row} has no heading for ${missing}. Add the column, or rename it as in the template.`
    );
  }
  const keys = header.headings.map(headingKey);
  const read = new Set([...header.placements.values()].map(({ index }) => index));
  for (const index of read) {
    if (keys.some((key, other) => key === keys[index] && !read.has(other))) {
      throw unreadableFile(
        `${row} has “${header.headings[index]}” twice. Rename or remove one of the two.`
      );
    }
  }
}
