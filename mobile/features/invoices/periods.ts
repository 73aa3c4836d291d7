import { financialYearLabel } from '@lorrybook/domain/invoices/number';
import {
  addDays,
  type Day,
  financialYear,
  financialYearDays,
  formatDay,
} from '@lorrybook/domain/time';
import dayjs from 'dayjs';

/** Both days count. An end that is left out is open. */
export interface Period {
  from?: Day | undefined;
  to?: Day | undefined;
}

/** `2027-01`. */
export type Month = string;

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, months: number): Month {
  return dayjs(`${month}-01`).add(months, 'month').format('YYYY-MM');
}

export function formatMonth(month: Month): string {
  return formatDay(`${month}-01`, 'MMMM YYYY');
}

export function monthPeriod(month: Month): { from: Day; to: Day } {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export function usualPeriods(today: Day): (Period & { label: string })[] {
  const year = financialYear(today);
  return [
    { label: 'All time' },
    { label: 'Today', from: today, to: today },
    { label: 'This month', ...monthPeriod(monthOf(today)) },
    { label: 'Last month', ...monthPeriod(addMonths(monthOf(today), -1)) },
    ...[year, year - 1].map((start) => ({
      label: `FY ${financialYearLabel(start)}`,
      ...financialYearDays(start),
    })),
  ];
}

export function periodLabel({ from, to }: Period, today: Day): string {
  const usual = usualPeriods(today).find((each) => each.from === from && each.to === to);
  if (usual) return usual.label;
  if (from && to) return `${formatDay(from)} to ${formatDay(to)}`;
  return from ? `From ${formatDay(from)}` : `Up to ${formatDay(to ?? today)}`;
}
