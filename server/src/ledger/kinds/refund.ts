import type { PaymentMethod } from '@lorrybook/domain/invoices/record';
import { type Allocation, debit, type Entry } from '../entry';
import { type Handler, moneyLine } from '../holders';

export type Refunded = Handler &
  Pick<
    Entry,
    | 'id'
    | 'at'
    | 'note'
    | 'amountPaise'
    | 'consignmentId'
    | 'originBranchId'
    | 'receiptId'
  > & { partyId: string; method: PaymentMethod };

/**
 * Money returned to a party, out of what it overpaid on the bills `drawn`. With none, it comes off
 * an advance, and waits beside it as a receipt below 0.
 */
export function refundEntry(refund: Refunded, drawn: readonly Allocation[] = []): Entry {
  const { amountPaise, partyId } = refund;
  return {
    ...refund,
    kind: 'refund',
    amountPaise: -amountPaise,
    lines: [debit('party', amountPaise, partyId), moneyLine(refund, -amountPaise)],
    settles: drawn.map((each) => ({ ...each, amountPaise: -each.amountPaise })),
  };
}
