import { paymentEffect, withTds } from './payment-entry';

const bill = { duePaise: 52_500_00, taxablePaise: 50_000_00 };

test('TDS comes out of a full payment, and a second rate replaces the first', () => {
  const atTwo = withTds({ amountPaise: 52_500_00, tdsPaise: 0 }, 2, bill);
  expect(atTwo).toEqual({ amountPaise: 51_500_00, tdsPaise: 1_000_00 });
  expect(withTds(atTwo, 1, bill)).toEqual({ amountPaise: 52_000_00, tdsPaise: 500_00 });
});

test('TDS leaves a typed amount alone', () => {
  expect(withTds({ amountPaise: 20_000_00, tdsPaise: 0 }, 2, bill).amountPaise).toBe(
    20_000_00
  );
});

test.each([
  [Number.NaN, 0, '₹52,500.00 is due'],
  [51_500_00, 1_000_00, 'Settles the ₹52,500.00 due'],
  [52_499_99, 0, 'Leaves ₹0.01 due'],
  [52_500_00, 1_000_00, '₹1,000.00 more than is due, kept as credit'],
])('%d with TDS of %d: %s', (amountPaise, tdsPaise, effect) => {
  expect(paymentEffect({ amountPaise, tdsPaise }, bill.duePaise)).toBe(effect);
});
