import { type Month, monthPeriod } from '@lorrybook/domain/invoices/months';
import type { PaymentMethod } from '@lorrybook/domain/invoices/record';
import { addDays, type Day, startOfDay } from '@lorrybook/domain/time';
import { type SQL, sql } from 'drizzle-orm';
import { selectRows } from '../db/database';
import { isOneOf } from '../db/matching';
import { ENTERED_IN_A_LATER_MONTH, type EntryKind } from '../db/schema/ledger';
import type { Work } from '../db/work';
import type { TallyAccount } from './tally-ledgers';

/** Its invoice's, that of the bills that it refunds, its goods' branch's, or else the company's own. */
const BRANCH_GSTIN = sql`coalesce(
  (select branch_gstin from invoices where id = e.invoice_id),
  (select gstin from branches where id =
    coalesce(e.origin_branch_id, case when e.party_id is null then e.branch_id end)),
  case when e.consignment_id is null then (
    select min((select branch_gstin from invoices where id = a.bill_id))
    from ledger_allocations a where a.entry_id = e.id) end,
  '')`;

/** Its month stood filed when it was entered. Reopening that month later does not alter this. */
const wasLate = (
  branchGstin: string
): SQL => sql`(${ENTERED_IN_A_LATER_MONTH} and coalesce((
  select (step ->> 'filed')::boolean
  from filed_months, jsonb_array_elements(filings) with ordinality as steps (step, position)
  where branch_gstin = ${branchGstin} and month = to_char(e.day, 'YYYY-MM')
    and (step ->> 'at')::timestamptz < e.entered_at
  order by position desc limit 1), false))`;

/**
 * The entries of one GSTIN's month, in the order of their days. One that came after its own month
 * was filed goes with the month in which it was entered.
 */
export async function listEntryIds(
  { tx }: Work,
  month: Month,
  branchGstin: string
): Promise<string[]> {
  const { from, to } = monthPeriod(month);
  const late = wasLate(branchGstin);
  const rows = await selectRows<{ id: string }>(
    tx,
    sql`select id from (
          select * from ledger_entries e
          where day between ${from}::text::date and ${to}::text::date and not ${late}
          union all
          select * from ledger_entries e
          where entered_at >= ${startOfDay(from)}::text::timestamptz
            and entered_at < ${startOfDay(addDays(to, 1))}::text::timestamptz and ${late}
        ) e
        where kind not in ('opening', 'cash_opening', 'void') and ${BRANCH_GSTIN} = ${branchGstin}
        order by day, ordinal`
  );
  return rows.map(({ id }) => id);
}

export interface BillShare {
  /** Null for an opening balance, whose references only the accountant knows. */
  name: string | null;
  paise: number;
}

export interface TallyEntry {
  id: string;
  kind: EntryKind;
  day: Day;
  number: string | null;
  note: string;
  method: PaymentMethod | null;
  partyId: string | null;
  receiptId: string | null;
  invoiceNumber: string | null;
  consignmentNumber: string | null;
  placeOfSupply: string | null;
  creditDays: number | null;
  isVoid: boolean;
  lines: { account: TallyAccount; holderId: string | null; paise: number }[];
  /** What it settled when it was posted. An advance settles later, and that is in `setOff`. */
  settles: BillShare[];
  /** For an invoice: the earlier receipts that it took up, by the reference under which they waited. */
  setOff: BillShare[];
}

const settlesAtOnce = (entry: string): SQL =>
  sql.raw(`(${entry}.consignment_id is null or ${entry}.reverses_id is not null
    or a.bill_id is not distinct from ${entry}.invoice_id)`);

const shares = (name: SQL, source: SQL): SQL =>
  sql`(select coalesce(json_agg(json_build_object('name', name, 'paise', paise) order by name), '[]')
    from (select ${name} as name, sum(a.amount_paise) as paise ${source} group by 1) shares)`;

/** A receipt waits under its LR, or under a void invoice that held it and is still in the books. */
const WAITING_UNDER = sql`coalesce(
  (select held.number from ledger_allocations freed
   cross join lateral (select * from invoices where id = freed.bill_id limit 1) held
   where freed.entry_id = receipt.id and freed.releases_id is not null and held.id <> e.invoice_id
     and held.voided_at <= e.entered_at and (held.voided_by_note or held.id = receipt.invoice_id)
   order by held.voided_at desc limit 1),
  (select number from consignments where id = receipt.consignment_id))`;

/** Nothing that it reads changes once the entry's month is filed. */
export function readTallyEntries(
  { tx }: Work,
  ids: readonly string[]
): Promise<TallyEntry[]> {
  return selectRows(
    tx,
    sql`select e.id, e.kind, e.day::text as day, e.number, e.note, e.method, e.party_id as "partyId",
          e.receipt_id as "receiptId", i.number as "invoiceNumber", i.place_of_supply as "placeOfSupply",
          (select number from consignments where id = e.consignment_id) as "consignmentNumber",
          case e.kind when 'invoice' then i.due_at
            when 'debit_note' then (select due_at from other_bills where id = e.id) end - e.day as "creditDays",
          (select kind from ledger_entries where reverses_id = e.id) is not distinct from 'void' as "isVoid",
          (select coalesce(json_agg(json_build_object('account', account, 'holderId', holder_id,
             'paise', amount_paise) order by position), '[]')
           from ledger_lines where entry_id = e.id) as lines,
          ${shares(
            sql`coalesce((select number from invoices where id = a.bill_id),
              (select number from other_bills where id = a.bill_id))`,
            sql`from ledger_allocations a
              where a.entry_id = e.id and a.releases_id is null and ${settlesAtOnce('e')}`
          )} as settles,
          ${shares(
            WAITING_UNDER,
            sql`from ledger_allocations a
              cross join lateral (select * from ledger_entries where id = a.entry_id limit 1) receipt
              where e.kind = 'invoice' and a.bill_id = e.invoice_id and a.releases_id is null
                and not ${settlesAtOnce('receipt')}`
          )} as "setOff"
        from ledger_entries e
        left join lateral (select * from invoices where id = e.invoice_id limit 1) i on true
        where ${isOneOf(sql`e.id`, ids)}`
  );
}
