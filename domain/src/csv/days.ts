import type { Day } from '../time';
import { dayOf, partsOf, readDay } from '../written-days';
import { unreadableFile } from './header';
import type { CellReader, CsvRow } from './row';

export const DAY: CellReader<Day> = {
  read: readDay,
  advice: 'Write the day, month and year, like 25/01/2027',
};

/** One date that can only be month first puts every other date of its file in doubt. */
export function refuseMonthFirst<Key extends string>(
  rows: readonly CsvRow<Key>[],
  keys: readonly Key[]
): void {
  for (const row of rows) {
    for (const key of keys) {
      const [month = '', date = '', year = ''] = partsOf(row.peek(key));
      if (Number(date) > 12 && /^\d\d?$/.test(month) && dayOf(year, month, date)) {
        throw unreadableFile(
          `Row ${row.number} has the date “${row.peek(key)}”, with the month first. Write every date with the day first, like ${date}/${month}/${year}.`
        );
      }
    }
  }
}
