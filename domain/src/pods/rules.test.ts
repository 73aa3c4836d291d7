import { expect, test } from 'vitest';
import { canMove } from '../bookings/status';
import { stepsToDelivery } from './rules';

test.each(['assigned', 'in_transit', 'arrived', 'handed_to_partner'] as const)(
  'from %s, delivery is reached by allowed moves alone',
  (from) => {
    const steps = stepsToDelivery(from);
    expect(steps.at(-1)).toBe('delivered');
    expect(steps.every((to, index) => canMove(steps[index - 1] ?? from, to))).toBe(true);
  }
);
