import type { Party, RecentPartiesQuery } from '@lorrybook/domain/parties/calls';
import { and, desc, eq } from 'drizzle-orm';
import { consignments } from '../db/schema/bookings';
import type { Work } from '../db/work';
import { partiesById } from './queries';

const BOOKINGS_READ = 1_000;

export async function recentParties(
  work: Work,
  { side, consignorId, branchId, limit }: RecentPartiesQuery
): Promise<Party[]> {
  const newest = await work.tx
    .select({ consignor: consignments.consignorId, consignee: consignments.consigneeId })
    .from(consignments)
    .where(
      and(
        consignorId ? eq(consignments.consignorId, consignorId) : undefined,
        branchId ? eq(consignments.originBranchId, branchId) : undefined
      )
    )
    .orderBy(desc(consignments.ordinal))
    .limit(BOOKINGS_READ);
  const named = newest.flatMap((ends) => (side ? ends[side] : Object.values(ends)));
  const ids = [...new Set(named)].slice(0, limit);
  const parties = await partiesById(work, ids);
  return ids.flatMap((id) => parties.get(id) ?? []);
}
