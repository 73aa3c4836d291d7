import { dayField, instantField } from './api/fields';
import { addDays, type Day, daysBetween, indianDay } from './time';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' '
  );
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME = /(?:t|,? (?:at )?)\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m)? ?(?:ist)?$/;
/** A spreadsheet's own count of days, which shows when a cell loses its date format. */
const SERIAL = /^([345]\d{4})(?:\.\d+)?$/;
const SERIAL_ZERO = '1899-12-30';

export function dayOf(year: string, month: string, date: string): Day | null {
  const named =
    month.length >= 3 && MONTHS.findIndex((name) => name.startsWith(month)) + 1;
  const parts = [
    year.length === 2 ? `20${year}` : year,
    String(named || month).padStart(2, '0'),
    date.padStart(2, '0'),
  ];
  return dayField.safeParse(parts.join('-')).data ?? null;
}

export function partsOf(text: string): string[] {
  const bare = text
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/, '$1')
    .replace(/^(20\d\d)([01]\d)([0-3]\d)$/, '$1-$2-$3');
  return bare.match(/\d+|\p{L}+/gu) ?? [];
}

/** Day first, as in India, unless the year leads or the month is a word. */
export function readDay(text: string): Day | null {
  const serial = SERIAL.exec(text)?.[1];
  if (serial)
    return dayField.safeParse(addDays(SERIAL_ZERO, Number(serial))).data ?? null;
  const instant = text.includes('T') && instantField.safeParse(text).data;
  if (instant) return indianDay(instant);
  const [first = '', second = '', third = '', ...rest] = partsOf(text);
  if (rest.length > 0) return null;
  if (/^\d{4}$/.test(first)) return dayOf(first, second, third);
  return /^\d/.test(first) ? dayOf(third, second, first) : dayOf(third, first, second);
}

const HALF_A_YEAR = 183;

/** A date typed with no year is the one nearest to today. */
export function readTypedDay(text: string, today: Day): Day | null {
  const years = [-HALF_A_YEAR, HALF_A_YEAR].map((days) =>
    addDays(today, days).slice(0, 4)
  );
  const distance = (day: Day): number => Math.abs(daysBetween(today, day));
  const [nearest = null] = years
    .flatMap((year) => readDay(`${text} ${year}`) ?? [])
    .sort((one, other) => distance(one) - distance(other));
  return readDay(text.trim()) ?? nearest;
}

/** Minutes since midnight, from `14:30`, `1430`, `2.30 pm` or `2pm`. */
export function readTypedTime(text: string): number | null {
  const [, hour, minute = '0', half] =
    /^(\d{1,2})(?:[:. ]?([0-5]\d))? ?(?:([ap])m?)?$/.exec(text.trim().toLowerCase()) ??
    [];
  const hours = Number(hour);
  if (!(half ? hours >= 1 && hours <= 12 : hours <= 23)) return null;
  const sinceMidnight = half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours;
  return sinceMidnight * 60 + Number(minute);
}
