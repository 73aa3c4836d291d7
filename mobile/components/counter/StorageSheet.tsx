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

const schema = companySettingsSchema.pick({ freeStorageDays: true, storagePaise: true });

export function StorageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useSchemaForm(schema, useMe().company);
  const { control } = form;
  return (
    <FormSheet
      title="Storage charges"
      form={form}
      onSave={(_, edit) => saveSettings(edit)}
      onClose={onClose}
    >
      <Group note="Suggested at every branch’s counter, where the clerk can waive it. At ₹0 nothing is suggested.">
        <NumberField control={control} name="freeStorageDays" label="Free days" whole />
        <RupeesField
          control={control}
          name="storagePaise"
          label="Then, a package a day"
          emptyAs={0}
        />
      </Group>
    </FormSheet>
  );
}
