import type { CallInput } from '@lorrybook/domain/api/call';
import { describeFault } from '@lorrybook/domain/csv/row';
import {
  type ExportKind,
  type ImportKind,
  type ImportPreview,
  type ImportTally,
  transferCalls,
} from '@lorrybook/domain/transfer/calls';
import Papa from 'papaparse';
import type { Client } from './client';

export function fileInput(
  kind: ImportKind,
  content: string | Uint8Array<ArrayBuffer>
): CallInput<typeof transferCalls.preview> & { body: FormData } {
  const body = new FormData();
  body.append('file', new Blob([content]), 'register.csv');
  return { query: { kind }, body };
}

export async function finishImport(
  admin: Client,
  { id }: ImportPreview
): Promise<ImportTally> {
  for (;;) {
    const progress = await admin.send(transferCalls.addNext, { params: { id } });
    if (progress.doneCount === progress.readyCount) return progress;
  }
}

export async function importFile(
  admin: Client,
  kind: ImportKind,
  content: string | Uint8Array<ArrayBuffer>
): Promise<ImportPreview & ImportTally> {
  const preview = await admin.send(transferCalls.preview, fileInput(kind, content));
  return { ...preview, ...(await finishImport(admin, preview)) };
}

/** Each fault as the app words it, after its row. */
export function said({ faults }: ImportPreview): string[] {
  return faults.map((fault) => `${fault.row} ${describeFault(fault)}`);
}

export async function exportFile(admin: Client, kind: ExportKind): Promise<string> {
  return String(await admin.send(transferCalls.export, { params: { kind } }));
}

/** Each row by its headings. */
export function csvRows(text: string): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true })
    .data;
}

/** A made-up register of parcels, with a new party for every twenty rows. */
export function bookingRegister(rowCount: number): string {
  const parties = Math.ceil(rowCount / 20);
  const party = (n: number): string =>
    `Trader ${n % parties},${9_800_000_000 + (n % parties)}`;
  const rows = Array.from(
    { length: rowCount },
    (_, n) =>
      `${n + 1},${(n % 28) + 1}/01/2027,${party(n)},${party(n * 7 + 1)},Nagpur,${(n % 9) + 1},Cartons,${(n % 500) + 10},"₹1,250.50"`
  );
  const headings =
    'LR No,Date,Consignor,Consignor phone,Consignee,Consignee phone,To,Pkgs,Goods,Weight,Freight';
  return [headings, ...rows].join('\r\n');
}
