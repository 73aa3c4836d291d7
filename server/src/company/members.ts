import { applyEdit } from '@lorrybook/domain/api/edits';
import type { Page } from '@lorrybook/domain/api/paging';
import { brokenRule, found } from '@lorrybook/domain/api/problem';
import type { Member, MemberEdit, MemberQuery } from '@lorrybook/domain/company/members';
import { and, eq, isNotNull } from 'drizzle-orm';
import { lockRow } from '../db/lock-row';
import { anyContains } from '../db/matching';
import { keyset } from '../db/paging';
import { companies, members } from '../db/schema/company';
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
