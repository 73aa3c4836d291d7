import { uniqueBy } from '@lorrybook/domain/lists';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { Trip } from '@lorrybook/domain/trips/record';
import type { ReactNode } from 'react';
import { useCall } from '@/api/queries';
import { Chip, Row } from '@/components/kit';

const MOST_SUGGESTED = 3;

interface RecentTrucksProps {
  /** The vehicle number so far, which narrows them down. */
  typed: string;
  onPick: (lastTrip: Trip) => void;
}

/** The company's own trucks that went out last, each with who drove it. */
export function RecentTrucks({ typed, onPick }: RecentTrucksProps): ReactNode {
  const { data } = useCall(tripCalls.list, { query: { hired: 'false' } });
  const plate = typed.replace(/[\s-]/g, '').toUpperCase();
  const trips = uniqueBy(data?.items ?? [], ({ vehicleNo }) => vehicleNo)
    .filter(({ vehicleNo }) => vehicleNo.includes(plate) && vehicleNo !== plate)
    .slice(0, MOST_SUGGESTED);
  if (trips.length === 0) return null;
  return (
    <Row flexWrap="wrap" gap="$near" paddingHorizontal="$margin" paddingBottom="$apart">
      {trips.map((trip) => (
        <Chip
          key={trip.id}
          label={`${trip.vehicleNo} · ${trip.driverName}`}
          onPress={() => onPick(trip)}
        />
      ))}
    </Row>
  );
}
