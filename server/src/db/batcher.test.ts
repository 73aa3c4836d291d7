import { expect, test } from 'vitest';
import { batched } from './batcher';

function recorded(rules = {}) {
  const batches = [];
  const run = async (items) => {
    batches.push(items);
    await new Promise((done) => setTimeout(done));
    if (items.includes('bad')) throw new Error('The batch failed');
    return items.map((item) => item.toUpperCase());
  };
  return { batches, call: batched({ run, lanes: 2, capacity: 3, ...rules }) };
}

test('calls that come together share a batch, up to its capacity', async () => {
  const { batches, call } = recorded();
  expect(await Promise.all([...'abcde'].map(call))).toEqual([...'ABCDE']);
  expect(batches).toEqual([[...'abc'], [...'de']]);
});

test('items with one key run apart and in order, holding up no others', async () => {
  const { batches, call } = recorded({ keyOf: (item) => item[0] });
  await Promise.all(['a1', 'a2', 'b1', 'a3'].map(call));
  expect(batches).toEqual([['a1', 'b1'], ['a2'], ['a3']]);
});

test('a failed batch fails its own callers alone', async () => {
  const { call } = recorded({ capacity: 2, lanes: 1 });
  const results = await Promise.allSettled(['a', 'bad', 'c'].map(call));
  expect(results.map(({ status }) => status)).toEqual([
    'rejected',
    'rejected',
    'fulfilled',
  ]);
});
