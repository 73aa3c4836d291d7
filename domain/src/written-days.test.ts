import { expect, test } from 'vitest';
import { readTypedDay, readTypedTime } from './written-days';

test.each([
  ['5/2/2027', '2027-02-05'],
  ['05-02-27', '2027-02-05'],
  ['5 Feb 2027', '2027-02-05'],
  ['2027-02-05', '2027-02-05'],
  ['5/2', '2027-02-05'],
  ['28.12', '2026-12-28'],
  ['28 dec', '2026-12-28'],
  ['2/25/2027', null],
  ['31/2', null],
  ['5', null],
  ['', null],
])('on 6 January 2027, "%s" is %s', (text, day) => {
  expect(readTypedDay(text, '2027-01-06')).toBe(day);
});

test('a time is read as people type it', () => {
  const read = (...typed) => typed.map(readTypedTime);
  expect(read('14:30', '1430', '2.30 pm', ' 2:30PM ')).toEqual([870, 870, 870, 870]);
  expect(read('12 am', '12pm', '930', '9')).toEqual([0, 720, 570, 540]);
  expect(read('', '24:00', '13 pm', '9:75', 'noon')).toEqual(Array(5).fill(null));
});
