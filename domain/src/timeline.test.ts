import { expect, test } from 'vitest';
import { dateStep, inOrderOfTime, pickupBound, stepBounds } from './timeline';

const at = (time) => `2027-01-08T${time}:00.000Z`;
const now = at('12:00');
const bounds = stepBounds([at('08:00'), null, at('09:00')]);

test.each([
  ['no time', undefined, now],
  ['a time to come', at('13:00'), now],
  ['a time after the last step', at('10:00'), at('10:00')],
  ['a clock that is a minute slow', at('08:59'), at('09:00')],
])('a step with %s is not at fault', (_, claimed, dated) => {
  expect(dateStep(claimed, now, bounds)).toEqual({ at: dated });
});

test('a step before the last one is dated now, and names that step', () => {
  expect(dateStep(at('07:00'), now, bounds)).toEqual({
    at: now,
    fault: { claimedAt: at('07:00'), bound: { at: at('09:00'), by: 'step' } },
  });
});

test('a start can be 30 Indian days before the pickup, and no more', () => {
  const pickup = [pickupBound('2027-01-08')];
  expect(dateStep('2026-12-08T18:30:00.000Z', now, pickup).fault).toBeUndefined();
  expect(dateStep('2026-12-08T18:00:00.000Z', now, pickup).fault).toBeDefined();
});

test('a start that happens now is believed, however far off the pickup date is', () => {
  expect(dateStep(at('11:59'), now, [pickupBound('2027-06-01')])).toEqual({ at: now });
});

test('a late note goes where it happened, and moves keep their order', () => {
  const [booked, left, delivered, attempt] = [
    { kind: 'move', at: at('08:00') },
    { kind: 'move', at: at('07:00') },
    { kind: 'move', at: at('11:00') },
    { kind: 'note', at: at('10:00') },
  ];
  expect(inOrderOfTime([booked, left, delivered, attempt])).toEqual([
    booked,
    left,
    attempt,
    delivered,
  ]);
});
