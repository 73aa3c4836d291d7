import { FLAG_LABELS, type Flag } from '@lorrybook/domain/bookings/status';
import { type Phrase, t, tCount } from '@lorrybook/domain/language/translate';
import {
  isHired,
  type Leg,
  type Trip,
  type TripDetail,
} from '@lorrybook/domain/trips/record';
import { stillAboard } from '@lorrybook/domain/trips/stops';
import { type ReactNode, useState } from 'react';
import { v4 as uuid } from 'uuid';
import {
  callOffTrip,
  flagBooking,
  type Goods,
  saveAttempt,
  saveHoldOff,
  type TripName,
} from '@/actions/trips';
import { ReasonSheet } from '@/components/kit';
import { useDriving } from '@/features/trips/useDriving';
import { useIsOffice } from '@/features/trips/useTrip';

type Closing<Props> = Props & { onClose: () => void };

export function AttemptSheet({
  trip,
  leg,
  onClose,
}: Closing<{ trip: Trip; leg: Leg }>): ReactNode {
  return (
    <ReasonSheet
      title={t('Could not deliver')}
      message={t(
        '{number} stays aboard, and the office is told. You can try again later.',
        { number: leg.number }
      )}
      action={t('Save attempt')}
      suggestions={
        [
          'Premises closed',
          'Receiver not there',
          'Refused',
          'Could not pay',
          'Address not found',
        ] satisfies Phrase[]
      }
      dated={useIsOffice(trip)}
      onSave={(reason, at) => saveAttempt(trip, leg, reason, at)}
      onClose={onClose}
    />
  );
}

export function HoldOffSheet({
  trip,
  legs,
  onClose,
}: Closing<{ trip: TripName; legs: readonly Goods[] }>): ReactNode {
  const goods =
    legs.length === 1
      ? (legs[0]?.number ?? '')
      : tCount(legs.length, '{n} consignment', '{n} consignments');
  return (
    <ReasonSheet
      title="Hold off this trip"
      action="Hold"
      suggestions={['No room', 'Goods not ready', 'Papers missing']}
      message={t('{goods} will come off {vehicleNo} and wait for another trip.', {
        goods,
        vehicleNo: trip.vehicleNo,
      })}
      onSave={(reason) => saveHoldOff(trip, legs, reason)}
      onClose={onClose}
    />
  );
}

export function EndEarlySheet({
  trip,
  onClose,
}: Closing<{ trip: TripDetail }>): ReactNode {
  const { end } = useDriving(trip);
  const [count] = useState(stillAboard(trip).length);
  return (
    <ReasonSheet
      danger
      title={t('End with goods aboard')}
      message={t('Not delivered: {goods}. The office will have to find another trip.', {
        goods: tCount(count, '{n} consignment', '{n} consignments'),
      })}
      action={t('End Trip')}
      suggestions={
        [
          ...(isHired(trip) ? (['Paper to follow'] as const) : []),
          'Breakdown',
          'Left at the branch',
          'Could not be delivered',
        ] satisfies Phrase[]
      }
      dated={useIsOffice(trip)}
      onSave={end}
      onClose={onClose}
    />
  );
}

export function CallOffSheet({ trip, onClose }: Closing<{ trip: Trip }>): ReactNode {
  const [id] = useState(() => uuid());
  return (
    <ReasonSheet
      danger
      title="Call off this trip"
      message="Its consignments stay assigned and wait for another trip."
      action="Call off"
      suggestions={['Vehicle not available', 'Not enough load', 'Entered by mistake']}
      onSave={(reason) => callOffTrip(trip.id, { id, reason })}
      onClose={onClose}
    />
  );
}

const FLAG_REASONS: Record<Flag, string[]> = {
  withdrawn: ['Consignor took the goods back', 'Order cancelled'],
  returned: ['Consignee refused', 'Address not found'],
};

export function FlagSheet({
  consignmentId,
  flag,
  onClose,
}: Closing<{ consignmentId: string; flag: Flag | null }>): ReactNode {
  const [id] = useState(() => uuid());
  const wording = flag
    ? {
        title: `Mark as ${flag}`,
        message: `It leaves the work lists, and tracking shows “${FLAG_LABELS[flag]}”. If it is on the road, its driver is told and it stays aboard until it is unloaded.`,
        action: `Mark as ${flag}`,
        suggestions: FLAG_REASONS[flag],
        danger: true,
      }
    : {
        title: 'Put back in service',
        action: 'Put back',
        suggestions: ['Marked by mistake'],
      };
  return (
    <ReasonSheet
      {...wording}
      onSave={(reason) => flagBooking(consignmentId, { id, flag, reason })}
      onClose={onClose}
    />
  );
}
