import Papa from 'papaparse';

export type CsvCell = string | number | null | undefined;

/** A heading, and how a record fills the cell under it. Give money as `plainRupees`. */
export type CsvColumn<T> = readonly [heading: string, cell: (record: T) => CsvCell];

export const CSV_MIME_TYPE = 'text/csv';

/** Without this mark at the start, Excel misreads ₹ and Indian scripts. */
export const BYTE_ORDER_MARK = '\uFEFF';

// What a spreadsheet would run. A plain negative number starts alike, but stays a number.
const FORMULA = /^(?!-\d+(?:\.\d+)?$)[=+\-@\t\r]/;

/** Whole lines, so that chunks can follow one another. A would-be formula gets a leading `'`. */
export function csvLines(rows: CsvCell[][]): string {
  if (rows.length === 0) return '';
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

export function csvHeading<T>(columns: readonly CsvColumn<T>[]): string {
  return csvLines([columns.map(([heading]) => heading)]);
}

export function csvRecords<T>(
  columns: readonly CsvColumn<T>[],
  records: readonly T[]
): string {
  return csvLines(records.map((record) => columns.map(([, cell]) => cell(record))));
}

/** A whole file. Leave the mark off where a program reads it, and not a spreadsheet. */
export function csvFile<T>(
  columns: readonly CsvColumn<T>[],
  records: readonly T[],
  { byteOrderMark = true } = {}
): string {
  const mark = byteOrderMark ? BYTE_ORDER_MARK : '';
  return mark + csvHeading(columns) + csvRecords(columns, records);
}
