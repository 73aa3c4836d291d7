import { settledBy } from '@lorrybook/domain/invoices/spread';
import { idsOf } from '@lorrybook/domain/lists';
import { and, eq, gt, isNotNull, ne, or, sql } from 'drizzle-orm';
import { isOneOf } from '../db/matching';
import { consignments } from '../db/schema/bookings';
import { advances, allocations, type EntryRow, entries } from '../db/schema/ledger';
import type { Work } from '../db/work';
import { allocate, IS_IN_PLACE } from './allocations';
import type { Bill } from './bills';
import { transferEntry } from './kinds/transfer';
import { post } from './post';
import { reverse, STANDS } from './reverse';

/** Sets each advance against a new invoice. */
export async function applyAdvances(
  work: Work,
  pairs: readonly { receipt: EntryRow; invoice: Bill & { partyId: string } }[]
): Promise<void> {
  if (pairs.length === 0) return;
  await post(
    work,
    pairs.flatMap(({ receipt, invoice }) =>
      receipt.partyId === invoice.partyId ? [] : transferEntry(receipt, invoice)
    )
  );
  await allocate(
    work,
    pairs.map(({ receipt, invoice }) => ({
      entryId: receipt.id,
      bill: invoice,
      amountPaise: settledBy(receipt),
    }))
  );
  const ids = pairs.map(({ receipt }) => receipt.id);
  await work.tx.delete(advances).where(isOneOf(advances.id, ids));
}

/** Puts these receipts back in the accounts of those who paid them. */
export function undoTransfers(work: Work, receiptIds: readonly string[]): Promise<void> {
  const moved = and(isOneOf(entries.receiptId, receiptIds), eq(entries.kind, 'transfer'));
  return reverse(work, moved, { kind: 'transfer' });
}

/** Makes advances again of the receipts that settle a locked invoice. */
export async function releaseReceipts(work: Work, invoice: Bill): Promise<void> {
  const held = await work.tx
    .select({ receipt: entries, releasesId: allocations.id })
    .from(allocations)
    .innerJoin(entries, eq(entries.id, allocations.entryId))
    .where(
      and(
        eq(allocations.billId, invoice.id),
        isNotNull(entries.consignmentId),
        IS_IN_PLACE,
        STANDS
      )
    );
  if (held.length === 0) return;
  await allocate(
    work,
    held.map(({ receipt, releasesId }) => ({
      entryId: receipt.id,
      bill: invoice,
      amountPaise: -settledBy(receipt),
      releasesId,
    }))
  );
  const receipts = held.map(({ receipt }) => receipt);
  await work.tx.insert(advances).values(
    receipts.map((each) => ({
      id: each.id,
      partyId: each.partyId as string,
      amountPaise: settledBy(each),
    }))
  );
  await undoTransfers(work, idsOf(receipts));
}

export interface HeldMoney {
  consignmentId: string;
  originBranchId: string;
  paise: number;
}

/**
 * A party's advances less their refunds, on one booking or else on all that it will not be
 * billed for: those that are cancelled, or that another party now pays.
 */
export function moneyHeld(
  { tx }: Work,
  partyId: string,
  consignmentId?: string
): Promise<HeldMoney[]> {
  const paise = sql`sum(${advances.amountPaise})`.mapWith(Number);
  return tx
    .select({
      consignmentId: consignments.id,
      originBranchId: consignments.originBranchId,
      paise,
    })
    .from(advances)
    .innerJoin(entries, eq(entries.id, advances.id))
    .innerJoin(consignments, eq(consignments.id, entries.consignmentId))
    .where(
      and(
        eq(advances.partyId, partyId),
        ne(entries.kind, 'write_off'),
        consignmentId
          ? eq(consignments.id, consignmentId)
          : or(
              eq(consignments.status, 'cancelled'),
              ne(consignments.payingPartyId, partyId)
            )
      )
    )
    .groupBy(consignments.companyId, consignments.id)
    .having(gt(paise, 0))
    .orderBy(consignments.ordinal);
}
