import { eq, type SQL, sql } from 'drizzle-orm';
import { isOneOf } from '../db/matching';
import { consignments } from '../db/schema/bookings';
import { shortages } from '../db/schema/godown';
import type { Work } from '../db/work';

/** Packages that were short at an unloading and have not been found, for a query of consignments. */
export const MISSING_COUNT: SQL<number> = sql`(select coalesce(sum(${shortages.shortCount}), 0)::int from ${shortages} where ${eq(shortages.consignmentId, consignments.id)})`;

/** A full load may be booked with no count of packages. */
export const HAS_PACKAGES_LEFT = sql`(${consignments.packageCount} = 0 or ${consignments.packageCount} > ${MISSING_COUNT})`;

/** Holds only the consignments that have had a shortage. */
export async function missingCounts(
  { tx }: Work,
  ids: readonly string[]
): Promise<Map<string, number>> {
  const rows = await tx
    .select({
      id: shortages.consignmentId,
      count: sql<number>`sum(${shortages.shortCount})::int`,
    })
    .from(shortages)
    .where(isOneOf(shortages.consignmentId, ids))
    .groupBy(shortages.consignmentId);
  return new Map(rows.map(({ id, count }) => [id, count]));
}
