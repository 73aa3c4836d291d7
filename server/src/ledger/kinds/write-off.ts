import { type Bill, madeOn } from '../bills';
import { credit, debit, type Entry } from '../entry';

export type WrittenOff = Pick<
  Entry,
  'id' | 'at' | 'amountPaise' | 'consignmentId' | 'originBranchId' | 'receiptId'
> & { partyId: string; reason: string };

/**
 * Settles what will never come, and changes no tax. Below 0, it keeps paise that were paid over.
 * With no bill, it waits for one beside its consignment's receipts.
 */
export function writeOffEntry({ reason, ...writtenOff }: WrittenOff, bill?: Bill): Entry {
  const { amountPaise, partyId } = writtenOff;
  return {
    ...writtenOff,
    kind: 'write_off',
    note: reason,
    ...madeOn(bill),
    lines: [credit('party', amountPaise, partyId), debit('written_off', amountPaise)],
    settles: bill && [{ bill, amountPaise }],
  };
}
