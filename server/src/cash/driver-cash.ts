import type { CallAnswer } from '@lorrybook/domain/api/call';
import { found } from '@lorrybook/domain/api/problem';
import type { driverCashCalls } from '@lorrybook/domain/cash/calls';
import type { Purpose, TripCash } from '@lorrybook/domain/cash/record';
import { isStaff } from '@lorrybook/domain/company/roles';
import { sumOf } from '@lorrybook/domain/lists';
import { and, eq, sql } from 'drizzle-orm';
import { selectRows } from '../db/database';
import { isOneOf } from '../db/matching';
import { members } from '../db/schema/company';
import { type TripRow, trips } from '../db/schema/trips';
import type { MemberWork } from '../db/work';
import { withinReach } from '../trips/access';
import { asCashEntry, type PostedLine, readEntries } from './read-entries';

const HIS_LINES = sql`ledger_lines l where l.holder_id = members.id and l.account = 'driver_cash'`;
const BALANCE = sql<number>`(select coalesce(sum(l.amount_paise), 0)::bigint from ${HIS_LINES})`;

export const atTheWheel = (trip: TripRow): string =>
  trip.linkMemberId ?? trip.driverMemberId;

/** A driver is given his own line even when it is 0. */
export async function listHolders({
  tx,
  member,
}: MemberWork): Promise<CallAnswer<typeof driverCashCalls.holders>> {
  const chosen = isStaff(member.role)
    ? sql`balance <> 0`
    : sql`members.id = ${member.id}::uuid`;
  return {
    items: await selectRows(
      tx,
      sql`select members.id as "memberId", name, balance as "balancePaise", last.trip_id as "tripId"
          from members, lateral (select ${BALANCE} as balance offset 0) held,
            lateral (select trip_id from ledger_entries where id = (
              select l.entry_id from ${HIS_LINES} order by l.day desc, l.ordinal desc limit 1) limit 1) last
          where ${chosen}
          order by balance desc, name`
    ),
  };
}

export async function readTripCash(work: MemberWork, tripId: string): Promise<TripCash> {
  const { tx, member } = work;
  const [row] = await tx
    .select()
    .from(trips)
    .where(and(eq(trips.id, tripId), withinReach(work)));
  const trip = found(row, 'Trip');
  const isOffice = isStaff(member.role);
  const posted = await readEntries(
    work,
    sql`select id from ledger_entries where trip_id = ${tripId}::uuid`,
    null
  );
  const holderIds = posted.flatMap(({ lines }) =>
    lines.flatMap(
      ({ account, holderId }) => (account === 'driver_cash' && holderId) || []
    )
  );
  const ids = isOffice ? [...new Set([atTheWheel(trip), ...holderIds])] : [member.id];
  const holders = await tx
    .select({
      memberId: members.id,
      name: members.name,
      balancePaise: BALANCE.mapWith(Number),
    })
    .from(members)
    .where(isOneOf(members.id, ids));
  const drivers = holders
    .sort((one, other) => ids.indexOf(one.memberId) - ids.indexOf(other.memberId))
    .map((holder) => {
      const isHis = ({ account, holderId }: PostedLine): boolean =>
        account === 'driver_cash' && holderId === holder.memberId;
      const entries = posted
        .filter(({ lines }) => lines.some(isHis))
        .map((entry) => ({ ...asCashEntry(entry, isHis), bankPaise: 0 }));
      const total = (purpose: Purpose): number =>
        sumOf(entries, (entry) => (entry.purpose === purpose ? entry.cashPaise : 0));
      return {
        ...holder,
        advancedPaise: total('advance'),
        collectedPaise: total('delivery'),
        spentPaise: 0 - total('expense'),
        handedInPaise: 0 - total('hand_in'),
        carriedPaise: holder.balancePaise - sumOf(entries, (entry) => entry.cashPaise),
        entries,
      };
    });
  const paidByBranch = posted
    .filter(({ kind, branchId }) => isOffice && kind === 'expense' && branchId)
    .map((entry) => asCashEntry(entry, ({ account }) => account === 'branch_cash'));
  return { drivers, paidByBranch };
}
