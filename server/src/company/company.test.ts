import { randomUUID } from 'node:crypto';
import { meCalls } from '@lorrybook/domain/auth/calls';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { companyCalls } from '@lorrybook/domain/company/calls';
import { memberCalls } from '@lorrybook/domain/company/members';
import { beforeEach, expect, test } from 'vitest';
import { Firm, newEmail, signIn } from '../testing/firm';
import { testServer } from '../testing/test-server';

const server = await testServer();
let firm: Firm;
beforeEach(async () => {
  firm = await Firm.open(server);
});

const companyBody = () => ({
  id: randomUUID(),
  name: 'Kaveri Carriers',
  gstin: '29zzzck3003c1ze',
  address: 'Peenya',
  branch: { id: randomUUID(), name: 'Bengaluru', code: 'blr' },
});
const invite = (from: Firm, email) =>
  from.admin.send(memberCalls.invite, {
    body: { id: randomUUID(), email, name: 'Asha', role: 'operator' },
  });
const change = ({ member }, body) => ({ params: { id: member.id }, body });

test('set-up makes its caller the admin, with the usual defaults, once', async () => {
  const owner = await signIn(server);
  const body = companyBody();
  await owner.send(companyCalls.create, { body });
  await owner.send(companyCalls.create, { body });
  expect(await owner.send(meCalls.read, {})).toMatchObject({
    member: { role: 'admin' },
    company: {
      gstin: '29ZZZCK3003C1ZE',
      taxRatePct: 5,
      invoicePrefix: 'INV',
      dueDays: 30,
    },
    branch: { code: 'BLR', city: 'Bengaluru', stateCode: '29' },
  });
  expect((await owner.refusal(companyCalls.create, { body: companyBody() })).code).toBe(
    'already_member'
  );
});

test("using another company's id neither joins it nor shows it", async () => {
  const stranger = await signIn(server);
  const problem = await stranger.refusal(companyCalls.create, {
    body: { ...companyBody(), id: firm.company.id },
  });
  expect(problem.status).toBe(409);
  expect(problem.stored).toBeUndefined();
  expect((await stranger.send(meCalls.read, {})).member).toBeNull();
});

test('a setting changes alone, and a prefix that cannot fit is refused', async () => {
  const company = await firm.admin.send(companyCalls.update, {
    body: { taxRatePct: 18 },
  });
  expect(company).toEqual({ ...firm.company, taxRatePct: 18 });
  const problem = await firm.admin.refusal(companyCalls.update, {
    body: { invoicePrefix: 'SAHYA' },
  });
  expect(problem.errors).toMatchObject([{ path: 'invoicePrefix' }]);
});

test('a branch code is unique in its company', async () => {
  const body = { id: randomUUID(), name: 'Punjab', code: 'pun' };
  expect((await firm.admin.refusal(branchCalls.create, { body })).code).toBe(
    'branch_code_taken'
  );
});

test('one invite joins at sign-in, and can be walked away from', async () => {
  const clerk = await firm.hire('operator');
  expect(clerk.member).toMatchObject({ companyId: firm.company.id, role: 'operator' });
  await clerk.send(meCalls.leave, {});
  expect(await (await signIn(server, clerk.email)).send(meCalls.read, {})).toMatchObject({
    member: null,
    invites: [],
  });
});

test('with several invites the person chooses, from their own alone', async () => {
  const email = newEmail();
  await invite(firm, email);
  const chosen = await invite(await Firm.open(server), email);
  const person = await signIn(server, email);
  expect((await person.send(meCalls.read, {})).invites).toHaveLength(2);
  const theirs = await invite(firm, newEmail());
  expect(
    (await person.refusal(meCalls.join, { body: { memberId: theirs.id } })).status
  ).toBe(404);
  expect(
    (await person.send(meCalls.join, { body: { memberId: chosen.id } })).company?.id
  ).toBe(chosen.companyId);
});

test('an invite never moves someone who has a company, nor tells that they have one', async () => {
  const other = await Firm.open(server);
  expect((await invite(other, firm.admin.email)).userId).toBeNull();
  const again = await signIn(server, firm.admin.email);
  expect((await again.send(meCalls.read, {})).company?.id).toBe(firm.company.id);
});

test('a deactivated member loses access at once, and can start a company', async () => {
  const clerk = await firm.hire('operator');
  await firm.admin.send(memberCalls.update, change(clerk, { active: false }));
  expect((await clerk.refusal(bookingCalls.list, { query: {} })).status).toBe(403);
  expect((await clerk.send(companyCalls.create, { body: companyBody() })).name).toBe(
    'Kaveri Carriers'
  );
});

test('the last admin stays, even when two demote each other at once', async () => {
  expect((await firm.admin.refusal(meCalls.leave, {})).code).toBe('last_admin');
  const second = await firm.hire('admin');
  const answers = await Promise.all([
    firm.admin.fetch(memberCalls.update, change(second, { role: 'driver' })),
    second.fetch(memberCalls.update, change(firm.admin, { role: 'driver' })),
  ]);
  expect(answers.filter(({ ok }) => ok)).toHaveLength(1);
});
