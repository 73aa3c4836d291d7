import { FLAG_LABELS, FLAGS, STATUS_LABELS, STATUSES } from '../bookings/status';
import { type CsvColumn, csvFile } from '../csv/write';
import { plainRupees } from '../money';
import type { Report } from './calls';
import { onTimePct } from './figures';

type Column = CsvColumn<Report['days'][number] & { overdueCount?: number }>;

const COLUMNS: Column[] = [
  ['Date', (row) => row.day],
  ['Bookings', (row) => row.bookingCount],
  ...STATUSES.map(
    (status): Column => [STATUS_LABELS[status], (row) => row.byStatus[status]]
  ),
  ...FLAGS.map((flag): Column => [FLAG_LABELS[flag], (row) => row.flagged[flag]]),
  ['Deliveries made', (row) => row.deliveryCount],
  ['On time', (row) => row.onTimeCount],
  ['On time (%)', onTimePct],
  ['Invoiced (₹)', (row) => plainRupees(row.invoicedPaise)],
  ['Credit notes (₹)', (row) => plainRupees(row.creditedPaise)],
  ['Collected (₹)', (row) => plainRupees(row.collectedPaise)],
  ['TDS (₹)', (row) => plainRupees(row.tdsPaise)],
  ['Overdue, undelivered', (row) => row.overdueCount],
];

/** A row for each day, and the totals last. */
export function reportCsv(report: Report): string {
  return csvFile(COLUMNS, [...report.days, { ...report, day: 'Total' }]);
}
