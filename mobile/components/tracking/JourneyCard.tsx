import { MapPin } from '@icons/MapPin';
import { MapPinOff } from '@icons/MapPinOff';
import type { Journey } from '@lorrybook/domain/tracking/journey';
import {
  formatPoint,
  lastSeenLabel,
  placeName,
} from '@lorrybook/domain/tracking/position';
import type { ReactNode } from 'react';
import { Badge, Caption, Card, Column, Divider, Row, Strong } from '@/components/kit';
import { formatRecent, stopLabel } from '@/features/tracking/wording';
import { useNow } from '@/hooks/useNow';
import { ProgressLine } from './ProgressLine';
import { TownsPassed } from './TownsPassed';

interface JourneyCardProps {
  journey: Journey;
  /** It can still move, so silence and stops are worth a warning. */
  isUnderWay: boolean;
  /** Says why there is no location yet. */
  waiting: string;
}

export function JourneyCard({
  journey,
  isUnderWay,
  waiting,
}: JourneyCardProps): ReactNode {
  const now = useNow();
  const { location, progress, towns } = journey;
  if (!location) {
    return (
      <Card>
        <Row gap="$apart">
          <MapPinOff size="$iconLarge" color="$inkSoft" />
          <Column flex={1}>
            <Strong>No location yet</Strong>
            <Caption>{waiting}</Caption>
          </Column>
        </Row>
      </Card>
    );
  }
  const { lat, lng, city, at } = location;
  const silence = isUnderWay && lastSeenLabel(at, now);
  const warning = silence || (isUnderWay && stopLabel(location));
  const source = lat === null || lng === null ? 'No GPS' : formatPoint({ lat, lng });
  return (
    <Card gap="$apart">
      <Row gap="$apart">
        <MapPin
          size="$iconLarge"
          color={isUnderWay && !silence ? '$moving' : '$inkSoft'}
        />
        <Column flex={1}>
          <Strong fontSize="$heading" lineHeight="$heading">
            {placeName(city)}
          </Strong>
          <Caption userSelect="text">{`${formatRecent(at, now)} · ${source}`}</Caption>
        </Column>
      </Row>
      {warning ? (
        <Row>
          <Badge tone="waiting" label={warning} />
        </Row>
      ) : null}
      {progress && <ProgressLine progress={progress} />}
      {towns.length > 1 && (
        <>
          <Divider />
          <TownsPassed towns={towns} now={now} />
        </>
      )}
    </Card>
  );
}
