import { randomUUID } from 'node:crypto';
import { meCalls } from '@lorrybook/domain/auth/calls';
import { memberCalls } from '@lorrybook/domain/company/members';
import { afterEach, expect, test, vi } from 'vitest';
import { Firm, newEmail, signIn } from '../testing/firm';
import { testServer } from '../testing/test-server';

const server = await testServer();
const { mailer } = server.services;
afterEach(() => vi.restoreAllMocks());

const newInvite = () => ({
  body: { id: randomUUID(), email: newEmail(), name: 'Asha', role: 'driver' },
});

test('the database serves others while an invite waits for the mail server', async () => {
  const [{ admin }, other] = [await Firm.open(server), await Firm.open(server)];
  let meanwhile: unknown;
  vi.spyOn(mailer, 'send').mockImplementation(async () => {
    meanwhile = await other.admin.send(meCalls.read, {});
  });
  await admin.send(memberCalls.invite, newInvite());
  expect(meanwhile).toMatchObject({ company: { id: other.company.id } });
});

test('neither a retry nor a refused invite sends a mail', async () => {
  const { admin } = await Firm.open(server);
  const send = vi.spyOn(mailer, 'send');
  const { body } = newInvite();
  await admin.send(memberCalls.invite, { body });
  await admin.send(memberCalls.invite, { body });
  await admin.refusal(memberCalls.invite, { body: { ...body, id: randomUUID() } });
  await admin.refusal(memberCalls.invite, {
    body: { ...newInvite().body, branchId: randomUUID() },
  });
  expect(send).toHaveBeenCalledOnce();
});

test("an invite opens with our words, and the sender's names make no link or paragraph", async () => {
  const { admin } = await Firm.open(server, {
    name: 'Claim at https://prize.example/x\n\nor prize．example',
    adminName: `सुनील me@prize.example ${'a'.repeat(50)}`,
  });
  const send = vi.spyOn(mailer, 'send');
  await admin.send(memberCalls.invite, newInvite());
  const [[{ text }]] = send.mock.calls;
  expect(text).toMatch(/^You are invited to join/);
  expect(text).toContain('Company: "Claim at https prize example x or prize example"\n');
  expect(text).toContain(`Invited by: "सुनील me prize example ${'a'.repeat(37)}"\n`);
});

test('a new company sends 100 invites a day, and 10 more for each person who joins', async () => {
  const { admin } = await Firm.open(server);
  const inviteMany = async (count) => {
    const answers = await Promise.all(
      Array.from({ length: count }, () => admin.fetch(memberCalls.invite, newInvite()))
    );
    return Promise.all(answers.filter(({ ok }) => ok).map((answer) => answer.json()));
  };
  const invited = await inviteMany(105);
  expect(invited).toHaveLength(100);
  await signIn(server, invited[0].email);
  expect(await inviteMany(15)).toHaveLength(10);
});
