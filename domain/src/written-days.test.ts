import { expect, test } from 'vitest';
import { readTypedDay } from './written-days';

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
