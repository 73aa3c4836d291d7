import {
  CHARGE_HEAD_LABELS,
  newAdjustmentSchema,
} from '@lorrybook/domain/invoices/billing-calls';
import type { ReactNode } from 'react';
import { v4 } from 'uuid';
import { adjustCharges } from '@/actions/invoices';
import {
  AmountField,
  ChoiceField,
  FormSheet,
  Group,
  optionsOf,
  Segmented,
  TextField,
  toastDone,
  useSchemaForm,
  useTypedIn,
} from '@/components/kit';
import { OfflineNote } from './OfflineNote';

const KIND_LABELS = { charge: 'Charge', deduction: 'Deduction' };

interface AdjustmentSheetProps {
  consignmentId: string;
  onClose: () => void;
}

export function AdjustmentSheet({
  consignmentId: id,
  onClose,
}: AdjustmentSheetProps): ReactNode {
  const form = useSchemaForm(newAdjustmentSchema, {
    id: v4(),
    kind: 'charge',
    head: 'other',
    amountPaise: 0,
    reason: '',
  });
  const { control } = form;
  const choseHead = useTypedIn(form, 'head');
  const kind = form.watch('kind');
  return (
    <FormSheet
      title="Charge or deduction"
      action={`Add ${kind}`}
      form={form}
      onClose={onClose}
      onSave={async (body) => {
        await adjustCharges(id, body);
        toastDone(`${KIND_LABELS[body.kind]} added`);
      }}
    >
      <OfflineNote />
      <Segmented
        label="Kind"
        options={optionsOf(KIND_LABELS)}
        value={kind}
        onChange={(chosen) => {
          form.setValue('kind', chosen);
          // Few bookings have other charges to take a deduction from.
          if (!choseHead.current)
            form.setValue('head', chosen === 'deduction' ? 'freight' : 'other');
        }}
      />
      <AmountField
        autoFocus
        control={control}
        name="amountPaise"
        label="Amount before GST"
        emptyAs={0}
      />
      <Group note="The reason is printed on the invoice.">
        <TextField
          stacked
          control={control}
          name="reason"
          label="Reason"
          placeholder={
            kind === 'charge'
              ? 'Detention, reweighing, toll…'
              : 'Shortage, damage, late delivery…'
          }
        />
        <ChoiceField
          control={control}
          name="head"
          label="Counts under"
          options={optionsOf(CHARGE_HEAD_LABELS)}
        />
      </Group>
    </FormSheet>
  );
}
