import { Phone } from '@icons/Phone';
import { User } from '@icons/User';
import { ownDetailsSchema } from '@lorrybook/domain/auth/calls';
import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import { saveOwnDetails } from '@/actions/account';
import { useMe } from '@/api/session';
import { FormSheet, Group, PhoneField, TextField, useSchemaForm } from '@/components/kit';

export function OwnDetailsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useSchemaForm(ownDetailsSchema, useMe().member);
  const { control } = form;
  return (
    <FormSheet
      title={t('Your details')}
      form={form}
      onSave={(_, edit) => saveOwnDetails(edit)}
      onClose={onClose}
    >
      <Group>
        <TextField
          control={control}
          name="name"
          stacked
          label={t('Name')}
          icon={User}
          autoCapitalize="words"
        />
        <PhoneField
          control={control}
          name="phone"
          label={t('Phone')}
          icon={Phone}
          optional
        />
      </Group>
    </FormSheet>
  );
}
