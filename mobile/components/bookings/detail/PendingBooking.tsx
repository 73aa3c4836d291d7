import { CloudUpload } from '@icons/CloudUpload';
import { Copy } from '@icons/Copy';
import { Pencil } from '@icons/Pencil';
import { TriangleAlert } from '@icons/TriangleAlert';
import { TYPE_LABELS } from '@lorrybook/domain/bookings/input';
import { PENDING_NUMBER } from '@lorrybook/domain/bookings/number';
import { formatRupees } from '@lorrybook/domain/money';
import type { ReactNode } from 'react';
import {
  Banner,
  Button,
  Group,
  Pill,
  Screen,
  useAction,
  ValueRow,
} from '@/components/kit';
import type { QueuedBooking } from '@/features/bookings/queued-bookings';
import { askToDiscard } from '@/features/sync/discarding';
import { useNav } from '@/navigation/useNav';
import { QueuedBadge } from '../BookingList';
import {
  BookingCharges,
  BookingDetails,
  BookingGoods,
  BookingParties,
} from './BookingFacts';
import { LabelCard } from './LabelCard';
import { NextBookingButton } from './NextBookingButton';
import { LabelsButton } from './PaperButtons';

/** A booking that is still in the outbox. Its labels already work, since they hold its id. */
export function PendingBooking({ booking }: { booking: QueuedBooking }): ReactNode {
  const nav = useNav();
  const { id, job } = booking;
  const { advance } = job.input.body;
  const edit = (): void => nav.go('BookingForm', { queuedId: id });
  const discard = useAction(async () => {
    const agreed = await askToDiscard(id, {
      title: 'Discard this booking?',
      message:
        'It is removed from this device, and any labels printed for it will not work.',
      action: 'Discard booking',
    });
    if (agreed) nav.finish();
  });
  return (
    <Screen
      narrow
      title={PENDING_NUMBER}
      subtitle={TYPE_LABELS[booking.type]}
      actions={<Pill icon={Pencil} label="Edit" onPress={edit} />}
    >
      {job.refusal ? (
        <Banner
          tone="fault"
          icon={TriangleAlert}
          title="This booking was refused"
          message={job.refusal.detail}
          action={{ label: 'Fix', onPress: edit }}
        />
      ) : (
        <Banner
          tone="moving"
          icon={CloudUpload}
          title="Saved on this device"
          message="It gets its number and lorry receipt once it is sent. Labels printed now will work then."
        />
      )}
      <LabelCard booking={booking} badge={<QueuedBadge booking={booking} />}>
        <LabelsButton booking={booking} />
      </LabelCard>
      <NextBookingButton />
      <BookingParties booking={booking} />
      <BookingGoods booking={booking} />
      <BookingCharges booking={booking} />
      {advance && (
        <Group>
          <ValueRow
            label="Received at booking"
            value={formatRupees(advance.amountPaise)}
            tone="good"
          />
        </Group>
      )}
      <BookingDetails booking={booking} />
      <Button
        kind="secondary"
        icon={Copy}
        label="Book again"
        onPress={() => nav.go('BookingForm', { copyId: id })}
      />
      {job.state !== 'sent' && (
        <Button kind="danger" label="Discard booking" onPress={discard.run} />
      )}
    </Screen>
  );
}
