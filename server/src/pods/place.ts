import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import type { NewPod, Pod } from '@lorrybook/domain/pods/calls';
import { MINUTE_MS } from '@lorrybook/domain/time';
import { nearestTown } from '../towns/towns';

const FRESH_MS = 15 * MINUTE_MS;

/** Where the goods changed hands: by the phone, by the truck's fix of that time, or as booked. */
export function placeOf(
  consignment: ConsignmentDetail,
  { lat, lng }: NewPod,
  at: string
): Pick<Pod, 'city' | 'lat' | 'lng'> {
  const { destCity, lastCity, lastLat, lastLng, lastSeenAt } = consignment;
  if (lat !== undefined && lng !== undefined) {
    return { city: nearestTown({ lat, lng })?.name ?? destCity, lat, lng };
  }
  if (lastSeenAt && Math.abs(Date.parse(at) - Date.parse(lastSeenAt)) <= FRESH_MS) {
    return { city: lastCity ?? destCity, lat: lastLat, lng: lastLng };
  }
  return { city: destCity, lat: null, lng: null };
}
