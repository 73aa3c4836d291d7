import type { CreditUse } from '@lorrybook/domain/invoices/payment-calls';
import { someOf } from '@lorrybook/domain/words';
import { type Bill, madeOn, nameOf } from '../bills';
import type { Allocation, Entry } from '../entry';

/** It has no lines: the party's balance stays, and only what settles which bill changes. */
export function creditUseEntry(
  { id, amountPaise }: CreditUse,
  invoice: Bill & { partyId: string },
  drawn: readonly Allocation[]
): Entry {
  return {
    id,
    kind: 'credit_use',
    note: someOf(drawn.map(({ bill }) => nameOf(bill))),
    amountPaise,
    partyId: invoice.partyId,
    ...madeOn(invoice),
    lines: [],
    settles: [
      { id, bill: invoice, amountPaise },
      ...drawn.map((each) => ({ ...each, amountPaise: -each.amountPaise })),
    ],
  };
}
