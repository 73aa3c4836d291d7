import { expect, test } from 'vitest';
import { stopFileStore } from '../../bench/drills/faults';
import { Ground } from '../../bench/drills/ground';
import { backUpAndRestore } from '../../bench/drills/restore';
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
