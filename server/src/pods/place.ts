import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import type { NewPod, Pod } from '@lorrybook/domain/pods/calls';
import { isFresh } from '@lorrybook/domain/tracking/position';
import { nearestTown } from '../towns/towns';

/** Where the goods changed hands: by the phone, by their truck's fix of that time, or as booked. */
export function placeOf(
  consignment: ConsignmentDetail,
  { lat, lng }: NewPod,
  at: string
): Pick<Pod, 'city' | 'lat' | 'lng'> {
  const { destCity, lastCity, lastLat, lastLng, lastSeenAt, place } = consignment;
  if (lat !== undefined && lng !== undefined) {
    return { city: nearestTown({ lat, lng })?.name ?? destCity, lat, lng };
  }
  // A town that was posted by hand carries the time of typing, so it proves nothing here.
  if (place.kind === 'trip' && lastLat !== null && isFresh(lastSeenAt, at)) {
    return { city: lastCity ?? destCity, lat: lastLat, lng: lastLng };
  }
  return { city: destCity, lat: null, lng: null };
}
