import { EXPENSE_ACCOUNTS } from '@lorrybook/domain/cash/heads';
import type { TripResult, VehicleResults } from '@lorrybook/domain/hire/calls';
import { type ResultParts, resultOf } from '@lorrybook/domain/hire/result';
import { sumOf } from '@lorrybook/domain/lists';
import { addDays, type Day, startOfDay } from '@lorrybook/domain/time';
import { inArray, type SQL, sql } from 'drizzle-orm';
import { selectRows } from '../db/database';
import type { Work } from '../db/work';

/** Goods that were withdrawn or sent back earn only if they were billed. */
const CHARGES = sql`case when c.flag is null or c.billed then c.freight_paise + c.loading_paise + c.other_paise
  + c.added_freight_paise + c.added_loading_paise + c.added_other_paise else 0 end`;

/** The trip `t`'s equal share of each consignment. The shares add up to the paisa. */
const FREIGHT = sql`(
  select coalesce(sum(${CHARGES} * (earlier + 1) / carriers - ${CHARGES} * earlier / carriers), 0)
  from legs own
  cross join lateral (select * from consignments where id = own.consignment_id limit 1) c
  cross join lateral (
    select count(*) as carriers, count(*) filter (where ordinal < own.ordinal) as earlier
    from legs where consignment_id = own.consignment_id and outcome is distinct from 'removed') shared
  where own.trip_id = t.id and own.outcome is distinct from 'removed')`;

const COSTS = sql`(
  select coalesce(sum(l.amount_paise) filter (where account = 'lorry_hire'), 0) as hire,
    coalesce(sum(l.amount_paise) filter (where ${inArray(sql`account`, EXPENSE_ACCOUNTS)}), 0) as expenses
  from ledger_entries e join ledger_lines l on l.entry_id = e.id where e.trip_id = t.id)`;

type VehicleParts = ResultParts & { vehicleNo: string; tripCount: number };

function readParts({ tx }: Work, where: SQL): Promise<VehicleParts[]> {
  return selectRows(
    tx,
    sql`select vehicle_no as "vehicleNo", count(*)::int as "tripCount",
          sum(${FREIGHT})::bigint as "freightPaise", sum(hire)::bigint as "hireCostPaise",
          sum(expenses)::bigint as "expensesPaise"
        from trips t cross join lateral ${COSTS} costs
        where ${where} group by vehicle_no order by vehicle_no`
  );
}

export async function readTripResult(work: Work, tripId: string): Promise<TripResult> {
  return resultOf(await readParts(work, sql`t.id = ${tripId}`));
}

/** A trip that was called off counts on that day, if it cost anything. */
export async function readVehicleResults(
  work: Work,
  { from, to }: { from: Day; to: Day }
): Promise<VehicleResults> {
  const parts = await readParts(
    work,
    sql`coalesce(started_at, ended_at) >= ${startOfDay(from)}::text::timestamptz
      and coalesce(started_at, ended_at) < ${startOfDay(addDays(to, 1))}::text::timestamptz
      and (started_at is not null or hire <> 0 or expenses <> 0)`
  );
  return {
    vehicles: parts.map((each) => ({ ...each, ...resultOf([each]) })),
    total: { ...resultOf(parts), tripCount: sumOf(parts, (each) => each.tripCount) },
  };
}
