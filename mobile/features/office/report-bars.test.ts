import { addFigures } from '@lorrybook/domain/reports/figures';
import { reportBars } from './report-bars';

function bars(from: string, to: string, counts: Record<string, number>) {
  const none = addFigures([]);
  const days = Object.entries(counts).map(([day, bookingCount]) => ({
    ...none,
    day,
    bookingCount,
  }));
  const report = { ...none, from, to, onTimePct: null, days };
  return reportBars(report, 'bookingCount').map(
    ({ label, value }) => `${label}: ${value}`
  );
}

test('a quiet day keeps its place in the chart', () => {
  expect(bars('2026-12-31', '2027-01-02', { '2026-12-31': 2, '2027-01-02': 5 })).toEqual([
    '31 Dec 2026: 2',
    '1 Jan 2027: 0',
    '2 Jan 2027: 5',
  ]);
});

test('a long period is drawn by month', () => {
  const counts = { '2026-12-31': 2, '2027-03-01': 5, '2027-03-31': 1 };
  expect(bars('2026-12-31', '2027-04-02', counts)).toEqual([
    'Dec 2026: 2',
    'Jan 2027: 0',
    'Feb 2027: 0',
    'Mar 2027: 6',
    'Apr 2027: 0',
  ]);
});
