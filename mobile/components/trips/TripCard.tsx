import { TriangleAlert } from '@icons/TriangleAlert';
import type { Trip } from '@lorrybook/domain/trips/record';
import { describeJourney } from '@lorrybook/domain/trips/stops';
import type { ReactNode } from 'react';
import { Badge, Caption, Card, Row, Spread, Strong } from '@/components/kit';
import { LastSeenLine } from '@/components/tracking/LastSeenLine';
import { useNav } from '@/navigation/useNav';
import { TripBadge } from './TripBadge';
import { driverLabel, loadLabel, progressLabel } from './wording';

export function TripCard({ trip }: { trip: Trip }): ReactNode {
  const nav = useNav();
  return (
    <Card
      gap="$tight"
      paddingVertical="$apart"
      onPress={() => nav.go('TripDetail', { id: trip.id })}
    >
      <Row gap="$close">
        <Caption flex={1} fontFamily="$bold" numberOfLines={1}>
          {trip.vehicleNo}
        </Caption>
        {trip.needsAttention && <Badge label="Check" tone="fault" icon={TriangleAlert} />}
        <TripBadge trip={trip} />
      </Row>
      <Strong numberOfLines={1}>{describeJourney(trip)}</Strong>
      <Caption color="$ink" numberOfLines={1}>
        {[trip.number, driverLabel(trip)].filter(Boolean).join(' · ')}
      </Caption>
      {trip.consignmentCount > 0 && (
        <Spread>
          <Caption numberOfLines={1}>{loadLabel(trip)}</Caption>
          {trip.startedAt && <Caption>{progressLabel(trip)}</Caption>}
        </Spread>
      )}
      {trip.status === 'running' && <LastSeenLine tripId={trip.id} />}
    </Card>
  );
}
