import { expect, test } from 'vitest';
import { addressOf } from './address';

test.each([
  ['', 'Pune'],
  ['14 Market Yard,', '14 Market Yard, Pune'],
  ['14 Market Yard, PUNE - 411 037', '14 Market Yard, PUNE - 411 037'],
  ['Pune Road, Wagholi', 'Pune Road, Wagholi, Pune'],
])('“%s” names its city once', (address, whole) => {
  expect(addressOf({ address, city: 'Pune' })).toBe(whole);
});
