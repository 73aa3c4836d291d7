import { companySettingsSchema } from '@lorrybook/domain/company/settings';
import type { ReactNode } from 'react';
import { saveSettings } from '@/actions/company';
import { useMe } from '@/api/session';
import {
  FormSheet,
  Group,
  NumberField,
  RupeesField,
  useSchemaForm,
} from '@/components/kit';

const schema = companySettingsSchema.pick({
  hamaliPerPackagePaise: true,
  biltyChargePaise: true,
  doorDeliveryPaise: true,
  riskChargePct: true,
});

export function UsualChargesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useSchemaForm(schema, useMe().company);
  const bound = { control: form.control, emptyAs: 0 } as const;
  return (
    <FormSheet
      title="Usual charges"
      form={form}
      onSave={(_, edit) => saveSettings(edit)}
      onClose={onClose}
    >
      <Group note="New Booking fills these in, and any booking can differ. One that you leave empty stays off the form.">
        <RupeesField
          {...bound}
          name="hamaliPerPackagePaise"
          label="Hamali"
          hint="For each package of a parcel"
        />
        <RupeesField
          {...bound}
          name="biltyChargePaise"
          label="Bilty charge"
          hint="On every booking"
        />
        <RupeesField
          {...bound}
          name="doorDeliveryPaise"
          label="Door delivery"
          hint="On a parcel that goes to the door"
        />
        <NumberField
          {...bound}
          name="riskChargePct"
          label="Risk charge"
          unit="%"
          hint="Of the declared value, at the carrier’s risk"
        />
      </Group>
    </FormSheet>
  );
}
