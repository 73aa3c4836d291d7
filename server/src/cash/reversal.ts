import { found } from '@lorrybook/domain/api/problem';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { CASH_KINDS, entries } from '../db/schema/ledger';
import type { Work } from '../db/work';
import { reverse } from '../ledger/reverse';

/** Asked again, it leaves the first reversal as it is. */
export async function reverseCashEntry(
  work: Work,
  id: string,
  reason: string
): Promise<void> {
  const isChosen = eq(entries.id, id);
  const [entry] = await work.tx
    .select({ kind: entries.kind, tripId: entries.tripId })
    .from(entries)
    .where(and(isChosen, inArray(entries.kind, CASH_KINDS), isNull(entries.reversesId)));
  const { kind, tripId } = found(entry, 'Entry');
  // These entries settle no bill, so no row guards them against two reversals at once.
  await work.tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`);
  // An opening figure never reaches the accountant's books, and so neither may its opposite.
  await reverse(work, isChosen, {
    kind: kind === 'cash_opening' ? kind : 'reversal',
    note: reason,
  });
  if (tripId) work.announce({ topic: 'trip', id: tripId });
}
