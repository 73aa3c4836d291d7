import { isOneOf } from '../db/matching';
import { consignments } from '../db/schema/bookings';
import type { ImportEntry } from '../db/schema/imports';
import type { MemberWork } from '../db/work';
import { duesReader } from '../invoices/collection';
import { takeAdvance } from '../invoices/receipts';

/** Records the money that newly added bookings came with, on the day of their pickup. */
export async function addImportedReceipts(
  work: MemberWork,
  entries: readonly ImportEntry[]
): Promise<void> {
  const receipts = new Map(
    entries.flatMap(({ booking, receipt }) =>
      booking && receipt ? [[booking.id, receipt]] : []
    )
  );
  if (receipts.size === 0) return;
  const rows = await work.tx
    .select()
    .from(consignments)
    .where(isOneOf(consignments.id, [...receipts.keys()]));
  const duesOf = await duesReader(work, rows);
  for (const row of rows) {
    const { method = 'cash', amountPaise = duesOf(row).leftToCollectPaise } =
      receipts.get(row.id) ?? {};
    const at = new Date(`${row.pickupDate}T12:00+05:30`).toISOString();
    if (amountPaise > 0) await takeAdvance(work, row.id, { amountPaise, method, at });
  }
}
