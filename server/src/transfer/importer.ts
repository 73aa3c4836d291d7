import type { ColumnRules } from '@lorrybook/domain/csv/header';
import type { CsvRow } from '@lorrybook/domain/csv/row';
import { v5 as namedId } from 'uuid';
import { isOneOf } from '../db/matching';
import type { consignments } from '../db/schema/bookings';
import type { ImportEntry } from '../db/schema/imports';
import type { parties } from '../db/schema/parties';
import type { Work } from '../db/work';

/** A row that is ready, with the words in which the preview shows it. */
export interface ReadyRow {
  row: number;
  title: string;
  detail: string;
  amountPaise: number;
  entry: ImportEntry;
}

/** Reads one file, a batch at a time, and remembers what the earlier batches held. */
export interface Importer<Key extends string> {
  rules: ColumnRules<Key>;
  dayColumns: Key[];
  /** Leaves out the rows that are already here, and those on which it marks a fault. */
  plan(work: Work, rows: CsvRow<Key>[]): Promise<ReadyRow[]>;
}

const ID_NAMESPACE = '6f1d3c52-8a47-4e0b-9b6e-52c1d7a4e9f3';

/** The same content always gets the same id, which is why a second import adds nothing. */
export function importedId({ companyId }: Work, ...content: unknown[]): string {
  return namedId(Buffer.from(JSON.stringify([companyId, ...content])), ID_NAMESPACE);
}

export async function storedIds(
  { tx }: Work,
  table: typeof parties | typeof consignments,
  ids: readonly string[]
): Promise<Set<string>> {
  const rows = await tx
    .select({ id: table.id })
    .from(table)
    .where(isOneOf(table.id, ids));
  return new Set(rows.map(({ id }) => id));
}
