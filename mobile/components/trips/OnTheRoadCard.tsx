import { ChevronRight } from '@icons/ChevronRight';
import { t } from '@lorrybook/domain/language/translate';
import type { Trip } from '@lorrybook/domain/trips/record';
import { describeJourney, nextStep } from '@lorrybook/domain/trips/stops';
import type { ReactNode } from 'react';
import {
  Body,
  Caption,
  Card,
  Column,
  ProgressBar,
  Row,
  Spread,
  Strong,
} from '@/components/kit';
import { useTrip } from '@/features/trips/useTrip';
import { useNav } from '@/navigation/useNav';
import { TripBadge } from './TripBadge';
import { loadLabel, progressLabel, STEP_LABELS, stepDetail } from './wording';

/** The trip that the member is driving, or drives next, with what to do on it. */
export function OnTheRoadCard({ listed }: { listed: Trip }): ReactNode {
  const nav = useNav();
  const { trip: detail } = useTrip(listed.id);
  const trip = detail ?? listed;
  const step = detail && nextStep(detail);
  return (
    <Card
      gap="$apart"
      padding="$margin"
      onPress={() => nav.go('TripDetail', { id: trip.id })}
    >
      <Column gap="$hair">
        <Spread>
          <Strong fontSize="$plate" lineHeight="$plate" numberOfLines={1}>
            {trip.vehicleNo}
          </Strong>
          <TripBadge trip={trip} />
        </Spread>
        <Body>{describeJourney(trip)}</Body>
      </Column>
      {trip.status === 'running' ? (
        <Column gap="$close">
          <ProgressBar
            label={t('Delivered')}
            tone="good"
            share={
              (trip.deliveredCount + (trip.unloadedCount ?? 0)) / trip.consignmentCount
            }
          />
          <Caption>{progressLabel(trip)}</Caption>
        </Column>
      ) : (
        <Caption>{loadLabel(trip)}</Caption>
      )}
      <Row
        gap="$near"
        minHeight="$bigButton"
        paddingHorizontal="$margin"
        paddingVertical="$near"
        borderRadius="$block"
        backgroundColor="$marigold"
      >
        <Column flex={1}>
          <Strong color="$onMarigold" fontSize="$action" lineHeight="$figure">
            {t('Open trip')}
          </Strong>
          {step && (
            <Caption color="$onMarigold" numberOfLines={1}>
              {stepDetail(step) ?? t('Next: {step}', { step: t(STEP_LABELS[step.kind]) })}
            </Caption>
          )}
        </Column>
        <ChevronRight size="$iconLarge" color="$onMarigold" />
      </Row>
    </Card>
  );
}
