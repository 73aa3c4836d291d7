import type { Page, PageQuery } from '@lorrybook/domain/api/paging';
import type { Day } from '@lorrybook/domain/time';
import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import { selectRows } from '../db/database';
import { keyset } from '../db/paging';
import { invoices } from '../db/schema/invoices';
import type { Work } from '../db/work';
import { UNPAID_BILLS } from '../ledger/unpaid-bills';

export interface CustomerBill {
  id: string;
  /** Both are null for an opening balance. */
  invoiceId: string | null;
  number: string | null;
  issuedAt: Day;
  dueAt: Day;
  totalPaise: number;
  paidPaise: number;
  isVoid: boolean;
  /** The credit and debit notes of an invoice. */
  notes: { id: string; number: string }[];
}

const notesOf = (invoiceId: string): SQL<CustomerBill['notes']> =>
  sql`(select coalesce(json_agg(json_build_object('id', id, 'number', number) order by ordinal), '[]')
    from invoice_notes where invoice_id = ${sql.raw(invoiceId)})`;

/** The one that is due first leads. */
export async function listUnpaidBills(
  { tx }: Work,
  partyId: string,
  query: PageQuery
): Promise<Page<CustomerBill>> {
  const keys = keyset(
    query,
    { dueAt: sql`due_at::text`, order: sql`coalesce(number, '')`, id: sql`id::text` },
    'asc'
  );
  return keys.page(
    await selectRows<CustomerBill & { order: string }>(
      tx,
      sql`select id, invoice_id as "invoiceId", number, coalesce(number, '') as "order",
            issued_at::text as "issuedAt", due_at::text as "dueAt", total_paise as "totalPaise",
            paid_paise as "paidPaise", false as "isVoid", ${notesOf('unpaid_bills.id')} as notes
          from ${UNPAID_BILLS} where ${and(sql`party_id = ${partyId}`, keys.after)}
          order by ${sql.join(keys.order, sql`, `)} limit ${keys.limit}`
    )
  );
}

/** Newest first, and never a draft. */
export async function listIssuedInvoices(
  { tx }: Work,
  partyId: string,
  query: PageQuery
): Promise<Page<CustomerBill>> {
  const { id, ordinal, number, totalPaise, paidPaise } = invoices;
  const keys = keyset(query, { ordinal }, 'desc');
  return keys.page(
    await tx
      .select({
        ...{ id, ordinal, number, totalPaise, paidPaise },
        invoiceId: id,
        notes: notesOf('invoices.id'),
        issuedAt: sql<Day>`${invoices.issuedAt}::text`,
        dueAt: sql<Day>`${invoices.dueAt}::text`,
        isVoid: sql<boolean>`${invoices.status} = 'void'`,
      })
      .from(invoices)
      .where(and(eq(invoices.partyId, partyId), ne(invoices.status, 'draft'), keys.after))
      .orderBy(...keys.order)
      .limit(keys.limit)
  );
}
