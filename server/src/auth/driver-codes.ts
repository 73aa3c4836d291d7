import { randomUUID } from 'node:crypto';
import type { CallAnswer } from '@lorrybook/domain/api/call';
import { brokenRule, Refusal } from '@lorrybook/domain/api/problem';
import { CODE_DIGITS } from '@lorrybook/domain/auth/calls';
import type { Member, memberCalls } from '@lorrybook/domain/company/members';
import { isStaff } from '@lorrybook/domain/company/roles';
import { faultText } from '@lorrybook/domain/language/translate';
import { DAY_MS, HOUR_MS } from '@lorrybook/domain/time';
import { and, eq, gt } from 'drizzle-orm';
import { users } from '../db/schema/auth';
import { members } from '../db/schema/company';
import { driverCodes } from '../db/schema/driver-access';
import type { Work } from '../db/work';
import type { Services } from '../services';
import { type Allowance, spendAllowance } from './allowances';
import { newCode } from './codes';
import { hashSecret } from './secrets';

const TRIES: Allowance = {
  name: 'driver codes by network',
  limit: 3000,
  perMs: HOUR_MS,
  message: faultText(
    'Too many codes were tried from this network. Try again in an hour.'
  ),
};

function spent(): Refusal {
  const message = faultText(
    'That code is wrong, used or expired. Ask the office for a new one.'
  );
  return new Refusal(422, 'wrong_code', message, { errors: [{ path: 'code', message }] });
}

export async function issueDriverCode(
  { tx, now, services }: Work,
  { id, name, role, active }: Member
): Promise<CallAnswer<typeof memberCalls.signInCode>> {
  if (isStaff(role))
    throw brokenRule(
      'not_a_driver',
      'Only a driver gets a code. Staff sign in by e-mail.'
    );
  if (!active) throw brokenRule('driver_inactive', `${name} is no longer on your staff.`);
  const code = newCode(CODE_DIGITS.driver);
  const expiresAt = new Date(Date.parse(now) + DAY_MS).toISOString();
  const fresh = { codeHash: hashSecret(code), expiresAt };
  await tx
    .insert(driverCodes)
    .values({ id, ...fresh })
    .onConflictDoUpdate({ target: [driverCodes.companyId, driverCodes.id], set: fresh });
  return { code, expiresAt, url: `${services.publicUrl()}/app/code/${code}` };
}

/** Uses the code up, and gives its driver with the user that he signs in as. */
export async function redeemDriverCode(
  services: Services,
  code: string,
  network: string
): Promise<{ member: Member; userId: string }> {
  await spendAllowance(services, TRIES, network);
  const isLive = and(
    eq(driverCodes.codeHash, hashSecret(code)),
    gt(driverCodes.expiresAt, services.now().toISOString())
  );
  const [used] = await services.database.db.delete(driverCodes).where(isLive).returning();
  if (!used) throw spent();
  return services.database.transaction(async (tx) => {
    const isHim = and(eq(members.companyId, used.companyId), eq(members.id, used.id));
    const [member] = await tx.select().from(members).where(isHim).for('no key update');
    if (!member?.active || isStaff(member.role)) throw spent();
    if (member.codeUserId) return { member, userId: member.codeUserId };
    const userId = randomUUID();
    await tx.insert(users).values({ id: userId });
    await tx.update(members).set({ codeUserId: userId }).where(isHim);
    return { member: { ...member, codeUserId: userId }, userId };
  });
}
