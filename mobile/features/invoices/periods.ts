import { addMonths, monthOf, monthPeriod } from '@lorrybook/domain/invoices/months';
import { financialYearLabel } from '@lorrybook/domain/invoices/number';
import {
  type Day,
  financialYear,
  financialYearDays,
  formatDay,
} from '@lorrybook/domain/time';

/** Both days count. An end that is left out is open. */
export interface Period {
  from?: Day | undefined;
  to?: Day | undefined;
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
