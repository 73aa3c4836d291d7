import type { CsvCell } from '../csv/write';
import { stateName } from '../india/states';
import { sumOf } from '../lists';
import { type Day, formatDay } from '../time';
import type { DocumentKind } from './number';
import type { Amounts, TaxBasis } from './tax';

/** An invoice or a note, as the month's files see it. */
export interface BookEntry extends TaxBasis, Amounts {
  id: string;
  kind: DocumentKind;
  number: string;
  sequence: number;
  issuedAt: Day;
  /** Voided outright. One that a credit note voided still stands, beside that note. */
  isVoid: boolean;
  partyName: string;
  partyGstin: string | null;
  /** The one whose return this is. */
  filerGstin: string;
  sac: string;
  /** The invoice itself, or the one that a note corrects. */
  invoiceNumber: string;
  invoiceIssuedAt: Day;
  invoiceTotalPaise: number;
}

export interface Sheet {
  headings: string[];
  rows: CsvCell[][];
}

export const isNote = ({ kind }: BookEntry): boolean => kind !== 'invoice';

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

/** Unbroken numbers of one series. */
export interface NumberRun {
  kind: DocumentKind;
  from: string;
  to: string;
  lastSequence: number;
  count: number;
  cancelled: number;
}

const prefixOf = (number: string): string => number.replace(/\d{1,16}$/, '');

/** Adds entries that come in number order. A new prefix, or a series moved upwards, starts another run. */
export function extendRuns(
  runs: NumberRun[],
  entries: readonly BookEntry[]
): NumberRun[] {
  for (const { kind, number, sequence, isVoid } of entries) {
    const last = runs.at(-1);
    const follows =
      last?.kind === kind &&
      last.lastSequence === sequence - 1 &&
      prefixOf(last.to) === prefixOf(number);
    const run = follows
      ? last
      : {
          kind,
          from: number,
          to: number,
          lastSequence: sequence,
          count: 0,
          cancelled: 0,
        };
    if (!follows) runs.push(run);
    run.to = number;
    run.lastSequence = sequence;
    run.count += 1;
    run.cancelled += Number(isVoid);
  }
  return runs;
}
