import { randomUUID as id } from 'node:crypto';
import { meCalls } from '@lorrybook/domain/auth/calls';
import { companyCalls } from '@lorrybook/domain/company/calls';
import { expect, test } from 'vitest';
import { readSettings } from '../settings';
import { Firm, signIn } from '../testing/firm';
import { testServer } from '../testing/test-server';

const server = await testServer({ SIGN_UP_EMAILS: 'Owner@example.com, @example.in' });
const closed = { status: 403, code: 'sign_up_closed' };

test('only listed addresses and domains sign up', async () => {
  for (const email of ['owner@example.com', 'asha@example.in'])
    expect((await Firm.open(server, {}, email)).admin.member.role).toBe('admin');
  for (const email of ['co-owner@example.com', 'asha@not-example.in'])
    await expect(signIn(server, email)).rejects.toMatchObject({ problem: closed });
});

test('an invited person signs in while they are on the staff, and starts no company', async () => {
  const firm = await Firm.open(server, {}, 'meera@example.in');
  const clerk = await firm.hire('operator');
  await signIn(server, clerk.email);
  await clerk.send(meCalls.leave, {});
  const body = {
    ...firm.company,
    id: id(),
    branch: { id: id(), name: 'Hosur', code: 'HSR' },
  };
  expect(await clerk.refusal(companyCalls.create, { body })).toMatchObject(closed);
  await expect(signIn(server, clerk.email)).rejects.toMatchObject({ problem: closed });
});

test('a mistyped list stops the server', () => {
  expect(() => readSettings({ SIGN_UP_EMAILS: 'example.in' })).toThrow('SIGN_UP_EMAILS');
});
