import { authCalls, meCalls } from '@lorrybook/domain/auth/calls';
import { notificationCalls } from '@lorrybook/domain/notifications/calls';
import { DAY_MS } from '@lorrybook/domain/time';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { grants } from '../db/schema/auth';
import { deviceTokens } from '../db/schema/notifications';
import { Client } from '../testing/client';
import { Firm, signIn } from '../testing/firm';
import { testServer } from '../testing/test-server';

const server = await testServer();
const { db } = server.services.database;
const nobody = new Client(server.url);
const firm = await Firm.open(server);
const device = { body: { token: 'phone', platform: 'android' } };

const leftOf = async ({ member }) => ({
  grants: await db.$count(grants, eq(grants.userId, member.userId)),
  devices: await db.$count(deviceTokens, eq(deviceTokens.memberId, member.id)),
});

test('a sign-out ends the session, whatever is in flight', async () => {
  for (let round = 0; round < 15; round++) {
    const driver = await firm.hire('driver');
    const refresh = () => nobody.fetch(authCalls.refresh, { body: driver.tokens });
    await Promise.all([
      refresh(),
      driver.send(authCalls.signOut, {}),
      driver.fetch(notificationCalls.registerDevice, device),
      refresh(),
      refresh(),
    ]);
    expect(await leftOf(driver)).toEqual({ grants: 0, devices: 0 });
  }
});

test('one refresh token gives fifty new pairs at most, and those go on working', async () => {
  const { tokens } = await signIn(server);
  const answers = await Promise.all(
    Array.from({ length: 55 }, () => nobody.fetch(authCalls.refresh, { body: tokens }))
  );
  const granted = answers.filter(({ ok }) => ok);
  expect(granted).toHaveLength(50);
  const next = await nobody.send(authCalls.refresh, { body: await granted[0].json() });
  expect((await new Client(server.url, next).fetch(meCalls.read, {})).status).toBe(200);
});

test('a sign-out that is sent days later ends the session and its device token', async () => {
  const driver = await firm.hire('driver');
  await driver.send(notificationCalls.registerDevice, device);
  const body = driver.tokens;
  await nobody.send(authCalls.refresh, { body });
  server.setClock(Date.now() + 3 * DAY_MS);
  await nobody.send(authCalls.revoke, { body });
  expect(await leftOf(driver)).toEqual({ grants: 0, devices: 0 });
  expect((await nobody.fetch(authCalls.revoke, { body })).status).toBe(204);
});
