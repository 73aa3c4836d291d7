import { applyEdit } from '@lorrybook/domain/api/edits';
import type { Page } from '@lorrybook/domain/api/paging';
import { brokenRule, found, Refusal } from '@lorrybook/domain/api/problem';
import type {
  Member,
  MemberEdit,
  MemberQuery,
  NewMember,
} from '@lorrybook/domain/company/members';
import { ROLE_LABELS } from '@lorrybook/domain/company/roles';
import { and, eq, isNotNull } from 'drizzle-orm';
import { refuseBreach } from '../db/faults';
import { lockRow } from '../db/lock-row';
import { anyContains } from '../db/matching';
import { keyset } from '../db/paging';
import { companies, members } from '../db/schema/company';
import type { MemberWork, Work } from '../db/work';
import { readBranch } from './branches';
import { readCompany } from './company';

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

export async function inviteMember(work: MemberWork, invite: NewMember): Promise<void> {
  if (invite.branchId) await readBranch(work, invite.branchId);
  const message = `${invite.email} is already on your staff list`;
  const errors = [{ path: 'email', message }];
  await work.tx
    .insert(members)
    .values(invite)
    .catch(
      refuseBreach(
        'member_email',
        new Refusal(409, 'already_invited', `${message}.`, { errors })
      )
    );
  const { name } = await readCompany(work);
  // Sent before the commit, so that an invite whose mail failed can simply be tried again.
  await work.services.mailer.send({
    to: invite.email,
    subject: 'You are invited to Lorrybook',
    text: [
      `${work.member.name} has added you to ${name} on Lorrybook. Your role: ${ROLE_LABELS[invite.role]}.`,
      `Sign in with this e-mail address at ${work.services.publicUrl()}/app/`,
    ].join('\n\n'),
  });
  work.announce({ topic: 'member', id: invite.id });
}

export async function updateMember(
  work: Work,
  id: string,
  edit: MemberEdit
): Promise<Member> {
  const { tx } = work;
  // One change at a time, or two admins could each demote the other.
  await tx.select({ id: companies.id }).from(companies).for('no key update');
  const changes = applyEdit(await lockRow(work, members, id, 'Member'), edit);
  if (changes.branchId) await readBranch(work, changes.branchId);
  const [member] = await tx
    .update(members)
    .set({ id, ...changes, ...(changes.active === false && { userId: null }) })
    .where(eq(members.id, id))
    .returning();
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
