import type { CsvColumn } from '../csv/write';
import { entryDetail } from '../documents/statement';
import { plainRupees } from '../money';
import type { Day } from '../time';
import { ENTRY_KIND_LABELS, type Statement, type StatementEntry } from './account-calls';

type StatementRow = Pick<StatementEntry, 'date' | 'balancePaise'> &
  Partial<Pick<StatementEntry, 'number' | 'amountPaise'>> & {
    label: string;
    detail?: string;
  };

const ifAbove0 = (paise: number): string => (paise > 0 ? plainRupees(paise) : '');

export const STATEMENT_COLUMNS: CsvColumn<StatementRow>[] = [
  ['Date', (row) => row.date],
  ['Entry', (row) => row.label],
  ['Number', (row) => row.number],
  ['Detail', (row) => row.detail],
  ['Debit', ({ amountPaise = 0 }) => ifAbove0(amountPaise)],
  ['Credit', ({ amountPaise = 0 }) => ifAbove0(-amountPaise)],
  ['Balance', (row) => plainRupees(row.balancePaise)],
];

/** With `from`, they open with the balance brought forward to that day. */
export function statementRows(
  { items, broughtForwardPaise }: Pick<Statement, 'items' | 'broughtForwardPaise'>,
  from: Day | undefined
): StatementRow[] {
  return [
    ...(from
      ? [{ date: from, label: 'Brought forward', balancePaise: broughtForwardPaise }]
      : []),
    ...items.map((entry) => ({
      ...entry,
      label: ENTRY_KIND_LABELS[entry.kind],
      detail: entryDetail(entry),
    })),
  ];
}
