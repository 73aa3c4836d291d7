import dayjs from 'dayjs';
import { addDays, type Day, formatDay } from '../time';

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
