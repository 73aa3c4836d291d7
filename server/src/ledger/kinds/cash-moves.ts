import { credit, debit, type Entry, type Line } from '../entry';
import { moneyLine } from '../holders';
import type { Moved } from './expense';

type AtBranch = Moved & { branchId: string };
type WithDriver = AtBranch & { driverId: string };

/** What is sent to a driver by UPI or the bank is his to account for, as cash is. */
export function driverAdvanceEntry(given: WithDriver): Entry {
  const { amountPaise, driverId, method, branchId } = given;
  return {
    ...given,
    kind: 'driver_advance',
    lines: [
      debit('driver_cash', amountPaise, driverId),
      moneyLine({ method, branchId }, -amountPaise),
    ],
  };
}

/** Cash into a branch's drawer from `other`, or out to it where `sign` is -1. */
export function drawerEntry(
  kind: 'hand_in' | 'remittance' | 'cash_difference' | 'cash_opening',
  moved: Omit<AtBranch, 'method'>,
  sign: 1 | -1,
  other: Pick<Line, 'account' | 'holderId'>
): Entry {
  const paise = sign * moved.amountPaise;
  return {
    ...moved,
    kind,
    method: 'cash',
    lines: [
      debit('branch_cash', paise, moved.branchId),
      credit(other.account, paise, other.holderId),
    ],
  };
}
