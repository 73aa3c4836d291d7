import { type Flag, OPEN_STATUSES, type Status } from '@lorrybook/domain/bookings/status';
import type { Member } from '@lorrybook/domain/company/members';
import type { Figures, Report, ReportQuery } from '@lorrybook/domain/reports/calls';
import { addFigures, onTimePct } from '@lorrybook/domain/reports/figures';
import { type Day, indianDay } from '@lorrybook/domain/time';
import { and, between, count, eq, inArray, isNull, lt, lte, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { readBranch } from '../company/branches';
import { consignments } from '../db/schema/bookings';
import { asMember, type Work } from '../db/work';
import { moneyByDay } from '../ledger/revenue';
import type { Services } from '../services';

const { bookedOn, deliveredOn, onTime, status, flag, originBranchId } = consignments;

function within(day: PgColumn, { from, to, branchId }: ReportQuery): SQL | undefined {
  return and(between(day, from, to), branchId ? eq(originBranchId, branchId) : undefined);
}

async function countBookings(
  work: Work,
  query: ReportQuery
): Promise<{ day: Day; status: Status; flag: Flag | null; count: number }[]> {
  if (query.branchId) await readBranch(work, query.branchId);
  return work.tx
    .select({ day: bookedOn, status, flag, count: count() })
    .from(consignments)
    .where(within(bookedOn, query))
    .groupBy(bookedOn, status, flag);
}

function countDeliveries(
  { tx }: Work,
  query: ReportQuery
): Promise<{ day: Day | null; onTime: boolean | null; count: number }[]> {
  return tx
    .select({ day: deliveredOn, onTime, count: count() })
    .from(consignments)
    .where(within(deliveredOn, query))
    .groupBy(deliveredOn, onTime);
}

/** A load that was due before the period is no less overdue, so the first day does not count. */
function countOverdue({ tx, now }: Work, { to, branchId }: ReportQuery): Promise<number> {
  const { expectedDate } = consignments;
  return tx.$count(
    consignments,
    and(
      inArray(status, OPEN_STATUSES),
      isNull(flag),
      lt(expectedDate, indianDay(now)),
      lte(expectedDate, to),
      branchId ? eq(originBranchId, branchId) : undefined
    )
  );
}

export async function readReport(
  services: Services,
  member: Member,
  query: ReportQuery
): Promise<Report> {
  // No figure depends on another, so each has a connection of its own.
  const [bookings, deliveries, overdueCount, money] = await Promise.all([
    asMember(services, member, (work) => countBookings(work, query)),
    asMember(services, member, (work) => countDeliveries(work, query)),
    asMember(services, member, (work) => countOverdue(work, query)),
    asMember(services, member, (work) => moneyByDay(work, query)),
  ]);

  const byDay = new Map<Day, Figures>();
  const figuresOf = (day: Day): Figures => {
    const figures = byDay.get(day) ?? addFigures([]);
    byDay.set(day, figures);
    return figures;
  };
  for (const group of bookings) {
    const figures = figuresOf(group.day);
    figures.bookingCount += group.count;
    if (group.flag) figures.flagged[group.flag] += group.count;
    else figures.byStatus[group.status] += group.count;
  }
  for (const group of deliveries) {
    const figures = figuresOf(group.day as Day);
    figures.deliveryCount += group.count;
    if (group.onTime) figures.onTimeCount += group.count;
  }
  for (const { day, ...amounts } of money) Object.assign(figuresOf(day), amounts);

  const days = [...byDay.keys()].sort().map((day) => ({ day, ...figuresOf(day) }));
  const totals = addFigures(days);
  return {
    from: query.from,
    to: query.to,
    ...totals,
    onTimePct: onTimePct(totals),
    overdueCount,
    days,
  };
}
