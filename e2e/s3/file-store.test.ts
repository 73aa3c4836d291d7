import { expect, onTestFinished, test } from 'vitest';
import { stopFileStore } from '../../bench/drills/faults';
import { Ground } from '../../bench/drills/ground';
import { backUpAndRestore } from '../../bench/drills/restore';
import { openS3Store } from '../../server/src/files/s3-store';
import { startSeaweed } from '../../server/src/testing/seaweed';

test('a dead file store refuses a POD whole, and takes it on return', async () => {
  expect(await Ground.use(stopFileStore)).toContain('went through on retry');
});

test('an installation on S3 restores to disk with the same records and PDFs', {
  timeout: 300_000,
}, async () => {
  const result = await Ground.use(async (ground) => {
    const store = await startSeaweed();
    ground.afterwards(store.remove);
    return backUpAndRestore(ground, { S3_URL: store.url }, [{}]);
  });
  expect(result).toContain('answers identical');
});

test('a store in a folder of its bucket lists, removes, and tells a missing file', async () => {
  const seaweed = await startSeaweed();
  onTestFinished(seaweed.remove);
  const url = new URL(seaweed.url);
  url.pathname += '/inner';
  const store = openS3Store(url.href);
  // One more than a page, once the first is removed.
  const paths = Array.from({ length: 1002 }, (_, n) => `firm/pods/${1000 + n}.jpg`);
  for (const path of [...paths, 'other/pods/1.jpg'])
    await store.put(path, Buffer.from('x'));
  await store.remove(paths[0]);
  await store.remove(paths[0]);

  const listed = [];
  for await (const file of store.list('firm/pods')) listed.push(file);
  expect(listed.map(({ path }) => path)).toEqual(paths.slice(1));
  expect(listed[0].storedAt).toBeGreaterThan(0);
  await expect(store.get(paths[0])).rejects.toMatchObject({ code: 'ENOENT' });
});
