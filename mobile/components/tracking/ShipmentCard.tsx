import { FLAG_LABELS, STATUS_LABELS } from '@lorrybook/domain/bookings/status';
import { formatInstant } from '@lorrybook/domain/time';
import { lastSeenLabel, placeName } from '@lorrybook/domain/tracking/position';
import {
  describeShipment,
  isUnderWay,
  type Shipment,
} from '@lorrybook/domain/tracking/public';
import type { ReactNode } from 'react';
import { Timeline } from '@/components/bookings/detail/Timeline';
import { STATUS_TONES } from '@/components/bookings/StatusBadge';
import { Body, Caption, Card, Column, Divider, Strong, Title } from '@/components/kit';
import { useNow } from '@/hooks/useNow';

export function ShipmentCard({ shipment }: { shipment: Shipment }): ReactNode {
  const now = useNow();
  const { status, flag, lastCity, lastSeenAt } = shipment;
  const silence = lastSeenAt && isUnderWay(shipment) && lastSeenLabel(lastSeenAt, now);
  return (
    <>
      <Card gap="$apart">
        <Column>
          <Strong>{shipment.number}</Strong>
          <Caption>{shipment.transporter}</Caption>
        </Column>
        <Column>
          <Title aria-level={2} color={`$${flag ? 'fault' : STATUS_TONES[status]}`}>
            {flag ? FLAG_LABELS[flag] : STATUS_LABELS[status]}
          </Title>
          <Body>{describeShipment(shipment)}</Body>
        </Column>
        {lastSeenAt ? (
          <>
            <Divider />
            <Column>
              <Caption>Last location</Caption>
              <Strong fontSize="$figure" lineHeight="$subtitle">
                {placeName(lastCity)}
              </Strong>
              <Caption>{formatInstant(lastSeenAt)}</Caption>
              {silence ? <Caption color="$waiting">{silence}</Caption> : null}
            </Column>
          </>
        ) : null}
      </Card>
      <Timeline
        events={shipment.timeline.map((step) => ({
          ...step,
          id: step.status,
          kind: 'move',
        }))}
      />
    </>
  );
}
