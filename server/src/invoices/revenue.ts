import type { Day } from '@lorrybook/domain/time';
import { type SQL, sql } from 'drizzle-orm';
import { selectRows } from '../db/database';
import { IS_MONEY } from '../db/schema/payments';
import type { Work } from '../db/work';

interface DayOfMoney {
  day: Day;
  /** With tax, and without drafts, void invoices or opening balances. */
  invoicedPaise: number;
  creditedPaise: number;
  /** Money alone: receipts on consignments count, and reversed payments do not. */
  collectedPaise: number;
  tdsPaise: number;
}

/**
 * The invoices that a branch has a share in. With `coalesce`, an outer join reads each share out
 * first, and does not carry the whole of `branch_shares`.
 */
function sharedWith(branchId: string): SQL {
  const share = sql`branch_shares -> ${branchId}::text`;
  return sql`(
    select id, kind, status, issued_at, total_paise, subtotal_paise,
      coalesce((${share} -> 0)::numeric, 0) as share_from,
      coalesce((${share} -> 1)::numeric, 0) as share_to
    from invoices where ${share} is not null)`;
}

/** A branch's part of an amount on the invoice `i`. The branches' parts add up to it exactly. */
function branchPart(amount: SQL): SQL {
  const upTo = (end: SQL): SQL =>
    sql`div(${amount} * ${end}, nullif(i.subtotal_paise, 0))`;
  return sql`case when ${amount} <> 0 then ${upTo(sql`i.share_to`)} - ${upTo(sql`i.share_from`)} end`;
}

/** The days of a period on which anything was invoiced, credited or received. */
export function moneyByDay(
  { tx }: Work,
  { from, to, branchId }: { from: Day; to: Day; branchId?: string | undefined }
): Promise<DayOfMoney[]> {
  const part = (amount: SQL): SQL => (branchId ? branchPart(amount) : amount);
  const received = (amount: SQL): SQL =>
    branchId
      ? sql`case when p.branch_id is null then ${part(amount)} else ${amount} end`
      : amount;
  const forBranch = (fragment: SQL): SQL => (branchId ? fragment : sql``);
  const invoices = branchId ? sharedWith(branchId) : sql`invoices`;
  return selectRows<DayOfMoney>(
    tx,
    sql`
      select day::text,
        coalesce(sum(invoiced), 0)::bigint as "invoicedPaise",
        coalesce(sum(credited), 0)::bigint as "creditedPaise",
        coalesce(sum(collected), 0)::bigint as "collectedPaise",
        coalesce(sum(tds), 0)::bigint as "tdsPaise"
      from (
        select i.issued_at as day, sum(${part(sql`i.total_paise`)}) as invoiced,
          0 as credited, 0 as collected, 0 as tds
        from ${invoices} i
        where i.issued_at between ${from} and ${to} and i.kind = 'invoice' and i.status <> 'void'
        group by 1
        union all
        select n.issued_at, 0, sum(${part(sql`n.total_paise`)}), 0, 0
        from credit_notes n ${forBranch(sql`join ${invoices} i on i.id = n.invoice_id`)}
        where n.issued_at between ${from} and ${to}
        group by 1
        union all
        select p.received_on, 0, 0, sum(${received(sql`p.amount_paise`)}), sum(${received(sql`p.tds_paise`)})
        from payments p ${forBranch(sql`left join ${invoices} i on i.id = p.invoice_id`)}
        where p.received_on between ${from} and ${to} and p.reversed_at is null and ${IS_MONEY}
          ${forBranch(sql`and coalesce(p.branch_id = ${branchId}::uuid, i.id is not null)`)}
        group by 1
      ) as amounts
      group by amounts.day
      order by amounts.day`
  );
}
