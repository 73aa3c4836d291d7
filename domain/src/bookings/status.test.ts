import { expect, test } from 'vitest';
import { assertCanMove, STATUSES } from './status';

const ALLOWED = [
  'booked > assigned',
  'booked > handed_to_partner',
  'booked > cancelled',
  'assigned > in_transit',
  'in_transit > arrived',
  'arrived > delivered',
  'handed_to_partner > delivered',
];

test.each(STATUSES.flatMap((from) => STATUSES.map((to) => [from, to] as const)))(
  '%s to %s',
  (status, to) => {
    const move = () => assertCanMove({ number: 'PUN-26-000001', status }, to);
    if (ALLOWED.includes(`${status} > ${to}`)) expect(move).not.toThrow();
    else
      expect(move).toThrow(
        expect.objectContaining({ status: 409, code: 'invalid_transition' })
      );
  }
);
