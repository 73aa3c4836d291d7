import type { Page } from '@lorrybook/domain/api/paging';
import type {
  Callee,
  CallListQuery,
  Informing,
  WaitingGoods,
} from '@lorrybook/domain/counter/calls';
import { daysHeld, storageCharge } from '@lorrybook/domain/counter/dues';
import { groupBy, idsOf } from '@lorrybook/domain/lists';
import { and, eq, getTableColumns, gte, type SQL, sql } from 'drizzle-orm';
import { lockConsignments } from '../bookings/locks';
import { HAS_PACKAGES_LEFT, MISSING_COUNT } from '../bookings/missing';
import { liesAt } from '../bookings/place';
import { bookingFilter } from '../bookings/search';
import { readCompany } from '../company/company';
import { isOneOf, lookUp } from '../db/matching';
import { keyset } from '../db/paging';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import { informedMarks } from '../db/schema/counter';
import { shortages } from '../db/schema/godown';
import { parties } from '../db/schema/parties';
import { places } from '../db/schema/places';
import type { Work } from '../db/work';
import { awaitsDelivery, readGodown } from '../godown/stock';
import { amountsToCollect } from '../invoices/collection';
import { readParty } from '../parties/queries';
import { addEvents } from '../timeline/events';

async function waitsAt(work: Work, branchId: string): Promise<SQL | undefined> {
  const godown = await readGodown(work, branchId);
  return and(liesAt(work, branchId), awaitsDelivery(godown), HAS_PACKAGES_LEFT);
}

/** Those of the chosen goods that wait for delivery at the branch, in the order of booking. */
export async function readWaiting(
  work: Work,
  branchId: string,
  chosen: SQL
): Promise<(ConsignmentRow & WaitingGoods)[]> {
  const company = await readCompany(work);
  const rows = await work.tx
    .select({
      ...getTableColumns(consignments),
      consignorName: lookUp<string>(parties.name, parties, consignments.consignorId),
      since: places.since,
      informedAt: informedMarks.at,
      shortCount: MISSING_COUNT,
      damagedCount: sql<number>`(select coalesce(sum(${shortages.damagedCount}), 0)::int from ${shortages} where ${eq(shortages.consignmentId, consignments.id)})`,
    })
    .from(consignments)
    .innerJoin(places, and(eq(places.consignmentId, consignments.id), places.isCurrent))
    .leftJoin(
      informedMarks,
      and(
        eq(informedMarks.consignmentId, consignments.id),
        gte(informedMarks.at, places.since)
      )
    )
    .where(and(await waitsAt(work, branchId), chosen))
    .orderBy(consignments.ordinal);
  const stored = rows.map((row) => {
    const held = daysHeld(row.since, work.now);
    // An invoice's charges can no longer change.
    const storagePaise = row.billed
      ? 0
      : storageCharge(company, row.packageCount - row.shortCount, held);
    return { ...row, storagePaise };
  });
  const due = await amountsToCollect(work, stored);
  const dueWithStorage = await amountsToCollect(
    work,
    stored.flatMap((row) =>
      row.storagePaise > 0
        ? { ...row, addedOtherPaise: row.addedOtherPaise + row.storagePaise }
        : []
    )
  );
  return stored.map((row) => {
    const collectPaise = due.get(row.id) ?? 0;
    return {
      ...row,
      collectPaise,
      collectWithStoragePaise: dueWithStorage.get(row.id) ?? collectPaise,
    };
  });
}

/** A search finds consignees by any of their goods, and gives all that waits for each. */
export async function readCallList(
  work: Work,
  branchId: string,
  { consigneeId, ...query }: CallListQuery
): Promise<Page<Callee>> {
  if (consigneeId) await readParty(work, consigneeId);
  const { where } = await bookingFilter(work, query);
  const first = sql`min(${consignments.ordinal})`.mapWith(Number);
  const keys = keyset(query, { first }, 'asc');
  const { items, nextCursor } = keys.page(
    await work.tx
      .select({ id: parties.id, name: parties.name, phone: parties.phone, first })
      .from(consignments)
      .innerJoin(parties, eq(parties.id, consignments.consigneeId))
      .where(
        and(
          await waitsAt(work, branchId),
          where,
          consigneeId ? eq(consignments.consigneeId, consigneeId) : undefined
        )
      )
      .groupBy(parties.companyId, parties.id)
      .having(keys.after)
      .orderBy(...keys.order)
      .limit(keys.limit)
  );
  const waiting = await readWaiting(
    work,
    branchId,
    isOneOf(consignments.consigneeId, idsOf(items))
  );
  const goodsOf = groupBy(waiting, (each) => each.consigneeId);
  return {
    items: items.map((callee) => ({ ...callee, goods: goodsOf.get(callee.id) ?? [] })),
    nextCursor,
  };
}

/** Answers with the goods that still wait there, which are all that it marks. */
export async function markInformed(
  work: Work,
  branchId: string,
  { consignmentIds, informed }: Informing
): Promise<Informing> {
  const { tx, now: at } = work;
  await lockConsignments(work, consignmentIds);
  const waiting = await readWaiting(
    work,
    branchId,
    isOneOf(consignments.id, consignmentIds)
  );
  const changing = waiting.filter(({ informedAt }) => informed === (informedAt === null));
  if (!informed) {
    await tx
      .delete(informedMarks)
      .where(isOneOf(informedMarks.consignmentId, idsOf(changing)));
    for (const { id } of changing) work.announce({ topic: 'consignment', id });
  } else if (changing.length > 0) {
    await tx
      .insert(informedMarks)
      .values(changing.map(({ id }) => ({ consignmentId: id, at })))
      .onConflictDoUpdate({
        target: [informedMarks.companyId, informedMarks.consignmentId],
        set: { at },
      });
    await addEvents(work, 'note', changing, { note: { code: 'informed' } });
  }
  return { consignmentIds: idsOf(waiting), informed };
}
