import { CalendarDays } from '@icons/CalendarDays';
import { paiseField } from '@lorrybook/domain/api/fields';
import {
  openingBalanceSchema,
  type PartyAccount,
} from '@lorrybook/domain/invoices/account-calls';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { setOpeningBalance } from '@/actions/payments';
import { serverToday } from '@/api/clock';
import {
  AmountField,
  DateField,
  FormSheet,
  Group,
  SegmentedField,
  toastDone,
  useSchemaForm,
} from '@/components/kit';
import { OfflineNote } from './OfflineNote';

// A phone's number pad has no minus, so the side is chosen apart from the amount.
const entrySchema = openingBalanceSchema.extend({
  amountPaise: paiseField,
  sign: z.literal([1, -1]),
});
const SIDES = [
  { value: 1, label: 'They owed you' },
  { value: -1, label: 'They were in credit' },
];

interface OpeningBalanceSheetProps {
  account: PartyAccount;
  onClose: () => void;
}

export function OpeningBalanceSheet({
  account,
  onClose,
}: OpeningBalanceSheetProps): ReactNode {
  const { amountPaise, asOf } = account.opening ?? {
    amountPaise: 0,
    asOf: serverToday(),
  };
  const form = useSchemaForm(entrySchema, {
    amountPaise: Math.abs(amountPaise),
    sign: amountPaise < 0 ? -1 : 1,
    asOf,
  });
  const { control } = form;
  return (
    <FormSheet
      title="Opening balance"
      form={form}
      onClose={onClose}
      onSave={async ({ sign, ...opening }) => {
        await setOpeningBalance(account.party.id, {
          ...opening,
          amountPaise: sign * opening.amountPaise,
        });
        toastDone('Opening balance saved');
      }}
    >
      <OfflineNote />
      <SegmentedField control={control} name="sign" label="Side" options={SIDES} />
      <AmountField
        control={control}
        name="amountPaise"
        label="Balance in your old books"
        emptyAs={0}
      />
      <Group note="It ages from this day, and appears in no GST file.">
        <DateField
          control={control}
          name="asOf"
          label="As of"
          icon={CalendarDays}
          max={serverToday()}
        />
      </Group>
    </FormSheet>
  );
}
