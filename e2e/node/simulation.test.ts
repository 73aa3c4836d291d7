import { expect, test } from 'vitest';
import { SABOTAGES } from '../../bench/simulation/sabotage';
import { runSchedule } from '../../bench/simulation/schedule';
import { testServer } from '../../server/src/testing/test-server';

const server = await testServer();
const seeds = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

test('through every kind of mishap, nothing is lost, doubled or reordered', async () => {
  const met = new Set<string>();
  for (const seed of seeds(12)) {
    const { faults, mishaps } = await runSchedule(server, seed);
    expect(faults, `seed ${seed}`).toEqual([]);
    for (const [name, count] of Object.entries(mishaps)) if (count > 0) met.add(name);
  }
  expect(met.size).toBe(5);
});

test.each(SABOTAGES)('it catches an outbox that $name', async ({ shows, tamper }) => {
  let faults: string[] = [];
  for (const seed of seeds(60)) {
    ({ faults } = await runSchedule(server, seed, tamper));
    if (faults.some((fault) => fault.startsWith(shows))) break;
  }
  expect(faults.map((fault) => fault.split(':')[0])).toContain(shows);
});
