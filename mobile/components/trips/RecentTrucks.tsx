import { tidyPlate } from '@lorrybook/domain/india/plate';
import { type Vehicle, vehicleCalls } from '@lorrybook/domain/vehicles/calls';
import type { ReactNode } from 'react';
import { useCall } from '@/api/queries';
import { Chip, Row } from '@/components/kit';

const MOST_SUGGESTED = 3;

interface RecentTrucksProps {
  /** The vehicle number so far, which narrows them down. */
  typed: string;
  /** The one that was picked already. */
  picked?: string;
  onPick: (vehicle: Vehicle) => void;
}

/** The register's vehicles that went out last, each with its usual driver. */
export function RecentTrucks({ typed, picked, onPick }: RecentTrucksProps): ReactNode {
  const q = tidyPlate(typed).slice(0, 20);
  const { data } = useCall(
    vehicleCalls.list,
    { query: { q, recent: 'true', limit: MOST_SUGGESTED } },
    { keepPrevious: true, saved: !q }
  );
  const vehicles = (data?.items ?? []).filter(({ vehicleNo }) => vehicleNo.includes(q));
  if (vehicles.length === 0 || q === picked) return null;
  return (
    <Row flexWrap="wrap" gap="$near" paddingHorizontal="$margin" paddingBottom="$apart">
      {vehicles.map((vehicle) => (
        <Chip
          key={vehicle.id}
          label={[vehicle.vehicleNo, vehicle.usualDriverName].filter(Boolean).join(' · ')}
          onPress={() => onPick(vehicle)}
        />
      ))}
    </Row>
  );
}
