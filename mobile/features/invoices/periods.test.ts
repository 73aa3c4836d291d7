import { addMonths, monthPeriod } from '@lorrybook/domain/invoices/months';
import { periodLabel, usualPeriods } from './periods';

test('a month ends on its own last day, and months run across the new year', () => {
  expect(monthPeriod('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('the financial year turns on 1 April', () => {
  const years = (today: string) =>
    usualPeriods(today).filter(({ label }) => label.startsWith('FY'));
  expect(years('2027-03-31')[0]).toEqual({
    label: 'FY 2026-27',
    from: '2026-04-01',
    to: '2027-03-31',
  });
  expect(years('2027-04-01').map(({ label }) => label)).toEqual([
    'FY 2027-28',
    'FY 2026-27',
  ]);
});

test.each([
  [{}, 'All time'],
  [{ from: '2026-12-01', to: '2026-12-31' }, 'Last month'],
  [{ from: '2026-12-01', to: '2026-12-15' }, '1 Dec 2026 to 15 Dec 2026'],
  [{ from: '2026-12-01' }, 'From 1 Dec 2026'],
  [{ to: '2026-12-15' }, 'Up to 15 Dec 2026'],
])('%j is called "%s"', (period, label) => {
  expect(periodLabel(period, '2027-01-06')).toBe(label);
});
