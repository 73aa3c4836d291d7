import { found } from '@lorrybook/domain/api/problem';
import type {
  Statement,
  StatementEntry,
  StatementQuery,
} from '@lorrybook/domain/invoices/account-calls';
import { type SQL, sql } from 'drizzle-orm';
import { selectRows } from '../db/database';
import { keyset } from '../db/paging';
import { IS_MONEY } from '../db/schema/payments';
import type { Work } from '../db/work';
import { readParty } from '../parties/queries';

/** Within a day, what is owed comes before what settles it. A payment gives up to three entries. */
function entriesOf(partyId: string, to: string): SQL {
  return sql`(
    select * from (
      select id, kind, issued_at as day, (kind = 'invoice')::int as rank, ordinal, 0 as part,
        total_paise as amount
      from invoices where party_id = ${partyId} and status not in ('draft', 'void')
      union all
      select id, 'credit_note', issued_at, 2, ordinal, 0, -total_paise
      from credit_notes where party_id = ${partyId}
      union all
      select id, entry.kind, entry.day, 3, ordinal, entry.part, entry.amount
      from payments, lateral (values
        (case when invoice_id is null then 'advance' else 'payment' end, received_on, 0, -amount_paise),
        ('tds', received_on, 1, -tds_paise),
        ('reversal', reversed_on, 2, amount_paise + tds_paise)
      ) as entry (kind, day, part, amount)
      where party_id = ${partyId} and ${IS_MONEY} and entry.amount <> 0
    ) as all_entries
    where day <= ${to}::text::date
  ) as entries`;
}

type Row = StatementEntry & Record<'day' | 'rank' | 'ordinal' | 'part', unknown>;

export async function readStatement(
  work: Work,
  partyId: string,
  query: StatementQuery
): Promise<Statement> {
  await readParty(work, partyId);
  const { from = '-infinity', to = 'infinity' } = query;
  const entries = entriesOf(partyId, to);
  const keys = keyset(
    query,
    { day: sql`e.day`, rank: sql`e.rank`, ordinal: sql`e.ordinal`, part: sql`e.part` },
    'asc'
  );
  const order = sql.join(keys.order, sql`, `);
  // The page is chosen first, so that only its entries look up their details.
  const rows = await selectRows<Row>(
    work.tx,
    sql`
      with page as (
        select * from (
          select *, sum(amount) over (order by day, rank, ordinal, part rows unbounded preceding) as balance
          from ${entries}
        ) as e
        where e.day >= ${from}::text::date and ${keys.after ?? sql`true`}
        order by ${order} limit ${keys.limit}
      )
      select e.id || ':' || e.kind as key, e.kind, e.day::text as day, e.day::text as date,
        e.rank, e.ordinal, e.part,
        coalesce(n.number, i.number, c.number) as number,
        coalesce(n.reason, case when e.kind = 'reversal' then p.reversal_reason else p.reference end, '') as note,
        p.method,
        case when i.kind = 'invoice' then i.id end as "invoiceId",
        p.consignment_id as "consignmentId",
        case when p.reversed_at is null then p.id end as "paymentId",
        e.amount as "amountPaise", e.balance::bigint as "balancePaise"
      from page e
      left join lateral (select * from credit_notes where id = e.id and e.rank = 2 limit 1) n on true
      left join lateral (select * from payments where id = e.id and e.rank = 3 limit 1) p on true
      cross join lateral (
        -- Worked out apart: under row-level security, a CASE in a condition cannot use an index.
        select case when e.rank < 2 then e.id else coalesce(n.invoice_id, p.invoice_id) end as id offset 0
      ) concerned
      left join lateral (select * from invoices where id = concerned.id limit 1) i on true
      left join lateral (select number from consignments where id = p.consignment_id limit 1) c on true
      order by ${order}`
  );
  const [ends] = await selectRows<Omit<Statement, 'items' | 'nextCursor'>>(
    work.tx,
    sql`select coalesce(sum(amount) filter (where day < ${from}::text::date), 0)::bigint as "broughtForwardPaise",
          coalesce(sum(amount), 0)::bigint as "closingPaise"
        from ${entries}`
  );
  return { ...keys.page(rows), ...found(ends, 'Total') };
}
