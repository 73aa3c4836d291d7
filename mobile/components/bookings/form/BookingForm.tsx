import { TriangleAlert } from '@icons/TriangleAlert';
import { Refusal } from '@lorrybook/domain/api/problem';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useMe } from '@/api/session';
import {
  Banner,
  Columns,
  EnterOrder,
  Pane,
  Screen,
  SubmitContext,
  showFieldErrors,
  useHasKeyboard,
  useSchemaForm,
} from '@/components/kit';
import {
  type BookingValues,
  bookingFormSchema,
  type FormPart,
} from '@/features/bookings/form-values';
import type { Succeeding } from '@/features/bookings/successor';
import { useBookingSave } from '@/features/bookings/useBookingSave';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import type { StoredJob } from '@/outbox/job';
import { ChargeFields } from './ChargeFields';
import { CustomFields } from './CustomFields';
import { LoadFields, TypeChoice } from './LoadFields';
import { MoreFields } from './MoreFields';
import { PaymentFields } from './PaymentFields';
import { RouteFields } from './RouteFields';
import { SaveBar } from './SaveBar';

interface BookingFormProps {
  start: BookingValues;
  /** The stored booking, for an edit. */
  stored?: ConsignmentDetail;
  /** The outbox job, for a booking that is waiting or was refused. */
  job?: StoredJob;
  /** For a return or a correction. */
  succeeding?: Succeeding;
}

const TITLES = { return: 'Return Booking', correction: 'Book Again' };

function LeaveGuard({ form }: FormPart): null {
  useLeaveGuard(useFormState({ control: form.control }).isDirty);
  return null;
}

/** Goes after the fields, since an error can be put only on a field that is drawn. */
function RefusedFields({ form, refusal }: FormPart & Pick<StoredJob, 'refusal'>): null {
  useEffect(() => {
    if (refusal)
      showFieldErrors(form, new Refusal(422, refusal.code, refusal.detail, refusal));
  }, [form, refusal]);
  return null;
}

/** Each part watches only its own fields, so a keystroke never redraws the whole form. */
export function BookingForm({
  start,
  stored,
  job,
  succeeding,
}: BookingFormProps): ReactNode {
  const { company } = useMe();
  // The id is made once, as the form opens, so a second Save is the same booking.
  const [opening] = useState(start);
  const form = useSchemaForm(
    useMemo(() => bookingFormSchema(company), [company]),
    opening
  );
  const { submit, busy, edited, conflict } = useBookingSave(
    form,
    stored,
    job !== undefined,
    succeeding
  );

  const hasKeyboard = useHasKeyboard();
  const refusal = job?.refusal;
  // A correction's money is in already, so it is suggested nothing, like an edit.
  const isNew = !edited && !job && succeeding?.kind !== 'correction';
  const held =
    conflict ??
    (refusal && { title: 'This booking was refused', message: refusal.detail });
  return (
    <Screen
      title={
        succeeding ? TITLES[succeeding.kind] : isNew ? 'New Booking' : 'Edit Booking'
      }
      subtitle={
        edited?.number ??
        (succeeding && `${succeeding.first.number} · ${succeeding.reason}`)
      }
      footer={
        <>
          {held && <Banner tone="fault" icon={TriangleAlert} {...held} />}
          <SaveBar
            form={form}
            busy={busy}
            onSave={() => submit(false)}
            onPrint={isNew ? () => submit(true) : undefined}
          />
        </>
      }
    >
      <LeaveGuard form={form} />
      {/* On a phone the last field's Next only puts the keypad away. */}
      <SubmitContext value={hasKeyboard ? submit : undefined}>
        <EnterOrder>
          <Columns>
            <Pane>
              <TypeChoice form={form} />
              <RouteFields form={form} isNew={isNew} numbered={edited !== undefined} />
              <LoadFields form={form} isNew={isNew} />
            </Pane>
            <Pane>
              <ChargeFields form={form} isNew={isNew} />
              <PaymentFields form={form} isNew={isNew} edited={edited} />
              <CustomFields form={form} />
              <MoreFields form={form} />
            </Pane>
          </Columns>
        </EnterOrder>
      </SubmitContext>
      <RefusedFields form={form} refusal={refusal} />
    </Screen>
  );
}
