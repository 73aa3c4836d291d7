import type { Leg, TripDetail } from '@lorrybook/domain/trips/record';
import type { ReactNode } from 'react';
import { loadTrip } from '@/actions/trips';
import { ChooseTripSheet } from './ChooseTripSheet';
import { CrewSheet } from './CrewSheet';
import { LoadSheet } from './LoadSheet';
import { type OfficeStep, OfficeStepSheet } from './OfficeStepSheet';
import { AttemptSheet, CallOffSheet, EndEarlySheet, HoldOffSheet } from './reason-sheets';
import { StopsSheet } from './StopsSheet';

export type TripSheet =
  | { name: 'crew' | 'stops' | 'load' | 'endEarly' | 'callOff' }
  | { name: 'attempt'; leg: Leg }
  | { name: 'officeStep'; step: OfficeStep }
  | { name: 'holdOff' | 'move'; legs: Leg[] };

export interface OnTrip {
  trip: TripDetail;
  onOpen: (sheet: TripSheet) => void;
}

interface TripSheetsProps {
  trip: TripDetail;
  open: TripSheet;
  onClose: () => void;
}

export function TripSheets({ open, ...sheet }: TripSheetsProps): ReactNode {
  const { trip, onClose } = sheet;
  switch (open.name) {
    case 'crew':
      return <CrewSheet {...sheet} />;
    case 'endEarly':
      return <EndEarlySheet {...sheet} />;
    case 'officeStep':
      return <OfficeStepSheet {...sheet} step={open.step} />;
    case 'callOff':
      return <CallOffSheet {...sheet} />;
    case 'attempt':
      return <AttemptSheet {...sheet} leg={open.leg} />;
    case 'stops':
      return <StopsSheet {...sheet} />;
    case 'holdOff':
      return <HoldOffSheet {...sheet} legs={open.legs} />;
    case 'move':
      return <ChooseTripSheet goods={open.legs} fromTripId={trip.id} onClose={onClose} />;
    case 'load':
      return (
        <LoadSheet
          load={trip.consignments}
          fromCity={trip.originCity}
          capacityKg={trip.capacityKg}
          onAdd={async (chosen) => {
            const body = { consignmentIds: chosen.map(({ id }) => id) };
            await loadTrip(trip.id, body);
          }}
          onClose={onClose}
        />
      );
  }
}
