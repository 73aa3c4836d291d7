import { found } from '@lorrybook/domain/api/problem';
import type { Pod } from '@lorrybook/domain/pods/calls';
import { eq } from 'drizzle-orm';
import { consignments } from '../db/schema/bookings';
import { pods } from '../db/schema/deliveries';
import type { MemberWork } from '../db/work';
import { handlingTrip } from '../trips/access';

export type NumberedPod = Pod & { number: string };

export async function listPods(
  work: MemberWork,
  consignmentId: string
): Promise<NumberedPod[]> {
  await handlingTrip(work, consignmentId);
  const rows = await work.tx
    .select({ number: consignments.number, pod: pods })
    .from(consignments)
    .leftJoin(pods, eq(pods.consignmentId, consignments.id))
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
    .where(eq(pods.id, id));
  const { number, pod } = found(row, 'Proof of delivery');
  await handlingTrip(work, pod.consignmentId);
  return { ...pod, number };
}
