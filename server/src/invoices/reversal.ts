import type { Reversal } from '@lorrybook/domain/invoices/payment-calls';
import { and, eq } from 'drizzle-orm';
import { lockConsignment } from '../bookings/locks';
import { entries } from '../db/schema/ledger';
import type { MemberWork } from '../db/work';
import { undoTransfers } from '../ledger/advances';
import { IS_PAYMENT, readEntryOf } from '../ledger/payments';
import { reverse } from '../ledger/reverse';

/** Asked again, it leaves the first reversal as it is. */
export async function reversePayment(
  work: MemberWork,
  id: string,
  { reason, wholeReceipt }: Reversal
): Promise<void> {
  const { id: entryId, consignmentId, receiptId } = await readEntryOf(work, id);
  // While its consignment is locked, a receipt can neither join an invoice nor leave one.
  if (consignmentId) {
    await lockConsignment(work, consignmentId);
    work.announce({ topic: 'consignment', id: consignmentId });
    await undoTransfers(work, [id]);
  }
  const chosen =
    wholeReceipt && receiptId
      ? and(eq(entries.receiptId, receiptId), IS_PAYMENT)
      : eq(entries.id, entryId);
  await reverse(work, chosen, { kind: 'reversal', note: reason });
}
