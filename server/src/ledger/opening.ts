import { randomUUID } from 'node:crypto';
import { found, invalidField } from '@lorrybook/domain/api/problem';
import type { OpeningBalance } from '@lorrybook/domain/invoices/account-calls';
import { idsOf } from '@lorrybook/domain/lists';
import { indianDay } from '@lorrybook/domain/time';
import { and, eq, notExists, sql } from 'drizzle-orm';
import { isOneOf, valueFor } from '../db/matching';
import { allocations, entries, IS_OPENING, otherBills } from '../db/schema/ledger';
import type { Work } from '../db/work';
import { partiesById } from '../parties/queries';
import { openingEntry } from './kinds/opening';
import { post } from './post';
import { creditTakenFrom, reverse } from './reverse';

type OpeningRow = typeof otherBills.$inferSelect;

export async function storedOpenings(
  { tx }: Work,
  partyIds: readonly string[]
): Promise<Map<string, OpeningBalance>> {
  const { partyId, totalPaise, dueAt } = otherBills;
  const rows = await tx
    .select({ partyId, amountPaise: totalPaise, asOf: dueAt })
    .from(otherBills)
    .where(and(IS_OPENING, isOneOf(partyId, partyIds)));
  return new Map(rows.map(({ partyId: id, ...opening }) => [id, opening]));
}

/** Reverses uses of credit that is no longer there, newest first, so their invoices are owed again. */
async function takeBackCredit(work: Work, changed: readonly OpeningRow[]): Promise<void> {
  const short = new Map(changed.map((row) => [row.id, row.totalPaise - row.paidPaise]));
  const unfunded: string[] = [];
  for (const use of await creditTakenFrom(work, idsOf(changed))) {
    const shortPaise = short.get(use.billId) ?? 0;
    // A refund has left the till, so the party now owes it back.
    if (shortPaise <= 0 || !use.on) continue;
    unfunded.push(use.id);
    short.set(use.billId, shortPaise + use.amountPaise);
  }
  if (unfunded.length === 0) return;
  await reverse(work, isOneOf(entries.id, unfunded), {
    kind: 'reversal',
    note: 'The opening balance was changed',
  });
}

/** Gives the parties whose balance is now 0 with nothing ever set against it, and so is no bill. */
async function dropCleared(
  { tx }: Work,
  saved: readonly OpeningRow[]
): Promise<Set<string>> {
  const cleared = saved.filter(({ totalPaise }) => totalPaise === 0);
  if (cleared.length === 0) return new Set();
  const settling = tx
    .select()
    .from(allocations)
    .where(eq(allocations.billId, otherBills.id));
  const dropped = await tx
    .delete(otherBills)
    .where(and(isOneOf(otherBills.id, idsOf(cleared)), notExists(settling)))
    .returning({ partyId: otherBills.partyId });
  return new Set(dropped.map(({ partyId }) => partyId));
}

/** Sets or replaces up to 1,000 parties' opening balances. What was paid against one still counts. */
export async function setOpeningBalances(
  work: Work,
  balances: readonly (OpeningBalance & { partyId: string })[]
): Promise<void> {
  if (balances.length === 0) return;
  if (balances.some(({ asOf }) => asOf > indianDay(work.now))) {
    throw invalidField('asOf', 'Enter today or an earlier day');
  }
  const { tx } = work;
  const named = await partiesById(
    work,
    balances.map(({ partyId }) => partyId)
  );
  const wanted = balances.map(({ partyId, amountPaise, asOf }) => ({
    id: randomUUID(),
    kind: 'opening' as const,
    partyId: found(named.get(partyId), 'Party').id,
    entryId: randomUUID(),
    dueAt: asOf,
    totalPaise: amountPaise,
  }));
  const saved = await tx
    .insert(otherBills)
    .values(wanted)
    .onConflictDoUpdate({
      target: [otherBills.companyId, otherBills.partyId],
      targetWhere: IS_OPENING,
      set: { totalPaise: sql`excluded.total_paise`, dueAt: sql`excluded.due_at` },
    })
    .returning();
  const entryIds = new Map(wanted.map(({ partyId, entryId }) => [partyId, entryId]));
  const replaced = saved.filter((row) => row.entryId !== entryIds.get(row.partyId));
  if (replaced.length > 0) {
    const earlierIds = replaced.map(({ entryId }) => entryId);
    await reverse(work, isOneOf(entries.id, earlierIds), { kind: 'void' });
    await takeBackCredit(work, replaced);
    await tx
      .update(otherBills)
      .set({ entryId: sql`${valueFor(otherBills.partyId, entryIds)}::uuid` })
      .where(isOneOf(otherBills.id, idsOf(replaced)));
  }
  const gone = await dropCleared(work, saved);
  await post(work, wanted.filter(({ partyId }) => !gone.has(partyId)).map(openingEntry));
  for (const { id } of saved) work.announce({ topic: 'invoice', id });
}
