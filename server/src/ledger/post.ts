import { randomUUID } from 'node:crypto';
import { sumOf } from '@lorrybook/domain/lists';
import { indianDay } from '@lorrybook/domain/time';
import { sql } from 'drizzle-orm';
import type { Work } from '../db/work';
import { allocate } from './allocations';
import type { Entry } from './entry';

/** The only writer of entries. Any number take one statement, and one more for what they settle. */
export async function post(work: Work, batch: readonly Entry[]): Promise<void> {
  if (batch.length === 0) return;
  const dated = batch.map(({ id = randomUUID(), at = work.now, ...entry }) => {
    const gap = sumOf(entry.lines, (line) => line.amountPaise);
    if (gap !== 0) throw new Error(`An entry of kind ${entry.kind} is ${gap} paise out`);
    return { ...entry, id, at, day: entry.day ?? indianDay(at) };
  });
  const heads = dated.map(({ lines, settles, follows, ...head }) => head);
  const lines = dated.flatMap(({ id, lines: own, follows }) =>
    own.map((line, index) => ({
      ...line,
      id,
      ordinal: follows?.ordinal,
      position: (follows?.position ?? 0) + index + 1,
    }))
  );
  await work.tx.execute(sql`
    with posted as (
      insert into ledger_entries (entered_at, by_name, id, kind, day, at, number, note,
        amount_paise, tds_paise, method, party_id, invoice_id, consignment_id, origin_branch_id,
        branch_id, driver_id, trip_id, receipt_id, reverses_id)
      select ${work.now}::text::timestamptz, ${work.member?.name ?? null}::text, id, kind, day, at,
        number, coalesce(note, ''), "amountPaise", coalesce("tdsPaise", 0), method, "partyId",
        "invoiceId", "consignmentId", "originBranchId", "branchId", "driverId", "tripId",
        "receiptId", "reversesId"
      from json_to_recordset(${JSON.stringify(heads)}::text::json) as head (id uuid, kind text,
        day date, at timestamptz, number text, note text, "amountPaise" bigint, "tdsPaise" bigint,
        method text, "partyId" uuid, "invoiceId" uuid, "consignmentId" uuid,
        "originBranchId" uuid, "branchId" uuid, "driverId" uuid, "tripId" uuid, "receiptId" uuid,
        "reversesId" uuid)
      returning id, ordinal, kind, day
    )
    insert into ledger_lines (entry_id, position, account, holder_id, amount_paise, day, kind, ordinal)
    select id, position, account, "holderId", "amountPaise", day,
      coalesce(line.kind, posted.kind), coalesce(line.ordinal, posted.ordinal)
    from posted join json_to_recordset(${JSON.stringify(lines)}::text::json) as line (id uuid,
      position smallint, account text, "holderId" uuid, "amountPaise" bigint, kind text,
      ordinal bigint) using (id)`);
  await allocate(
    work,
    dated.flatMap(({ id, settles = [] }) =>
      settles.map((each) => ({ ...each, entryId: id }))
    )
  );
}
