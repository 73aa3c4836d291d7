import { expect, test } from 'vitest';
import { HeavyWork } from './heavy-work';

function gate() {
  let open: () => void;
  const opened = new Promise((resolve) => {
    open = resolve;
  });
  return { open, opened };
}

test("one company's backlog leaves room for another, and is itself bounded", async () => {
  const heavy = new HeavyWork(1);
  const { open, opened } = gate();
  const backlog = Array.from({ length: 11 }, () =>
    heavy.run('imports', 'loud', () => opened)
  );
  await expect(heavy.run('imports', 'loud', () => opened)).rejects.toMatchObject({
    status: 429,
    code: 'busy',
  });
  expect(await heavy.run('imports', 'quiet', async () => 'done')).toBe('done');
  open();
  await Promise.all(backlog);
});

test('companies take turns in a full lane', async () => {
  const heavy = new HeavyWork(1);
  const started = [];
  await Promise.all(
    [...'aaabbbccc'].map((company) =>
      heavy.run('imports', company, async () => started.push(company))
    )
  );
  expect(started.join('')).toBe('abcabcabc');
});

test('a job that fails gives up its turn', async () => {
  const heavy = new HeavyWork(1);
  const failing = heavy.run('rows', 'a', () => Promise.reject(new Error('broken')));
  const next = heavy.run('rows', 'a', async () => 'done');
  await expect(failing).rejects.toThrow('broken');
  expect(await next).toBe('done');
});

test("one company's transactions leave connections for another's", async () => {
  const heavy = new HeavyWork(2);
  const { open, opened } = gate();
  const begun = [];
  const all = [...'aaaab'].map((company) =>
    heavy.transact(company, () => {
      begun.push(company);
      return opened;
    })
  );
  expect(begun.join('')).toBe('aab');
  open();
  await Promise.all(all);
  expect(begun).toHaveLength(5);
});
