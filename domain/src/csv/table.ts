import Papa from 'papaparse';
import { countOf } from '../words';
import {
  type ColumnRules,
  checkHeader,
  findHeader,
  type Header,
  unreadableFile,
} from './header';
import { CsvRow, tidyCell } from './row';

export interface Table<Key extends string> {
  rows: CsvRow<Key>[];
  /** Each of the file's headings, and ours for it, or null if it is not read. */
  columns: { heading: string; readAs: string | null }[];
  /** The numbers of the rows that hold totals, which are left out. */
  totalRows: number[];
}

const TOTAL_LABEL = /^(?:(?:grand|sub|page)[ -]?)?(?:totals?|sum)\W*$/i;
const FIGURE = /^(?:₹|\?|rs\.?|inr|[\d\s,.()/-])+(?:kgs?|dr|cr)?$/i;

interface Line {
  number: number;
  cells: string[];
}

/** The rows under the header, without the empty ones and the header's repeats. */
function readLines(text: string, header: Header<string>, maxRows: number): Line[] {
  const placements = [...header.placements.values()];
  const lines: Line[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    step({ data, errors }) {
      number += 1;
      if (errors.length > 0) {
        throw unreadableFile(
          `Row ${number} has a quote (") that is not closed at the end of its cell. Remove it, or save the file again from a spreadsheet.`
        );
      }
      const cells = data.map(tidyCell);
      const isData = placements.some(
        ({ index, heading }) => cells[index] && cells[index] !== heading
      );
      if (isData && number > header.index + 1) lines.push({ number, cells });
      // One more than the limit may be the totals.
      if (lines.length > maxRows + 1) {
        throw unreadableFile(
          `A file can have at most ${countOf(maxRows, 'row')}. Split it.`
        );
      }
    },
  });
  return lines;
}

function commonestLength(lines: readonly string[][]): number {
  const counts = new Map<number, number>();
  for (const { length } of lines) counts.set(length, (counts.get(length) ?? 0) + 1);
  return [...counts].sort((one, other) => other[1] - one[1])[0]?.[0] ?? 0;
}

/** Figures with a "Total" beside them or, in the last row, with nothing else. */
function isTotal(cells: readonly string[], isLast: boolean): boolean {
  const words = cells.filter((cell) => cell && !FIGURE.test(cell));
  return words.length > 0 ? words.every((word) => TOTAL_LABEL.test(word)) : isLast;
}

/** Reads a file as people save it. Throws a refusal where none of it can be trusted. */
export function readTable<Key extends string>(
  file: string,
  rules: ColumnRules<Key>,
  maxRows: number
): Table<Key> {
  const text = file.replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw unreadableFile('The file is empty.');
  const header = findHeader(text, rules);
  checkHeader(header, rules);
  const { headings, placements } = header;
  const read = [...placements];
  const lines = readLines(text, header, maxRows);
  // Some programs end every row but the header with a separator.
  const width = Math.max(
    headings.length,
    commonestLength(lines.map(({ cells }) => cells))
  );
  const table: Table<Key> = { rows: [], totalRows: [], columns: [] };
  for (const line of lines) {
    const { number, cells } = line;
    if (isTotal(cells, line === lines.at(-1))) {
      table.totalRows.push(number);
      continue;
    }
    const row = new CsvRow(number, cells, placements);
    if (cells.length > width || cells.slice(headings.length).some(Boolean)) {
      row.refuse(
        undefined,
        `It has ${cells.length} cells for ${headings.length} headings. Put quotes around any value that holds the separator, like "1,500"`
      );
    }
    table.rows.push(row);
  }
  table.columns = headings.flatMap((heading, index) => {
    const [key] = read.find(([, placement]) => placement.index === index) ?? [];
    return heading ? [{ heading, readAs: key ? rules[key].heading : null }] : [];
  });
  return table;
}
