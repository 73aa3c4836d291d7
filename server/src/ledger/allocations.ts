import { randomUUID } from 'node:crypto';
import { settledStatus } from '@lorrybook/domain/invoices/status';
import { groupBy, sumOf } from '@lorrybook/domain/lists';
import { sql } from 'drizzle-orm';
import { isOneOf, valueFor } from '../db/matching';
import { invoices } from '../db/schema/invoices';
import { allocations, otherBills } from '../db/schema/ledger';
import type { Work } from '../db/work';
import type { Bill } from './bills';
import type { Allocation } from './entry';

interface Allotted extends Allocation {
  entryId: string;
  releasesId?: string;
}

/** It has not been released, and is no release itself. */
export const IS_IN_PLACE = sql`(${allocations.releasesId} is null and not exists (
  select from ${allocations} as later where later.releases_id = ${allocations.id}))`;

/** Each bill that the allocations name, as they leave it. */
export function billsAfter(batch: readonly Allocation[]): Bill[] {
  return [...groupBy(batch, ({ bill }) => bill.id).values()].map((own) => {
    const { bill } = own[0] as Allocation;
    return {
      ...bill,
      paidPaise: bill.paidPaise + sumOf(own, (each) => each.amountPaise),
    };
  });
}

/** The only writer of allocations, of a bill's `paidPaise` and of the status that follows from it. */
export async function allocate(work: Work, batch: readonly Allotted[]): Promise<void> {
  if (batch.length === 0) return;
  const rows = batch.map(({ id = randomUUID(), bill, ...rest }) => ({
    ...rest,
    id,
    billId: bill.id,
  }));
  const bills = billsAfter(batch);
  const each = (value: (bill: Bill) => string | number): [string, string | number][] =>
    bills.map((bill) => [bill.id, value(bill)]);
  const ids = bills.map(({ id }) => id);
  const paid = each((bill) => bill.paidPaise);
  const statuses = each((bill) => settledStatus(bill.totalPaise, bill.paidPaise));
  await work.tx.execute(sql`
    with added as (
      insert into ${allocations} (id, entry_id, bill_id, amount_paise, releases_id)
      select * from json_to_recordset(${JSON.stringify(rows)}::text::json)
        as given (id uuid, "entryId" uuid, "billId" uuid, "amountPaise" bigint, "releasesId" uuid)
    ), others as (
      update ${otherBills} set paid_paise = ${valueFor(otherBills.id, paid)}::bigint
      where ${isOneOf(otherBills.id, ids)}
    )
    update ${invoices}
    set paid_paise = ${valueFor(invoices.id, paid)}::bigint, status = ${valueFor(invoices.id, statuses)}
    where ${isOneOf(invoices.id, ids)}`);
  for (const id of ids) work.announce({ topic: 'invoice', id });
}
