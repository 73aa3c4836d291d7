import { Refusal } from '@lorrybook/domain/api/problem';
import type { NewBooking } from '@lorrybook/domain/bookings/input';
import {
  type ConsignmentDetail,
  consignmentDetailSchema,
} from '@lorrybook/domain/bookings/record';
import { becomesPaid } from '@lorrybook/domain/bookings/terms';
import { useRef, useState } from 'react';
import { bookSuccessor, submitBooking, updateBooking } from '@/actions/bookings';
import { discardJob } from '@/actions/sync';
import { useMe } from '@/api/session';
import { toastDone, toastFailure, useSubmit } from '@/components/kit';
import { useNav } from '@/navigation/useNav';
import { printPaper } from '@/platform/print';
import { bookingDoubts } from './booking-doubts';
import { type BookingFormState, valuesOf } from './form-values';
import { habitsOf, keepHabits } from './habits';
import { lorryReceiptOf } from './printing';
import { mergeBookings } from './stale-edit';
import type { Succeeding } from './successor';

interface Conflict {
  title: string;
  message: string;
}

interface BookingSave {
  /** Unless told, it prints a new booking's lorry receipt if the last one was printed. */
  submit: (prints?: boolean) => Promise<void>;
  busy: boolean;
  /** The stored booking that Save will change, if there is one. */
  edited: ConsignmentDetail | undefined;
  /** Why the last save was held back. */
  conflict: Conflict | null;
}

/** Saves a new booking through the outbox, or an edit straight to the server. */
export function useBookingSave(
  form: BookingFormState,
  opened: ConsignmentDetail | undefined,
  isQueued: boolean,
  succeeding?: Succeeding
): BookingSave {
  const me = useMe();
  const { company, member } = me;
  const printing = useRef(false);
  const nav = useNav();
  const [edited, setEdited] = useState(opened);
  const [conflict, setConflict] = useState<Conflict | null>(null);

  async function create(body: NewBooking): Promise<void> {
    const stored = await (succeeding
      ? bookSuccessor(succeeding, body)
      : submitBooking(body, form.getValues('named')));
    if (isQueued) return nav.finish();
    const prints = printing.current;
    if (!succeeding) keepHabits(member.id, { freightTerms: body.freightTerms, prints });
    nav.replace('BookingDetail', { id: body.id });
    if (!prints) return;
    // The booking stands whether or not it prints, so Retry must not save it again.
    if (stored) lorryReceiptOf(stored, me).then(printPaper).catch(toastFailure);
    else toastDone('Saved. Its LR waits for a number');
  }

  async function update(
    { id, advance, ...body }: NewBooking,
    { version, freightTerms }: ConsignmentDetail
  ): Promise<void> {
    const received = becomesPaid(freightTerms, body.freightTerms) ? advance : null;
    await updateBooking(id, { ...body, version, received });
    toastDone('Changes saved');
    nav.finish();
  }

  /** The form goes on as an edit of what is stored now, and loses nothing that was typed. */
  async function catchUp(stored: ConsignmentDetail): Promise<void> {
    setEdited(stored);
    if (!edited) {
      await discardJob(stored.id);
      setConflict({
        title: `Already booked as ${stored.number}`,
        message: 'It reached the office before this change did. Save again to edit it.',
      });
      return;
    }
    const [base, theirs] = [valuesOf(company, edited), valuesOf(company, stored)];
    const { values, changes } = mergeBookings(
      { base, mine: form.getValues(), theirs },
      company.customFields
    );
    form.reset(values, { keepDefaultValues: true });
    setConflict({
      title: 'Someone else changed this booking',
      message: [...changes, 'Check the form, then save again.'].join('\n'),
    });
  }

  const { submit, busy } = useSubmit(
    form,
    async (body) => {
      try {
        await (edited ? update(body, edited) : create(body));
      } catch (error) {
        if (!(error instanceof Refusal && error.extras.stored)) throw error;
        await catchUp(consignmentDetailSchema.parse(error.extras.stored));
      }
    },
    () => bookingDoubts(company, form.getValues(), edited)
  );
  const save = (prints = habitsOf(member.id).prints): Promise<void> => {
    printing.current = prints;
    return submit();
  };
  return { submit: save, busy, edited, conflict };
}
