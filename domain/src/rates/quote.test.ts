import { expect, test } from 'vitest';
import type { Rate } from './calls';
import { bookedRate, freightAt, laneRates, rateFor } from './quote';

const rate = (terms: Partial<Rate>): Rate => ({
  id: '',
  fromCity: 'Pune',
  toCity: 'Aurangabad',
  toStateCode: null,
  basis: 'per_kg',
  vehicleType: null,
  ratePaise: 850,
  minimumPaise: 0,
  minimumKg: null,
  partyId: null,
  partyName: null,
  ...terms,
});

test.each([
  [{}, 3, 30, 25_500],
  [{ minimumPaise: 30_000 }, 3, 30, 30_000],
  [{ minimumPaise: 30_000 }, 1, 0, 0],
  // 1.005 × 100 is 100.49999… in floating point.
  [{ ratePaise: 100 }, 1, 1.005, 101],
  [{ basis: 'per_package', ratePaise: 12_000 }, 3, 30, 36_000],
  [{ basis: 'per_tonne', ratePaise: 245_000, minimumKg: 9000 }, 1, 9_340, 2_288_300],
  [{ basis: 'per_tonne', ratePaise: 245_000, minimumKg: 9000 }, 0, 0, 2_205_000],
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

test('the payer’s own rate comes before the lane’s, and is nobody else’s', () => {
  const lane = [
    rate({ id: 'lane' }),
    rate({ id: 'trailer', basis: 'per_vehicle', vehicleType: 'Trailer' }),
    rate({ id: 'contract', partyId: 'mill' }),
    rate({ id: 'contract, any truck', partyId: 'mill', basis: 'per_tonne' }),
  ];
  const trailer = { type: 'ftl', vehicleType: 'Trailer' } as const;
  expect(rateFor(lane, { type: 'parcel', payerId: 'mill' })?.id).toBe('contract');
  expect(rateFor(lane, { type: 'parcel', payerId: 'shop' })?.id).toBe('lane');
  expect(rateFor(lane, { ...trailer, payerId: 'mill' })?.id).toBe('contract, any truck');
  expect(rateFor(lane, trailer)?.id).toBe('trailer');
});

test('a rate is printed only where it gives the freight, on the charged weight', () => {
  const bales = {
    packageCount: 7,
    weightKg: 185,
    chargedWeightKg: 200,
    rateBasis: 'per_kg',
    ratePaise: 850,
  } as const;
  expect(bookedRate({ ...bales, freightPaise: 170_000 })).toBe('₹8.50 per kg');
  expect(bookedRate({ ...bales, freightPaise: 150_000 })).toBeNull();
});
