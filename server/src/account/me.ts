import type { Me } from '@lorrybook/domain/auth/calls';
import { listDeactivators, listInvites } from '../auth/invites';
import type { Caller } from '../auth/sessions';
import { homeBranch } from '../company/branches';
import { readCompany } from '../company/company';
import { asMember } from '../db/work';
import { reachOf } from '../network';
import type { Services } from '../services';

export async function describeCaller(
  services: Services,
  { user, member }: Caller
): Promise<Me> {
  const publicUrl = services.publicUrl();
  const known = {
    user,
    member,
    publicUrl,
    publicReach: reachOf(new URL(publicUrl).hostname),
  };
  if (!member) {
    const invites = await listInvites(services.database.db, user);
    const deactivatedBy = await listDeactivators(services.database.db, user);
    return { ...known, company: null, branch: null, invites, deactivatedBy };
  }
  return asMember(services, member, async (work) => ({
    ...known,
    company: await readCompany(work),
    branch: await homeBranch(work),
    invites: [],
  }));
}
