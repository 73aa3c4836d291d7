import { found } from '@lorrybook/domain/api/problem';
import { isStaff } from '@lorrybook/domain/company/roles';
import type { Pod } from '@lorrybook/domain/pods/calls';
import { and, eq, not, or, type SQL, sql } from 'drizzle-orm';
import { consignments } from '../db/schema/bookings';
import { pods } from '../db/schema/deliveries';
import { trips } from '../db/schema/trips';
import type { MemberWork } from '../db/work';
import { handlingTrip, isTripOf } from '../trips/access';

export type NumberedPod = Pod & { number: string };

/** A driver reads the proofs that he took, and those of goods that his own trip delivered. */
function mayRead({ member }: MemberWork): SQL | undefined {
  if (isStaff(member.role)) return undefined;
  const isHisTrip = sql`exists (select from ${trips} where ${trips.id} = ${consignments.tripId} and ${isTripOf(member)})`;
  return or(eq(pods.byMemberId, member.id), and(not(pods.held), isHisTrip));
}

export async function listPods(
  work: MemberWork,
  consignmentId: string
): Promise<NumberedPod[]> {
  await handlingTrip(work, consignmentId);
  const rows = await work.tx
    .select({ number: consignments.number, pod: pods })
    .from(consignments)
    .leftJoin(
      pods,
      and(eq(pods.consignmentId, consignments.id), not(pods.held), mayRead(work))
    )
    .where(eq(consignments.id, consignmentId))
    .orderBy(pods.ordinal);
  found(rows[0], 'Consignment');
  return rows.flatMap(({ number, pod }) => (pod ? { ...pod, number } : []));
}

export async function readPod(work: MemberWork, id: string): Promise<NumberedPod> {
  const [row] = await work.tx
    .select({ number: consignments.number, pod: pods })
    .from(pods)
    .innerJoin(consignments, eq(consignments.id, pods.consignmentId))
    .where(and(eq(pods.id, id), mayRead(work)));
  const { number, pod } = found(row, 'Proof of delivery');
  return { ...pod, number };
}
