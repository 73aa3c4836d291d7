import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import { nameKey, type Place } from '@lorrybook/domain/bookings/route';
import { uniqueBy } from '@lorrybook/domain/lists';
import { type Party, partyCalls } from '@lorrybook/domain/parties/calls';
import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import { useState } from 'react';
import { type PagedSource, wholeList } from '@/components/kit';
import type { Searching } from '@/hooks/useSearch';
import { useCall } from './queries';
import { savedItems } from './saved-items';

const MOST_RECENT = 12;

interface PlaceOption extends Place {
  /** The text as typed, which is in no list. */
  typed?: boolean;
}

export function placeKey({ name, stateCode }: Place): string {
  return `${nameKey(name)} ${stateCode}`;
}

/** The destinations and party addresses that the device has saved, the latest first. */
function savedPlaces(): Place[] {
  return [
    ...savedItems<Consignment>(bookingCalls.list).map((booking) => ({
      name: booking.destCity,
      stateCode: booking.destStateCode,
    })),
    ...savedItems<Party>(partyCalls.list, partyCalls.recent).map((party) => ({
      name: party.city,
      stateCode: party.stateCode,
    })),
  ];
}

/** `first` and recent places, then the town list's matches, then the text as it was typed. */
export function usePlaceSearch(
  { text, q, caughtUp }: Searching,
  first: readonly Place[]
): PagedSource<PlaceOption> {
  const [saved] = useState(savedPlaces);
  const towns = useCall(
    trackingCalls.searchTowns,
    { query: { q: q ?? '' } },
    { enabled: q !== undefined, keepPrevious: true, saved: false }
  );
  const wanted = nameKey(text);
  const fits = ({ name }: Place): boolean => nameKey(name).startsWith(wanted);
  const current = caughtUp && !towns.isPlaceholderData;
  // The server also knows old names, such as Bombay, which `fits` would drop.
  const listed = (wanted ? (towns.data?.items ?? []) : []).filter(
    (town) => current || fits(town)
  );
  const recent = uniqueBy([...first, ...saved].filter(fits), placeKey);
  const places = uniqueBy([...recent.slice(0, MOST_RECENT), ...listed], placeKey);

  const withState = new Set(
    places.flatMap((place) => (place.stateCode ? nameKey(place.name) : []))
  );
  const options = places.filter(
    (place) => place.stateCode || !withState.has(nameKey(place.name))
  );
  const exact = options.filter(({ name }) => nameKey(name) === wanted);
  const typed =
    wanted && exact.length === 0
      ? [{ name: text.trim(), stateCode: null, typed: true }]
      : [];
  return {
    ...wholeList(uniqueBy([...exact, ...options, ...typed], placeKey)),
    fetchStatus: towns.fetchStatus,
  };
}
