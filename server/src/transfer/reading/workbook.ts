import { unreadableFile } from '@lorrybook/domain/csv/header';
import { MAX_UNPACKED_BYTES } from '@lorrybook/domain/transfer/calls';
import { Unzip, UnzipInflate } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';

export interface Sheet {
  name: string;
  text: string;
}

const PIECE_BYTES = 16 * 1024;

/** An `.xlsx` file is a zip. */
export function isWorkbook(bytes: Uint8Array): boolean {
  return Buffer.from(bytes.subarray(0, 4)).equals(Buffer.from('PK\x03\x04'));
}

/** Counts what the zip really holds, whatever it declares, and keeps none of it. */
function unpacksTooLarge(bytes: Uint8Array): boolean {
  let size = 0;
  const zip = new Unzip((part) => {
    part.ondata = (error, piece) => {
      if (error) throw error;
      size += piece.length;
    };
    part.start();
  });
  zip.register(UnzipInflate);
  for (let at = 0; at < bytes.length && size <= MAX_UNPACKED_BYTES; at += PIECE_BYTES)
    zip.push(bytes.subarray(at, at + PIECE_BYTES));
  return size > MAX_UNPACKED_BYTES;
}

/** A cell as a spreadsheet shows it, which is to 15 digits. */
function shown(cell: unknown): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#VALUE!';
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  return String(cell ?? '');
}

async function openSheets(bytes: Uint8Array): Promise<Sheet[] | null> {
  if (unpacksTooLarge(bytes)) return null;
  return (await readWorkbook(Buffer.from(bytes))).map(({ sheet, data }) => ({
    name: sheet,
    text: Papa.unparse(data.map((cells) => cells.map(shown))),
  }));
}

/** The sheets that hold something, as CSV, so that one reader serves both kinds of file. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const sheets = await openSheets(bytes).catch(() => {
    throw unreadableFile(
      'This workbook cannot be read. In your spreadsheet, save it again as .xlsx or “CSV UTF-8”.'
    );
  });
  if (!sheets) throw unreadableFile('This workbook holds too much. Split it.');
  return sheets.filter(({ text }) => text);
}
