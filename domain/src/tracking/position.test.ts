import { expect, test } from 'vitest';
import { MINUTE_MS } from '../time';
import { lastSeenLabel } from './position';

test.each([
  [-1, null],
  [15, null],
  [16, 'Last seen 16 min ago'],
  [119, 'Last seen 119 min ago'],
  [120, 'Last seen 2 h ago'],
  [185, 'Last seen 3 h 5 min ago'],
  [3 * 24 * 60 + 90, 'Last seen 3 days ago'],
])('a position %i minutes old reads %s', (minutes, label) => {
  expect(lastSeenLabel(0, minutes * MINUTE_MS)).toBe(label);
});
