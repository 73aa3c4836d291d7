import { PackageOpen } from '@icons/PackageOpen';
import { Truck } from '@icons/Truck';
import { Refusal } from '@lorrybook/domain/api/problem';
import { t, tCount } from '@lorrybook/domain/language/translate';
import type { Leg, TripDetail } from '@lorrybook/domain/trips/record';
import { nextStep, stopsByUrgency } from '@lorrybook/domain/trips/stops';
import { type ReactNode, useState } from 'react';
import { EmptyState, PagedList, Screen, Unavailable, wholeList } from '@/components/kit';
import { LegCard } from '@/components/trips/LegCard';
import { NextStepButton } from '@/components/trips/NextStepButton';
import { TripMenu } from '@/components/trips/TripMenu';
import { TripOverview } from '@/components/trips/TripOverview';
import { type TripSheet, TripSheets } from '@/components/trips/TripSheets';
import { stepsOf } from '@/features/trips/trip-jobs';
import { useLinkEnding } from '@/features/trips/useLinkEnding';
import { useTrip } from '@/features/trips/useTrip';
import { useJobs } from '@/outbox/jobs';

/** Stop by stop, and then what came off undelivered. */
function rowsOf(trip: TripDetail): { heading: string; leg: Leg }[] {
  const stops = stopsByUrgency(trip.consignments, trip.stops).map(
    ({ city, consignments }) => ({
      heading: `${city} · ${tCount(consignments.length, '{n} consignment', '{n} consignments')}`,
      legs: consignments,
    })
  );
  return [...stops, { heading: t('Taken off'), legs: trip.takenOff }].flatMap(
    ({ heading, legs }) => legs.map((leg) => ({ heading, leg }))
  );
}

export function TripDetailScreen({ id }: { id: string }): ReactNode {
  const { query, trip } = useTrip(id);
  const unsent = useJobs();
  const [sheet, setSheet] = useState<TripSheet>();
  // Its driver's queued Start can still win a trip back, so the refusal is not yet final.
  const isGone =
    query.error instanceof Refusal &&
    query.error.status === 404 &&
    !(trip && stepsOf(trip, unsent).length > 0);
  useLinkEnding(id, isGone || query.data?.status === 'completed');
  if (!trip || isGone) {
    return (
      <Screen title={trip?.vehicleNo ?? t('Trip')}>
        {isGone ? (
          <EmptyState
            icon={Truck}
            title={t('This trip is not yours')}
            message={t(
              'The office may have given it to another driver. Whatever you recorded on it is kept.'
            )}
          />
        ) : (
          <Unavailable query={query} />
        )}
      </Screen>
    );
  }

  const onTrip = { trip, onOpen: setSheet };
  const step = nextStep(trip);
  return (
    <Screen
      title={trip.vehicleNo}
      subtitle={trip.number}
      body="list"
      actions={<TripMenu {...onTrip} />}
      footer={step && <NextStepButton {...onTrip} step={step} />}
    >
      <PagedList
        source={{ ...wholeList(rowsOf(trip)), refetch: query.refetch }}
        keyOf={({ leg }) => leg.id}
        headingOf={({ heading }) => heading}
        renderItem={({ leg }) => <LegCard {...onTrip} leg={leg} />}
        aside={<TripOverview {...onTrip} />}
        empty={{ icon: PackageOpen, title: t('Nothing loaded') }}
      />
      {sheet && (
        <TripSheets trip={trip} open={sheet} onClose={() => setSheet(undefined)} />
      )}
    </Screen>
  );
}
