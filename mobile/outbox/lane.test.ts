import { createLane } from './lane';
import { manualClock } from './testing';

function failingLane() {
  const clock = manualClock(0);
  const tries: number[] = [];
  const run = async () => {
    tries.push(clock.now() / 1000);
    throw new Error('No signal');
  };
  return { clock, tries, lane: createLane(clock, () => [{ key: 'job', run }]) };
}

test('waits double from a second up to a minute', async () => {
  const { clock, tries, lane } = failingLane();
  for (let second = 0; second < 200; second++) {
    await lane.drain();
    clock.advance(1000);
  }
  expect(tries).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('a clock set back does not stretch the wait', async () => {
  const { clock, tries, lane } = failingLane();
  await lane.drain();
  clock.advance(-3_600_000);
  await lane.drain();
  expect(tries).toEqual([0, -3600]);
});

test('a returning connection cuts the wait short', async () => {
  const { tries, lane } = failingLane();
  await lane.drain();
  lane.forgive();
  await lane.drain();
  expect(tries).toEqual([0, 0]);
});

test('a closed lane tries nothing more', async () => {
  const { clock, tries, lane } = failingLane();
  await lane.drain();
  lane.close();
  clock.advance(60_000);
  await lane.drain();
  expect(tries).toEqual([0]);
});
