import { addDays, type Day, financialYear } from '@lorrybook/domain/time';

export interface Period {
  from: Day;
  to: Day;
}

const startOfMonth = (day: Day): Day => `${day.slice(0, 7)}-01`;

export function usualPeriods(today: Day): Record<string, Period> & { '30 days': Period } {
  const lastMonthEnd = addDays(startOfMonth(today), -1);
  return {
    '30 days': { from: addDays(today, -29), to: today },
    'This month': { from: startOfMonth(today), to: today },
    'Last month': { from: startOfMonth(lastMonthEnd), to: lastMonthEnd },
    'Financial year': { from: `${financialYear(today)}-04-01`, to: today },
  };
}
