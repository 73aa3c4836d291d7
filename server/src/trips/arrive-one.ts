import { notFound } from '@lorrybook/domain/api/problem';
import type { StatusChange } from '@lorrybook/domain/bookings/calls';
import { isStaff } from '@lorrybook/domain/company/roles';
import { and, eq } from 'drizzle-orm';
import { lockConsignment, moveConsignments } from '../bookings/moves';
import { consignments } from '../db/schema/bookings';
import { trips } from '../db/schema/trips';
import type { MemberWork } from '../db/work';

/** To a driver, a consignment that is not on one of their trips does not exist. */
export async function assertMayHandle(
  { tx, member }: MemberWork,
  consignmentId: string
): Promise<void> {
  if (isStaff(member.role)) return;
  const [own] = await tx
    .select({ id: trips.id })
    .from(consignments)
    .innerJoin(trips, eq(trips.id, consignments.tripId))
    .where(and(eq(consignments.id, consignmentId), eq(trips.driverMemberId, member.id)));
  if (!own) throw notFound('Consignment');
}

export async function arriveOne(
  work: MemberWork,
  id: string,
  { note, at }: StatusChange
): Promise<void> {
  await assertMayHandle(work, id);
  await moveConsignments(work, [await lockConsignment(work, id)], 'arrived', {
    note,
    at,
  });
}
