import { ArrowLeftRight } from '@icons/ArrowLeftRight';
import { CirclePause } from '@icons/CirclePause';
import { CloudUpload } from '@icons/CloudUpload';
import { PackageCheck } from '@icons/PackageCheck';
import { Truck } from '@icons/Truck';
import { Undo2 } from '@icons/Undo2';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import type { Flag } from '@lorrybook/domain/bookings/status';
import { linkOf } from '@lorrybook/domain/bookings/succession';
import { takesPod } from '@lorrybook/domain/pods/rules';
import { canFlag, canTravel, TWO_TRUCKS_ADVICE } from '@lorrybook/domain/trips/load';
import { type ReactNode, useState } from 'react';
import { Banner, Button, confirm, Group, LinkRow } from '@/components/kit';
import { isProofFor } from '@/features/trips/trip-jobs';
import { useNav } from '@/navigation/useNav';
import { useJobs } from '@/outbox/jobs';
import { BookingProofs } from './BookingProofs';
import { ChooseTripSheet } from './ChooseTripSheet';
import { openMenu } from './menu';
import { FlagSheet, HoldOffSheet } from './reason-sheets';

type OpenSheet = 'trip' | 'holdOff' | { flag: Flag | null };

/** Booking Detail's part for trips and delivery. It offers only what the status allows. */
export function BookingTripActions({
  booking,
}: {
  booking: ConsignmentDetail;
}): ReactNode {
  const nav = useNav();
  const [open, setOpen] = useState<OpenSheet>();
  const onClose = (): void => setOpen(undefined);
  const { id, tripId, status, flag } = booking;
  const queued = useJobs().find((job) => isProofFor(job, id));
  const isDelivered = status === 'delivered';
  const travels = canTravel(booking) && !queued;
  const delivers = takesPod(status) && !isDelivered && !flag && !queued;
  const flags = canFlag(booking) && !queued && !linkOf(booking, 'succeeded_by');

  const isAboard = booking.place?.kind === 'trip';

  const offerSecond = async (): Promise<void> => {
    const question = {
      title: 'A second truck',
      message: TWO_TRUCKS_ADVICE,
      action: 'Book the second truck',
    };
    if (await confirm(question)) nav.go('BookingForm', { copyId: id });
  };
  const assign = (): void =>
    booking.type === 'ftl'
      ? nav.go('TripForm', { consignmentIds: [id] })
      : setOpen('trip');
  const chooseFlag = (): unknown =>
    flag
      ? setOpen({ flag: null })
      : openMenu(booking.number, [
          {
            label: 'Withdrawn by the consignor',
            run: () => setOpen({ flag: 'withdrawn' }),
          },
          { label: 'Returned undelivered', run: () => setOpen({ flag: 'returned' }) },
        ]);
  return (
    <>
      {travels && !tripId && (
        <Button
          kind={status === 'arrived' && booking.atBranchId ? 'secondary' : 'primary'}
          icon={Truck}
          label="Assign to Trip"
          onPress={assign}
        />
      )}
      {delivers && (
        <Button
          kind={travels && !tripId ? 'secondary' : 'primary'}
          icon={PackageCheck}
          label="Deliver"
          onPress={() =>
            nav.go('Deliver', { consignmentId: id, ...(tripId && { tripId }) })
          }
        />
      )}
      {queued && (
        <Banner
          icon={CloudUpload}
          tone={queued.refusal ? 'fault' : 'inkSoft'}
          title={
            queued.refusal ? 'The proof was not accepted' : 'Proof saved on this device'
          }
          message={
            queued.refusal?.detail ?? 'It is being sent, or waits for a connection.'
          }
          action={queued.refusal && { label: 'Review', onPress: () => nav.go('Sync') }}
        />
      )}
      {isDelivered && !queued && <BookingProofs booking={booking} />}
      {(tripId || flags) && (
        <Group title={tripId ? 'Trip' : undefined}>
          {tripId && (
            <LinkRow
              icon={Truck}
              label={booking.vehicleNo ?? 'Trip'}
              onPress={() => nav.go('TripDetail', { id: tripId })}
            />
          )}
          {travels && tripId && (
            <LinkRow
              icon={ArrowLeftRight}
              label="Move to another trip"
              onPress={() => setOpen('trip')}
            />
          )}
          {(travels || flag) && tripId && (
            <LinkRow
              icon={CirclePause}
              label={isAboard ? 'Unload' : 'Hold off this trip'}
              onPress={() =>
                isAboard
                  ? nav.go('Unload', { tripId, consignmentId: id })
                  : setOpen('holdOff')
              }
            />
          )}
          {travels && tripId && booking.type === 'ftl' && (
            <LinkRow icon={Truck} label="Add a second truck" onPress={offerSecond} />
          )}
          {flags && (
            <LinkRow
              icon={Undo2}
              label={flag ? 'Put back in service' : 'Withdraw or return'}
              onPress={chooseFlag}
            />
          )}
        </Group>
      )}
      {open === 'trip' && (
        <ChooseTripSheet goods={[booking]} fromTripId={tripId} onClose={onClose} />
      )}
      {open === 'holdOff' && tripId && (
        <HoldOffSheet
          trip={{ id: tripId, vehicleNo: booking.vehicleNo ?? '' }}
          legs={[booking]}
          onClose={onClose}
        />
      )}
      {typeof open === 'object' && (
        <FlagSheet consignmentId={id} flag={open.flag} onClose={onClose} />
      )}
    </>
  );
}
