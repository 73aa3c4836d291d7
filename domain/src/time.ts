import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { t } from './language/translate';

dayjs.extend(utc);

/** A date as `YYYY-MM-DD`. It always means the day in India. */
export type Day = string;
export type Instant = Date | string | number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const IST_OFFSET_MS = 330 * MINUTE_MS;

function indianClock(at: Instant): Dayjs {
  return dayjs.utc(new Date(at).getTime() + IST_OFFSET_MS);
}

export function indianDay(at: Instant): Day {
  return indianClock(at).format('YYYY-MM-DD');
}

/** The instant at which an Indian day begins. */
export function startOfDay(day: Day): string {
  return new Date(dayjs.utc(day).valueOf() - IST_OFFSET_MS).toISOString();
}

export function addDays(day: Day, days: number): Day {
  return dayjs.utc(day).add(days, 'day').format('YYYY-MM-DD');
}

export function daysBetween(from: Day, to: Day): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** The year in which the day's financial year (April to March) began. */
export function financialYear(day: Day): number {
  const date = dayjs.utc(day);
  return date.month() >= 3 ? date.year() : date.year() - 1;
}

/** The first and last day of the financial year that began in `year`. */
export function financialYearDays(year: number): { from: Day; to: Day } {
  return { from: `${year}-04-01`, to: `${year + 1}-03-31` };
}

export function formatDay(day: Day, pattern = 'D MMM YYYY'): string {
  return dayjs.utc(day).format(pattern);
}

export function formatTime(at: Instant): string {
  return indianClock(at).format('h:mm a');
}

export function formatInstant(at: Instant): string {
  return indianClock(at).format('D MMM YYYY, h:mm a');
}

export function dayHeading(day: Day, today: Day): string {
  if (day === today) return t('Today');
  return day === addDays(today, -1) ? t('Yesterday') : formatDay(day);
}
