import type { Refusal } from '@lorrybook/domain/api/problem';
import { dateObstacle } from '@lorrybook/domain/invoices/dating';
import {
  type Day,
  financialYear,
  financialYearDays,
  indianDay,
} from '@lorrybook/domain/time';
import { and, desc, eq, gt, lte } from 'drizzle-orm';
import type { ConsignmentRow } from '../db/schema/bookings';
import { invoices } from '../db/schema/invoices';
import type { Work } from '../db/work';
import { lastFiledMonth } from './filing';

/** Why a GSTIN cannot invoice these goods on `day`. The answer holds while the series is locked. */
export async function datingObstacle(
  work: Work,
  branchGstin: string,
  rows: readonly ConsignmentRow[],
  day: Day
): Promise<Refusal | undefined> {
  const today = indianDay(work.now);
  if (day === today) return undefined;
  const [lastInvoice] = await work.tx
    .select({ number: invoices.number, day: invoices.issuedAt })
    .from(invoices)
    .where(
      and(
        eq(invoices.branchGstin, branchGstin),
        gt(invoices.issuedAt, day),
        lte(invoices.issuedAt, financialYearDays(financialYear(day)).to)
      )
    )
    .orderBy(desc(invoices.issuedAt), desc(invoices.ordinal))
    .limit(1);
  const [lastPickup] = rows
    .map(({ number, pickupDate }) => ({ number, day: pickupDate }))
    .sort((one, other) => other.day.localeCompare(one.day));
  return dateObstacle(day, today, {
    lastFiledMonth: await lastFiledMonth(work, branchGstin),
    lastInvoice,
    lastPickup,
  });
}
