import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatRupees, parseRupees, plainRupees } from './money';

test.each([
  ['1,25,000.50', 12_500_050],
  ['125,000', 12_500_000],
  ['₹ 1,003', 100_300],
  ['Rs. 500/-', 50_000],
  ['.5', 50],
  ['1.10', 110],
  ['19.990', 1999],
  ['-₹40', -4000],
  ['12,50', null],
  ['1.005', null],
  ['1e3', null],
  ['', null],
  ['9'.repeat(20), null],
])('%s is %s paise', (typed, paise) => {
  expect(parseRupees(typed)).toBe(paise);
});

test('amounts show in lakhs and crores', () => {
  expect(formatRupees(12_345_650)).toBe('₹1,23,456.50');
  expect(formatRupees(1_234_567_800, { short: true })).toBe('₹1,23,45,678');
  expect(formatRupees(-1)).toBe('−₹0.01');
});

test('whatever is shown reads back as the same paise', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e14, max: 1e14 }), (paise) => {
      expect(parseRupees(formatRupees(paise))).toBe(paise);
      expect(parseRupees(plainRupees(paise))).toBe(paise);
    }),
    { seed: 1 }
  );
});
