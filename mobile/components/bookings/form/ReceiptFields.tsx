import { DoorOpen } from '@icons/DoorOpen';
import { Package } from '@icons/Package';
import { Percent } from '@icons/Percent';
import { ReceiptText } from '@icons/ReceiptText';
import { ShieldCheck } from '@icons/ShieldCheck';
import { Stamp } from '@icons/Stamp';
import { StickyNote } from '@icons/StickyNote';
import { DELIVERY_MODE_LABELS, RISK_LABELS } from '@lorrybook/domain/bookings/carriage';
import { BOOKING_DETAILS } from '@lorrybook/domain/bookings/details';
import { TREATMENT_LABELS } from '@lorrybook/domain/invoices/tax-wording';
import type { ReactNode } from 'react';
import { ChoiceField, Group, optionsOf, TextField } from '@/components/kit';
import type { FormPart } from '@/features/bookings/form-values';

const ICONS = {
  partyInvoiceNo: ReceiptText,
  privateMark: Stamp,
  packing: Package,
  remark: StickyNote,
};

const NOT_STATED = { value: null, label: 'Not stated' };
const TREATMENTS = [
  { value: null, label: 'As usual for the payer' },
  {
    value: 'exempt',
    label: 'Exempt goods',
    detail: 'Farm produce, food grain, milk, salt',
  },
  {
    value: 'reverse',
    label: TREATMENT_LABELS.reverse,
    detail: 'The payer pays it to the government',
  },
  { value: 'forward', label: TREATMENT_LABELS.forward, detail: 'You charge it' },
];

/** What the trade expects on a bilty. All of it is optional. */
export function ReceiptFields({ form: { control } }: FormPart): ReactNode {
  return (
    <Group title="On the lorry receipt">
      <ChoiceField
        control={control}
        name="deliveryMode"
        label="Godown or door"
        icon={DoorOpen}
        options={[NOT_STATED, ...optionsOf(DELIVERY_MODE_LABELS)]}
      />
      <ChoiceField
        control={control}
        name="risk"
        label="Risk"
        icon={ShieldCheck}
        options={[NOT_STATED, ...optionsOf(RISK_LABELS)]}
      />
      <ChoiceField
        control={control}
        name="taxTreatment"
        label="GST"
        icon={Percent}
        options={TREATMENTS}
      />
      {BOOKING_DETAILS.map(({ name, label, placeholder, multiline }) => (
        <TextField
          key={name}
          control={control}
          icon={ICONS[name]}
          {...{ name, label, placeholder, multiline }}
        />
      ))}
    </Group>
  );
}
