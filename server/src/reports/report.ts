import type { Figures, Report, ReportQuery } from '@lorrybook/domain/reports/calls';
import { addFigures, onTimePct } from '@lorrybook/domain/reports/figures';
import type { Day } from '@lorrybook/domain/time';
import { and, between, count, eq, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { readBranch } from '../company/branches';
import { consignments } from '../db/schema/bookings';
import type { Work } from '../db/work';
import { moneyByDay } from '../invoices/revenue';

export async function readReport(work: Work, query: ReportQuery): Promise<Report> {
  const { from, to, branchId } = query;
  if (branchId) await readBranch(work, branchId);
  const { bookedOn, deliveredOn, onTime, status, flag, originBranchId } = consignments;
  const within = (day: PgColumn): SQL | undefined =>
    and(between(day, from, to), branchId ? eq(originBranchId, branchId) : undefined);

  const byDay = new Map<Day, Figures>();
  const figuresOf = (day: Day): Figures => {
    const figures = byDay.get(day) ?? addFigures([]);
    byDay.set(day, figures);
    return figures;
  };

  const bookings = await work.tx
    .select({ day: bookedOn, status, flag, count: count() })
    .from(consignments)
    .where(within(bookedOn))
    .groupBy(bookedOn, status, flag);
  for (const group of bookings) {
    const figures = figuresOf(group.day);
    figures.bookingCount += group.count;
    if (group.flag) figures.flagged[group.flag] += group.count;
    else figures.byStatus[group.status] += group.count;
  }

  const deliveries = await work.tx
    .select({ day: deliveredOn, onTime, count: count() })
    .from(consignments)
    .where(within(deliveredOn))
    .groupBy(deliveredOn, onTime);
  for (const group of deliveries) {
    const figures = figuresOf(group.day as Day);
    figures.deliveryCount += group.count;
    if (group.onTime) figures.onTimeCount += group.count;
  }

  for (const { day, ...money } of await moneyByDay(work, query)) {
    Object.assign(figuresOf(day), money);
  }

  const days = [...byDay.keys()].sort().map((day) => ({ day, ...figuresOf(day) }));
  const totals = addFigures(days);
  return { from, to, ...totals, onTimePct: onTimePct(totals), days };
}
