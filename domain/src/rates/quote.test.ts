import { expect, test } from 'vitest';
import type { Rate } from './calls';
import { freightAt, laneRates, rateFor } from './quote';

const rate = (terms: Partial<Rate>): Rate => ({
  id: '',
  fromCity: 'Pune',
  toCity: 'Aurangabad',
  toStateCode: null,
  basis: 'per_kg',
  vehicleType: null,
  ratePaise: 850,
  minimumPaise: 0,
  ...terms,
});

test.each([
  [{}, 3, 30, 25_500],
  [{ minimumPaise: 30_000 }, 3, 30, 30_000],
  [{ minimumPaise: 30_000 }, 1, 0, 0],
  // 1.005 × 100 is 100.49999… in floating point.
  [{ ratePaise: 100 }, 1, 1.005, 101],
  [{ basis: 'per_package', ratePaise: 12_000 }, 3, 30, 36_000],
  [{ basis: 'per_vehicle', ratePaise: 1_800_000 }, 0, 0, 1_800_000],
] as const)(
  '%o on %i packages of %f kg in all is %i paise',
  (terms, packageCount, weightKg, paise) => {
    expect(freightAt(rate(terms), { packageCount, weightKg })).toBe(paise);
  }
);

const card = [
  rate({ id: 'any state' }),
  rate({ id: 'Bihar', toStateCode: '10' }),
  rate({
    id: 'truck',
    toStateCode: '27',
    basis: 'per_vehicle',
    vehicleType: '32 ft Container',
  }),
];
const found = (from, stateCode, load) =>
  rateFor(laneRates(card, from, { name: 'aurangabad', stateCode }), load)?.id;

test('a rate for the very state wins, and a lane runs one way', () => {
  expect(found('PUNE', '10', { type: 'parcel' })).toBe('Bihar');
  expect(found('Pune', '27', { type: 'parcel' })).toBe('any state');
  expect(found('Aurangabad', '27', { type: 'parcel' })).toBeUndefined();
});

test('a full truck takes only the rate of its vehicle type', () => {
  expect(found('Pune', '27', { type: 'ftl', vehicleType: '32 ft  container' })).toBe(
    'truck'
  );
  expect(found('Pune', '27', { type: 'ftl', vehicleType: 'Trailer' })).toBeUndefined();
  expect(
    found('Pune', '10', { type: 'ftl', vehicleType: '32 ft container' })
  ).toBeUndefined();
});
