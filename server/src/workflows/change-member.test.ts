import { randomUUID } from 'node:crypto';
import { meCalls } from '@lorrybook/domain/auth/calls';
import { memberCalls } from '@lorrybook/domain/company/members';
import { notificationCalls } from '@lorrybook/domain/notifications/calls';
import { expect, test } from 'vitest';
import { Firm, newEmail, signIn } from '../testing/firm';
import { testServer } from '../testing/test-server';
import { planTrip, startTrip } from '../testing/trips';
import { openYard } from '../testing/yard';

const server = await testServer();

const inbox = async (person) =>
  (await person.send(notificationCalls.list, { query: {} })).items;
const unread = async (person) =>
  (await inbox(person)).filter(({ read }) => !read).map(({ event }) => event);
const change = (admin, { member }, body) =>
  admin.send(memberCalls.update, { params: { id: member.id }, body });
const invite = (firm, email, role) =>
  firm.admin.send(memberCalls.invite, {
    body: { id: randomUUID(), email, name: 'Asha', role },
  });

test.each([1, 2])(
  'a newcomer with %i invites has only later news unread',
  async (invites) => {
    const [firm, email] = [await Firm.open(server), newEmail()];
    const { id: memberId } = await invite(firm, email, 'operator');
    if (invites === 2) await invite(await Firm.open(server), email, 'operator');
    await firm.book();
    const newcomer = await signIn(server, email);
    await newcomer.send(meCalls.join, { body: { memberId } });
    expect(await inbox(newcomer)).toMatchObject([{ read: true }]);

    await firm.book();
    expect(await unread(await signIn(server, email))).toEqual(['booking_created']);
  }
);

test('a trip given before a driver joined stays unread, and promotion adds no old news', async () => {
  const [firm, email] = [await Firm.open(server), newEmail()];
  const member = await invite(firm, email, 'driver');
  await planTrip(firm, [await firm.book()], { driverMemberId: member.id });
  await firm.book();
  const driver = await signIn(server, email);
  await firm.book();
  await change(firm.admin, { member }, { role: 'operator' });
  expect(await unread(driver)).toEqual(['trip_assigned']);
});

test('deactivating a driver on the road tells the staff once, and tells the driver why', async () => {
  const { firm, admin, driver, trip, readTrip } = await openYard(server);
  await startTrip(driver, trip);
  const operator = await firm.hire('operator');
  await change(admin, driver, { active: false });
  await change(admin, driver, { active: false });

  expect((await readTrip()).alerts).toMatchObject([
    { message: expect.stringContaining('has this running trip') },
  ]);
  expect(await unread(operator)).toEqual(['needs_attention']);
  expect(await driver.send(meCalls.read, {})).toMatchObject({
    member: null,
    deactivatedBy: [firm.company.name],
  });

  await change(admin, driver, { active: true });
  expect(await driver.send(meCalls.read, {})).toMatchObject({
    invites: [{ role: 'driver' }],
    deactivatedBy: [],
  });
});

test('a driver who leaves raises the alert, and is not told that they were deactivated', async () => {
  const { driver, readTrip } = await openYard(server);
  await driver.send(meCalls.leave, {});
  expect((await readTrip()).alerts).toMatchObject([
    { message: expect.stringContaining('another driver') },
  ]);
  expect(await driver.send(meCalls.read, {})).toMatchObject({ deactivatedBy: [] });
});
