import { advanceDoubt, drawerDoubt, handInDoubt } from '@lorrybook/domain/cash/doubts';
import { advanceSchema } from '@lorrybook/domain/cash/input';
import type { DriverAccount } from '@lorrybook/domain/cash/record';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import { advanceToDriver, takeHandIn } from '@/actions/cash';
import { useMe } from '@/api/session';
import {
  AmountField,
  FormSheet,
  Group,
  SegmentedField,
  TextField,
  useSchemaForm,
  WhenField,
} from '@/components/kit';
import { useDrawer } from '@/features/cash/useDrawer';
import { BranchField } from './BranchField';
import { holdingOf, METHOD_OPTIONS } from './wording';

interface DriverMoneySheetProps {
  way: 'advance' | 'handIn';
  tripId: string;
  driver: DriverAccount;
  onClose: () => void;
}

/** It starts at the sum that would settle him, where there is one. */
export function DriverMoneySheet({
  way,
  tripId,
  driver,
  onClose,
}: DriverMoneySheetProps): ReactNode {
  const { memberId, name, balancePaise } = driver;
  const isAdvance = way === 'advance';
  const settling = isAdvance ? -balancePaise : balancePaise;
  const [id] = useState(() => newId());
  const form = useSchemaForm(advanceSchema, {
    ...{ id, memberId, branchId: useMe().branch.id, note: '' },
    method: 'cash',
    amountPaise: settling > 0 ? settling : undefined,
  });
  const { control } = form;
  const drawer = useDrawer(useWatch({ control, name: 'branchId' }));
  const holding = holdingOf(balancePaise);
  return (
    <FormSheet
      title={isAdvance ? `Advance to ${name}` : `Cash from ${name}`}
      form={form}
      doubtsOf={({ amountPaise, method }) =>
        isAdvance
          ? [
              advanceDoubt(amountPaise),
              method === 'cash' && drawerDoubt(amountPaise, drawer),
            ]
          : [handInDoubt(amountPaise, balancePaise)]
      }
      onSave={(body) => (isAdvance ? advanceToDriver : takeHandIn)(tripId, body)}
      onClose={onClose}
    >
      <AmountField
        control={control}
        name="amountPaise"
        label="Amount"
        hint={`${holding.label}: ${holding.value}`}
        autoFocus
      />
      {isAdvance && (
        <SegmentedField
          control={control}
          name="method"
          label="Paid in"
          options={METHOD_OPTIONS}
        />
      )}
      <Group>
        <BranchField control={control} name="branchId" label="Branch" />
        <TextField control={control} name="note" label="Note" placeholder="Optional" />
      </Group>
      <WhenField control={control} name="at" />
    </FormSheet>
  );
}
