import { randomUUID } from 'node:crypto';
import { idsOf, sumOf } from '@lorrybook/domain/lists';
import { indianDay } from '@lorrybook/domain/time';
import { type SQL, sql } from 'drizzle-orm';
import { isOneOf } from '../db/matching';
import type { Work } from '../db/work';
import { allocationSteps } from './allocations';
import { booksOf, lateSteps } from './closed-days';
import type { Entry } from './entry';

/** A party's money, refund or write-off that settles no bill is listed as an advance, until it is reversed. */
function advanceSteps(batch: readonly (Entry & { id: string })[]): SQL[] {
  const loose = batch.filter(({ settles = [] }) => settles.length === 0);
  const taken = loose.filter(({ kind }) =>
    ['payment', 'write_off', 'refund'].includes(kind)
  );
  const undone = loose.flatMap(
    ({ kind, reversesId }) => (kind === 'reversal' && reversesId) || []
  );
  return [
    taken.length > 0 &&
      sql`listed as (
      insert into advances (id, party_id, amount_paise)
      select id, party_id, amount_paise + tds_paise from posted where ${isOneOf(sql`id`, idsOf(taken))})`,
    undone.length > 0 &&
      sql`unlisted as (delete from advances where ${isOneOf(sql`id`, undone)})`,
  ].filter((step) => step !== false);
}

function announceCash(work: Work, batch: readonly Entry[]): void {
  for (const id of new Set(batch.flatMap(booksOf))) work.announce({ topic: 'cash', id });
  for (const id of new Set(batch.flatMap(({ driverId }) => driverId ?? [])))
    work.announce({ topic: 'cash', id, memberId: id });
}

/** The only writer of entries. Any number take one statement, with all that they settle. */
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
  const steps = [
    ...allocationSteps(
      work,
      dated.flatMap(({ id, settles = [] }) =>
        settles.map((each) => ({ ...each, entryId: id }))
      )
    ),
    ...advanceSteps(dated),
    ...(await lateSteps(work, dated)),
  ];
  announceCash(work, batch);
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
      returning id, ordinal, kind, day, party_id, amount_paise, tds_paise
    )${sql.join(steps.map((step) => sql`, ${step}`))}
    insert into ledger_lines (entry_id, position, account, holder_id, amount_paise, day, kind, ordinal)
    select id, position, account, "holderId", "amountPaise", day,
      coalesce(line.kind, posted.kind), coalesce(line.ordinal, posted.ordinal)
    from posted join json_to_recordset(${JSON.stringify(lines)}::text::json) as line (id uuid,
      position smallint, account text, "holderId" uuid, "amountPaise" bigint, kind text,
      ordinal bigint) using (id)`);
}
