import type { Page, PageQuery } from '@lorrybook/domain/api/paging';
import type { OpenBill } from '@lorrybook/domain/invoices/account-calls';
import { sql } from 'drizzle-orm';
import { keyset } from '../db/paging';
import { invoices } from '../db/schema/invoices';
import { otherBills } from '../db/schema/ledger';
import type { Work } from '../db/work';
import { readParty } from '../parties/queries';
import { DEBIT_NOTE_DAY, isUnpaidOf } from './bills';

export async function listOpenBills(
  work: Work,
  partyId: string,
  query: PageQuery
): Promise<Page<OpenBill>> {
  await readParty(work, partyId);
  const day = sql<string>`day::text`;
  const name = sql<string>`coalesce(number, '')`;
  const keys = keyset(query, { day, name }, 'asc');
  const rows = await work.tx
    .select({
      id: sql<string>`id`,
      number: sql<string | null>`number`,
      day,
      name,
      balancePaise: sql`total_paise - paid_paise`.mapWith(Number),
    })
    .from(sql`(
      select id, number, coalesce(${DEBIT_NOTE_DAY}, due_at) as day, total_paise, paid_paise
      from ${otherBills} where ${isUnpaidOf(otherBills, partyId)}
      union all
      select id, number, issued_at, total_paise, paid_paise
      from ${invoices} where ${isUnpaidOf(invoices, partyId)}) as bills`)
    .where(keys.after)
    .orderBy(...keys.order)
    .limit(keys.limit);
  return keys.page(rows);
}
