import { and } from 'drizzle-orm';
import type { ConsignmentRow } from '../db/schema/bookings';
import { legs } from '../db/schema/deliveries';
import type { TripRow } from '../db/schema/trips';
import type { Work } from '../db/work';
import { addEvents } from '../timeline/events';
import { legsOf } from './routing';

/** Goods that came back undelivered are `arrived` already, so their second arrival is a note. */
export async function arriveAgain(
  work: Work,
  trip: TripRow,
  rows: readonly ConsignmentRow[],
  at: string
): Promise<number> {
  const aboard = rows.filter(({ tripId }) => tripId === trip.id);
  const again = await work.tx
    .update(legs)
    .set({ outAgain: false })
    .where(and(legsOf(trip, aboard), legs.outAgain))
    .returning({ id: legs.consignmentId });
  for (const row of aboard.filter(({ id }) => again.some((leg) => leg.id === id))) {
    const city = row.destCity;
    await addEvents(work, 'note', [row], { note: { code: 'back_at', city }, city, at });
  }
  return again.length;
}
