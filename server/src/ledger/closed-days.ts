import { type Day, indianDay } from '@lorrybook/domain/time';
import { type SQL, sql } from 'drizzle-orm';
import { isOneOf } from '../db/matching';
import { branches } from '../db/schema/company';
import type { Work } from '../db/work';
import type { Entry } from './entry';

/** The branches whose day book has it: each whose drawer it touches, and the one that banked it. */
export function booksOf({ lines, branchId }: Entry): string[] {
  const ids = lines.flatMap(({ account, holderId }) => {
    if (account === 'branch_cash') return holderId ?? [];
    return account === 'bank' ? (branchId ?? []) : [];
  });
  return [...new Set(ids)];
}

/**
 * Steps that list each entry for a closed day as late. A close takes its branch `for update`, so it
 * either waits for these entries or is seen by them. Nothing else waits for this lock.
 */
export async function lateSteps(
  { tx, now }: Work,
  batch: readonly (Entry & { id: string; day: Day })[]
): Promise<SQL[]> {
  const booked = batch.flatMap((entry) =>
    booksOf(entry).map((branch) => ({ branch, entry: entry.id, dated: entry.day }))
  );
  if (booked.length === 0) return [];
  const ids = [...new Set(booked.map(({ branch }) => branch))];
  await tx
    .select({ id: branches.id })
    .from(branches)
    .where(isOneOf(branches.id, ids))
    .for('key share');
  return [
    sql`late as (
      insert into late_entries (branch_id, entry_id, day, book_day)
      select branch, entry, dated, greatest(closed + 1, ${indianDay(now)}::text::date)
      from json_to_recordset(${JSON.stringify(booked)}::text::json)
          as booked (branch uuid, entry uuid, dated date),
        lateral (select max(day) as closed from day_closes where branch_id = branch) last
      where dated <= closed)`,
  ];
}
