import { expect, test } from 'vitest';
import { testServer } from '../testing/test-server';
import { sendBadRequests } from '../testing/walk/bad-requests';

const server = await testServer();

test('bad requests on every route get clear refusals, and never a server error', async () => {
  const { byStatus, failures } = await sendBadRequests(server, 2000, 1);
  expect(failures).toEqual([]);
  // They reach the handlers: many get past the schemas, and few stop at the door.
  expect(byStatus[404] + byStatus[409]).toBeGreaterThan(100);
  expect(byStatus[401]).toBeLessThan(200);
});
