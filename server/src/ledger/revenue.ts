import type { Day } from '@lorrybook/domain/time';
import { type SQL, sql } from 'drizzle-orm';
import { selectRows } from '../db/database';
import { type EntryKind, entries } from '../db/schema/ledger';
import type { Work } from '../db/work';
import { STANDS } from './reverse';

interface DayOfMoney {
  day: Day;
  /** With tax and debit notes, and without drafts, void invoices or opening balances. */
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
    select id, subtotal_paise,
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
  // Money is its taker's. Where none was stored, a receipt on a consignment is its origin's.
  // Anything else is shared as its invoice is.
  const owner = sql`coalesce(branch_id, origin_branch_id)`;
  const own = (amount: SQL): SQL =>
    branchId
      ? sql`case when ${owner} is null then ${branchPart(amount)} else ${amount} end`
      : amount;
  const total = (kind: EntryKind, amount: SQL = sql`amount_paise`): SQL =>
    sql`coalesce(sum(${own(amount)}) filter (where kind = ${kind}), 0)::bigint`;
  const inBranch = branchId
    ? sql`left join ${sharedWith(branchId)} i on i.id = invoice_id
        where coalesce(${owner} = ${branchId}::uuid, i.id is not null) and`
    : sql`where`;
  return selectRows<DayOfMoney>(
    tx,
    sql`
      select day::text,
        ${total('invoice')} + ${total('debit_note')} as "invoicedPaise",
        ${total('credit_note')} as "creditedPaise",
        ${total('payment')} as "collectedPaise", ${total('payment', sql`tds_paise`)} as "tdsPaise"
      from ${entries} ${inBranch} day between ${from} and ${to}
        and kind in ('invoice', 'debit_note', 'credit_note', 'payment') and ${STANDS}
        and (kind = 'payment' or invoice_id not in (select id from invoices where status = 'void'))
      group by ${entries.day}
      order by ${entries.day}`
  );
}
