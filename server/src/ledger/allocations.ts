import { randomUUID } from 'node:crypto';
import { settledStatus } from '@lorrybook/domain/invoices/status';
import { groupBy, idsOf, sumOf } from '@lorrybook/domain/lists';
import { type SQL, sql } from 'drizzle-orm';
import { isOneOf, valueFor } from '../db/matching';
import { invoices } from '../db/schema/invoices';
import { allocations, otherBills } from '../db/schema/ledger';
import type { Work } from '../db/work';
import { type Bill, type BillTable, isInvoice } from './bills';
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

/**
 * The only SQL that writes allocations, a bill's `paidPaise` and the status that follows from it.
 * Each step is a part of a `with`.
 */
export function allocationSteps(work: Work, batch: readonly Allotted[]): SQL[] {
  if (batch.length === 0) return [];
  const rows = batch.map(({ id = randomUUID(), bill, ...rest }) => ({
    ...rest,
    id,
    billId: bill.id,
  }));
  const bills = billsAfter(batch);
  for (const { id, invoiceId } of bills)
    work.announce({ topic: 'invoice', id: invoiceId ?? id });
  const kept = (name: string, table: BillTable, own: Bill[]): SQL[] => {
    const each = (value: (bill: Bill) => string | number): SQL =>
      valueFor(
        table.id,
        own.map((bill) => [bill.id, value(bill)])
      );
    const status = sql`, status = case status when 'void' then status
      else ${each((bill) => settledStatus(bill.totalPaise, bill.paidPaise))} end`;
    const step = sql`${sql.identifier(name)} as (
      update ${table} set paid_paise = ${each((bill) => bill.paidPaise)}::bigint
        ${table === invoices ? status : undefined}
      where ${isOneOf(table.id, idsOf(own))})`;
    return own.length > 0 ? [step] : [];
  };
  return [
    sql`allocated as (
      insert into ${allocations} (id, entry_id, bill_id, amount_paise, releases_id)
      select * from json_to_recordset(${JSON.stringify(rows)}::text::json)
        as given (id uuid, "entryId" uuid, "billId" uuid, "amountPaise" bigint, "releasesId" uuid))`,
    ...kept('kept_invoices', invoices, bills.filter(isInvoice)),
    ...kept(
      'kept_others',
      otherBills,
      bills.filter((bill) => !isInvoice(bill))
    ),
  ];
}

/** For entries that were posted earlier. `batch` is not empty. */
export async function allocate(work: Work, batch: readonly Allotted[]): Promise<void> {
  await work.tx.execute(
    sql`with ${sql.join(allocationSteps(work, batch), sql`, `)} select`
  );
}
