import type { Shipment } from '@lorrybook/domain/tracking/public';
import { and, desc, eq, gte, lte, or } from 'drizzle-orm';
import { consignments } from '../../db/schema/bookings';
import { branches } from '../../db/schema/company';
import { townsPassed } from '../../db/schema/tracking';
import type { Work } from '../../db/work';
import { isTownName, townNamed } from '../../towns/towns';

type Sighting = Pick<Shipment, 'lastCity' | 'lastSeenAt'>;

const TOWNS_SEARCHED = 20;

/**
 * A driver or a partner can type anything as a town. The public sees it only if it is in the town
 * list, on the booking or a branch's city, and otherwise sees the last listed town before it.
 */
export async function asKnownPlace(
  { tx }: Work,
  id: string,
  seen: Sighting
): Promise<Sighting> {
  const { lastCity, lastSeenAt } = seen;
  if (!lastCity || !lastSeenAt || isTownName(lastCity)) return seen;
  const town = townNamed(lastCity);
  if (town) return { lastCity: town.name, lastSeenAt };
  const isBooking = eq(consignments.id, id);
  const isBooked = or(
    eq(consignments.destCity, lastCity),
    eq(consignments.pickupCity, lastCity)
  );
  if (await tx.$count(consignments, and(isBooking, isBooked))) return seen;
  if (await tx.$count(branches, eq(branches.city, lastCity))) return seen;
  const earlier = await tx
    .select({ lastCity: townsPassed.city, lastSeenAt: townsPassed.at })
    .from(consignments)
    .innerJoin(townsPassed, eq(townsPassed.tripId, consignments.tripId))
    .where(
      and(
        isBooking,
        gte(townsPassed.at, consignments.loadedAt),
        lte(townsPassed.at, lastSeenAt)
      )
    )
    .orderBy(desc(townsPassed.at))
    .limit(TOWNS_SEARCHED);
  return (
    earlier.find((town) => isTownName(town.lastCity)) ?? {
      lastCity: null,
      lastSeenAt: null,
    }
  );
}
