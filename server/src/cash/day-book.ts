import { brokenRule, found, invalidField } from '@lorrybook/domain/api/problem';
import type { DayOfBranch, NewClose } from '@lorrybook/domain/cash/input';
import type { DayBook, Uncollected } from '@lorrybook/domain/cash/record';
import { sumOf } from '@lorrybook/domain/lists';
import { formatDay, indianDay } from '@lorrybook/domain/time';
import { and, eq, gte, type SQL, sql } from 'drizzle-orm';
import { readBranch } from '../company/branches';
import { selectRows } from '../db/database';
import { lookUp } from '../db/matching';
import { consignments } from '../db/schema/bookings';
import { dayCloses } from '../db/schema/cash';
import { branches } from '../db/schema/company';
import { entries, IS_CASH_OPENING } from '../db/schema/ledger';
import { parties } from '../db/schema/parties';
import type { MemberWork, Work } from '../db/work';
import { amountsToCollect, OWING } from '../invoices/collection';
import { STANDS } from '../ledger/reverse';
import { asCashEntry, readEntries } from './read-entries';

function entriesOfDay({ branchId, day }: DayOfBranch): SQL {
  const [branch, date] = [sql`${branchId}::uuid`, sql`${day}::text::date`];
  return sql`(
      select entry_id from ledger_lines
      where holder_id = ${branch} and account = 'branch_cash' and day = ${date}
      union
      select id from ledger_entries e where branch_id = ${branch} and day = ${date}
        and (select true from ledger_lines where entry_id = e.id and account = 'bank' limit 1)
      except
      select entry_id from late_entries where branch_id = ${branch} and book_day > ${date}
    ) union all
    select entry_id from late_entries where branch_id = ${branch} and book_day = ${date}`;
}

/** The last close before this day, and the cash in the books of the days between. */
async function cashBefore({ tx }: Work, { branchId, day }: DayOfBranch): Promise<number> {
  const [branch, date] = [sql`${branchId}::uuid`, sql`${day}::text::date`];
  const inDrawer = sql`holder_id = ${branch} and account = 'branch_cash'`;
  const isBetween = (column: SQL): SQL =>
    sql`(${column} > since and ${column} < ${date})`;
  const [row] = await selectRows<{ paise: number }>(
    tx,
    sql`select (closing
          + (select coalesce(sum(amount_paise), 0) from ledger_lines
             where ${inDrawer} and ${isBetween(sql`day`)})
          + (select coalesce(sum((${isBetween(sql`book_day`)}::int - ${isBetween(sql`late.day`)}::int)
               * (select sum(amount_paise) from ledger_lines where entry_id = late.entry_id and ${inDrawer})), 0)
             from late_entries late where branch_id = ${branch} and book_day > since))::bigint as paise
        from (
          select day as since, closing_paise as closing from day_closes
          where branch_id = ${branch} and day < ${date}
          union all select '-infinity', 0
          order by since desc limit 1) last`
  );
  return row?.paise ?? 0;
}

/** Goods with no delivery branch are their booking branch's to follow up. */
async function listUncollected(
  work: Work,
  { branchId, day }: DayOfBranch
): Promise<Uncollected[]> {
  const { number, deliveredOn, freightTerms, destBranchId, originBranchId } =
    consignments;
  const rows = await work.tx
    .select({
      ...OWING,
      number,
      consigneeName: lookUp<string>(parties.name, parties, consignments.consigneeId),
    })
    .from(consignments)
    .where(
      and(
        eq(deliveredOn, day),
        eq(freightTerms, 'to_pay'),
        sql`coalesce(${destBranchId}, ${originBranchId}) = ${branchId}`
      )
    )
    .orderBy(consignments.deliveredAt);
  const dues = await amountsToCollect(work, rows);
  return rows.flatMap(({ id, number, consigneeName }) => {
    const duePaise = dues.get(id);
    return duePaise ? { id, number, consigneeName, duePaise } : [];
  });
}

export async function hasOpeningFigure({ tx }: Work, branchId: string): Promise<boolean> {
  return (
    (await tx.$count(
      entries,
      and(eq(entries.branchId, branchId), IS_CASH_OPENING, STANDS)
    )) > 0
  );
}

export async function readDayBook(work: Work, which: DayOfBranch): Promise<DayBook> {
  const { branchId, day } = which;
  const branch = await readBranch(work, branchId);
  const [nextClose] = await work.tx
    .select()
    .from(dayCloses)
    .where(and(eq(dayCloses.branchId, branchId), gte(dayCloses.day, day)))
    .orderBy(dayCloses.day)
    .limit(1);
  const close = nextClose?.day === day ? nextClose : null;
  const before = await cashBefore(work, which);
  const listed = (await readEntries(work, entriesOfDay(which), branchId)).map((entry) =>
    asCashEntry(
      entry,
      (line) => line.account === 'branch_cash' && line.holderId === branchId
    )
  );
  return {
    branchId,
    branchName: branch.name,
    day,
    openingPaise:
      before + sumOf(listed, (each) => (each.purpose === 'opening' ? each.cashPaise : 0)),
    closingPaise: before + sumOf(listed, (each) => each.cashPaise),
    entries: listed,
    uncollected: close?.uncollected ?? (await listUncollected(work, which)),
    isClosed: Boolean(nextClose),
    close,
    hasOpeningFigure: await hasOpeningFigure(work, branchId),
  };
}

/** A difference is only recorded: a late entry may yet explain it, or else an admin posts it. */
export async function closeDay(work: MemberWork, close: NewClose): Promise<void> {
  const { tx, now, member } = work;
  const { branchId, day } = close;
  if (day > indianDay(now)) throw invalidField('day', 'That day is still to come');
  // Waits for the entries that are being posted. See `lateSteps`.
  const [branch] = await tx
    .select({ id: branches.id })
    .from(branches)
    .where(eq(branches.id, branchId))
    .for('update');
  found(branch, 'Branch');
  const { isClosed, closingPaise, uncollected } = await readDayBook(work, close);
  if (isClosed) throw brokenRule('day_closed', `${formatDay(day)} is closed already.`);
  if ((close.closingPaise ?? closingPaise) !== closingPaise) {
    throw brokenRule(
      'book_changed',
      'An entry has just changed the closing cash. Check the difference, then close again.'
    );
  }
  await tx
    .insert(dayCloses)
    .values({ ...close, closingPaise, uncollected, byName: member.name, at: now });
  work.announce({ topic: 'cash', id: branchId });
}
