import { randomInt } from 'node:crypto';
import { Refusal } from '@lorrybook/domain/api/problem';
import { CODE_DIGITS } from '@lorrybook/domain/auth/calls';
import { faultText } from '@lorrybook/domain/language/translate';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lorrybook/domain/time';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { longCodes, signInCodes } from '../db/schema/auth';
import type { Services } from '../services';
import { type Allowance, isAllowed, spendAllowance } from './allowances';
import { hashSecret } from './secrets';

// A short code must die after a few guesses, so a stranger can kill it. Each mail therefore holds
// a long one too, which cannot be guessed, and outlives any limit that a stranger can use up.
const CODE_MINUTES = 10;
const MAX_TRIES = 5;
const LONG_LIFE_MS = DAY_MS;

const PER_NETWORK: Allowance = {
  name: 'codes by network',
  limit: 3000,
  perMs: HOUR_MS,
  message: faultText(
    'Too many sign-in codes were asked for from this network. Try again in an hour.'
  ),
};
const message = faultText(
  'Too many codes were sent to this address. Enter the long code from the latest mail.'
);
const PER_EMAIL: Allowance[] = [
  { name: 'codes by the hour', limit: 20, perMs: HOUR_MS, message },
  { name: 'codes by the day', limit: 40, perMs: DAY_MS, message },
];
const GUESSES = [
  { name: 'guesses by the hour', limit: 50, perMs: HOUR_MS },
  { name: 'guesses by the day', limit: 120, perMs: DAY_MS },
];

const FAULTS = {
  wrong_code: faultText('That code is not right. Check it and try again.'),
  expired_code: faultText(
    'That code has expired or been used up. Ask for a new one, or paste the long code from the same mail.'
  ),
  long_code_needed: faultText(
    'Too many codes were tried for this address. Enter the long code from the same mail.'
  ),
};

function refuse(reason: keyof typeof FAULTS): never {
  const errors = [{ path: 'code', message: FAULTS[reason] }];
  throw new Refusal(422, reason, FAULTS[reason], { errors });
}

const hashCode = (email: string, code: string): string => hashSecret(`${email} ${code}`);

export const newCode = (digits: number): string =>
  Array.from({ length: digits }, () => randomInt(10)).join('');

/** Does the same for every address, so that it reveals nothing about who has an account. */
export async function sendCode(
  services: Services,
  email: string,
  network: string
): Promise<void> {
  await spendAllowance(services, PER_NETWORK, network);
  for (const allowance of PER_EMAIL) await spendAllowance(services, allowance, email);
  const { db } = services.database;
  const after = (ms: number): string =>
    new Date(services.now().getTime() + ms).toISOString();
  const [short, long] = [newCode(CODE_DIGITS.short), newCode(CODE_DIGITS.long)];
  const fresh = {
    codeHash: hashCode(email, short),
    tries: 0,
    expiresAt: after(CODE_MINUTES * MINUTE_MS),
  };
  await db
    .insert(signInCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
  await db.insert(longCodes).values({
    codeHash: hashCode(email, long),
    shortHash: fresh.codeHash,
    expiresAt: after(LONG_LIFE_MS),
  });
  await services.mailer.send({
    to: email,
    subject: `${short} is your Lorrybook sign-in code`,
    text: [
      `Enter ${short} in Lorrybook within ${CODE_MINUTES} minutes.`,
      `If Lorrybook asks for the long code, which lasts a day, it is:\n${long.match(/\d{5}/g)?.join(' ')}`,
      'If you did not ask for this mail, ignore it. Tell nobody either code.',
    ].join('\n\n'),
  });
}

/** One statement counts the try and uses the code up, so parallel guesses gain nothing. */
async function redeemShort(
  services: Services,
  email: string,
  hash: string
): Promise<void> {
  const { db } = services.database;
  const isRight = sql<boolean>`${signInCodes.codeHash} = ${hash}`;
  const [attempt] = await db
    .update(signInCodes)
    .set({
      tries: sql`case when ${isRight} then ${MAX_TRIES}::int else ${signInCodes.tries} + 1 end`,
    })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.tries, MAX_TRIES),
        gt(signInCodes.expiresAt, services.now().toISOString())
      )
    )
    .returning({ isRight });
  if (!attempt) refuse('expired_code');
  for (const allowance of GUESSES)
    if (!(await isAllowed(services, allowance, email))) refuse('long_code_needed');
  if (!attempt.isRight) refuse('wrong_code');
  await db.delete(longCodes).where(eq(longCodes.shortHash, hash));
}

async function redeemLong(
  { database: { db }, now }: Services,
  email: string,
  hash: string
): Promise<void> {
  const [used] = await db
    .delete(longCodes)
    .where(
      and(eq(longCodes.codeHash, hash), gt(longCodes.expiresAt, now().toISOString()))
    )
    .returning();
  if (!used) refuse('wrong_code');
  await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, used.shortHash)));
}

/** Either code of a mail uses up both. */
export function redeemCode(
  services: Services,
  email: string,
  code: string
): Promise<void> {
  const redeem = code.length === CODE_DIGITS.long ? redeemLong : redeemShort;
  return redeem(services, email, hashCode(email, code));
}

export async function dropExpiredCodes({ database, now }: Services): Promise<void> {
  for (const codes of [signInCodes, longCodes])
    await database.db.delete(codes).where(lt(codes.expiresAt, now().toISOString()));
}
