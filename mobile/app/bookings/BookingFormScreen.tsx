import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { type ReactNode, useState } from 'react';
import { serverToday } from '@/api/clock';
import { useCall } from '@/api/queries';
import { useMe } from '@/api/session';
import { BookingForm } from '@/components/bookings/form/BookingForm';
import { Screen, Unavailable } from '@/components/kit';
import { blankValues, copyOf, valuesOf } from '@/features/bookings/form-values';
import { habitsOf } from '@/features/bookings/habits';
import { useQueuedBookings } from '@/features/bookings/queued-bookings';
import { type Succeeding, successorValues } from '@/features/bookings/successor';
import type { BookingParams } from './routes';

/** A return is booked by the branch that has the goods, or that was to deliver them. */
function SuccessorForm(succeeding: Succeeding): ReactNode {
  const { company, branch: own } = useMe();
  const { atBranchId, destBranchId } = succeeding.first;
  const query = useCall(branchCalls.read, {
    params: { id: atBranchId ?? destBranchId ?? own.id },
  });
  if (!query.data) {
    return (
      <Screen title="New Booking">
        <Unavailable query={query} />
      </Screen>
    );
  }
  const start = successorValues(company, succeeding, query.data, serverToday());
  return <BookingForm start={start} succeeding={succeeding} />;
}

export function BookingFormScreen({
  editId,
  copyId,
  queuedId,
  kind,
  reason = '',
}: NonNullable<BookingParams['BookingForm']>): ReactNode {
  const { company, branch, member } = useMe();
  const id = editId ?? copyId ?? queuedId;
  const queue = useQueuedBookings();
  // Taken once, so that the form stays as it is if the job is sent meanwhile.
  const [queued] = useState(() => queue.find((booking) => booking.id === id));
  const query = useCall(
    bookingCalls.read,
    { params: { id: id ?? '' } },
    { enabled: Boolean(id) && !queued }
  );
  const source = queued ?? query.data;

  if (!id) {
    const { freightTerms } = habitsOf(member.id);
    return (
      <BookingForm
        start={{ ...blankValues(company, branch, serverToday()), freightTerms }}
      />
    );
  }
  if (!source) {
    return (
      <Screen title={copyId ? 'New Booking' : 'Edit Booking'}>
        <Unavailable query={query} />
      </Screen>
    );
  }
  if (copyId && kind) return <SuccessorForm first={source} kind={kind} reason={reason} />;
  if (copyId) return <BookingForm start={copyOf(company, source, serverToday())} />;
  const start = valuesOf(company, source);
  if (!queued) return <BookingForm start={start} stored={source} />;
  const advance = queued.job.input.body.advance ?? start.advance;
  return <BookingForm start={{ ...start, advance }} job={queued.job} />;
}
