import { monthOf } from '@lorrybook/domain/invoices/months';
import { groupBy, sumOf } from '@lorrybook/domain/lists';
import type { Report } from '@lorrybook/domain/reports/calls';
import { addDays, type Day, daysBetween, formatDay } from '@lorrybook/domain/time';

export type Measure = 'bookingCount' | 'invoicedPaise' | 'collectedPaise';

export interface Bar {
  label: string;
  value: number;
}

/** Beyond a quarter, a day's bar would be too thin to see or tap. */
const MOST_DAYS = 92;

export function barUnit({ from, to }: Pick<Report, 'from' | 'to'>): 'day' | 'month' {
  return daysBetween(from, to) < MOST_DAYS ? 'day' : 'month';
}

/** One bar for every day or month of the report, empty ones too. */
export function reportBars(report: Report, measure: Measure): Bar[] {
  const byDay = barUnit(report) === 'day';
  const startOf = (day: Day): Day => (byDay ? day : `${monthOf(day)}-01`);
  const daysOf = groupBy(report.days, ({ day }) => startOf(day));
  const bars: Bar[] = [];
  let start = startOf(report.from);
  while (start <= report.to) {
    bars.push({
      label: formatDay(start, byDay ? undefined : 'MMM YYYY'),
      value: sumOf(daysOf.get(start) ?? [], (day) => day[measure]),
    });
    start = startOf(addDays(start, byDay ? 1 : 31));
  }
  return bars;
}
