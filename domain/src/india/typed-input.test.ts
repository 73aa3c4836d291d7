import { expect, test } from 'vitest';
import { gstinField, phoneField } from '../api/fields';
import { consignmentNumber, readConsignmentNumber } from '../bookings/number';
import { gstinLooksMistyped } from './gstin';
import { tidyPlate } from './plate';

test.each(['+91 98765-43210', '098765 43210', '919876543210', '(987) 654 3210'])(
  'phone %s',
  (typed) => {
    expect(phoneField.parse(typed)).toBe('9876543210');
  }
);

test('a phone has ten digits, and may itself begin with 91', () => {
  expect(phoneField.parse('9123456780')).toBe('9123456780');
  expect(phoneField.safeParse('98765 4321').success).toBe(false);
});

test('a plate is tidied, and an unusual one is kept', () => {
  expect(['mh 12-ab 1234', 'ka596334'].map(tidyPlate)).toEqual([
    'MH12AB1234',
    'KA596334',
  ]);
});

test.each(['pun-26-123', ' PUN 26 000123', 'pun26000123'])('number %s', (typed) => {
  expect(readConsignmentNumber(typed)).toBe('PUN-26-000123');
});

test('a number grows a seventh digit', () => {
  expect(consignmentNumber('PUN', '2027-01-06', 1_000_000)).toBe('PUN-26-1000000');
});

test.each([
  ['27ZZZCR1001A1ZL', 'good'],
  ['29 zzzck3003c1ze', 'good'],
  ['04ZZZCC5005E1ZO', 'good'],
  ['24ZZZFG8008HAZO', 'good'],
  ['36ZZZCH1018L1Z0', 'good'],
  ['27PNEZ09009J1DM', 'good'],
  ['0717USA00001UNB', 'good'],
  ['0717USA00001UN5', 'mistyped'],
  ['0717UNO00157ON0', 'mistyped'],
  ['27PNEZ09009J1Z0', 'mistyped'],
  ['27ZZZCR1001A1C0', 'mistyped'],
  ['2717USA00001NR5', 'blocked'],
  ['9917USA29001OS5', 'blocked'],
  ['27ZZZCR1001A1ZA', 'mistyped'],
  ['27ZZZCR0101A1ZL', 'mistyped'],
  ['27ABCDE1234F1Z5', 'mistyped'],
  ['27ZZZCR1001A1Z', 'blocked'],
  ['00ZZZCR1001A1Z1', 'blocked'],
  ['27ZZZCR1O01A1ZL', 'blocked'],
])('GSTIN %s is %s', (typed, verdict) => {
  expect(gstinField.safeParse(typed).success).toBe(verdict !== 'blocked');
  expect(gstinLooksMistyped(typed)).toBe(verdict === 'mistyped');
});
