import { SatelliteDish } from '@icons/SatelliteDish';
import type { Vehicle } from '@lorrybook/domain/vehicles/calls';
import { lapseLabel, lapsesOf } from '@lorrybook/domain/vehicles/papers';
import { formatKg } from '@lorrybook/domain/words';
import type { ReactNode } from 'react';
import { serverToday } from '@/api/clock';
import { Badge, Caption, Card, Row, Strong } from '@/components/kit';
import { heardLabel } from './wording';

interface VehicleCardProps {
  vehicle: Vehicle;
  onPress: () => void;
}

export function VehicleCard({ vehicle, onPress }: VehicleCardProps): ReactNode {
  const { vehicleNo, capacityKg, usualDriverName, hasTracker } = vehicle;
  const facts = [usualDriverName, capacityKg && formatKg(capacityKg)].filter(Boolean);
  return (
    <Card gap="$tight" onPress={onPress}>
      <Row gap="$apart">
        <Strong flex={1}>{vehicleNo}</Strong>
        {hasTracker && <Badge label="GPS box" tone="moving" icon={SatelliteDish} />}
      </Row>
      {facts.length > 0 && <Caption>{facts.join(' · ')}</Caption>}
      {hasTracker && <Caption>{heardLabel(vehicle)}</Caption>}
      {lapsesOf(vehicle, serverToday()).map((lapse) => (
        <Caption key={lapse.paper} color={lapse.daysLeft < 0 ? '$fault' : '$waiting'}>
          {lapseLabel(lapse)}
        </Caption>
      ))}
    </Card>
  );
}
