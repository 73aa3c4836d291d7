import { meCalls } from '@lorrybook/domain/auth/calls';
import { MINUTE_MS } from '@lorrybook/domain/time';
import { expect, test, vi } from 'vitest';
import { PUNE, pingAt, sendPings } from '../testing/pings';
import { testServer } from '../testing/test-server';
import { openYard } from '../testing/yard';

const LIMIT = 20;
const server = await testServer({ CALLS_PER_MINUTE: String(LIMIT) });

test('past the limit a user is told when to return, while their pings and other users go on', async () => {
  const { admin, driver, trip } = await openYard(server);
  const answers = await Promise.all(
    Array.from({ length: LIMIT + 1 }, () => driver.fetch(meCalls.read, {}))
  );
  const refused = answers.filter(({ ok }) => !ok);
  expect(refused.length).toBeLessThan(LIMIT / 2);
  expect(await refused[0]?.json()).toMatchObject({ status: 429, code: 'rate_limited' });
  expect(refused[0]?.headers.get('retry-after')).toMatch(/^[1-9]\d?$/);

  expect(await sendPings(driver, trip, pingAt(PUNE, Date.now()))).toMatchObject({
    accepted: 1,
  });
  expect((await admin.fetch(meCalls.read, {})).status).toBe(200);

  const now = vi.spyOn(Date, 'now').mockReturnValue(Date.now() + MINUTE_MS);
  expect((await driver.fetch(meCalls.read, {})).status).toBe(200);
  now.mockRestore();
});
