import { afterScan, asExpected } from './counting';

const lot = { id: 'a', number: 'PUN-26-000001', expectedCount: 3, leg: {} };

test('a package counts once, however often its label is read', () => {
  const one = afterScan(lot, undefined, 2);
  expect(afterScan(lot, one, 2)).toBeUndefined();
  expect(afterScan(lot, one, 3).receivedCount).toBe(2);
});

test('the LR’s own number ticks it whole, and a later scan takes nothing from that', () => {
  expect(afterScan(lot, undefined, undefined)).toEqual(asExpected(lot));
  expect(afterScan(lot, asExpected(lot), 1).receivedCount).toBe(3);
});
