import type { Member } from '@lorrybook/domain/company/members';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { someOf } from '@lorrybook/domain/words';
import { read } from '@/api/client';

/** Names the trips that would be left with nobody, as they stand now. Empty if there is none. */
export async function openTripsWarning({ id }: Pick<Member, 'id'>): Promise<string> {
  const { items } = await read(tripCalls.list, {
    query: { open: 'true', driverMemberId: id },
  });
  return (['running', 'planned'] as const)
    .map((status) => {
      const trucks = items
        .filter((trip) => trip.status === status)
        .map(({ vehicleNo }) => vehicleNo);
      return trucks.length > 0
        ? `On a ${status} trip: ${someOf(trucks)}. It will need another driver. `
        : '';
    })
    .join('');
}
