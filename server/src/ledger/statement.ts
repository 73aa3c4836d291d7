import { found } from '@lorrybook/domain/api/problem';
import type {
  Statement,
  StatementEntry,
  StatementQuery,
} from '@lorrybook/domain/invoices/account-calls';
import { type SQL, sql } from 'drizzle-orm';
import { selectRows } from '../db/database';
import { keyset } from '../db/paging';
import { allocations } from '../db/schema/ledger';
import type { Work } from '../db/work';
import { readParty } from '../parties/queries';
import { IS_IN_PLACE } from './allocations';

function linesOf(partyId: string, to: string): SQL {
  return sql`ledger_lines
    where holder_id = ${partyId} and account = 'party' and day <= ${to}::text::date`;
}

/** Within a day, what is owed comes before what settles it. */
const RANK = sql`case kind when 'opening' then 0 when 'invoice' then 1 when 'debit_note' then 1 when 'credit_note' then 2 else 3 end`;

type Row = StatementEntry & Record<'day' | 'rank' | 'ordinal' | 'position', unknown>;

export async function readStatement(
  work: Work,
  partyId: string,
  query: StatementQuery
): Promise<Statement> {
  await readParty(work, partyId);
  const { from = '-infinity', to = 'infinity' } = query;
  const keys = keyset(
    query,
    {
      day: sql`l.day`,
      rank: sql`l.rank`,
      ordinal: sql`l.ordinal`,
      position: sql`l.position`,
    },
    'asc'
  );
  const order = sql.join(keys.order, sql`, `);
  const [totals] = await selectRows<Omit<Statement, 'items' | 'nextCursor'>>(
    work.tx,
    sql`select coalesce(sum(amount_paise) filter (where day < ${from}::text::date), 0)::bigint as "broughtForwardPaise",
          coalesce(sum(amount_paise), 0)::bigint as "closingPaise"
        from ${linesOf(partyId, to)}`
  );
  const ends = found(totals, 'Total');
  // The page is chosen first, so that only its lines look up their details. A reversal's details
  // are those of its `subject`, the entry that it undoes.
  const rows = await selectRows<Row>(
    work.tx,
    sql`
      with own as materialized (
        select entry_id, kind, day, ${RANK} as rank, ordinal, position, amount_paise
        from ${linesOf(partyId, to)} and day >= ${from}::text::date
      ), page as (
        select * from (
          select *, ${ends.broughtForwardPaise}::bigint + sum(amount_paise)
            over (order by day, rank, ordinal, position rows unbounded preceding) as balance
          from own where ordinal not in (select ordinal from own where kind = 'void')
        ) as l
        where ${keys.after ?? sql`true`}
        order by ${order} limit ${keys.limit}
      )
      select case when e.kind = 'invoice' then e.invoice_id else subject.id end || ':' || shown.kind as key,
        shown.kind, l.day::text as day, l.day::text as date, l.rank, l.ordinal, l.position,
        coalesce(e.number, i.number, c.number) as number, e.note, e.method,
        i.id as "invoiceId", e.consignment_id as "consignmentId",
        case when undone.id is null and (e.kind in ('payment', 'refund')
          or e.kind = 'write_off' and e.consignment_id is null) then e.id end as "paymentId",
        l.amount_paise as "amountPaise", l.balance::bigint as "balancePaise"
      from page l
      cross join lateral (select * from ledger_entries where id = l.entry_id limit 1) e
      cross join lateral (
        -- Worked out apart: under row-level security, a CASE in a condition cannot use an index.
        select case when e.kind = 'reversal' then e.reverses_id else e.id end as id offset 0
      ) subject
      left join lateral (
        select bill_id from ${allocations}
        where e.method is not null and entry_id = subject.id and ${IS_IN_PLACE} limit 1
      ) settled on true
      cross join lateral (
        select case when l.kind = 'payment' and settled.bill_id is null then 'advance'
            when l.kind = 'reversal' and e.method is null then 'write_off_reversal'
            when l.kind = 'reversal' and e.amount_paise < 0 then 'refund_reversal'
            else l.kind end as kind,
          case when e.method is null or e.consignment_id is null then e.invoice_id else settled.bill_id end as bill_id offset 0
      ) shown
      left join lateral (select id from ledger_entries where reverses_id = e.id limit 1) undone on true
      left join lateral (select id, number from invoices where id = shown.bill_id limit 1) i on true
      left join lateral (select number from consignments where id = e.consignment_id limit 1) c on true
      order by ${order}`
  );
  return { ...keys.page(rows), ...ends };
}
