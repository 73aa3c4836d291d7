import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../time';
import { type Fix, isPingDue, trueFixTime } from './ping-rule';

const NOON = Date.UTC(2027, 0, 6, 6, 30);
const METRES_PER_DEGREE = 111_195;

const fix = (seconds: number, metresNorth = 0, accuracyM = 10): Fix => ({
  lat: 18.52 + metresNorth / METRES_PER_DEGREE,
  lng: 73.85,
  accuracyM,
  at: NOON + seconds * 1000,
});

function secondsKept(fixes: Fix[]) {
  const kept: Fix[] = [];
  for (const next of fixes) if (isPingDue(kept.at(-1), next)) kept.push(next);
  return kept.map(({ at }) => (at - NOON) / 1000);
}

const everySecond = (count: number, metresPerSecond: number) =>
  Array.from({ length: count }, (_, second) => fix(second, second * metresPerSecond));

describe('the ping rule', () => {
  test('a parked truck with a fix every second reports every 2 minutes', () => {
    expect(secondsKept(everySecond(400, 0))).toEqual([0, 120, 240, 360]);
  });

  test('a moving truck reports every 200 m', () => {
    expect(secondsKept(everySecond(45, 15))).toEqual([0, 14, 28, 42]);
  });

  test('199 m is not enough and 201 m is', () => {
    expect(secondsKept([fix(0), fix(5, 199), fix(6, 201)])).toEqual([0, 6]);
  });

  test('a rough fix that wanders within its error is not movement', () => {
    expect(secondsKept([fix(0), fix(5, 900, 2000), fix(125, 900, 2000)])).toEqual([
      0, 125,
    ]);
  });

  test('a fix that the system hands over late is skipped', () => {
    expect(secondsKept([fix(60, 900), fix(30, 450)])).toEqual([60]);
  });

  test('a fix dated next week does not silence the true ones', () => {
    const nextWeek = (7 * DAY_MS) / 1000;
    expect(secondsKept([fix(nextWeek), fix(10), fix(130)])).toEqual([nextWeek, 10, 130]);
  });
});

describe('with a phone three hours slow', () => {
  test("a fix stamped by the phone's clock is corrected", () => {
    expect(trueFixTime(NOON - 3 * HOUR_MS, 3 * HOUR_MS, NOON + 900)).toBe(NOON);
  });

  test('a fix stamped by the satellites is left alone', () => {
    expect(trueFixTime(NOON, 3 * HOUR_MS, NOON + 900)).toBe(NOON);
  });
});
