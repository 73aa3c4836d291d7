import { authCalls } from '@lorrybook/domain/auth/calls';
import { HOUR_MS } from '@lorrybook/domain/time';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { Client } from '../testing/client';
import { newEmail } from '../testing/firm';
import { startMailServer } from '../testing/smtp';
import { testServer } from '../testing/test-server';

const smtp = await startMailServer();
afterAll(smtp.stop);
const server = await testServer({ SMTP_URL: smtp.url });
const anyone = new Client(server.url);
beforeEach(() => server.setClock(Date.now()));

async function ask(email) {
  await anyone.send(authCalls.start, { body: { email } });
  const [long] = /^\d{5}( \d{5}){3}/m.exec(smtp.mails.get(email));
  return { short: await smtp.codeFor(email), long };
}
async function enter(email, code) {
  const response = await anyone.fetch(authCalls.verify, { body: { email, code } });
  return response.ok ? 'signed in' : (await response.json()).code;
}
const guessFive = (email, { short }) =>
  Promise.all(
    Array.from({ length: 5 }, () =>
      enter(email, short === '000000' ? '000001' : '000000')
    )
  );

test("ten codes and five wrong guesses by a stranger leave the owner's sign-in as it was", async () => {
  const email = newEmail();
  for (let asked = 0; asked < 9; asked++) await ask(email);
  await guessFive(email, await ask(email));
  expect(await enter(email, (await ask(email)).short)).toBe('signed in');
});

test('a stranger who uses up every limit gets 120 guesses a day, and locks nobody out', async () => {
  const email = newEmail();
  const began = Date.now();
  const mails = [];
  const guesses = [];
  for (const [hour, codes] of [20, 10, 10].entries()) {
    server.setClock(began + hour * 1.1 * HOUR_MS);
    for (let asked = 0; asked < codes; asked++) {
      mails.push(await ask(email));
      guesses.push(...(await guessFive(email, mails.at(-1))));
    }
  }
  expect(guesses.filter((answer) => answer === 'wrong_code')).toHaveLength(120);
  server.setClock(began + 23 * HOUR_MS);
  expect((await anyone.refusal(authCalls.start, { body: { email } })).detail).toContain(
    'long code'
  );
  expect(await enter(email, mails.at(-1).long)).toBe('signed in');
});

test('past the limit of guesses, the right short code looks like a wrong one', async () => {
  const email = newEmail();
  for (let asked = 0; asked < 10; asked++) await guessFive(email, await ask(email));
  const { short, long } = await ask(email);
  expect(await enter(email, short)).toBe('long_code_needed');
  expect(await enter(email, long)).toBe('signed in');
});

test('a mail signs in once, its own address only, and for a day', async () => {
  const email = newEmail();
  const first = await ask(email);
  expect(await enter(newEmail(), first.long)).toBe('wrong_code');
  expect(await enter(email, first.long)).toBe('signed in');
  expect(await enter(email, first.long)).toBe('wrong_code');
  expect(await enter(email, first.short)).toBe('expired_code');
  const second = await ask(email);
  expect(await enter(email, second.short)).toBe('signed in');
  expect(await enter(email, second.long)).toBe('wrong_code');
  const third = await ask(email);
  server.setClock(Date.now() + 25 * HOUR_MS);
  expect(await enter(email, third.long)).toBe('wrong_code');
});
