import type { PageQuery } from '@lorrybook/domain/api/paging';
import type { OpenHire, OpenHires, OwnerStatement } from '@lorrybook/domain/hire/calls';
import type { Day } from '@lorrybook/domain/time';
import { type SQL, sql } from 'drizzle-orm';
import { selectRows } from '../db/database';
import { keyset } from '../db/paging';
import { IS_OWNERS } from '../db/schema/ledger';
import type { Work } from '../db/work';
import { readParty } from '../parties/queries';
import { OWNERS_LINES, podCountOf, readHireLines } from './lines';

async function owedOn({ tx }: Work, where: SQL): Promise<number> {
  const [row] = await selectRows<{ paise: number }>(
    tx,
    sql`select coalesce(-sum(amount_paise), 0)::bigint as paise from ledger_lines where ${IS_OWNERS} and ${where}`
  );
  return row?.paise ?? 0;
}

export async function listOpenHires(work: Work, query: PageQuery): Promise<OpenHires> {
  const keys = keyset(
    query,
    { sortName: sql`"sortName"`, ownerId: sql`"ownerId"`, ordinal: sql`ordinal` },
    'asc'
  );
  const order = sql.join(keys.order, sql`, `);
  const rows = await selectRows<OpenHire & Record<'sortName' | 'ordinal', unknown>>(
    work.tx,
    sql`with owed as (
          select e.trip_id as "tripId", l.holder_id as "ownerId", min(e.day)::text as day,
            -sum(l.amount_paise)::bigint as "balancePaise",
            -(sum(sum(l.amount_paise)) over (partition by l.holder_id))::bigint as "ownerBalancePaise"
          from ${OWNERS_LINES} group by 1, 2 having sum(l.amount_paise) <> 0
        ), named as (
          select owed.*, p.name as "ownerName", p.sort_name as "sortName", t.ordinal,
            t.number as "tripNumber", t.vehicle_no as "vehicleNo"
          from owed join parties p on p.id = "ownerId" join trips t on t.id = "tripId"
        )
        select * from (
          select * from named where ${keys.after ?? sql`true`} order by ${order} limit ${keys.limit}
        ) page cross join lateral (${podCountOf(sql`page."tripId"`)}) pods
        order by ${order}`
  );
  return { ...keys.page(rows), totalPaise: await owedOn(work, sql`true`) };
}

export async function readOwnerStatement(
  work: Work,
  ownerId: string,
  { from = '-infinity', to = 'infinity' }: { from?: Day; to?: Day }
): Promise<OwnerStatement> {
  const owner = await readParty(work, ownerId);
  const isOwn = sql`holder_id = ${ownerId}`;
  const broughtForwardPaise = await owedOn(
    work,
    sql`${isOwn} and day < ${from}::text::date`
  );
  const posted = await readHireLines(
    work,
    sql`${isOwn} and l.day between ${from}::text::date and ${to}::text::date`
  );
  let balancePaise = broughtForwardPaise;
  const lines = posted.map((line) => {
    balancePaise += line.owedPaise;
    return { ...line, balancePaise };
  });
  return { owner, broughtForwardPaise, lines, closingPaise: balancePaise };
}
