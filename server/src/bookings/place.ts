import type { Place } from '@lorrybook/domain/bookings/place';
import { groupBy, idsOf } from '@lorrybook/domain/lists';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { isAmong, isOneOf, lookUp } from '../db/matching';
import { consignments, statusEvents } from '../db/schema/bookings';
import { branches } from '../db/schema/company';
import { places } from '../db/schema/places';
import type { Work } from '../db/work';

const AS_PLACE = sql<Place>`jsonb_strip_nulls(jsonb_build_object(
  'kind', ${places.kind}, 'branchId', ${places.branchId}, 'city', ${places.city},
  'tripId', ${places.tripId}, 'partnerId', ${places.partnerId}))`;

const ofCurrent = (value: SQL): SQL =>
  sql`(select ${value} from ${places} where ${places.consignmentId} = ${consignments.id} and ${places.isCurrent})`;

/** Where a consignment is, for a query of consignments. */
export const CURRENT_PLACE = {
  place: ofCurrent(AS_PLACE) as SQL<Place>,
  atBranchId: ofCurrent(sql`${places.branchId}`) as SQL<string | null>,
};

/** The town in which it lies, if it is at a branch or in a town. */
export const CURRENT_TOWN = ofCurrent(
  sql`coalesce(${places.city}, ${lookUp(branches.city, branches, places.branchId)})`
) as SQL<string | null>;

export async function liesIn({ tx }: Work, id: string, place: Place): Promise<boolean> {
  const isThere = sql`${CURRENT_PLACE.place} = ${JSON.stringify(place)}::text::jsonb`;
  return (await tx.$count(consignments, and(eq(consignments.id, id), isThere))) > 0;
}

export function liesAt({ tx }: Work, branchId: string): SQL {
  const here = tx
    .select({ id: places.consignmentId })
    .from(places)
    .where(and(places.isCurrent, eq(places.branchId, branchId)));
  return isAmong(consignments.id, here);
}

/**
 * The only way that goods change place. They must be locked. Naming the place that they are in
 * adds nothing to their history, but can say that they came there earlier.
 */
export async function placeGoods<Goods extends { id: string }>(
  { tx }: Work,
  goods: readonly Goods[],
  where: Place | ((goods: Goods) => Place),
  since: string
): Promise<void> {
  const placeOf = typeof where === 'function' ? where : () => where;
  for (const [place, together] of groupBy(goods, (each) =>
    JSON.stringify(placeOf(each))
  )) {
    await tx
      .update(places)
      .set({ isCurrent: false })
      .where(
        and(
          isOneOf(places.consignmentId, idsOf(together)),
          places.isCurrent,
          sql`${AS_PLACE} <> ${place}::text::jsonb`
        )
      );
    await tx
      .insert(places)
      .values(
        together.map((each) => ({ consignmentId: each.id, since, ...placeOf(each) }))
      )
      .onConflictDoUpdate({
        target: [places.companyId, places.consignmentId],
        targetWhere: sql`is_current`,
        set: { since: sql`least(${places.since}, excluded.since)` },
      });
  }
}

/**
 * Takes those of the goods that are on a truck off it, where nobody says where: at their newest
 * sighting or arrival, or else where they were loaded.
 */
export async function setDown(
  work: Work,
  ids: readonly string[],
  at: string
): Promise<void> {
  const { tx } = work;
  const arrivedSinceSeen = tx
    .select({ city: statusEvents.city })
    .from(statusEvents)
    .where(
      and(
        eq(statusEvents.consignmentId, consignments.id),
        eq(statusEvents.kind, 'move'),
        eq(statusEvents.status, 'arrived'),
        sql`${statusEvents.at} >= coalesce(${consignments.lastSeenAt}, '-infinity')`
      )
    );
  const beforeLoading = tx
    .select({ place: AS_PLACE })
    .from(places)
    .where(and(eq(places.consignmentId, consignments.id), sql`${places.kind} <> 'trip'`))
    .orderBy(desc(places.ordinal))
    .limit(1);
  const aboard = await tx
    .select({
      id: consignments.id,
      city: sql<string | null>`coalesce((${arrivedSinceSeen}), ${consignments.lastCity})`,
      loadedFrom: sql<Place>`(${beforeLoading})`,
    })
    .from(consignments)
    .where(
      and(isOneOf(consignments.id, ids), eq(ofCurrent(sql`${places.kind}`), 'trip'))
    );
  await placeGoods(
    work,
    aboard,
    ({ city, loadedFrom }) => (city ? { kind: 'town', city } : loadedFrom),
    at
  );
}
