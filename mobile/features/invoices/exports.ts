import type { Company } from '@lorrybook/domain/company/settings';
import { type CsvColumn, csvFile } from '@lorrybook/domain/csv/write';
import { invoiceStackPaper } from '@lorrybook/domain/documents/invoice';
import type { Paper } from '@lorrybook/domain/documents/paper';
import { statementPaper } from '@lorrybook/domain/documents/statement';
import type { PartyAgeing } from '@lorrybook/domain/invoices/account-calls';
import {
  STATEMENT_COLUMNS,
  statementRows,
} from '@lorrybook/domain/invoices/statement-csv';
import { AGEING_BANDS } from '@lorrybook/domain/invoices/status';
import { plainRupees } from '@lorrybook/domain/money';
import type { Party } from '@lorrybook/domain/parties/calls';
import { countOf } from '@lorrybook/domain/words';
import { serverToday } from '@/api/clock';
import { readInvoicesToPrint, readWholeAgeing, readWholeStatement } from '@/api/invoices';
import { shareCsv } from '@/features/office/share-csv';
import { printPaper } from '@/platform/print';
import type { Period } from './periods';

/** About 100 pages, which is as much as a phone lays out in good time. */
const MOST_PRINTED_ENTRIES = 5000;

const AGEING_COLUMNS: CsvColumn<PartyAgeing>[] = [
  ['Party', (row) => row.partyName],
  ...AGEING_BANDS.map(
    ({ key, label }): CsvColumn<PartyAgeing> => [label, (row) => plainRupees(row[key])]
  ),
  ['Outstanding', (row) => plainRupees(row.outstandingPaise)],
  ['Credit', (row) => plainRupees(row.excessPaise)],
  ['Advances', (row) => plainRupees(row.advancesPaise)],
  ['Balance', (row) => plainRupees(row.balancePaise)],
];

function lastDay({ to }: Period): string {
  return to && to < serverToday() ? to : serverToday();
}

export async function readStatementPaper(
  company: Company,
  party: Party,
  period: Period
): Promise<Paper> {
  const statement = await readWholeStatement({ params: { id: party.id }, query: period });
  if (statement.items.length > MOST_PRINTED_ENTRIES) {
    const most = countOf(MOST_PRINTED_ENTRIES, 'entry', 'entries');
    throw new Error(`A PDF holds ${most}. Choose a shorter period, or export CSV.`);
  }
  const { from } = period;
  return statementPaper({ ...statement, company, party, from, to: lastDay(period) });
}

export async function shareStatementCsv(party: Party, period: Period): Promise<void> {
  const statement = await readWholeStatement({ params: { id: party.id }, query: period });
  await shareCsv(
    `Statement ${party.name} ${lastDay(period)}`,
    csvFile(STATEMENT_COLUMNS, statementRows(statement, period.from))
  );
}

export async function shareAgeingCsv(): Promise<void> {
  await shareCsv(
    `ageing-${serverToday()}`,
    csvFile(AGEING_COLUMNS, await readWholeAgeing())
  );
}

export async function printInvoices(
  filter: Parameters<typeof readInvoicesToPrint>[0]
): Promise<void> {
  await printPaper(invoiceStackPaper(await readInvoicesToPrint(filter)));
}
