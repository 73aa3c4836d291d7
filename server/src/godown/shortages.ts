import type { Page } from '@lorrybook/domain/api/paging';
import { brokenRule, found, invalidField } from '@lorrybook/domain/api/problem';
import type { Settlement, Shortage, ShortageQuery } from '@lorrybook/domain/godown/calls';
import { and, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';
import { lockConsignment } from '../bookings/locks';
import { missingCounts } from '../bookings/missing';
import { homeBranch } from '../company/branches';
import { keyset } from '../db/paging';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import { legs } from '../db/schema/deliveries';
import { type ShortageRow, shortages } from '../db/schema/godown';
import { trips } from '../db/schema/trips';
import type { MemberWork, Work } from '../db/work';
import { readSpot, turnUpAt } from '../goods/spots';
import { addEvents } from '../timeline/events';

function selectShortages({ tx }: Work, where: SQL | undefined) {
  return tx
    .select({
      ...getTableColumns(shortages),
      number: consignments.number,
      packageCount: consignments.packageCount,
      tripNumber: trips.number,
      vehicleNo: trips.vehicleNo,
    })
    .from(shortages)
    .innerJoin(consignments, eq(consignments.id, shortages.consignmentId))
    .innerJoin(trips, eq(trips.id, shortages.tripId))
    .where(where);
}

export async function listShortages(
  work: Work,
  query: ShortageQuery
): Promise<Page<Shortage>> {
  const keys = keyset(query, { ordinal: shortages.ordinal }, 'asc');
  const filters = (['branchId', 'tripId', 'consignmentId'] as const).map((name) =>
    query[name] ? eq(shortages[name], query[name]) : undefined
  );
  return keys.page(
    await selectShortages(work, and(isNull(shortages.outcome), keys.after, ...filters))
      .orderBy(...keys.order)
      .limit(keys.limit)
  );
}

export async function readShortage(
  work: Work,
  id: string
): Promise<ShortageRow & Shortage> {
  return found((await selectShortages(work, eq(shortages.id, id)))[0], 'Shortage');
}

/** Puts packages back with their locked consignment. Damage keeps a shortage open. */
async function rejoin(
  work: Work,
  goods: ConsignmentRow,
  { id, shortCount, damagedCount }: ShortageRow,
  count: number,
  details: { note: string; at: string }
): Promise<void> {
  const left = shortCount - count;
  await work.tx
    .update(shortages)
    .set({ shortCount: left, outcome: left + damagedCount === 0 ? 'found' : null })
    .where(eq(shortages.id, id));
  await work.tx
    .update(legs)
    .set({ missingCount: sql`${legs.missingCount} - ${count}` })
    .where(and(eq(legs.consignmentId, goods.id), isNull(legs.outcome)));
  const note = { code: 'found', count, reason: details.note } as const;
  await addEvents(work, 'note', [goods], { note, at: details.at });
}

/** Sets packages that turned up against open shortages, oldest first. Gives those left over. */
export async function absorbExcess(
  work: Work,
  goods: ConsignmentRow,
  excess: number,
  details: { note: string; at: string }
): Promise<number> {
  const open = await work.tx
    .select()
    .from(shortages)
    .where(and(eq(shortages.consignmentId, goods.id), isNull(shortages.outcome)))
    .orderBy(shortages.ordinal);
  let left = excess;
  for (const shortage of open) {
    const count = Math.min(left, shortage.shortCount);
    if (count > 0) await rejoin(work, goods, shortage, count, details);
    left -= count;
  }
  return left;
}

async function markFound(
  work: MemberWork,
  goods: ConsignmentRow,
  shortage: ShortageRow,
  { count: given, branchId, note }: Settlement
): Promise<void> {
  const { shortCount } = shortage;
  if (shortCount === 0) throw invalidField('outcome', 'No package is missing');
  if (goods.status === 'delivered') {
    throw invalidField(
      'outcome',
      'The rest was delivered. Hand these over, and choose Delivered'
    );
  }
  const count = given ?? shortCount;
  if (count > shortCount) throw invalidField('count', `Enter at most ${shortCount}`);
  const wasLost =
    (await missingCounts(work, [goods.id])).get(goods.id) === goods.packageCount;
  await rejoin(work, goods, shortage, count, { note, at: work.now });
  if (!wasLost || goods.tripId) return;
  const spot = await readSpot(work, {
    branchId: branchId ?? (await homeBranch(work)).id,
  });
  await turnUpAt(work, goods, found(spot, 'Branch'), work.now);
}

export async function settleShortage(
  work: MemberWork,
  id: string,
  settlement: Settlement
): Promise<void> {
  // Every change to a shortage is made under its consignment's lock.
  const goods = await lockConsignment(work, (await readShortage(work, id)).consignmentId);
  const shortage = await readShortage(work, id);
  const { outcome, note: reason } = settlement;
  if (shortage.outcome) {
    throw brokenRule(
      'shortage_closed',
      `This shortage of ${goods.number} is closed already.`
    );
  }
  if (outcome === 'found') return markFound(work, goods, shortage, settlement);
  if (outcome === 'delivered' && goods.status !== 'delivered') {
    throw invalidField('outcome', `${goods.number} has not been delivered yet`);
  }
  const claimPaise = outcome === 'claim' ? settlement.claimPaise : null;
  if (outcome === 'claim' && typeof claimPaise !== 'number') {
    throw invalidField('claimPaise', 'Enter the amount that was agreed');
  }
  await work.tx
    .update(shortages)
    .set({ outcome, claimPaise })
    .where(eq(shortages.id, id));
  const { shortCount, damagedCount } = shortage;
  await addEvents(work, 'note', [goods], {
    note: {
      code: 'shortage_settled',
      shortCount,
      damagedCount,
      claimPaise: claimPaise ?? null,
      reason,
    },
  });
}
