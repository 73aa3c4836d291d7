import type { Member, MemberEdit } from '@lorrybook/domain/company/members';
import { isStaff } from '@lorrybook/domain/company/roles';
import { and, eq, ne } from 'drizzle-orm';
import { readMember, updateMember } from '../company/members';
import { members } from '../db/schema/company';
import { trips } from '../db/schema/trips';
import type { MemberWork } from '../db/work';
import { startInbox } from '../notifications/inbox';
import { alertStaff } from '../trips/alerts';

async function reportOpenTrips(work: MemberWork, { id, name }: Member): Promise<void> {
  const open = await work.tx
    .select()
    .from(trips)
    .where(and(eq(trips.driverMemberId, id), ne(trips.status, 'completed')));
  for (const trip of open) {
    await alertStaff(work, trip, {
      code: 'driver_gone',
      name,
      isRunning: trip.status === 'running',
    });
  }
}

/** Changes a member, and tells the staff of the trips that this leaves with nobody. */
export async function changeMember(
  work: MemberWork,
  id: string,
  edit: MemberEdit
): Promise<Member> {
  const before = await readMember(work, id);
  const member = await updateMember(work, id, edit);
  if (isStaff(member.role) && !isStaff(before.role)) await startInbox(work, id);
  if (before.active && !member.active) {
    await work.tx
      .update(members)
      .set({ leftByChoice: id === work.member.id })
      .where(eq(members.id, id));
    await reportOpenTrips(work, member);
  }
  return member;
}
