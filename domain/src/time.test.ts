import { expect, test } from 'vitest';
import { addDays, financialYear, formatInstant, indianDay, startOfDay } from './time';

test('a day turns at midnight in India', () => {
  expect(indianDay('2027-01-05T18:29:59Z')).toBe('2027-01-05');
  expect(indianDay('2027-01-05T18:30:00Z')).toBe('2027-01-06');
  expect(startOfDay('2027-01-06')).toBe('2027-01-05T18:30:00.000Z');
  expect(formatInstant('2027-01-05T18:31:00Z')).toBe('6 Jan 2027, 12:01 am');
});

test('the financial year begins on 1 April', () => {
  expect(financialYear('2027-03-31')).toBe(2026);
  expect(financialYear(addDays('2027-03-31', 1))).toBe(2027);
});
