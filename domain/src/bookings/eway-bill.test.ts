import { expect, test } from 'vitest';
import { ewayReminder, formatEwayBill } from './eway-bill';

const kindOn6January = (facts) =>
  ewayReminder(
    { declaredValuePaise: 0, ewayBillNo: null, ewayBillExpiry: null, ...facts },
    '2027-01-06'
  )?.kind;

test('a bill is needed above ₹50,000, and not at it', () => {
  expect(kindOn6January({ declaredValuePaise: 5_000_000 })).toBeUndefined();
  expect(kindOn6January({ declaredValuePaise: 5_000_001 })).toBe('missing');
  expect(
    kindOn6January({ declaredValuePaise: 5_000_001, ewayBillNo: '181234567890' })
  ).toBeUndefined();
});

test.each([
  ['2027-01-05', 'lapsed'],
  ['2027-01-06', 'lapsing'],
  ['2027-01-07', 'lapsing'],
  ['2027-01-08', undefined],
])('a bill valid until %s is %s', (ewayBillExpiry, kind) => {
  expect(kindOn6January({ ewayBillNo: '181234567890', ewayBillExpiry })).toBe(kind);
});

test.each([
  { status: 'delivered' },
  { status: 'cancelled' },
  { status: 'assigned', flag: 'withdrawn' },
])('goods that will not move need no reminder: %o', (facts) => {
  expect(kindOn6January({ declaredValuePaise: 9_000_000, ...facts })).toBeUndefined();
});

test('the number is shown in fours', () => {
  expect(formatEwayBill('181234567890')).toBe('1812 3456 7890');
});
