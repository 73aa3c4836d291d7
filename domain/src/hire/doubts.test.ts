import { expect, test } from 'vitest';
import { hireDoubt, hireItemDoubt } from './doubts';

test.each([
  [24_000, 30_000, false],
  [2_40_000, 30_000, true],
  [2400, 30_000, true],
  [24_000, 0, false],
  [24_00_000, 0, true],
])('a hire of ₹%i on freight of ₹%i is questioned: %s', (hire, freight, isAsked) => {
  expect(hireDoubt(hire * 100, freight * 100) !== null).toBe(isAsked);
});

test.each([
  ['hire_advance', 9000, 0, undefined],
  ['hire_advance', 90_000, 0, 'Advance: ₹90,000?'],
  ['hire_addition', 1000, 0, undefined],
  ['hire_addition', 10_000, 0, 'Addition: ₹10,000?'],
  ['hire_tds', 480, 0, undefined],
  ['hire_tds', 2400, 0, 'TDS of ₹2,400?'],
  ['hire_payment', 9000, 0, 'Pay before the POD is back?'],
  ['hire_payment', 9000, 1, undefined],
])('%s of ₹%i with %i POD back asks %s', (kind, rupees, podsBack, question) => {
  const hire = { hirePaise: 24_000_00, balancePaise: 9000_00, podsDue: 1, podsBack };
  const account = { hireCostPaise: 24_000_00, hireLines: [] };
  expect(
    hireItemDoubt({ kind, amountPaise: rupees * 100 }, hire, account)?.question
  ).toBe(question);
});
