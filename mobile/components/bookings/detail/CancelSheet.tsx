import type { Consignment } from '@lorrybook/domain/bookings/record';
import { type ReactNode, useState } from 'react';
import { v4 as newId } from 'uuid';
import { changeBookingStatus } from '@/actions/bookings';
import { ReasonSheet, toastDone } from '@/components/kit';

const USUAL_REASONS = ['Customer cancelled', 'Booked twice', 'Goods not ready'];

interface CancelSheetProps {
  booking: Consignment;
  onClose: () => void;
}

export function CancelSheet({ booking, onClose }: CancelSheetProps): ReactNode {
  const [id] = useState(() => newId());
  return (
    <ReasonSheet
      title={`Cancel ${booking.number}?`}
      message="It stays on record as cancelled, and its number is not used again."
      action="Cancel booking"
      danger
      suggestions={USUAL_REASONS}
      onClose={onClose}
      onSave={async (note) => {
        await changeBookingStatus(booking.id, { id, status: 'cancelled', note });
        toastDone('Booking cancelled');
      }}
    />
  );
}
