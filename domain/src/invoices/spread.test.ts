import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumOf } from '../lists';
import { settledBy, spreadReceipt } from './spread';

test('a receipt fills balances in order, and what is over stays with the last', () => {
  const spread = (amountPaise: number) =>
    spreadReceipt({ amountPaise, tdsPaise: 0 }, [500, 300, 200]).map(settledBy);
  expect([500, 600, 1100].map(spread)).toEqual([[500], [500, 100], [500, 300, 300]]);
});

test('the parts add up to the money and to the TDS, and none is below 0', () => {
  const paise = fc.integer({ min: 1, max: 50_000 });
  fc.assert(
    fc.property(
      fc.nat(200_000),
      paise,
      fc.array(paise, { minLength: 1 }),
      (amountPaise, tdsPaise, balances) => {
        const parts = spreadReceipt({ amountPaise, tdsPaise }, balances);
        expect(sumOf(parts, (part) => part.amountPaise)).toBe(amountPaise);
        expect(sumOf(parts, (part) => part.tdsPaise)).toBe(tdsPaise);
        expect(Math.min(...parts.flatMap(Object.values))).toBeGreaterThanOrEqual(0);
        expect(parts.slice(0, -1).map(settledBy)).toEqual(
          balances.slice(0, parts.length - 1)
        );
      }
    ),
    { seed: 194 }
  );
});
