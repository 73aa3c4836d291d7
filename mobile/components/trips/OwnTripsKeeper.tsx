import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { ReactNode } from 'react';
import { useCall } from '@/api/queries';
import { useOwnTrips } from '@/features/trips/useTrip';

/** Each is fetched again whenever anything changes, so their number is held down. */
const KEPT = 10;

function Kept({ id }: { id: string }): null {
  useCall(tripCalls.read, { params: { id } });
  return null;
}

/** Keeps the member's next trips fresh on the device, to be driven with no signal. */
export function OwnTripsKeeper(): ReactNode {
  return useOwnTrips()
    .slice(0, KEPT)
    .map(({ id }) => <Kept key={id} id={id} />);
}
