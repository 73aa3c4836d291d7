import Papa from 'papaparse';
import { invalidField, type Refusal } from '../api/problem';
import { MAX_CELL_LENGTH, type Placement, tidyCell } from './row';

export interface ColumnRule {
  heading: string;
  /** What our export calls it where another of its columns has that heading. */
  qualified?: string;
  /** Other headings that people give it, the likeliest first. */
  also?: readonly string[];
  required?: boolean;
  /** It is not read from a file that has this other column. */
  givesWayTo?: string;
}
export type ColumnRules<Key extends string> = Record<Key, ColumnRule>;

/** The user's word on a file's headings: ours for each, or null to leave it unread. */
export type ColumnChoices = Record<string, string | null>;

export const MAX_COLUMNS = 500;

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 30;
const HEADER_WITHIN_CHARACTERS = 1_000_000;
const SIDES_WITHIN_ROWS = 4;
// A unit that we assume anyway, or a hint at the date's form. Any other unit must not match.
const HEADING_ASIDE =
  /\b(?:in )?(?:rs|inr|rupees|kgs?|optional|required)\b|\bin ₹|\bdd\W?mm\W?y+\b/g;

export function unreadableFile(message: string): Refusal {
  return invalidField('file', message);
}

export function headingKey(heading: string): string {
  return heading
    .toLowerCase()
    .replace(/_|['’]s\b/g, ' ')
    .replace(HEADING_ASIDE, '')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '')
    .replace(/(?:number|num)$/, 'no');
}

/** No heading serves two columns. The user's choice takes it first, then our own heading. */
function place<Key extends string>(
  headings: readonly string[],
  rules: ColumnRules<Key>,
  choices: ColumnChoices
): Map<Key, Placement> {
  const free = headings.map(
    (heading) => (!Object.hasOwn(choices, heading) && headingKey(heading)) || null
  );
  const indexOf = (name: string): number => free.indexOf(headingKey(name));
  const ways: ((rule: ColumnRule) => number[])[] = [
    ({ heading }) => [headings.findIndex((each) => choices[each] === heading)],
    ({ qualified }) => (qualified ? [indexOf(qualified)] : []),
    ({ heading }) => [indexOf(heading)],
    ({ also = [], givesWayTo }) => (isPlaced(givesWayTo) ? [] : also.map(indexOf)),
  ];
  const placements = new Map<Key, Placement>();
  const isPlaced = (key?: string): boolean => placements.has(key as Key);
  const taken = new Set([-1]);
  for (const indexesFor of ways) {
    for (const key of Object.keys(rules) as Key[]) {
      const index = indexesFor(rules[key]).find((found) => !taken.has(found));
      if (index === undefined || isPlaced(key)) continue;
      placements.set(key, { index, heading: headings[index] ?? '' });
      taken.add(index);
      free[index] = null;
    }
  }
  return placements;
}

export interface Header<Key extends string> {
  delimiter: string;
  index: number;
  headings: string[];
  placements: Map<Key, Placement>;
}

type HeadingRow = Pick<Header<string>, 'index' | 'headings'>;

/** Tally ends its header a few rows down, with Debit and Credit under one wide heading. */
function withSidesBelow(rows: readonly string[][], index: number): HeadingRow {
  const upper = rows[index] ?? [];
  const below = rows.slice(index + 1, index + 1 + SIDES_WITHIN_ROWS);
  const offset = below.findIndex(
    (cells) => !cells[0] && cells.includes('Debit') && cells.includes('Credit')
  );
  const sides = below[offset];
  if (!sides || !upper[0]) return { index, headings: upper };
  const headings = Array.from(
    { length: Math.max(upper.length, sides.length) },
    (_, at) => sides[at] || upper[at] || ''
  );
  return { index: index + 1 + offset, headings };
}

const filledCount = ({ headings }: HeadingRow): number => headings.filter(Boolean).length;

/** The separator and the row that give the most known headings. A title may stand above. */
export function findHeader<Key extends string>(
  text: string,
  rules: ColumnRules<Key>,
  choices: ColumnChoices
): Header<Key> {
  const start = text.slice(0, HEADER_WITHIN_CHARACTERS);
  const candidates = SEPARATORS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(start, {
      delimiter,
      preview: HEADER_WITHIN_ROWS,
    });
    const rows = data.map((cells) =>
      cells.slice(0, MAX_COLUMNS).map((cell) => tidyCell(cell.slice(0, MAX_CELL_LENGTH)))
    );
    return rows.map((_, index) => {
      const row = withSidesBelow(rows, index);
      const placements = place(row.headings, rules, choices);
      const declined = row.headings.filter((heading) => choices[heading] === null);
      return { ...row, delimiter, placements, known: placements.size + declined.length };
    });
  });
  const [best] = candidates.sort(
    (one, other) => other.known - one.known || filledCount(other) - filledCount(one)
  );
  if (!best) throw unreadableFile('The file is empty.');
  return best;
}

/** Our headings for the required columns that the file lacks. */
export function missingHeadings<Key extends string>(
  { placements }: Header<Key>,
  rules: ColumnRules<Key>
): string[] {
  return (Object.keys(rules) as Key[])
    .filter((key) => rules[key].required && !placements.has(key))
    .map((key) => rules[key].heading);
}

export function checkHeader<Key extends string>(
  header: Header<Key>,
  rules: ColumnRules<Key>,
  choices: ColumnChoices
): void {
  const missing = missingHeadings(header, rules)
    .map((heading) => `“${heading}”`)
    .join(', ');
  if (header.placements.size === 0) {
    throw unreadableFile(`No row has the headings ${missing}. Start from the template.`);
  }
  const row = `Row ${header.index + 1}`;
  if (missing) {
    throw unreadableFile(
      `${row} has no heading for ${missing}. Add the column, or rename it as in the template.`
    );
  }
  const keys = header.headings.map((heading) =>
    choices[heading] === null ? null : headingKey(heading)
  );
  const read = new Set([...header.placements.values()].map(({ index }) => index));
  for (const index of read) {
    if (keys.some((key, other) => key && key === keys[index] && !read.has(other))) {
      throw unreadableFile(
        `${row} has “${header.headings[index]}” twice. Rename or remove one of the two.`
      );
    }
  }
}
