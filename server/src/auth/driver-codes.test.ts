import { randomUUID } from 'node:crypto';
import { authCalls, meCalls } from '@lorrybook/domain/auth/calls';
import { memberCalls } from '@lorrybook/domain/company/members';
import { DAY_MS } from '@lorrybook/domain/time';
import { afterEach, expect, test } from 'vitest';
import { Client } from '../testing/client';
import { Firm, newEmail, signIn } from '../testing/firm';
import { testServer } from '../testing/test-server';
import { planTrip, startTrip } from '../testing/trips';

const server = await testServer();
const firm = await Firm.open(server);
const { admin } = firm;
const stranger = new Client(server.url);
afterEach(() => server.setClock(Date.now()));

const newMember = (role) => ({ body: { id: randomUUID(), name: 'Ramu', role } });
const addDriver = () => admin.send(memberCalls.invite, newMember('driver'));
const codeFor = async ({ id }) =>
  (await admin.send(memberCalls.signInCode, { params: { id } })).code;
const redeem = async (code) =>
  new Client(server.url, await stranger.send(authCalls.redeem, { body: { code } }));
const refused = async (code) =>
  (await stranger.refusal(authCalls.redeem, { body: { code } })).code;
const change = ({ id }, body) => admin.send(memberCalls.update, { params: { id }, body });
const statusOf = async (client) => (await client.fetch(meCalls.read, {})).status;

test('a driver with no e-mail signs in with a code as typed, stays in, and drives', async () => {
  const member = await addDriver();
  const driver = await redeem((await codeFor(member)).replace(/\d{4}/g, '$& '));
  const trip = await planTrip(firm, [await firm.book()], { driverMemberId: member.id });
  server.setClock(Date.now() + 2 * DAY_MS);
  expect(await driver.send(meCalls.read, {})).toMatchObject({
    member: { id: member.id, email: null },
  });
  expect((await startTrip(driver, trip)).status).toBe('running');
});

test('a code works once, also when two race for it', async () => {
  const body = { code: await codeFor(await addDriver()) };
  const answers = await Promise.all(
    [1, 2].map(() => stranger.fetch(authCalls.redeem, { body }))
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('a code ends with a newer one, and after a day', async () => {
  const member = await addDriver();
  const [first, second] = [await codeFor(member), await codeFor(member)];
  expect(await refused(first)).toBe('wrong_code');
  server.setClock(Date.now() + DAY_MS + 1000);
  expect(await refused(second)).toBe('wrong_code');
});

test('using a new code signs out the lost phone', async () => {
  const member = await addDriver();
  const lost = await redeem(await codeFor(member));
  const found = await redeem(await codeFor(member));
  expect([await statusOf(lost), await statusOf(found)]).toEqual([401, 200]);
});

test('staff get no code, and cannot be without an e-mail address', async () => {
  const atEmail = { errors: [{ path: 'email' }] };
  const params = { id: admin.member.id };
  expect((await admin.refusal(memberCalls.signInCode, { params })).code).toBe(
    'not_a_driver'
  );
  expect(await admin.refusal(memberCalls.invite, newMember('operator'))).toMatchObject(
    atEmail
  );
  for (const edit of [
    { params: await addDriver(), body: { role: 'operator' } },
    { params, body: { email: newEmail() } },
  ])
    expect(await admin.refusal(memberCalls.update, edit)).toMatchObject(atEmail);
});

test.each([
  ['promoted', { role: 'admin' }, { role: 'driver' }],
  ['deactivated', { active: false }, { active: true }],
])('a code and its session end for good when the driver is %s', async (_, edit, back) => {
  const { member } = await firm.hire('driver');
  const byCode = await redeem(await codeFor(member));
  const unused = await codeFor(member);
  await change(member, edit);
  expect(await statusOf(byCode)).toBe(401);
  expect(
    (await stranger.refusal(authCalls.refresh, { body: byCode.tokens })).status
  ).toBe(401);
  await change(member, back);
  expect(await statusOf(byCode)).toBe(401);
  expect(await refused(unused)).toBe('wrong_code');
});

test('a driver who is given an e-mail address can join the office', async () => {
  const [member, email] = [await addDriver(), newEmail()];
  await change(member, { email, role: 'operator' });
  const me = await (await signIn(server, email)).send(meCalls.read, {});
  expect(me.member).toMatchObject({ id: member.id, role: 'operator' });
});
