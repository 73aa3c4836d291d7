import { MapPin } from '@icons/MapPin';
import { Phone } from '@icons/Phone';
import { daysBetween, indianDay } from '@lorrybook/domain/time';
import type { BoardTrip } from '@lorrybook/domain/tracking/journey';
import {
  formatSpan,
  lastSeenLabel,
  newerOf,
  placeName,
} from '@lorrybook/domain/tracking/position';
import { nameTowns } from '@lorrybook/domain/trips/stops';
import { countOf } from '@lorrybook/domain/words';
import type { ReactNode } from 'react';
import { Badge, Body, Caption, Card, Column, Pill, Row, Strong } from '@/components/kit';
import { useShownPosition } from '@/features/tracking/useShownPosition';
import { formatRecent, stopLabel } from '@/features/tracking/wording';
import { useNow } from '@/hooks/useNow';
import { callPhone } from '@/platform/links';
import { ProgressLine } from './ProgressLine';

interface BoardCardProps {
  trip: BoardTrip;
  onPress: () => void;
}

export function BoardCard({ trip, onPress }: BoardCardProps): ReactNode {
  const now = useNow();
  const { driverName, driverPhone, destCities, expectedDate, progress } = trip;
  const position = newerOf(useShownPosition(trip.id), trip.position);
  const silence = position
    ? lastSeenLabel(position.at, now)
    : trip.concern === 'silent' &&
      `No word in ${formatSpan(now - Date.parse(trip.startedAt))}`;
  const stop = position && !silence && stopLabel(position);
  const daysLate = expectedDate ? daysBetween(expectedDate, indianDay(now)) : 0;
  const bound = destCities.length > 0 ? `To ${nameTowns(destCities)}` : 'Nothing aboard';
  return (
    <Column>
      <Card onPress={onPress} gap="$easy">
        <Column paddingRight={driverPhone ? '$far' : 0}>
          <Strong numberOfLines={1}>{trip.vehicleNo}</Strong>
          <Caption numberOfLines={1}>{`${bound} · ${driverName}`}</Caption>
        </Column>
        <Row gap="$close">
          <MapPin
            size="$iconSmall"
            color={position && !silence ? '$moving' : '$inkSoft'}
          />
          <Body flex={1} numberOfLines={1} color={position ? '$ink' : '$inkSoft'}>
            {position ? placeName(position.city) : 'No location yet'}
          </Body>
          {position && <Caption flexShrink={0}>{formatRecent(position.at, now)}</Caption>}
        </Row>
        {silence || stop || daysLate > 0 ? (
          <Row gap="$close" flexWrap="wrap">
            {silence ? (
              <Badge
                label={silence}
                tone={trip.concern === 'silent' ? 'fault' : 'inkSoft'}
              />
            ) : null}
            {stop ? <Badge label={stop} tone="waiting" /> : null}
            {daysLate > 0 && (
              <Badge label={`${countOf(daysLate, 'day')} late`} tone="waiting" />
            )}
          </Row>
        ) : null}
        {progress && <ProgressLine progress={progress} />}
      </Card>
      {/* Over the card and not in it, since one button cannot hold another. */}
      {driverPhone ? (
        <Column position="absolute" top="$apart" right="$apart">
          <Pill
            icon={Phone}
            label={`Call ${driverName}`}
            onPress={() => callPhone(driverPhone)}
          />
        </Column>
      ) : null}
    </Column>
  );
}
