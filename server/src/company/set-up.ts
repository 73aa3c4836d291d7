import { randomUUID } from 'node:crypto';
import { brokenRule } from '@lorrybook/domain/api/problem';
import { companyCalls, type NewCompany } from '@lorrybook/domain/company/calls';
import type { Company } from '@lorrybook/domain/company/settings';
import { eq } from 'drizzle-orm';
import type { Caller, User } from '../auth/sessions';
import { assertMaySetUp } from '../auth/sign-up';
import { refuseBreach } from '../db/faults';
import { companies, members } from '../db/schema/company';
import { inCompany, type Work } from '../db/work';
import { writeOnce } from '../db/write-once';
import type { Services } from '../services';
import { addBranch } from './branches';
import { readCompany } from './company';

async function addCompany(work: Work, user: User, input: NewCompany): Promise<void> {
  assertMaySetUp(work.services, user.email);
  const { branch, adminName, ...details } = input;
  await work.tx.insert(companies).values({ ...details, createdAt: work.now });
  await addBranch(work, branch);
  await work.tx
    .insert(members)
    .values({
      id: randomUUID(),
      userId: user.id,
      email: user.email,
      name: adminName || user.email.replace(/@.*/, ''),
      role: 'admin',
    })
    .catch(
      refuseBreach(
        'member_user',
        brokenRule('already_member', 'You already belong to a company.')
      )
    );
}

export function setUpCompany(
  services: Services,
  { user }: Caller,
  input: NewCompany
): Promise<Company> {
  return inCompany(services, { companyId: input.id, member: null }, (work) =>
    writeOnce(
      work,
      { id: input.id, kind: companyCalls.create.path, content: input },
      () => addCompany(work, user, input),
      async () => {
        // The caller chose this id, so it may be another company's.
        const isMember = await work.tx.$count(members, eq(members.userId, user.id));
        if (!isMember) throw brokenRule('id_reused', 'This id is already in use.');
        return readCompany(work);
      }
    )
  );
}
