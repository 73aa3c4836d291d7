import { brokenRule, found } from '@lorrybook/domain/api/problem';
import { groupBy, idsOf, sumOf } from '@lorrybook/domain/lists';
import { and, eq, lt, type SQL, sql } from 'drizzle-orm';
import { isOneOf, lookUp } from '../db/matching';
import { invoices } from '../db/schema/invoices';
import {
  advances,
  allocations,
  type EntryKind,
  type EntryRow,
  entries,
  lines,
} from '../db/schema/ledger';
import type { Work } from '../db/work';
import { billsAfter, IS_IN_PLACE } from './allocations';
import { excessOf, lockBillsById } from './bills';
import { type Allocation, credit, type Line } from './entry';
import { post } from './post';

/** It has not been reversed, and is no reversal itself. */
export const STANDS = sql`(${entries.reversesId} is null and not exists (
  select from ${entries} as later where later.reverses_id = ${entries.id}))`;

export function standingEntries(
  { tx }: Work,
  where: SQL | undefined
): Promise<EntryRow[]> {
  return tx.select().from(entries).where(and(where, STANDS)).orderBy(entries.ordinal);
}

/** The uses of credit that stand and drew on these bills, newest first. Each sum is below 0. */
export function creditTakenFrom(
  { tx }: Work,
  billIds: readonly string[]
): Promise<{ id: string; billId: string; amountPaise: number; on: string }[]> {
  return tx
    .select({
      id: entries.id,
      billId: allocations.billId,
      amountPaise: allocations.amountPaise,
      on: lookUp<string>(invoices.number, invoices, entries.invoiceId),
    })
    .from(allocations)
    .innerJoin(entries, eq(entries.id, allocations.entryId))
    .where(
      and(
        isOneOf(allocations.billId, billIds),
        lt(allocations.amountPaise, 0),
        eq(entries.kind, 'credit_use'),
        STANDS
      )
    )
    .orderBy(sql`${entries.ordinal} desc`);
}

/** Refuses to take back money that has since gone, as credit, to another invoice. */
async function assertCreditStands(
  work: Work,
  takenBack: readonly Allocation[],
  reversedIds: readonly string[]
): Promise<void> {
  const covered = new Set(
    takenBack.flatMap(({ bill, amountPaise }) =>
      amountPaise < 0 && excessOf(bill) >= 0 ? bill.id : []
    )
  );
  const reopened = billsAfter(takenBack).filter(
    (bill) => covered.has(bill.id) && excessOf(bill) < 0
  );
  if (reopened.length === 0) return;
  const used = (await creditTakenFrom(work, idsOf(reopened))).find(
    ({ id }) => !reversedIds.includes(id)
  );
  if (!used) return;
  throw brokenRule(
    'credit_was_used',
    `Some of this was used as credit on ${used.on}. Reverse that first.`
  );
}

/** One line for each account, so that a payment and its TDS come back as one sum. */
function oppositeOf(posted: readonly Line[]): Line[] {
  const alike = groupBy(posted, ({ account, holderId }) => `${account} ${holderId}`);
  return [...alike.values()].map((own) => {
    const { account, holderId } = own[0] as Line;
    const paise = sumOf(own, (line) => line.amountPaise);
    return credit(account, paise, holderId);
  });
}

interface Undoing {
  /** A `void` is dated as the entry that it undoes, and statements show neither. */
  kind: EntryKind;
  note?: string;
}

/** Posts the opposite of each chosen entry that still stands, and takes back what it settled. */
export async function reverse(
  work: Work,
  chosen: SQL | undefined,
  { kind, note }: Undoing
): Promise<void> {
  const { tx } = work;
  const settled = await tx
    .select({
      entryId: entries.id,
      billId: allocations.billId,
      paise: allocations.amountPaise,
    })
    .from(entries)
    .innerJoin(allocations, eq(allocations.entryId, entries.id))
    .where(and(chosen, IS_IN_PLACE));
  const billIds = settled.map(({ billId }) => billId);
  const bills = billIds.length > 0 ? await lockBillsById(work, billIds) : [];
  // Read under the locks, so that the second of two reversals at once finds nothing to do.
  const standing = await standingEntries(work, chosen);
  if (standing.length === 0) return;
  const ids = idsOf(standing);
  const posted = await tx
    .select()
    .from(lines)
    .where(isOneOf(lines.entryId, ids))
    .orderBy(lines.position);
  const linesOf = groupBy(posted, ({ entryId }) => entryId);
  const settledBy = groupBy(settled, ({ entryId }) => entryId);
  const billOf = new Map(bills.map((bill) => [bill.id, bill]));
  const reversals = standing.map(({ id, ordinal, day, at, ...entry }) => {
    const own = linesOf.get(id) ?? [];
    return {
      ...entry,
      ...(kind === 'void' && { day }),
      kind,
      note,
      reversesId: id,
      follows: { ordinal, position: own.length },
      lines: oppositeOf(own),
      settles: (settledBy.get(id) ?? []).map(({ billId, paise }) => ({
        bill: found(billOf.get(billId), 'Bill'),
        amountPaise: -paise,
      })),
    };
  });
  const takenBack = reversals.flatMap(({ settles }) => settles);
  await assertCreditStands(work, takenBack, ids);
  await post(work, reversals);
  if (standing.some((each) => each.kind === 'payment' && !settledBy.has(each.id)))
    await tx.delete(advances).where(isOneOf(advances.id, ids));
}
