import type { Company } from '../company/settings';
import { sumOf } from '../lists';
import { daysBetween, type Instant, indianDay } from '../time';
import type { WaitingGoods } from './calls';

export function daysHeld(since: Instant, now: Instant): number {
  return daysBetween(indianDay(since), indianDay(now));
}

/** A full load with no count of packages is charged as one. */
export function storageCharge(
  { freeStorageDays, storagePaise }: Pick<Company, 'freeStorageDays' | 'storagePaise'>,
  packageCount: number,
  days: number
): number {
  return Math.max(days - freeStorageDays, 0) * Math.max(packageCount, 1) * storagePaise;
}

export function dueOn(goods: WaitingGoods, withStorage: boolean): number {
  return withStorage ? goods.collectWithStoragePaise : goods.collectPaise;
}

export function storageOn(goods: readonly WaitingGoods[]): number {
  return sumOf(goods, ({ storagePaise }) => storagePaise);
}

/** One payment covers each due in turn. What is over stays with the last that had one. */
export function sharePayment(
  duesPaise: readonly number[],
  amountPaise: number
): number[] {
  const last = Math.max(duesPaise.map((due) => due > 0).lastIndexOf(true), 0);
  let left = amountPaise;
  return duesPaise.map((due, index) => {
    const share = index === last ? left : Math.min(due, left);
    left -= share;
    return share;
  });
}
