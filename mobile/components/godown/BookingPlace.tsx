import { TriangleAlert } from '@icons/TriangleAlert';
import { Warehouse } from '@icons/Warehouse';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { godownCalls, type Shortage } from '@lorrybook/domain/godown/calls';
import { describeLoss } from '@lorrybook/domain/pods/condition';
import { canTravel } from '@lorrybook/domain/trips/load';
import { type ReactNode, useState } from 'react';
import { useCall } from '@/api/queries';
import { useMe } from '@/api/session';
import { Banner } from '@/components/kit';
import { useGodowns } from '@/features/godown/useGodowns';
import { SettleSheet } from './SettleSheet';

function Shortages({ booking }: { booking: ConsignmentDetail }): ReactNode {
  const { data } = useCall(godownCalls.shortages, {
    query: { consignmentId: booking.id },
  });
  const [open, setOpen] = useState<Shortage>();
  return (
    <>
      {data?.items.map((shortage) => (
        <Banner
          key={shortage.id}
          tone="fault"
          icon={TriangleAlert}
          title={describeLoss(shortage)}
          message={`Off ${shortage.vehicleNo} at ${shortage.placeName}`}
          action={{ label: 'Settle', onPress: () => setOpen(shortage) }}
        />
      ))}
      {open && <SettleSheet shortage={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}

const NEXT_STEP: Partial<Record<ConsignmentDetail['status'], string>> = {
  assigned: 'It is on no trip. Assign it to another, or withdraw it.',
  in_transit: 'It waits for its next truck.',
};

/** Says where goods lie that have come off a trip, and what is missing from them. */
export function BookingPlace({ booking }: { booking: ConsignmentDetail }): ReactNode {
  const { place, atBranchId, status, tripId } = booking;
  const home = useMe().branch;
  const branch = [...useGodowns(), home].find(({ id }) => id === atBranchId);
  const name = place?.kind === 'town' ? place.city : branch?.name;
  const codes = booking.events.map(({ coded }) => coded?.code);
  const isLost = codes.lastIndexOf('not_on_truck') > codes.lastIndexOf('found');
  const waits = canTravel(booking) && !tripId && status !== 'booked' && !isLost;
  return (
    <>
      {waits && name && (
        <Banner
          tone="inkSoft"
          icon={Warehouse}
          title={`Lies at ${name}`}
          message={NEXT_STEP[status]}
        />
      )}
      {codes.includes('tallied') && <Shortages booking={booking} />}
    </>
  );
}
