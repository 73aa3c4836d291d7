import { companySettingsSchema } from '@lorrybook/domain/company/settings';
import type { ReactNode } from 'react';
import { saveSettings } from '@/actions/company';
import { useMe } from '@/api/session';
import { FormSheet, Group, NumberField, useSchemaForm } from '@/components/kit';

const schema = companySettingsSchema.pick({ transitDays: true });

export function TransitSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useSchemaForm(schema, useMe().company);
  return (
    <FormSheet
      title="Transit time"
      form={form}
      onSave={(_, edit) => saveSettings(edit)}
      onClose={onClose}
    >
      <Group note="A new booking is expected this long after its pickup, and Reports counts it as on time until then. Any booking can have its own date.">
        <NumberField
          control={form.control}
          name="transitDays"
          label="Days in transit"
          whole
          autoFocus
        />
      </Group>
    </FormSheet>
  );
}
