import { found } from '@lorrybook/domain/api/problem';
import { isDeliveryBranch, type Place } from '@lorrybook/domain/bookings/place';
import { idsOf } from '@lorrybook/domain/lists';
import type { NamedSpot } from '@lorrybook/domain/trips/input';
import { eq } from 'drizzle-orm';
import { moveConsignments } from '../bookings/moves';
import { placeGoods } from '../bookings/place';
import { isOneOf } from '../db/matching';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import { branches } from '../db/schema/company';
import type { Work } from '../db/work';
import { townNamed } from '../towns/towns';

/** A branch or a town at which goods can lie. */
export interface Spot {
  place: Extract<Place, { kind: 'branch' | 'town' }>;
  name: string;
  town: { city: string; stateCode: string | null };
}

export async function readSpot(
  { tx }: Work,
  { branchId, city, stateCode = null }: NamedSpot
): Promise<Spot | undefined> {
  if (branchId) {
    const [row] = await tx.select().from(branches).where(eq(branches.id, branchId));
    const branch = found(row, 'Branch');
    const town = { city: branch.city, stateCode: branch.stateCode };
    return { place: { kind: 'branch', branchId }, name: branch.name, town };
  }
  if (!city) return undefined;
  const name = townNamed(city, stateCode)?.name ?? city;
  return { place: { kind: 'town', city: name }, name, town: { city: name, stateCode } };
}

/** Of locked goods that now lie at a spot, those whose delivery branch it is have arrived. */
export async function receiveAt(
  work: Work,
  { place, town }: Spot,
  rows: readonly ConsignmentRow[],
  at: string
): Promise<void> {
  if (place.kind !== 'branch') return;
  const branch = { id: place.branchId, ...town };
  const home = rows.filter(
    (row) => row.status === 'in_transit' && !row.flag && isDeliveryBranch(row, branch)
  );
  await moveConsignments(work, home, 'arrived', { at, city: town.city });
}

/** Makes the spot the last location of goods that are on no truck. */
export async function seeAt(
  { tx }: Work,
  rows: readonly ConsignmentRow[],
  { town }: Spot,
  at: string
): Promise<void> {
  await tx
    .update(consignments)
    .set({ lastCity: town.city, lastSeenAt: at, lastLat: null, lastLng: null })
    .where(isOneOf(consignments.id, idsOf(rows)));
}

/** For locked goods, on no truck, that turned up where no record had them. */
export async function turnUpAt(
  work: Work,
  goods: ConsignmentRow,
  spot: Spot,
  at: string
): Promise<void> {
  await placeGoods(work, [goods], spot.place, at);
  await seeAt(work, [goods], spot, at);
  await receiveAt(work, spot, [goods], at);
  work.announce({ topic: 'consignment', id: goods.id });
}
