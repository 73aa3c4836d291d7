import Papa from 'papaparse';
import { countOf } from '../words';
import {
  type ColumnChoices,
  type ColumnRules,
  checkHeader,
  findHeader,
  type Header,
  MAX_COLUMNS,
  missingHeadings,
  unreadableFile,
} from './header';
import { CsvRow, MAX_CELL_LENGTH, type Placement, tidyCell } from './row';

export interface Table<Key extends string> {
  rows: CsvRow<Key>[];
  placements: Map<Key, Placement>;
  /** Each of the file's headings, and ours for it, or null if it is not read. */
  columns: { heading: string; readAs: string | null }[];
  /** The required columns that are still to be chosen. No row is read until they are. */
  missingColumns: string[];
  /** The numbers of the rows that hold totals, which are left out. */
  totalRows: number[];
}

const TOTAL_LABEL = /^(?:(?:grand|sub|page)[ -]?)?(?:totals?|sum)\W*$/i;
/** What a printed list ends with. */
const FOOTER =
  /^(?:(?:printed|generated|exported) (?:on|by|at|from)\b|page \d|end of report|`{3})/i;
const FIGURE = /^(?:rs|inr|[₹?\d\s,.()/-])+(?:kgs?|dr|cr)?$/i;

interface Line {
  number: number;
  /** Without the empty cells at its end, of which a spreadsheet may write thousands. */
  cells: string[];
  width: number;
}

function filledCells(number: number, data: string[]): string[] {
  const end = data.findLastIndex(Boolean) + 1;
  if (end > MAX_COLUMNS) {
    throw unreadableFile(
      `Row ${number} has a value beyond column ${MAX_COLUMNS}. Remove the columns that you do not need.`
    );
  }
  // A cell that is too long stays so, for its row to refuse, and no pattern meets all of it.
  return data
    .slice(0, end)
    .map((cell) =>
      cell.length > MAX_CELL_LENGTH ? cell.slice(0, MAX_CELL_LENGTH + 1) : tidyCell(cell)
    );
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
      if (number <= header.index + 1) return;
      const cells = filledCells(number, data);
      const isData = placements.some(
        ({ index, heading }) => cells[index] && cells[index] !== heading
      );
      if (isData) lines.push({ number, cells, width: data.length });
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

function commonestWidth(lines: readonly Line[]): number {
  const counts = new Map<number, number>();
  for (const { width } of lines) counts.set(width, (counts.get(width) ?? 0) + 1);
  return [...counts].sort((one, other) => other[1] - one[1])[0]?.[0] ?? 0;
}

/** A footer, or figures with a "Total" beside them or, in the last row, with nothing else. */
function isTotal(cells: readonly string[], isLast: boolean): boolean {
  const words = cells.filter((cell) => cell && !FIGURE.test(cell));
  if (words.length === 1 && FOOTER.test(words[0] ?? '')) return true;
  return words.length > 0 ? words.every((word) => TOTAL_LABEL.test(word)) : isLast;
}

function readRows<Key extends string>(
  lines: readonly Line[],
  { headings, placements }: Header<Key>
): Pick<Table<Key>, 'rows' | 'totalRows'> {
  // Some programs end every row but the header with a separator.
  const usualWidth = Math.max(headings.length, commonestWidth(lines));
  const rows: CsvRow<Key>[] = [];
  const totalRows: number[] = [];
  for (const line of lines) {
    const { number, cells, width } = line;
    if (isTotal(cells, line === lines.at(-1))) {
      totalRows.push(number);
      continue;
    }
    const row = new CsvRow(number, cells, placements);
    if (width > usualWidth || cells.slice(headings.length).some(Boolean)) {
      row.refuse(
        undefined,
        `It has ${width} cells for ${headings.length} headings. Put quotes around any value that holds the separator, like "1,500"`
      );
    }
    row.refuseUnreadableCells();
    rows.push(row);
  }
  return { rows, totalRows };
}

/**
 * Reads a file as people save it. Throws a refusal where none of it can be trusted. A caller
 * who can pass `choices` is told of a missing column instead, so as to choose it.
 */
export function readTable<Key extends string>(
  file: string,
  rules: ColumnRules<Key>,
  maxRows: number,
  choices?: ColumnChoices
): Table<Key> {
  const text = file.replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw unreadableFile('The file is empty.');
  const header = findHeader(text, rules, choices ?? {});
  const { headings, placements } = header;
  const columns = headings.flatMap((heading, index) => {
    const [key] = [...placements].find(([, each]) => each.index === index) ?? [];
    return heading ? [{ heading, readAs: key ? rules[key].heading : null }] : [];
  });
  const outline = { placements, columns, missingColumns: missingHeadings(header, rules) };
  if (choices && outline.missingColumns.length > 0)
    return { ...outline, rows: [], totalRows: [] };
  checkHeader(header, rules, choices ?? {});
  return { ...outline, ...readRows(readLines(text, header, maxRows), header) };
}
