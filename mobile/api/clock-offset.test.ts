import { nextOffset } from './clock-offset';

const reading = (aheadMs: number, roundTripMs = 200) => ({
  deviceTime: 1_000_000_000,
  serverTime: 1_000_000_000 + aheadMs,
  roundTripMs,
});

test('a clock that is hours out is corrected, and so is one that was put right', () => {
  expect(nextOffset(0, reading(10_800_000))).toBe(10_800_000);
  expect(nextOffset(10_800_000, reading(0))).toBe(0);
});

test("the network's delay does not move the clock", () => {
  expect(nextOffset(0, reading(-900))).toBe(0);
  expect(nextOffset(0, reading(-40_000, 45_000))).toBe(0);
});
