import { expect, test } from 'vitest';
import { describeRoute } from './route';

test.each([
  ['Mumbai', '27', 'Aurangabad → Mumbai'],
  [' aurangabad', '27', 'Within Aurangabad'],
  ['Aurangabad', null, 'Within Aurangabad'],
  ['Aurangabad', '10', 'Aurangabad → Aurangabad'],
])(
  'from Aurangabad in Maharashtra to %s in state %s',
  (destCity, destStateCode, route) => {
    expect(
      describeRoute({
        originCity: 'Aurangabad',
        pickupStateCode: '27',
        destCity,
        destStateCode,
      })
    ).toBe(route);
  }
);
