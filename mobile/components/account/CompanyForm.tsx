import { Hash } from '@icons/Hash';
import { MapPin } from '@icons/MapPin';
import { User } from '@icons/User';
import { Warehouse } from '@icons/Warehouse';
import { newCompanySchema } from '@lorrybook/domain/company/calls';
import { type ReactNode, useState } from 'react';
import { v4 as newId } from 'uuid';
import { createCompany } from '@/actions/company';
import {
  Button,
  Group,
  Screen,
  SubmitContext,
  TextField,
  useSchemaForm,
  useSubmit,
} from '@/components/kit';
import { CompanyFields } from './CompanyFields';

interface CompanyFormProps {
  subtitle: string;
  actions: ReactNode;
  /** Above the fields. */
  children: ReactNode;
}

export function CompanyForm({ children, ...header }: CompanyFormProps): ReactNode {
  const [blank] = useState(() => ({
    id: newId(),
    name: '',
    gstin: '',
    address: '',
    phone: null,
    adminName: '',
    branch: { id: newId(), name: '', code: '', city: '' },
  }));
  const form = useSchemaForm(newCompanySchema, blank);
  const { control } = form;
  const { submit, busy } = useSubmit(form, async (body) => {
    await createCompany(body);
  });
  return (
    <Screen
      title="Your company"
      {...header}
      footer={<Button label="Create company" busy={busy} onPress={submit} />}
    >
      {children}
      <SubmitContext value={submit}>
        <CompanyFields
          control={control}
          note="These print on your lorry receipts and invoices."
        >
          <TextField
            control={control}
            name="adminName"
            label="Your name"
            placeholder="Optional"
            icon={User}
            autoCapitalize="words"
            stacked
          />
        </CompanyFields>
        <Group
          title="First branch"
          note="Every LR number from this branch starts with its code."
        >
          <TextField
            control={control}
            name="branch.name"
            label="Branch name"
            placeholder="e.g. Pune"
            icon={Warehouse}
            autoCapitalize="words"
          />
          <TextField
            control={control}
            name="branch.code"
            label="Branch code"
            placeholder="e.g. PUN"
            icon={Hash}
            autoCapitalize="characters"
          />
          <TextField
            control={control}
            name="branch.city"
            label="City"
            placeholder="Same as its name"
            icon={MapPin}
            autoCapitalize="words"
          />
        </Group>
      </SubmitContext>
    </Screen>
  );
}
