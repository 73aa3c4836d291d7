import { expect, test } from 'vitest';
import { collectionDoubt, dayDoubt, excessDoubt, taxRateDoubt, tdsDoubt } from './doubts';

test('an amount is doubted beyond rounding, and at the door for a dropped digit too', () => {
  expect(excessDoubt(90_000_00, 945_00)).toEqual({
    question: 'Received ₹90,000?',
    reason: 'That is ₹89,055 more than the ₹945 due.',
  });
  expect([950_00, 945_00, 50_00, 0].map((paise) => excessDoubt(paise, 945_00))).toEqual([
    null,
    null,
    null,
    null,
  ]);
  expect(
    [10_500_00, 1_050_00, 500_00, 105_00].map(
      (paise) => collectionDoubt(paise, 1_050_00)?.question
    )
  ).toEqual(['Received ₹10,500?', undefined, undefined, 'Received only ₹105?']);
});

test.each([
  [5_000_00, 850_00, 0, 'TDS is usually 1% or 2% of ₹850, so at most ₹17.'],
  [
    1_000_00,
    50_000_00,
    1_000_00,
    '₹1,000 was already deducted. TDS is usually 1% or 2% of ₹50,000 in all.',
  ],
  [
    500_00,
    50_000_00,
    500_00,
    '₹500 was already deducted. TDS is usually 1% or 2% of ₹50,000 in all.',
  ],
  [1_180_00, 50_000_00, 0, undefined],
  [250_00, 50_000_00, 250_00, undefined],
  [0, 50_000_00, 5_000_00, undefined],
])('TDS of %d on %d after %d', (tds, taxable, earlier, reason) => {
  expect(tdsDoubt(tds, taxable, earlier)?.reason).toBe(reason);
});

test.each([
  ['2026-01-06', 'That is 365 days ago. Check the year.'],
  ['2072-01-06', 'That is 16,436 days from now. Check the year.'],
  ['2026-10-01', undefined],
  [null, undefined],
])('the day %s', (day, reason) => {
  expect(dayDoubt('Pickup on', day, '2027-01-06')?.reason).toBe(reason);
});

test('a half rate, or one that is no slab, is doubted', () => {
  expect([0, 2.5, 4, 5, 6, 9, 12, 18, 28].filter(taxRateDoubt)).toEqual([2.5, 4, 6, 9]);
  expect(taxRateDoubt(2.5)?.reason).toMatch(/^That is half of 5%/);
});
