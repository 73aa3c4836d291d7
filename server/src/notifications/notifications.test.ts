import { authCalls } from '@lorrybook/domain/auth/calls';
import { companyCalls } from '@lorrybook/domain/company/calls';
import { memberCalls } from '@lorrybook/domain/company/members';
import { notificationCalls } from '@lorrybook/domain/notifications/calls';
import { DAY_MS } from '@lorrybook/domain/time';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { closeSession } from '../auth/sessions';
import { deviceTokens } from '../db/schema/notifications';
import { inCompany } from '../db/work';
import { Firm } from '../testing/firm';
import { testServer } from '../testing/test-server';
import { dropAbandonedDevices } from './devices';
import { dropOldNotifications } from './inbox';
import { notify } from './notify';
import { relayPushes } from './push';

const server = await testServer();
const { services } = server;
const { db } = services.database;

const pushes = [];
const sender = {
  async send(message, devices) {
    pushes.push({ ...message, tokens: devices.map(({ token }) => token).sort() });
  },
};
// Twice, as two servers on one database would.
relayPushes(services, sender);
relayPushes(services, sender);

const inbox = async (person, query = {}) =>
  (await person.send(notificationCalls.list, { query })).items;
const unread = async (person) =>
  (await inbox(person)).filter(({ read }) => !read).map(({ body }) => body);
const register = (person, token) =>
  person.send(notificationCalls.registerDevice, { body: { token, platform: 'android' } });
const devicesOf = ({ member }) =>
  db.select().from(deviceTokens).where(eq(deviceTokens.memberId, member.id));
const pushesOf = (firm) =>
  pushes.filter(({ subjectId }) => subjectId === firm.company.id);

function tell(firm, reason, { to, by, thenFail } = {}) {
  const actor = { companyId: firm.company.id, member: by?.member ?? null };
  return inCompany(services, actor, async (work) => {
    const about = { subject: 'trip', subjectId: firm.company.id };
    await notify(work, {
      ...about,
      event: 'trip_started',
      coded: { code: 'not_delivered', number: 'PUN-26-000001', reason },
      memberId: to?.member.id,
    });
    if (thenFail) throw new Error('rolled back');
  });
}

test('a booking reaches other staff as unread, its maker as read, and no driver or stranger', async () => {
  const [firm, other] = [await Firm.open(server), await Firm.open(server)];
  const [operator, driver] = [await firm.hire('operator'), await firm.hire('driver')];
  const booking = await firm.book();

  const about = {
    event: 'booking_created',
    subject: 'consignment',
    subjectId: booking.id,
  };
  expect(await inbox(operator)).toMatchObject([{ ...about, read: false }]);
  expect(await inbox(firm.admin)).toMatchObject([{ ...about, read: true }]);
  expect(await inbox(driver)).toEqual([]);
  expect(await inbox(other.admin)).toEqual([]);

  const params = { id: (await inbox(operator))[0].id };
  for (const outsider of [driver, other.admin]) {
    expect(await outsider.refusal(notificationCalls.markRead, { params })).toMatchObject({
      status: 404,
    });
  }
});

test('a muted event is not written', async () => {
  const firm = await Firm.open(server);
  await firm.admin.send(companyCalls.update, {
    body: { mutedNotifications: ['booking_created'] },
  });
  await firm.book();
  await tell(firm, 'Not muted');
  expect(await inbox(firm.admin)).toMatchObject([{ body: 'Not muted' }]);
});

test("pages weave a member's own notifications with the staff's, newest first", async () => {
  const firm = await Firm.open(server);
  const operator = await firm.hire('operator');
  const audiences = [
    undefined,
    operator,
    operator,
    undefined,
    firm.admin,
    undefined,
    operator,
  ];
  for (const [index, to] of audiences.entries()) await tell(firm, String(index), { to });

  const titles = [];
  let cursor: string | undefined;
  do {
    const page = await operator.send(notificationCalls.list, {
      query: { limit: 2, cursor },
    });
    titles.push(page.items.map(({ body }) => body).join(''));
    cursor = page.nextCursor;
  } while (cursor);
  expect(titles).toEqual(['65', '32', '10']);
});

test('reading is per member, and "all" stops at the newest that they saw', async () => {
  const firm = await Firm.open(server);
  const operator = await firm.hire('operator');
  for (const title of ['a', 'b', 'c', 'd']) await tell(firm, title);
  const [, c, b, a] = await inbox(operator);

  await operator.send(notificationCalls.markRead, { params: { id: b.id } });
  expect(await unread(operator)).toEqual(['d', 'c', 'a']);
  await operator.send(notificationCalls.markAllRead, { body: { throughId: c.id } });
  await operator.send(notificationCalls.markAllRead, { body: { throughId: a.id } });
  expect(await unread(operator)).toEqual(['d']);
  expect(await unread(firm.admin)).toEqual(['d', 'c', 'b', 'a']);
});

test('the sender gets each committed notification once, for the right devices', async () => {
  const firm = await Firm.open(server);
  const [clerk, gone, driver] = [
    await firm.hire('operator'),
    await firm.hire('operator'),
    await firm.hire('driver'),
  ];
  for (const [token, person] of Object.entries({
    admin: firm.admin,
    clerk,
    gone,
    driver,
  })) {
    await register(person, token);
  }
  await firm.admin.send(memberCalls.update, {
    params: { id: gone.member.id },
    body: { active: false },
  });

  await expect(tell(firm, 'never', { thenFail: true })).rejects.toThrow('rolled back');
  await tell(firm, 'by admin', { by: firm.admin });
  await tell(firm, 'by partner');
  await tell(firm, 'to driver', { to: driver });

  const sent = () =>
    pushesOf(firm)
      .map(({ body, tokens }) => `${body}: ${tokens}`)
      .sort();
  await expect
    .poll(sent, { timeout: 20_000 })
    .toEqual(['by admin: clerk', 'by partner: admin,clerk', 'to driver: driver']);
});

test('a token follows whoever signed in on the phone last, and goes at sign-out', async () => {
  const [one, other] = [await Firm.open(server), await Firm.open(server)];
  await register(one.admin, 'old-token');
  await register(one.admin, 'shared-phone');
  expect(await devicesOf(one.admin)).toMatchObject([{ token: 'shared-phone' }]);

  await register(other.admin, 'shared-phone');
  expect(await devicesOf(one.admin)).toEqual([]);
  expect(await devicesOf(other.admin)).toMatchObject([{ companyId: other.company.id }]);

  await other.admin.send(authCalls.signOut, {});
  expect(await devicesOf(other.admin)).toEqual([]);
});

test("a lapsed session's token is dropped, and a live one's is kept", async () => {
  const firm = await Firm.open(server);
  const driver = await firm.hire('driver');
  await register(firm.admin, 'kept');
  await register(driver, 'lapsed');
  await closeSession(services, (await devicesOf(driver))[0].sessionId);
  await dropAbandonedDevices(db);
  expect([await devicesOf(firm.admin), await devicesOf(driver)]).toMatchObject([
    [{ token: 'kept' }],
    [],
  ]);
});

test('notifications are kept for 90 days', async () => {
  const firm = await Firm.open(server);
  for (const age of [91, 89]) {
    server.setClock(Date.now() - age * DAY_MS);
    await tell(firm, `${age} days old`);
  }
  server.setClock(Date.now());
  await dropOldNotifications(services);
  expect(await unread(firm.admin)).toEqual(['89 days old']);
});
