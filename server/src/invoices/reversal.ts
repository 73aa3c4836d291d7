import type { Reversal } from '@lorrybook/domain/invoices/payment-calls';
import { idsOf } from '@lorrybook/domain/lists';
import { and, eq } from 'drizzle-orm';
import { lockConsignment } from '../bookings/locks';
import { isOneOf } from '../db/matching';
import { entries } from '../db/schema/ledger';
import type { MemberWork } from '../db/work';
import { undoTransfers } from '../ledger/advances';
import { IS_PAYMENT, readEntryOf } from '../ledger/payments';
import { reverse, standingEntries } from '../ledger/reverse';

/** A receipt takes its rounding with it. Asked again, it leaves the first reversal as it is. */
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
    const rounded = and(eq(entries.receiptId, id), eq(entries.kind, 'write_off'));
    const ids = [id, ...idsOf(await standingEntries(work, rounded))];
    await undoTransfers(work, ids);
    return reverse(work, isOneOf(entries.id, ids), { kind: 'reversal', note: reason });
  }
  const chosen =
    wholeReceipt && receiptId
      ? and(eq(entries.receiptId, receiptId), IS_PAYMENT)
      : eq(entries.id, entryId);
  await reverse(work, chosen, { kind: 'reversal', note: reason });
}
