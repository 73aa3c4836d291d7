import { expect, test } from 'vitest';
import { type Cargo, loadFault, MAX_TRIP_CONSIGNMENTS } from './load';

const parcel = (weightKg: number): Cargo => ({
  number: 'P',
  type: 'parcel',
  status: 'booked',
  weightKg,
});

test('weights add up without a binary fraction tipping the scale', () => {
  expect(loadFault([parcel(1.1), parcel(2.2)], 3.3)).toBeUndefined();
  expect(loadFault([parcel(1.1), parcel(2.201)], 3.3)?.code).toBe('over_capacity');
});

test('capacity binds a full load too, and only where it is given', () => {
  const unweighed: Cargo = { ...parcel(0), type: 'ftl', capacityT: 9 };
  expect(loadFault([{ ...parcel(9000), type: 'ftl' }], 750)?.message).toMatch(
    /8,250 kg over.*two bookings/
  );
  expect(loadFault([unweighed], 750)?.code).toBe('over_capacity');
  expect(loadFault([{ ...unweighed, weightKg: 700 }], 750)).toBeUndefined();
  expect(loadFault([parcel(50_000)], null)).toBeUndefined();
});

test('a trip holds a limited number of consignments', () => {
  const full = Array(MAX_TRIP_CONSIGNMENTS).fill(parcel(1));
  expect(loadFault(full, null)).toBeUndefined();
  expect(loadFault([...full, parcel(1)], null)?.code).toBe('too_many_consignments');
});
