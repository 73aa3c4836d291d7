import { CalendarDays } from '@icons/CalendarDays';
import { Hash } from '@icons/Hash';
import { dayField, reasonField } from '@lorrybook/domain/api/fields';
import { dayDoubt } from '@lorrybook/domain/doubts';
import { newRefundSchema } from '@lorrybook/domain/invoices/payment-calls';
import { formatRupees } from '@lorrybook/domain/money';
import type { ReactNode } from 'react';
import { v4 } from 'uuid';
import { recordRefund } from '@/actions/payments';
import { serverToday } from '@/api/clock';
import {
  AmountField,
  DateField,
  FormSheet,
  Group,
  SegmentedField,
  TextField,
  toastDone,
  useSchemaForm,
} from '@/components/kit';
import { paymentOf } from '@/features/invoices/payment-entry';
import { OfflineNote } from './OfflineNote';
import { PAYOUT_METHODS } from './payout-methods';

const entrySchema = newRefundSchema.extend({
  reason: reasonField,
  day: dayField.refine((day) => day <= serverToday(), 'Enter today or an earlier day'),
});

interface RefundSheetProps {
  partyId: string;
  /** Given where it returns this booking's advance. */
  consignmentId?: string;
  mostPaise: number;
  onClose: () => void;
}

export function RefundSheet({
  partyId,
  consignmentId,
  mostPaise,
  onClose,
}: RefundSheetProps): ReactNode {
  const today = serverToday();
  const form = useSchemaForm(entrySchema, {
    id: v4(),
    consignmentId,
    amountPaise: mostPaise,
    method: 'bank',
    reference: '',
    reason: '',
    day: today,
  });
  const { control } = form;
  return (
    <FormSheet
      title="Refund"
      action="Save refund"
      form={form}
      doubtsOf={({ day }) => [dayDoubt('Paid on', day, today)]}
      onClose={onClose}
      onSave={async (entry) => {
        await recordRefund(partyId, paymentOf(entry, today));
        toastDone('Refund recorded');
      }}
    >
      <OfflineNote />
      <AmountField
        control={control}
        name="amountPaise"
        label="Amount paid back"
        emptyAs={0}
        hint={`Up to ${formatRupees(mostPaise)}`}
      />
      <SegmentedField
        control={control}
        name="method"
        label="Method"
        options={PAYOUT_METHODS}
      />
      <Group note="What they paid stays on its own day.">
        <DateField
          control={control}
          name="day"
          label="Paid on"
          icon={CalendarDays}
          max={today}
        />
        <TextField
          control={control}
          name="reference"
          label="Reference"
          icon={Hash}
          placeholder="Optional"
        />
        <TextField
          stacked
          control={control}
          name="reason"
          label="Reason"
          placeholder="Paid twice, booking cancelled…"
        />
      </Group>
    </FormSheet>
  );
}
