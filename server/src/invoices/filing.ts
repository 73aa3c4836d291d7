import { brokenRule } from '@lorrybook/domain/api/problem';
import type { Filing, FilingChange } from '@lorrybook/domain/invoices/month-end-calls';
import { formatMonth, type Month, monthOf } from '@lorrybook/domain/invoices/months';
import { indianDay } from '@lorrybook/domain/time';
import { and, eq, max } from 'drizzle-orm';
import { readRegistration } from '../company/issuers';
import { filedMonths } from '../db/schema/invoices';
import type { MemberWork, Work } from '../db/work';
import { lockSeries } from './series';

async function storedFiling(
  { tx }: Work,
  branchGstin: string,
  month: Month
): Promise<Filing | undefined> {
  const [row] = await tx
    .select()
    .from(filedMonths)
    .where(and(eq(filedMonths.branchGstin, branchGstin), eq(filedMonths.month, month)));
  return row;
}

export async function isFiled(
  work: Work,
  branchGstin: string,
  month: Month
): Promise<boolean> {
  return (await storedFiling(work, branchGstin, month))?.filed ?? false;
}

export async function lastFiledMonth(
  { tx }: Work,
  branchGstin: string
): Promise<Month | undefined> {
  const [last] = await tx
    .select({ month: max(filedMonths.month) })
    .from(filedMonths)
    .where(and(eq(filedMonths.branchGstin, branchGstin), eq(filedMonths.filed, true)));
  return last?.month ?? undefined;
}

/** A filed month keeps the GSTIN under which it was filed. */
export async function readFiling(
  work: Work,
  month: Month,
  asked: string | undefined
): Promise<Filing & { branchGstin: string }> {
  const { gstin, branchGstin } = await readRegistration(work, asked);
  const stored = await storedFiling(work, branchGstin, month);
  if (stored?.filed) return { ...stored, branchGstin };
  return { gstin, branchGstin, filed: false, filings: stored?.filings ?? [] };
}

/** Asked again, it leaves the month as it is. */
export async function setFiled(
  work: MemberWork,
  month: Month,
  asked: string | undefined,
  { filed, reason = '' }: FilingChange
): Promise<Filing> {
  // Today's documents can always be issued, so this month cannot be fixed yet.
  if (filed && month >= monthOf(indianDay(work.now))) {
    throw brokenRule(
      'month_not_over',
      `${formatMonth(month)} can be marked as filed once it has ended.`
    );
  }
  const { gstin, branchGstin } = await readRegistration(work, asked);
  await lockSeries(work, branchGstin, `${month}-01`);
  const before = await readFiling(work, month, asked);
  if (before.filed === filed) return before;
  const step = { filed, reason, byName: work.member.name, at: work.now };
  const filing = { gstin, filed, filings: [...before.filings, step] };
  await work.tx
    .insert(filedMonths)
    .values({ ...filing, branchGstin, month })
    .onConflictDoUpdate({
      target: [filedMonths.companyId, filedMonths.branchGstin, filedMonths.month],
      set: filing,
    });
  work.announce({ topic: 'company', id: work.companyId });
  return filing;
}
