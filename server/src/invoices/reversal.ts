import type { Reversal } from '@lorrybook/domain/invoices/payment-calls';
import { settledBy } from '@lorrybook/domain/invoices/spread';
import { idsOf, sumOf } from '@lorrybook/domain/lists';
import { and, eq } from 'drizzle-orm';
import { lockConsignment } from '../bookings/locks';
import { isOneOf } from '../db/matching';
import { type EntryRow, entries } from '../db/schema/ledger';
import type { MemberWork, Work } from '../db/work';
import { undoTransfers } from '../ledger/advances';
import { readEntryOf, standingReceipts } from '../ledger/payments';
import { reverse, standingEntries, wasRefunded } from '../ledger/reverse';

async function assertNotRefunded(
  work: Work,
  receipt: EntryRow,
  consignmentId: string
): Promise<void> {
  const others = (await standingReceipts(work, [consignmentId])).filter(
    ({ id, partyId, kind }) =>
      id !== receipt.id && partyId === receipt.partyId && kind !== 'write_off'
  );
  if (sumOf(others, settledBy) < 0) throw wasRefunded();
}

/** A payment takes its write-off with it. Asked again, it leaves the first reversal as it is. */
export async function reversePayment(
  work: MemberWork,
  id: string,
  { reason, wholeReceipt }: Reversal
): Promise<void> {
  const entry = await readEntryOf(work, id);
  const { consignmentId, receiptId } = entry;
  // While its consignment is locked, a receipt can neither join an invoice nor leave one.
  if (consignmentId) {
    await lockConsignment(work, consignmentId);
    await assertNotRefunded(work, entry, consignmentId);
    work.announce({ topic: 'consignment', id: consignmentId });
  }
  const isWhole = wholeReceipt && receiptId && entry.kind === 'payment';
  const parts = isWhole
    ? await standingEntries(work, eq(entries.receiptId, receiptId))
    : [entry];
  const isWrittenOff = and(
    isOneOf(entries.receiptId, idsOf(parts)),
    eq(entries.kind, 'write_off')
  );
  const ids = idsOf([...parts, ...(await standingEntries(work, isWrittenOff))]);
  if (consignmentId) await undoTransfers(work, ids);
  await reverse(work, isOneOf(entries.id, ids), { kind: 'reversal', note: reason });
}
