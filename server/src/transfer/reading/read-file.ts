import { Refusal } from '@lorrybook/domain/api/problem';
import { refuseMonthFirst } from '@lorrybook/domain/csv/days';
import {
  type ColumnChoices,
  type ColumnRules,
  findHeader,
  unreadableFile,
} from '@lorrybook/domain/csv/header';
import type { RowFault } from '@lorrybook/domain/csv/row';
import { readTable, type Table } from '@lorrybook/domain/csv/table';
import { chunksOf } from '@lorrybook/domain/lists';
import { MAX_IMPORT_ROWS } from '@lorrybook/domain/transfer/calls';
import { isWorkbook, readSheets, type Sheet } from './workbook';

export interface FileJob {
  bytes: Uint8Array;
  rules: ColumnRules<string>;
  dayColumns: string[];
  choices: ColumnChoices | undefined;
  batchRows: number;
}

export interface PackedRow {
  number: number;
  cells: readonly string[];
  faults: RowFault[];
}

export interface PackedTable extends Omit<Table<string>, 'rows'> {
  sheets: string[];
  /** Each is the JSON of some `PackedRow`s. As text, they reach the server's thread at no cost. */
  batches: string[];
}

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw unreadableFile(
      'This is neither a UTF-8 text file nor an .xlsx workbook. In your spreadsheet, choose Save As and then .xlsx or “CSV UTF-8”.'
    );
  }
}

/** The sheet with the most known headings comes first. */
async function likeliestSheets({ bytes, rules, choices }: FileJob): Promise<Sheet[]> {
  return (await readSheets(bytes))
    .map((sheet) => ({
      ...sheet,
      known: findHeader(sheet.text, rules, choices ?? {}).placements.size,
    }))
    .sort((one, other) => other.known - one.known);
}

async function packTable(job: FileJob): Promise<PackedTable> {
  const sheets = isWorkbook(job.bytes) ? await likeliestSheets(job) : null;
  const text = sheets ? (sheets[0]?.text ?? '') : textOf(job.bytes);
  const { rows, ...outline } = readTable(text, job.rules, MAX_IMPORT_ROWS, job.choices);
  if (rows.length === 0 && outline.missingColumns.length === 0)
    throw unreadableFile('There are no rows under the headings.');
  refuseMonthFirst(rows, job.dayColumns);
  const packed = rows.map(({ number, cells, faults }) => ({ number, cells, faults }));
  return {
    ...outline,
    sheets: sheets?.map(({ name }) => name) ?? [],
    batches: chunksOf(packed, job.batchRows).map((batch) => JSON.stringify(batch)),
  };
}

/** Runs in a worker. A refusal would lose its class on the way back, so it goes as its words. */
export default async function readFile(job: FileJob): Promise<PackedTable | string> {
  return packTable(job).catch((error) => {
    if (error instanceof Refusal) return error.message;
    throw error;
  });
}
