import type { Access, Call } from '@lorrybook/domain/api/call';
import { Refusal } from '@lorrybook/domain/api/problem';
import { roleAllows } from '@lorrybook/domain/company/roles';
import { faultText } from '@lorrybook/domain/language/translate';
import type { Services } from '../services';
import { findCaller } from './callers';
import { linkMayCall } from './links';
import { bearerSecret } from './secrets';
import { type Caller, signedOut } from './sessions';

export function forbidden(access: Access): Refusal {
  const detail = faultText(
    access === 'admin' ? 'Only an admin can do this.' : 'Only office staff can do this.'
  );
  return new Refusal(403, 'forbidden', detail);
}

/** The one access check, which every call passes through. */
export async function admit(
  services: Services,
  call: Call,
  authorization: string | undefined
): Promise<Caller | null> {
  const { access } = call;
  if (access === 'public') return null;
  const token = bearerSecret(authorization);
  const caller = token ? await findCaller(services, token) : undefined;
  if (!caller) throw signedOut();
  if (caller.member?.linkTripId && !linkMayCall(call))
    throw new Refusal(403, 'forbidden', faultText('A trip’s link cannot do this.'));
  if (access === 'user') return caller;
  if (!caller.member)
    throw new Refusal(403, 'no_company', faultText('You are not a member of a company.'));
  if (!roleAllows(caller.member.role, access)) throw forbidden(access);
  return caller;
}
