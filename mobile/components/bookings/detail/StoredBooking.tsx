import { Copy } from '@icons/Copy';
import { Pencil } from '@icons/Pencil';
import { Share2 } from '@icons/Share2';
import { EWAY_DONE_STATUSES, ewayReminder } from '@lorrybook/domain/bookings/eway-bill';
import { TYPE_LABELS } from '@lorrybook/domain/bookings/input';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { canEdit, canMove, FLAG_LABELS } from '@lorrybook/domain/bookings/status';
import { FREIGHT_TERMS_LABELS } from '@lorrybook/domain/bookings/terms';
import { type ReactNode, useState } from 'react';
import { serverToday } from '@/api/clock';
import { useMe } from '@/api/session';
import { CounterButton } from '@/components/counter/CounterButton';
import { BookingPlace } from '@/components/godown/BookingPlace';
import { BookingBilling } from '@/components/invoices/BookingBilling';
import { Banner, Button, Columns, Pane, Pill, Screen, useAction } from '@/components/kit';
import { BookingPartner } from '@/components/office/BookingPartner';
import { BookingTracking } from '@/components/tracking/BookingTracking';
import { BookingTripActions } from '@/components/trips/BookingTripActions';
import { shareTracking } from '@/features/bookings/share-tracking';
import { useNav } from '@/navigation/useNav';
import { EwayBanner } from '../EwayBanner';
import { StatusBadge } from '../StatusBadge';
import {
  BookingCharges,
  BookingDetails,
  BookingGoods,
  BookingParties,
} from './BookingFacts';
import { CancelSheet } from './CancelSheet';
import { EwayBillSheet } from './EwayBillSheet';
import { LabelCard } from './LabelCard';
import { NextBookingButton } from './NextBookingButton';
import { LabelsButton, LorryReceiptButton } from './PaperButtons';
import { Shortcut } from './Shortcut';
import { SuccessionRows } from './SuccessionRows';
import { Timeline } from './Timeline';

interface StoredBookingProps {
  booking: ConsignmentDetail;
  onRefresh: () => unknown;
}

export function StoredBooking({ booking, onRefresh }: StoredBookingProps): ReactNode {
  const me = useMe();
  const nav = useNav();
  const { id, status, flag } = booking;
  const [sheet, setSheet] = useState<'cancel' | 'ewayBill' | null>(null);
  const share = useAction(() => shareTracking(me, booking));
  const editBill = (): void => setSheet('ewayBill');
  const close = (): void => setSheet(null);
  // A new booking leads with its next step, and a moving one with whose goods it holds.
  const awaitsTruck = status === 'booked';
  const parties = <BookingParties booking={booking} />;
  const billingIsNext = status === 'delivered';
  const money = (
    <>
      <BookingCharges booking={booking} />
      <BookingBilling booking={booking} />
    </>
  );
  return (
    <Screen
      title={booking.number}
      subtitle={`${TYPE_LABELS[booking.type]} · ${FREIGHT_TERMS_LABELS[booking.freightTerms]}`}
      onRefresh={onRefresh}
      actions={
        canEdit(status) && (
          <Pill
            icon={Pencil}
            label="Edit"
            onPress={() => nav.go('BookingForm', { editId: id })}
          />
        )
      }
    >
      {flag && (
        <Banner
          tone="fault"
          title={FLAG_LABELS[flag]}
          message={booking.flagReason ?? undefined}
        />
      )}
      <BookingPlace booking={booking} />
      <EwayBanner
        reminder={ewayReminder(booking, serverToday())}
        action={{ label: booking.ewayBillNo ? 'Update' : 'Add', onPress: editBill }}
      />
      <Columns>
        <Pane>
          <LabelCard booking={booking} badge={<StatusBadge booking={booking} />}>
            {status !== 'cancelled' && <LabelsButton booking={booking} />}
            <LorryReceiptButton booking={booking} />
            <Shortcut
              icon={Share2}
              label="Share"
              spokenLabel="Share tracking link"
              onPress={share.run}
            />
          </LabelCard>
          {awaitsTruck && <NextBookingButton />}
          <BookingTracking booking={booking} />
          {!awaitsTruck && parties}
          <CounterButton booking={booking} />
          <BookingTripActions booking={booking} />
          <SuccessionRows booking={booking} />
          <BookingPartner booking={booking} />
          {billingIsNext && money}
          {awaitsTruck && parties}
        </Pane>
        <Pane>
          <Timeline events={booking.events} />
          <BookingGoods booking={booking} />
          {!billingIsNext && money}
          <BookingDetails
            booking={booking}
            onEwayBill={EWAY_DONE_STATUSES.includes(status) ? undefined : editBill}
          />
          <Button
            kind="secondary"
            icon={Copy}
            label="Book again"
            onPress={() => nav.go('BookingForm', { copyId: id })}
          />
          {canMove(status, 'cancelled') && (
            <Button
              kind="danger"
              label="Cancel booking"
              onPress={() => setSheet('cancel')}
            />
          )}
        </Pane>
      </Columns>
      {sheet === 'cancel' && <CancelSheet booking={booking} onClose={close} />}
      {sheet === 'ewayBill' && <EwayBillSheet booking={booking} onClose={close} />}
    </Screen>
  );
}
