import { companySettingsSchema } from '@lorrybook/domain/company/settings';
import type { ReactNode } from 'react';
import { saveSettings } from '@/actions/company';
import { useMe } from '@/api/session';
import { FormSheet, Group, TextField, useSchemaForm } from '@/components/kit';
import { LogoPicker } from './LogoPicker';

const schema = companySettingsSchema.pick({ receiptTerms: true });

export function LorryReceiptSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useSchemaForm(schema, useMe().company);
  return (
    <FormSheet
      title="Lorry receipt"
      form={form}
      onSave={(_, edit) => saveSettings(edit)}
      onClose={onClose}
    >
      <LogoPicker />
      <Group note="A lorry receipt that is already issued keeps the logo and terms that it has.">
        <TextField
          control={form.control}
          name="receiptTerms"
          label="Terms"
          placeholder="Printed small, at the foot of each copy"
          multiline
        />
      </Group>
    </FormSheet>
  );
}
