import { type ExpenseHead, expenseAccount } from '@lorrybook/domain/cash/heads';
import type { PaymentMethod } from '@lorrybook/domain/invoices/record';
import { credit, debit, type Entry } from '../entry';
import { type Handler, moneyLine } from '../holders';

export type Moved = Handler &
  Pick<Entry, 'id' | 'at' | 'note' | 'amountPaise'> & { method: PaymentMethod };

/** What a driver spends comes off what he holds, even when he pays from his own UPI. */
export function expenseEntry(spent: Moved, head: ExpenseHead): Entry {
  const { amountPaise, driverId } = spent;
  return {
    ...spent,
    kind: 'expense',
    lines: [
      debit(expenseAccount(head), amountPaise),
      driverId
        ? credit('driver_cash', amountPaise, driverId)
        : moneyLine(spent, -amountPaise),
    ],
  };
}
