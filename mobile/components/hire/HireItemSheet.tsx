import { Building2 } from '@icons/Building2';
import { Hash } from '@icons/Hash';
import { drawerDoubt } from '@lorrybook/domain/cash/doubts';
import {
  type Hire,
  newHireItemSchema,
  type TripAccount,
} from '@lorrybook/domain/hire/calls';
import { hireItemDoubt } from '@lorrybook/domain/hire/doubts';
import {
  HIRE_KIND_LABELS,
  type HireItemKind,
  isPaidOut,
  needsReason,
} from '@lorrybook/domain/hire/kinds';
import { balanceLabel } from '@lorrybook/domain/hire/wording';
import { formatRupees } from '@lorrybook/domain/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 } from 'uuid';
import { addHireItem } from '@/actions/hire';
import { useBranches } from '@/api/branches';
import { useMe } from '@/api/session';
import { BranchField } from '@/components/cash/BranchField';
import { OfflineNote } from '@/components/invoices/OfflineNote';
import { PAYOUT_METHODS } from '@/components/invoices/payout-methods';
import {
  AmountField,
  FormSheet,
  Group,
  SegmentedField,
  TextField,
  toastDone,
  useSchemaForm,
} from '@/components/kit';
import { useDrawer } from '@/features/cash/useDrawer';

interface HireItemSheetProps {
  tripId: string;
  kind: HireItemKind;
  hire: Hire;
  account: TripAccount;
  onClose: () => void;
}

export function HireItemSheet({
  tripId,
  kind,
  hire,
  account,
  onClose,
}: HireItemSheetProps): ReactNode {
  const { member } = useMe();
  const branches = useBranches();
  const form = useSchemaForm(newHireItemSchema, {
    id: v4(),
    kind,
    amountPaise: kind === 'hire_payment' ? Math.max(0, hire.balancePaise) : 0,
    note: '',
    branchId: member.branchId ?? branches[0]?.id,
    method: isPaidOut(kind) ? 'cash' : undefined,
  });
  const { control } = form;
  const branchId = useWatch({ control, name: 'branchId' });
  const drawer = useDrawer(isPaidOut(kind) ? branchId : undefined);
  const label = HIRE_KIND_LABELS[kind];
  return (
    <FormSheet
      title={label}
      form={form}
      doubtsOf={(item) => [
        hireItemDoubt(item, hire, account) ??
          (item.method === 'cash' && drawerDoubt(item.amountPaise, drawer)),
      ]}
      onClose={onClose}
      onSave={async (item) => {
        await addHireItem(tripId, item);
        toastDone(`${label} saved`);
      }}
    >
      <OfflineNote />
      <AmountField
        control={control}
        name="amountPaise"
        label="Amount"
        emptyAs={0}
        hint={`${balanceLabel(hire.balancePaise)}: ${formatRupees(Math.abs(hire.balancePaise))}`}
      />
      {isPaidOut(kind) && (
        <SegmentedField
          control={control}
          name="method"
          label="Method"
          options={PAYOUT_METHODS}
        />
      )}
      <Group>
        {isPaidOut(kind) && branches.length > 1 && (
          <BranchField
            control={control}
            name="branchId"
            label="Paid by"
            icon={Building2}
          />
        )}
        {needsReason(kind) ? (
          <TextField
            stacked
            control={control}
            name="note"
            label="Reason"
            placeholder={
              kind === 'hire_addition'
                ? 'Detention, extra drop…'
                : 'Shortage, late delivery…'
            }
          />
        ) : (
          <TextField
            control={control}
            name="note"
            label="Reference"
            icon={Hash}
            placeholder="Optional"
          />
        )}
      </Group>
    </FormSheet>
  );
}
