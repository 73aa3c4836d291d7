import { companySettingsSchema } from '@lorrybook/domain/company/settings';
import type { ReactNode } from 'react';
import { saveSettings } from '@/actions/company';
import { useMe } from '@/api/session';
import { CompanyFields } from '@/components/account/CompanyFields';
import { FormSheet, useSchemaForm } from '@/components/kit';

const schema = companySettingsSchema.pick({
  name: true,
  gstin: true,
  address: true,
  phone: true,
});

export function CompanySheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useSchemaForm(schema, useMe().company);
  const { control } = form;
  return (
    <FormSheet
      title="Company details"
      form={form}
      onSave={(_, edit) => saveSettings(edit)}
      onClose={onClose}
    >
      <CompanyFields
        control={control}
        note="Lorry receipts and invoices already issued keep the details that they have."
      />
    </FormSheet>
  );
}
