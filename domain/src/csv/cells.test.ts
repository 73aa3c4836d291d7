import { expect, test } from 'vitest';
import { BALANCE, KILOGRAMS, LONG_NUMBER, RUPEES, STATE, TONNES } from './cells';
import { DAY } from './days';

test.each([
  '05/01/2027',
  '5-1-27',
  '5.1.2027',
  '5 Jan 2027',
  '05-JAN-27',
  '05Jan2027',
  '5th January, 2027',
  'Tue, Jan 5, 2027',
  '2027-01-05',
  '2027/1/5',
  '20270105',
  '05/01/2027 11:45 PM',
  '2027-01-05 00:00:00',
  '2027-01-04T18:30:00Z',
  '46392',
])('%s is 5 January 2027', (text) => expect(DAY.read(text)).toBe('2027-01-05'));

test.each([
  '29/02/2027',
  '5/1',
  '5-Jan',
  'Jan 2027',
  '5/1/1927',
  '5 Ju 2027',
  '5/1/27/3',
])('%s is no date', (text) => expect(DAY.read(text)).toBeNull());

test.each([
  ['₹1,25,000.00', 12_500_000],
  ['Rs. 125,000/-', 12_500_000],
  ['?1,25,000.00', 12_500_000],
  ['125000.000 INR', 12_500_000],
  ['₹ -', 0],
  ['(500.50)', -50_050],
  ['500.50-', -50_050],
  ['1.500', null],
  ['1500,50', null],
  ['12.345', null],
  ['1.5 lakh', null],
])('the amount %s is %s paise', (text, paise) => expect(RUPEES.read(text)).toBe(paise));

test('a balance is owed to us unless it says otherwise', () => {
  const read = ['500', '500 Dr', '500.00 CR.', '-500', '-500 Cr'].map(BALANCE.read);
  expect(read).toEqual([50_000, 50_000, -50_000, -50_000, null]);
});

test('a weight follows its unit, and an unknown unit is not guessed', () => {
  const read = ['1,250.5', '30 Kgs.', '1.005 MT', '30 lb', '12,5'].map(KILOGRAMS.read);
  expect(read).toEqual([1250.5, 30, 1005, null, null]);
  expect(['9', '9 MT', '7500 kg'].map(TONNES.read)).toEqual([9, 9, 7.5]);
});

test.each(['9876543210.0', '9,87,65,43,210', '9876543210 / 9123456780'])(
  '%s gives the phone',
  (text) => expect(LONG_NUMBER.read(text)).toBe('9876543210')
);

test('a state goes by its name, its letters or its code', () => {
  const names = [
    'TAMILNADU',
    'TN',
    '33',
    '33-Tamil Nadu',
    'Orissa',
    '7',
    'J & K',
    'Pune',
  ];
  expect(names.map(STATE.read)).toEqual(['33', '33', '33', '33', '21', '07', '01', null]);
});
