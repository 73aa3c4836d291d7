import type { NewPayment } from '@lorrybook/domain/invoices/payment-calls';
import { settledBy } from '@lorrybook/domain/invoices/spread';
import { type Bill, madeOn } from '../bills';
import { credit, debit, type Entry, nonZero } from '../entry';
import { type Handler, moneyLine } from '../holders';

export type Received = NewPayment &
  Handler &
  Pick<Entry, 'consignmentId' | 'originBranchId' | 'receiptId'> & { partyId: string };

/** Money from a party. With no bill, it is an advance. */
export function paymentEntry({ reference, ...received }: Received, bill?: Bill): Entry {
  const { amountPaise, tdsPaise, partyId } = received;
  return {
    ...received,
    kind: 'payment',
    note: reference,
    ...madeOn(bill),
    lines: nonZero(
      credit('party', amountPaise, partyId),
      { ...credit('party', tdsPaise, partyId), kind: 'tds' },
      moneyLine(received, amountPaise),
      debit('tds', tdsPaise)
    ),
    settles: bill && [{ bill, amountPaise: settledBy(received) }],
  };
}
