import { drawerDoubt, expenseDoubt } from '@lorrybook/domain/cash/doubts';
import { newExpenseSchema } from '@lorrybook/domain/cash/input';
import { t } from '@lorrybook/domain/language/translate';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import { z } from 'zod';
import { saveExpense } from '@/actions/cash';
import { useBranches } from '@/api/branches';
import {
  AmountField,
  ChoiceField,
  ChoiceRow,
  FormSheet,
  Group,
  Section,
  SegmentedField,
  TextField,
  useSchemaForm,
  WhenField,
} from '@/components/kit';
import { PhotoPicker } from '@/components/trips/PhotoPicker';
import { useDrawer } from '@/features/cash/useDrawer';
import { useIsStaff } from '@/features/trips/useTrip';
import { headOptions, METHOD_OPTIONS } from './wording';

const schema = newExpenseSchema.extend({ photo: z.string() });

interface PayerRowProps {
  driverName: string;
  branchId: string | undefined;
  onChange: (branchId: string | undefined) => void;
}

function PayerRow({ driverName, branchId = '', onChange }: PayerRowProps): ReactNode {
  const branches = useBranches().map(({ id, name }) => ({
    value: id,
    label: `${name} branch`,
  }));
  return (
    <ChoiceRow
      label="Paid by"
      options={[{ value: '', label: driverName }, ...branches]}
      value={branchId}
      onChange={(id) => onChange(id || undefined)}
    />
  );
}

interface ExpenseSheetProps {
  tripId: string;
  /** Whose account is on screen, if that has been read. */
  driver: { memberId: string; name: string } | undefined;
  onClose: () => void;
}

export function ExpenseSheet({ tripId, driver, onClose }: ExpenseSheetProps): ReactNode {
  const staff = useIsStaff();
  const [id] = useState(() => newId());
  const form = useSchemaForm(schema, {
    id,
    method: 'cash',
    note: '',
    photo: '',
    memberId: driver?.memberId,
  });
  const { control } = form;
  const photo = useController({ control, name: 'photo' }).field;
  const branchId = useWatch({ control, name: 'branchId' });
  const drawer = useDrawer(branchId);
  return (
    <FormSheet
      title={t('Add expense')}
      form={form}
      doubtsOf={({ head, amountPaise, method }) => [
        expenseDoubt(head, amountPaise),
        method === 'cash' && drawerDoubt(amountPaise, drawer),
      ]}
      onSave={({ photo: uri, ...expense }) =>
        saveExpense(tripId, branchId ? expense : { ...expense, method: 'cash' }, uri)
      }
      onClose={onClose}
    >
      <AmountField control={control} name="amountPaise" label={t('Amount')} autoFocus />
      <Group>
        <ChoiceField
          control={control}
          name="head"
          label={t('Spent on')}
          options={headOptions()}
        />
        {staff && (
          <PayerRow
            driverName={driver?.name ?? 'The driver'}
            branchId={branchId}
            onChange={(chosen) => form.setValue('branchId', chosen)}
          />
        )}
        <TextField
          control={control}
          name="note"
          label={t('Note')}
          placeholder={t('Optional')}
        />
      </Group>
      {branchId && (
        <SegmentedField
          control={control}
          name="method"
          label="Paid in"
          options={METHOD_OPTIONS}
        />
      )}
      {staff && <WhenField control={control} name="at" />}
      <Section title={t('Photo of the bill')}>
        <PhotoPicker value={photo.value} onChange={photo.onChange} offersFile={staff} />
      </Section>
    </FormSheet>
  );
}
