import { notFound } from '@lorrybook/domain/api/problem';
import type { Place } from '@lorrybook/domain/bookings/place';
import { idsOf } from '@lorrybook/domain/lists';
import type { Note } from '@lorrybook/domain/messages/notes';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { lockConsignments } from '../bookings/locks';
import { HAS_PACKAGES_LEFT } from '../bookings/missing';
import { moveConsignments } from '../bookings/moves';
import { CURRENT_PLACE, placeGoods, setDown } from '../bookings/place';
import { isOneOf } from '../db/matching';
import { type ConsignmentRow, consignments, NEEDS_TRIP } from '../db/schema/bookings';
import { legs } from '../db/schema/deliveries';
import { type TripRow, trips } from '../db/schema/trips';
import type { Work } from '../db/work';
import { addEvents, happenedAt, storedNote } from '../timeline/events';
import { keepLastLocation } from '../tracking/last-location';
import { announceTrip } from '../trips/alerts';
import { openLegs } from './routing';

// Every function here that takes consignment rows needs them locked.

export function isAboard(row: ConsignmentRow, trip: TripRow): boolean {
  return row.tripId === trip.id && row.status !== 'delivered';
}

/** Locks what is aboard, together with `alsoIds`, which must have been on this trip. */
export async function lockLoad(
  work: Work,
  trip: TripRow,
  alsoIds: readonly string[] = []
): Promise<{ aboard: ConsignmentRow[]; named: ConsignmentRow[] }> {
  const everOn = await work.tx
    .select({ id: legs.consignmentId, outcome: legs.outcome })
    .from(legs)
    .where(eq(legs.tripId, trip.id));
  const wanted = new Set(alsoIds);
  if (everOn.filter(({ id }) => wanted.has(id)).length < wanted.size) {
    throw notFound('Consignment');
  }
  const rows = await lockConsignments(
    work,
    idsOf(everOn.filter(({ id, outcome }) => outcome === null || wanted.has(id)))
  );
  return {
    aboard: rows.filter((row) => isAboard(row, trip)),
    named: rows.filter(({ id }) => wanted.has(id)),
  };
}

/** Ends the goods' stay on whichever trips hold them, and tells those trips' screens. */
export async function closeLegs(
  work: Work,
  ids: readonly string[],
  { at, note, delivered }: { at: string; note: Note; delivered?: boolean }
): Promise<void> {
  const closed = await work.tx
    .update(legs)
    .set({
      leftAt: sql`greatest(${at}::timestamptz, ${legs.loadedAt})`,
      outcome: delivered
        ? 'delivered'
        : sql`case when ${legs.loadedAt} is null then 'removed' else 'unloaded' end`,
      ...storedNote(note),
    })
    .from(trips)
    .where(
      and(
        eq(trips.id, legs.tripId),
        isOneOf(legs.consignmentId, ids),
        isNull(legs.outcome)
      )
    )
    .returning({ id: trips.id, driverMemberId: trips.driverMemberId });
  for (const trip of new Map(closed.map((each) => [each.id, each])).values()) {
    announceTrip(work, trip);
  }
}

/** Leaves the goods on no trip, with their status: at `place`, or else where they were last seen. */
export async function takeOff(
  work: Work,
  rows: readonly ConsignmentRow[],
  { place, ...details }: { note: Note; at?: string | undefined; place?: Place }
): Promise<void> {
  if (rows.length === 0) return;
  const ids = idsOf(rows);
  const at = happenedAt(work, details.at);
  await keepLastLocation(work, ids, at);
  await (place ? placeGoods(work, rows, place, at) : setDown(work, ids, at));
  await closeLegs(work, ids, { note: details.note, at });
  await work.tx
    .update(consignments)
    .set({ tripId: null, loadedAt: null, updatedAt: work.now })
    .where(and(isOneOf(consignments.id, ids), ne(consignments.status, 'delivered')));
  await addEvents(work, 'note', rows, details);
}

/** Gives the goods to a trip, taking them off any other. They come back as changed. */
export async function assign(
  work: Work,
  trip: TripRow,
  rows: readonly ConsignmentRow[],
  at?: string
): Promise<ConsignmentRow[]> {
  if (rows.length === 0) return [];
  const moving = rows.filter(({ tripId }) => tripId !== null);
  await takeOff(work, moving, { note: { code: 'moved', vehicleNo: trip.vehicleNo }, at });
  await work.tx
    .insert(legs)
    .values(rows.map(({ id }) => ({ tripId: trip.id, consignmentId: id })))
    .onConflictDoUpdate({
      target: [legs.companyId, legs.tripId, legs.consignmentId],
      set: { leftAt: null, leftIn: null, outcome: null, ...storedNote() },
    });
  await openLegs(work, trip, rows);
  const onTrip = { tripId: trip.id, updatedAt: work.now };
  const details = { note: { code: 'assigned', vehicleNo: trip.vehicleNo }, at } as const;
  const [booked, underWay] = partition(rows, ({ status }) => status === 'booked');
  const others =
    underWay.length === 0
      ? []
      : await work.tx
          .update(consignments)
          .set(onTrip)
          .where(isOneOf(consignments.id, idsOf(underWay)))
          .returning();
  const moved = new Set(idsOf(moving));
  const held = others.filter(({ id }) => !moved.has(id));
  await addEvents(work, 'note', held, details);
  announceTrip(work, trip);
  return [
    ...(await moveConsignments(work, booked, 'assigned', details, onTrip)),
    ...others,
  ];
}

/** Puts assigned goods on the road. From `at` they follow this trip's fixes. */
export async function board(
  work: Work,
  trip: TripRow,
  rows: readonly ConsignmentRow[],
  at: string
): Promise<void> {
  if (rows.length === 0) return;
  const ids = idsOf(rows);
  await work.tx
    .update(legs)
    .set({ loadedAt: sql`coalesce(${legs.loadedAt}, ${at}::timestamptz)` })
    .where(and(eq(legs.tripId, trip.id), isOneOf(legs.consignmentId, ids)));
  await placeGoods(work, rows, { kind: 'trip', tripId: trip.id }, at);
  const details = { at, note: { code: 'left', vehicleNo: trip.vehicleNo } } as const;
  const fresh = rows.filter(({ status }) => status === 'assigned');
  await moveConsignments(work, fresh, 'in_transit', details);
  const underWay = rows.filter(({ status }) => status !== 'assigned');
  if (underWay.length === 0) return;
  await work.tx
    .update(consignments)
    .set({ loadedAt: at, updatedAt: work.now })
    .where(isOneOf(consignments.id, idsOf(underWay)));
  await addEvents(work, 'note', underWay, details);
}

/** Of locked goods, those that this trip last carried, and that still lie there or in no godown. */
export async function setDownBy(
  { tx }: Work,
  trip: TripRow,
  rows: readonly ConsignmentRow[],
  branchId: string | null
): Promise<ConsignmentRow[]> {
  const lying = await tx
    .select({ id: consignments.id })
    .from(consignments)
    .where(
      and(
        isOneOf(consignments.id, idsOf(rows)),
        NEEDS_TRIP,
        HAS_PACKAGES_LEFT,
        sql`coalesce(${CURRENT_PLACE.atBranchId}, ${branchId}) is not distinct from ${branchId}::uuid`,
        sql`${trip.id} = (select trip_id from legs where consignment_id = ${consignments.id} and loaded_at is not null order by left_at desc, ordinal desc limit 1)`
      )
    );
  return rows.filter(({ id }) => lying.some((each) => each.id === id));
}
