import { groupBy, idsOf } from '@lorrybook/domain/lists';
import type { ConsignmentRow } from '../db/schema/bookings';
import type { EntryRow } from '../db/schema/ledger';
import type { Work } from '../db/work';
import { standingReceipts } from '../ledger/payments';

/** A consignment's standing receipts and write-offs, by whether they count when `billedId` is invoiced for it. */
type Receipts = (
  row: Pick<ConsignmentRow, 'id' | 'payingPartyId'>,
  billedId: string
) => Record<'counted' | 'leftBehind', EntryRow[]>;

/** Money stays with whoever paid it, so an edit of who pays leaves their advance behind. */
export async function receiptsReader(
  work: Work,
  rows: readonly Pick<ConsignmentRow, 'id'>[]
): Promise<Receipts> {
  const standing = await standingReceipts(work, idsOf(rows));
  const receiptsOf = groupBy(standing, (each) => each.consignmentId);
  return (row, billedId) => {
    const own = receiptsOf.get(row.id) ?? [];
    // One that was taken on an invoice came after the last edit.
    const counts = ({ partyId, invoiceId }: EntryRow): boolean =>
      partyId === row.payingPartyId || partyId === billedId || invoiceId !== null;
    return {
      counted: own.filter(counts),
      leftBehind: own.filter((each) => !counts(each)),
    };
  };
}
