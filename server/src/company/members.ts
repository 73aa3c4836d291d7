import { applyEdit } from '@lorrybook/domain/api/edits';
import type { Page } from '@lorrybook/domain/api/paging';
import {
  brokenRule,
  found,
  invalidField,
  notFound,
  Refusal,
} from '@lorrybook/domain/api/problem';
import {
  lacksEmail,
  type Member,
  type MemberEdit,
  type MemberQuery,
  type NewMember,
  STAFF_NEED_EMAIL,
} from '@lorrybook/domain/company/members';
import { isStaff } from '@lorrybook/domain/company/roles';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { refuseBreach } from '../db/faults';
import { lockRow } from '../db/lock-row';
import { anyContains } from '../db/matching';
import { keyset } from '../db/paging';
import { companies, members } from '../db/schema/company';
import { driverCodes } from '../db/schema/driver-access';
import type { Work } from '../db/work';
import { readBranch } from './branches';

export async function listMembers(
  { tx }: Work,
  query: MemberQuery
): Promise<Page<Member>> {
  const keys = keyset(query, { sortName: members.sortName, id: members.id }, 'asc');
  const rows = await tx
    .select()
    .from(members)
    .where(
      and(
        keys.after,
        isNull(members.linkTripId),
        anyContains(query.q, members.name, members.email, members.phone),
        query.active && eq(members.active, query.active === 'true')
      )
    )
    .orderBy(...keys.order)
    .limit(keys.limit);
  return keys.page(rows);
}

export async function readMember({ tx }: Work, id: string): Promise<Member> {
  const [member] = await tx.select().from(members).where(eq(members.id, id));
  return found(member, 'Member');
}

export function alreadyInvited({
  email,
}: {
  email?: string | null | undefined;
}): Refusal {
  const message = `${email} is already on your staff list`;
  const errors = [{ path: 'email', message }];
  return new Refusal(409, 'already_invited', `${message}.`, { errors });
}

function assertEmailFits(
  stored: Member,
  changed: Pick<NewMember, 'role' | 'email'>
): void {
  if (stored.email && changed.email !== stored.email)
    throw invalidField(
      'email',
      'An e-mail address cannot be changed. Invite the new one'
    );
  if (lacksEmail(changed)) throw invalidField('email', STAFF_NEED_EMAIL);
}

export async function updateMember(
  work: Work,
  id: string,
  edit: MemberEdit
): Promise<Member> {
  const { tx } = work;
  // One change at a time, or two admins could each demote the other.
  await tx.select({ id: companies.id }).from(companies).for('no key update');
  const stored = await lockRow(work, members, id, 'Member');
  if (stored.linkTripId) throw notFound('Member');
  const changes = applyEdit(stored, edit);
  const changed = { ...stored, ...changes };
  assertEmailFits(stored, changed);
  const takesCodes = changed.active && !isStaff(changed.role);
  if (!takesCodes) await tx.delete(driverCodes).where(eq(driverCodes.id, id));
  if (changes.branchId) await readBranch(work, changes.branchId);
  const [member] = await tx
    .update(members)
    .set({
      id,
      ...changes,
      ...(changes.active === false && { userId: null }),
      ...(!takesCodes && { codeUserId: null }),
    })
    .where(eq(members.id, id))
    .returning()
    .catch(refuseBreach('member_email', alreadyInvited(changed)));
  const admins = await tx.$count(
    members,
    and(eq(members.role, 'admin'), isNotNull(members.userId))
  );
  if (admins === 0) {
    throw brokenRule(
      'last_admin',
      'A company needs an admin. Make someone else an admin first.'
    );
  }
  work.announce({ topic: 'member', id, memberId: id });
  return found(member, 'Member');
}
