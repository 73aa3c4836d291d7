import type { Page, PageQuery } from '@lorrybook/domain/api/paging';
import type { PaymentMethod } from '@lorrybook/domain/invoices/record';
import { and, sql } from 'drizzle-orm';
import { selectRows } from '../db/database';
import { keyset } from '../db/paging';
import { allocations, type EntryRow, entries, IS_MONEY } from '../db/schema/ledger';
import type { Work } from '../db/work';
import { IS_IN_PLACE } from './allocations';

export interface RegisteredPayment
  extends Pick<
    EntryRow,
    'ordinal' | 'day' | 'note' | 'amountPaise' | 'tdsPaise' | 'byName'
  > {
  method: PaymentMethod;
  partyName: string;
  /** Null for an advance. */
  billName: string | null;
  consignmentNumber: string | null;
  reversedOn: string | null;
  reversalReason: string | null;
}

/** All money received or refunded, in the order in which it was entered. */
export async function listPayments(
  { tx }: Work,
  query: PageQuery
): Promise<Page<RegisteredPayment>> {
  const keys = keyset(query, { ordinal: entries.ordinal }, 'asc');
  // One made on an invoice alone stays on it. Only the rest need their allocation looked up.
  const rows = await selectRows<RegisteredPayment>(
    tx,
    sql`
      select paid.ordinal, paid.day::text, paid.note, paid.method, paid.by_name as "byName",
        paid.amount_paise as "amountPaise", paid.tds_paise as "tdsPaise",
        (select name from parties where id = paid.party_id) as "partyName",
        (select number from consignments where id = paid.consignment_id) as "consignmentNumber",
        case when paid.kind = 'refund' then 'Refund' when paid.consignment_id is null
          then coalesce(paid.number, (select number from invoices where id = paid.invoice_id), 'Opening balance')
          else (select number from invoices where id =
            (select bill_id from ${allocations} where entry_id = paid.id and ${IS_IN_PLACE}))
        end as "billName",
        undone.day::text as "reversedOn", undone.note as "reversalReason"
      from (
        select * from ${entries} where ${and(keys.after, IS_MONEY)} order by ordinal limit ${keys.limit}
      ) as paid
      left join lateral (select * from ${entries} where reverses_id = paid.id limit 1) as undone on true
      order by paid.ordinal`
  );
  return keys.page(rows);
}
