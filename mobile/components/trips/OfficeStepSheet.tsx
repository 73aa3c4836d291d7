import { t, tCount } from '@lorrybook/domain/language/translate';
import { driverOf, type TripDetail } from '@lorrybook/domain/trips/record';
import {
  cargoOf,
  describeCargo,
  type NextStep,
  stillAboard,
} from '@lorrybook/domain/trips/stops';
import type { ReactNode } from 'react';
import { saveArrival, saveEnd, saveStart } from '@/actions/trips';
import { WhenSheet } from './WhenSheet';

export type OfficeStep = Exclude<NextStep, { kind: 'deliver' | 'unload' }>;

interface OfficeStepSheetProps {
  trip: TripDetail;
  step: OfficeStep;
  onClose: () => void;
}

export function OfficeStepSheet({
  trip,
  step,
  onClose,
}: OfficeStepSheetProps): ReactNode {
  switch (step.kind) {
    case 'start':
      return (
        <WhenSheet
          title={`Has ${trip.vehicleNo} left?`}
          message={`${describeCargo(cargoOf(stillAboard(trip)))}, with ${driverOf(trip).name}. A start cannot be undone.`}
          actions={[{ label: 'Yes, it has left', run: (at) => saveStart(trip, at) }]}
          onClose={onClose}
        />
      );
    case 'arrive':
      return (
        <WhenSheet
          title={t('Arrived at')}
          actions={step.stops.map((stop) => ({
            label: `${stop.city} · ${tCount(stop.consignments.length, '{n} consignment', '{n} consignments')}`,
            run: (at) => saveArrival(trip, stop, at),
          }))}
          onClose={onClose}
        />
      );
    case 'end':
      return (
        <WhenSheet
          title={t('End the trip of {vehicleNo}?', { vehicleNo: trip.vehicleNo })}
          message={t('Nothing is left aboard.')}
          actions={[{ label: t('End Trip'), run: (at) => saveEnd(trip, undefined, at) }]}
          onClose={onClose}
        />
      );
  }
}
