import { gstr1Table } from './gstr1';
import { type BookEntry, extendRuns, type NumberRun } from './month-book';
import { amountsShape } from './record';
import type { Amounts } from './tax';

const AMOUNTS = Object.keys(amountsShape) as (keyof Amounts)[];

/** All that GSTR-1's summaries need of a month, in a few rows however many documents it has. */
export class MonthTotals {
  readonly runs: NumberRun[] = [];
  private readonly alike = new Map<string, BookEntry>();

  /** Give it the month's entries in number order, any number at a time. */
  add(entries: readonly BookEntry[]): void {
    extendRuns(this.runs, entries);
    for (const entry of entries) {
      const table = gstr1Table(entry);
      if (!table) continue;
      const { kind, sac, placeOfSupply, taxRatePct, taxKind, partyGstin } = entry;
      const key = [
        table,
        kind,
        sac,
        placeOfSupply,
        taxRatePct,
        taxKind,
        !partyGstin,
      ].join(' ');
      const sum = this.alike.get(key);
      if (sum) for (const amount of AMOUNTS) sum[amount] += entry[amount];
      else this.alike.set(key, { ...entry });
    }
  }

  /** One entry for all the reported documents that no summary tells apart. */
  get sums(): BookEntry[] {
    return [...this.alike.values()];
  }
}
