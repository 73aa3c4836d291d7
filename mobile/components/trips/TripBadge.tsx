import { t } from '@lorrybook/domain/language/translate';
import {
  TRIP_STATUS_LABELS,
  type Trip,
  type TripStatus,
  wasCalledOff,
} from '@lorrybook/domain/trips/record';
import type { ReactNode } from 'react';
import { Badge, type Tone } from '@/components/kit';

const TONES: Record<TripStatus, Tone> = {
  planned: 'waiting',
  running: 'moving',
  completed: 'good',
};

export function TripBadge({ trip }: { trip: Trip }): ReactNode {
  if (trip.replacedAt) return <Badge label={t('Reassigned')} />;
  return wasCalledOff(trip) ? (
    <Badge label={t('Called off')} />
  ) : (
    <Badge label={t(TRIP_STATUS_LABELS[trip.status])} tone={TONES[trip.status]} />
  );
}
