import type { Invite } from '@lorrybook/domain/auth/calls';
import type { Member } from '@lorrybook/domain/company/members';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { companies, members } from '../db/schema/company';
import type { User } from './sessions';

const isOf = ({ email }: User): SQL => (email ? eq(members.email, email) : sql`false`);

const isInviteFor = (user: User): SQL | undefined =>
  and(isOf(user), isNull(members.userId), eq(members.active, true));

export function listInvites(db: Db, user: User): Promise<Invite[]> {
  return db
    .select({ memberId: members.id, companyName: companies.name, role: members.role })
    .from(members)
    .innerJoin(companies, eq(companies.id, members.companyId))
    .where(isInviteFor(user))
    .orderBy(companies.name)
    .limit(50);
}

export async function listDeactivators(db: Db, user: User): Promise<string[]> {
  const rows = await db
    .select({ name: companies.name })
    .from(members)
    .innerJoin(companies, eq(companies.id, members.companyId))
    .where(and(isOf(user), eq(members.active, false), eq(members.leftByChoice, false)))
    .orderBy(companies.name)
    .limit(50);
  return rows.map(({ name }) => name);
}

export async function acceptInvite(
  db: Db,
  user: User,
  memberId: string
): Promise<Member | undefined> {
  const [member] = await db
    .update(members)
    .set({ userId: user.id })
    .where(and(eq(members.id, memberId), isInviteFor(user)))
    .returning();
  return member;
}

/** Someone with no company and a single invite joins it. With several, they choose. */
export async function memberAtSignIn(
  db: Db,
  user: User
): Promise<{ member: Member | null; joined: boolean }> {
  const [member] = await db.select().from(members).where(eq(members.userId, user.id));
  if (member) return { member, joined: false };
  const [invite, another] = await listInvites(db, user);
  const accepted =
    invite && !another ? await acceptInvite(db, user, invite.memberId) : undefined;
  return { member: accepted ?? null, joined: accepted !== undefined };
}
