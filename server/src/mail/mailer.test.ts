import { randomUUID } from 'node:crypto';
import { authCalls } from '@lorrybook/domain/auth/calls';
import { memberCalls } from '@lorrybook/domain/company/members';
import { afterAll, expect, test } from 'vitest';
import { Firm, newEmail } from '../testing/firm';
import { startMailServer } from '../testing/smtp';
import { testServer } from '../testing/test-server';

const smtp = await startMailServer();
afterAll(smtp.stop);
const server = await testServer({ SMTP_URL: smtp.url, LOG_LEVEL: 'silent' });
const firm = await Firm.open(
  { url: server.url, codeFor: smtp.codeFor },
  { name: '<img src=x>\nBcc: x@example.com' }
);
const newInvite = () => ({
  body: { id: randomUUID(), email: newEmail(), name: 'Asha', role: 'driver' },
});

test("an invite goes over SMTP, with the company's name as plain text", async () => {
  const invite = newInvite();
  await firm.admin.send(memberCalls.invite, invite);
  const [headers, ...body] = smtp.mails.get(invite.body.email).split('\r\n\r\n');
  expect(headers).toContain('Content-Type: text/plain');
  expect(headers).not.toContain('Bcc');
  expect(body.join()).toContain('<img src');
});

test('a dead mail server gives a retryable error and leaves no invite behind', async () => {
  const invite = newInvite();
  const { email } = invite.body;
  const down = { status: 503, code: 'mail_unavailable' };
  await smtp.stop();
  expect(await firm.admin.refusal(authCalls.start, { body: { email } })).toMatchObject(
    down
  );
  expect(await firm.admin.refusal(memberCalls.invite, invite)).toMatchObject(down);
  expect(
    (await firm.admin.send(memberCalls.list, { query: { q: email } })).items
  ).toEqual([]);
  await smtp.start();
  await firm.admin.send(memberCalls.invite, invite);
  expect(smtp.mails.has(email)).toBe(true);
});
