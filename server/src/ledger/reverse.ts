import { brokenRule, found, type Refusal } from '@lorrybook/domain/api/problem';
import { groupBy, idsOf, sumOf } from '@lorrybook/domain/lists';
import { and, eq, getTableColumns, inArray, lt, type SQL, sql } from 'drizzle-orm';
import { isOneOf, lookUp } from '../db/matching';
import { invoices } from '../db/schema/invoices';
import {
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

/** The uses of credit and refunds that stand and drew on these bills, newest first. Each sum is below 0. */
export function creditTakenFrom(
  { tx }: Work,
  billIds: readonly string[]
): Promise<{ id: string; billId: string; amountPaise: number; on: string | null }[]> {
  return tx
    .select({
      id: entries.id,
      billId: allocations.billId,
      amountPaise: allocations.amountPaise,
      // A refund was made on no bill.
      on: sql<
        string | null
      >`coalesce(${entries.number}, ${lookUp(invoices.number, invoices, entries.invoiceId)})`,
    })
    .from(allocations)
    .innerJoin(entries, eq(entries.id, allocations.entryId))
    .where(
      and(
        isOneOf(allocations.billId, billIds),
        lt(allocations.amountPaise, 0),
        inArray(entries.kind, ['credit_use', 'refund']),
        STANDS
      )
    )
    .orderBy(sql`${entries.ordinal} desc`);
}

export function wasRefunded(): Refusal {
  return brokenRule(
    'was_refunded',
    'Some of this was refunded. Reverse the refund first.'
  );
}

/** Refuses to take back money that has since gone, as credit, to another invoice or back to the party. */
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
  if (!used.on) throw wasRefunded();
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

interface Posted extends EntryRow {
  posted: (Line & { position: number })[];
  settled: { billId: string; paise: number }[];
}

function readPosted({ tx }: Work, chosen: SQL | undefined): Promise<Posted[]> {
  return tx
    .select({
      ...getTableColumns(entries),
      posted: sql<Posted['posted']>`(
        select coalesce(json_agg(json_build_object('position', position, 'account', account,
          'holderId', holder_id, 'amountPaise', amount_paise) order by position), '[]')
        from ${lines} where entry_id = ledger_entries.id)`,
      settled: sql<Posted['settled']>`(
        select coalesce(json_agg(json_build_object('billId', bill_id, 'paise', amount_paise)), '[]')
        from ${allocations} where entry_id = ledger_entries.id and ${IS_IN_PLACE})`,
    })
    .from(entries)
    .where(and(chosen, STANDS))
    .orderBy(entries.ordinal);
}

interface Undoing {
  /** A `void` is dated as the entry that it undoes, and statements show neither. */
  kind: EntryKind;
  note?: string;
}

/**
 * Posts the opposite of each chosen entry that still stands, and takes back what it settled.
 * The caller locks whatever guards an entry that settles no bill.
 */
export async function reverse(
  work: Work,
  chosen: SQL | undefined,
  { kind, note }: Undoing
): Promise<void> {
  const standing = await readPosted(work, chosen);
  const billIds = standing.flatMap(({ settled }) => settled.map(({ billId }) => billId));
  const bills = billIds.length > 0 ? await lockBillsById(work, billIds) : [];
  // Of two reversals at once, the second has waited for those locks, and leaves the first as it is.
  const ids = idsOf(standing);
  const late =
    billIds.length > 0
      ? await work.tx
          .select({ id: entries.reversesId })
          .from(entries)
          .where(isOneOf(entries.reversesId, ids))
      : [];
  const done = new Set(late.map(({ id }) => id));
  const billOf = new Map(bills.map((bill) => [bill.id, bill]));
  const reversals = standing
    .filter(({ id }) => !done.has(id))
    .map(({ id, ordinal, day, at, posted, settled, ...entry }) => ({
      ...entry,
      ...(kind === 'void' && { day }),
      kind,
      note,
      reversesId: id,
      follows: { ordinal, position: Math.max(0, ...posted.map((line) => line.position)) },
      lines: oppositeOf(posted),
      settles: settled.map(({ billId, paise }) => ({
        bill: found(billOf.get(billId), 'Bill'),
        amountPaise: -paise,
      })),
    }));
  await assertCreditStands(
    work,
    reversals.flatMap(({ settles }) => settles),
    ids
  );
  await post(work, reversals);
}
