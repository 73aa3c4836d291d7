import type { CsvCell } from '../csv/write';
import { stateName } from '../india/states';
import { sumOf } from '../lists';
import { type Day, formatDay } from '../time';
import type { Amounts, TaxBasis } from './tax';

/** An invoice or a credit note, as the month's files see it. */
export interface BookEntry extends TaxBasis, Amounts {
  kind: 'invoice' | 'credit_note';
  number: string;
  sequence: number;
  issuedAt: Day;
  isVoid: boolean;
  partyName: string;
  partyGstin: string | null;
  /** The company's own. */
  filerGstin: string;
  sac: string;
  /** The invoice itself, or the one that a credit note corrects. */
  invoiceNumber: string;
  invoiceTotalPaise: number;
}

export interface Sheet {
  headings: string[];
  rows: CsvCell[][];
}

/** What an entry adds to the month's sales: a credit note takes away, and a void adds nothing. */
export function signed(entry: BookEntry, amount: keyof Amounts): number {
  if (entry.isVoid) return 0;
  return entry.kind === 'credit_note' ? 0 - entry[amount] : entry[amount];
}

export function netOf(entries: readonly BookEntry[], amount: keyof Amounts): number {
  return sumOf(entries, (entry) => signed(entry, amount));
}

export function dateCell({ issuedAt }: BookEntry): string {
  return formatDay(issuedAt, 'DD-MMM-YYYY');
}

export function placeCell({ placeOfSupply }: BookEntry): string {
  return `${placeOfSupply}-${stateName(placeOfSupply)}`;
}
