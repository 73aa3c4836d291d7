import { EXPENSE_HEADS, expenseAccount } from '@lorrybook/domain/cash/heads';
import type { CashEntry, Purpose } from '@lorrybook/domain/cash/record';
import { sumOf } from '@lorrybook/domain/lists';
import { type SQL, sql } from 'drizzle-orm';
import { selectRows } from '../db/database';
import { type Account, CASH_KINDS } from '../db/schema/ledger';
import type { Work } from '../db/work';
import { ON_DELIVERY } from '../invoices/receipts';

/** By the kind of an entry. Any other kind that moves money shows as `other`. */
const PURPOSE_OF: Record<string, Purpose> = {
  cash_opening: 'opening',
  hand_in: 'hand_in',
  expense: 'expense',
  driver_advance: 'advance',
  hire_advance: 'hire',
  hire_payment: 'hire',
  refund: 'refund',
  remittance: 'remittance',
  cash_difference: 'difference',
};

export interface PostedLine {
  account: Account;
  holderId: string | null;
  paise: number;
}

type Stored = Omit<
  CashEntry,
  'purpose' | 'head' | 'cashPaise' | 'bankPaise' | 'canReverse'
>;

export interface PostedEntry extends Stored {
  /** For a reversal, these two are of the entry that it undoes. */
  kind: string;
  takenOn: Purpose;
  branchId: string | null;
  lines: PostedLine[];
}

/**
 * The entries whose ids `chosen` selects, in the order of their times. `seenFrom` is the branch
 * whose book is read, which no entry needs to name.
 */
export function readEntries(
  { tx }: Work,
  chosen: SQL,
  seenFrom: string | null
): Promise<PostedEntry[]> {
  return selectRows<PostedEntry>(
    tx,
    sql`select e.id, e.day::text as day, e.method, e.by_name as "byName", e.branch_id as "branchId",
          to_char(e.at at time zone 'utc', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as at,
          case when e.note = ${ON_DELIVERY} then '' else e.note end as note,
          coalesce(undone.kind, e.kind) as kind,
          case when e.consignment_id is null then 'payment'
            when coalesce(undone.note, e.note) = ${ON_DELIVERY} or e.branch_id <> e.origin_branch_id
            then 'delivery' else 'booking' end as "takenOn",
          e.reverses_id is not null as "isReversal",
          (select id from ledger_entries where reverses_id = e.id) is not null as "isReversed",
          (select id from expense_bills where id = e.id) is not null as "hasBill",
          concat_ws(' · ',
            coalesce((select number from consignments where id = e.consignment_id),
              (select number from invoices where id = e.invoice_id)),
            (select name from parties where id = e.party_id),
            case when ${seenFrom}::uuid is not null then nullif(concat_ws(' · ',
              (select name from members where id = e.driver_id),
              (select vehicle_no from trips where id = e.trip_id)), '') end,
            case when e.party_id is null then (
              select name from branches where id is distinct from ${seenFrom}::uuid
                and id = any (posted.drawers || e.branch_id) limit 1) end) as about,
          posted.lines
        from (${chosen}) chosen (id)
        cross join lateral (select * from ledger_entries where id = chosen.id limit 1) e
        left join lateral (select kind, note from ledger_entries where id = e.reverses_id limit 1) undone on true
        cross join lateral (
          select coalesce(json_agg(json_build_object('account', account, 'holderId', holder_id,
              'paise', amount_paise)), '[]') as lines,
            array_agg(holder_id) filter (where account = 'branch_cash') as drawers
          from ledger_lines where entry_id = e.id) posted
        order by e.at, e.ordinal`
  );
}

/** `isHeld` picks the lines of the cash whose list this is. */
export function asCashEntry(
  { kind, takenOn, branchId, lines, ...stored }: PostedEntry,
  isHeld: (line: PostedLine) => boolean
): CashEntry {
  const total = (isCounted: (line: PostedLine) => boolean): number =>
    sumOf(lines.filter(isCounted), (line) => line.paise);
  const has = (account: Account): boolean =>
    lines.some((line) => line.account === account);
  const bank = kind === 'remittance' && has('bank') ? 'Bank' : '';
  return {
    ...stored,
    about: stored.about || bank,
    purpose: kind === 'payment' ? takenOn : (PURPOSE_OF[kind] ?? 'other'),
    head: EXPENSE_HEADS.find((head) => has(expenseAccount(head))) ?? null,
    cashPaise: total(isHeld),
    bankPaise: total((line) => line.account === 'bank'),
    canReverse:
      !stored.isReversal &&
      !stored.isReversed &&
      CASH_KINDS.some((each) => each === kind),
  };
}
