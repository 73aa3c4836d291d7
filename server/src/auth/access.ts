import type { Access } from '@lorrybook/domain/api/call';
import { Refusal } from '@lorrybook/domain/api/problem';
import { roleAllows } from '@lorrybook/domain/company/roles';
import type { Services } from '../services';
import { bearerSecret } from './secrets';
import { type Caller, findCaller, signedOut } from './sessions';

export function forbidden(access: Access): Refusal {
  const who = access === 'admin' ? 'an admin' : 'office staff';
  return new Refusal(403, 'forbidden', `Only ${who} can do this.`);
}

/** The one access check, which every call passes through. */
export async function admit(
  services: Services,
  access: Access,
  authorization: string | undefined
): Promise<Caller | null> {
  if (access === 'public') return null;
  const token = bearerSecret(authorization);
  const caller = token ? await findCaller(services, token) : undefined;
  if (!caller) throw signedOut();
  if (access === 'user') return caller;
  if (!caller.member)
    throw new Refusal(403, 'no_company', 'You are not a member of a company.');
  if (!roleAllows(caller.member.role, access)) throw forbidden(access);
  return caller;
}
