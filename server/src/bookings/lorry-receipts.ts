import { found } from '@lorrybook/domain/api/problem';
import type { BookedFacts } from '@lorrybook/domain/bookings/facts';
import { issueReceipt } from '@lorrybook/domain/bookings/issued';
import { sql } from 'drizzle-orm';
import { lorryReceipts } from '../db/schema/lorry-receipts';
import type { Work } from '../db/work';
import type { References } from './prepare';

/** Stores what each booking's lorry receipt prints from now on, in place of any earlier one. */
export async function issueReceipts(
  { tx }: Work,
  bookings: readonly (BookedFacts & { id: string; receivedPaise: number })[],
  { company, logoId, parties, branches }: References
): Promise<void> {
  const rows = bookings.map(({ id, receivedPaise, ...booking }) => {
    const named = {
      consignor: found(parties.get(booking.consignorId), 'Consignor'),
      consignee: found(parties.get(booking.consigneeId), 'Consignee'),
      payer: parties.get(booking.payerId ?? '') ?? null,
      originBranch: found(branches.get(booking.originBranchId), 'Branch'),
      destBranch: branches.get(booking.destBranchId ?? '') ?? null,
    };
    return {
      id,
      content: issueReceipt(company, { ...booking, ...named, logoId }, receivedPaise),
    };
  });
  await tx
    .insert(lorryReceipts)
    .values(rows)
    .onConflictDoUpdate({
      target: [lorryReceipts.companyId, lorryReceipts.id],
      set: { content: sql`excluded.content` },
    });
}
