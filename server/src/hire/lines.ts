import type { HireLine, PodCount } from '@lorrybook/domain/hire/calls';
import { type SQL, sql } from 'drizzle-orm';
import { selectRows } from '../db/database';
import { IS_OWNERS } from '../db/schema/ledger';
import type { Work } from '../db/work';

/** Owners' lines `l`, each with its entry `e`. */
export const OWNERS_LINES = sql`ledger_lines l join ledger_entries e on e.id = l.entry_id and ${IS_OWNERS}`;

/** Oldest first. */
export function readHireLines({ tx }: Work, where: SQL): Promise<HireLine[]> {
  return selectRows(
    tx,
    sql`select e.id, coalesce((select kind from ledger_entries where id = e.reverses_id), e.kind) as kind,
          e.reverses_id is not null as "isReversal",
          exists (select from ledger_entries where reverses_id = e.id) as "isReversed",
          e.day::text as day, -l.amount_paise as "owedPaise", e.note, e.method, e.by_name as "byName",
          (select name from branches where id = e.branch_id) as "branchName",
          l.holder_id as "ownerId", t.id as "tripId", t.number as "tripNumber", t.vehicle_no as "vehicleNo"
        from ${OWNERS_LINES} join trips t on t.id = e.trip_id
        where ${where} order by e.day, e.ordinal`
  );
}

/** One row, a `PodCount`. */
export function podCountOf(tripId: SQL): SQL {
  return sql`select count(*)::int as "podsDue", (count(*) filter (where exists (
      select from pods where consignment_id = legs.consignment_id and not held)))::int as "podsBack"
    from legs where legs.trip_id = ${tripId} and (outcome is null or outcome = 'delivered')`;
}

export async function countPods({ tx }: Work, tripId: string): Promise<PodCount> {
  return (await selectRows<PodCount>(tx, podCountOf(sql`${tripId}`)))[0] as PodCount;
}
