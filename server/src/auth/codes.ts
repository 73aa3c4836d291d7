import { randomInt } from 'node:crypto';
import { Refusal } from '@lorrybook/domain/api/problem';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lorrybook/domain/time';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { signInCodes } from '../db/schema/auth';
import type { Services } from '../services';
import { type Allowance, spendAllowance } from './allowances';
import { hashSecret } from './secrets';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;

const PER_NETWORK: Allowance = {
  name: 'codes by network',
  limit: 3000,
  perMs: HOUR_MS,
  message:
    'Too many sign-in codes were asked for from this network. Try again in an hour.',
};
const PER_EMAIL: Allowance[] = [
  {
    name: 'codes by the hour',
    limit: 10,
    perMs: HOUR_MS,
    message:
      'Too many codes were sent to this address. Use the last one, or try again in an hour.',
  },
  {
    name: 'codes by the day',
    limit: 30,
    perMs: DAY_MS,
    message:
      'Too many codes were sent to this address. Use the last one, or try again tomorrow.',
  },
];

const hashCode = (email: string, code: string): string => hashSecret(`${email} ${code}`);

/** Does the same for every address, so that it reveals nothing about who has an account. */
export async function sendCode(
  services: Services,
  email: string,
  network: string
): Promise<void> {
  await spendAllowance(services, PER_NETWORK, network);
  for (const allowance of PER_EMAIL) await spendAllowance(services, allowance, email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: hashCode(email, code),
    tries: 0,
    expiresAt: new Date(
      services.now().getTime() + CODE_MINUTES * MINUTE_MS
    ).toISOString(),
  };
  await services.database.db
    .insert(signInCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
  await services.mailer.send({
    to: email,
    subject: `${code} is your Lorrybook sign-in code`,
    text: `Enter ${code} in Lorrybook within ${CODE_MINUTES} minutes.\n\nIf you did not ask for it, ignore this mail.`,
  });
}

/** One statement counts the try and uses the code up, so parallel guesses gain nothing. */
export async function redeemCode(
  { database, now }: Services,
  email: string,
  code: string
): Promise<void> {
  const isRight = sql<boolean>`${signInCodes.codeHash} = ${hashCode(email, code)}`;
  const [attempt] = await database.db
    .update(signInCodes)
    .set({
      tries: sql`case when ${isRight} then ${MAX_TRIES}::int else ${signInCodes.tries} + 1 end`,
    })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.tries, MAX_TRIES),
        gt(signInCodes.expiresAt, now().toISOString())
      )
    )
    .returning({ isRight });
  if (attempt?.isRight) return;
  const [reason, message] = attempt
    ? ['wrong_code', 'That code is not right. Check it and try again.']
    : ['expired_code', 'That code has expired or been used up. Ask for a new one.'];
  throw new Refusal(422, reason, message, { errors: [{ path: 'code', message }] });
}

export async function dropExpiredCodes({ database, now }: Services): Promise<void> {
  await database.db
    .delete(signInCodes)
    .where(lt(signInCodes.expiresAt, now().toISOString()));
}
