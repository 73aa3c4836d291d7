import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { authCalls, meCalls } from '@lorrybook/domain/auth/calls';
import { MINUTE_MS } from '@lorrybook/domain/time';
import { beforeEach, expect, test } from 'vitest';
import { grants, signInCodes } from '../db/schema/auth';
import { Client } from '../testing/client';
import { newEmail, signIn } from '../testing/firm';
import { testServer } from '../testing/test-server';

const server = await testServer();
const nobody = new Client(server.url);
beforeEach(() => server.setClock(Date.now()));

async function askForCode(email = newEmail()) {
  await nobody.send(authCalls.start, { body: { email } });
  const code = await server.codeFor(email);
  return {
    right: { body: { email, code } },
    wrong: { body: { email, code: code === '000000' ? '000001' : '000000' } },
  };
}
const refresh = (tokens) => nobody.send(authCalls.refresh, { body: tokens });
const statusWith = async (tokens) =>
  (await new Client(server.url, tokens).fetch(meCalls.read, {})).status;

test("the code is in the outbox mail's subject, and works once", async () => {
  const { right } = await askForCode();
  const outbox = join(server.services.settings.DATA_DIR, 'outbox');
  const mails = readdirSync(outbox).map((name) =>
    readFileSync(join(outbox, name), 'utf8')
  );
  expect(mails.find((mail) => mail.includes(right.body.email))).toContain(
    `Subject: ${right.body.code} `
  );
  expect((await nobody.send(authCalls.verify, right)).member).toBeNull();
  expect((await nobody.refusal(authCalls.verify, right)).code).toBe('expired_code');
});

test('neither a code nor a token is stored as it is', async () => {
  const { right } = await askForCode();
  const { token, refreshToken } = await nobody.send(authCalls.verify, right);
  const { db } = server.services.database;
  const stored = JSON.stringify([
    await db.select().from(signInCodes),
    await db.select().from(grants),
  ]);
  for (const secret of [`"${right.body.code}"`, token, refreshToken])
    expect(stored).not.toContain(secret);
});

test('a code gets five tries, even when they come at once', async () => {
  const { right, wrong } = await askForCode();
  const problems = await Promise.all(
    Array.from({ length: 12 }, () => nobody.refusal(authCalls.verify, wrong))
  );
  expect(problems.filter(({ code }) => code === 'wrong_code')).toHaveLength(5);
  expect((await nobody.refusal(authCalls.verify, right)).code).toBe('expired_code');
});

test('a code lasts ten minutes', async () => {
  const { right } = await askForCode();
  server.setClock(Date.now() + 11 * MINUTE_MS);
  expect((await nobody.refusal(authCalls.verify, right)).errors).toMatchObject([
    { path: 'code' },
  ]);
});

test('an address gets twenty codes an hour', async () => {
  const email = newEmail();
  for (let sent = 0; sent < 20; sent++) await askForCode(email);
  expect((await nobody.refusal(authCalls.start, { body: { email } })).status).toBe(429);
  server.setClock(Date.now() + 61 * MINUTE_MS);
  expect((await nobody.fetch(authCalls.start, { body: { email } })).status).toBe(202);
});

test('a known address and a stranger get the same answers', async () => {
  const known = newEmail();
  await signIn(server, known);
  const answersFor = async (email) => [
    await nobody.refusal(authCalls.verify, { body: { email, code: '123456' } }),
    await nobody.send(authCalls.start, { body: { email } }),
  ];
  expect(await answersFor(known)).toEqual(await answersFor(newEmail()));
});

test('a token lasts fifteen minutes, and a refresh renews it', async () => {
  const { tokens } = await signIn(server);
  server.setClock(Date.now() + 16 * MINUTE_MS);
  expect(await statusWith(tokens)).toBe(401);
  expect(await statusWith(await refresh(tokens))).toBe(200);
});

test('a refresh token survives a lost reply, and dies once its successor is used', async () => {
  const { tokens: first } = await signIn(server);
  await refresh(first);
  await refresh(await refresh(first));
  expect((await nobody.refusal(authCalls.refresh, { body: first })).status).toBe(401);
});

test('signing out ends both tokens at once', async () => {
  const client = await signIn(server);
  await client.send(authCalls.signOut, {});
  expect(await statusWith(client.tokens)).toBe(401);
  expect((await nobody.refusal(authCalls.refresh, { body: client.tokens })).status).toBe(
    401
  );
});
