import { Hash } from '@icons/Hash';
import { consignmentNumber } from '@lorrybook/domain/bookings/number';
import type { Branch } from '@lorrybook/domain/company/branches';
import { nextNumberSchema, transferCalls } from '@lorrybook/domain/transfer/calls';
import type { ReactNode } from 'react';
import { setNextNumber } from '@/actions/transfer';
import { serverToday } from '@/api/clock';
import { useCall } from '@/api/queries';
import {
  FormSheet,
  Group,
  NumberField,
  toastDone,
  useSchemaForm,
  ValueRow,
} from '@/components/kit';

interface NextNumberSheetProps {
  branch: Branch;
  onClose: () => void;
}

export function NextNumberSheet({ branch, onClose }: NextNumberSheetProps): ReactNode {
  const params = { id: branch.id };
  const current = useCall(transferCalls.nextNumber, { params }, { saved: false }).data;
  const form = useSchemaForm(nextNumberSchema, { sequence: undefined });
  const typed = nextNumberSchema.safeParse(form.watch()).data?.sequence;
  return (
    <FormSheet
      title="Next consignment number"
      action={
        typed
          ? `Go on from ${consignmentNumber(branch.code, serverToday(), typed)}`
          : 'Save'
      }
      form={form}
      onClose={onClose}
      onSave={async (body) => {
        const { number } = await setNextNumber(branch.id, body);
        toastDone(`The next is ${number}`);
      }}
    >
      <Group note="To go on from your paper book, enter the number after its last. This cannot be undone: numbers only go up.">
        <ValueRow
          label={branch.name}
          detail="Next, as it stands"
          value={current?.number ?? '…'}
        />
        <NumberField
          control={form.control}
          name="sequence"
          icon={Hash}
          label="Go on from"
          placeholder={String(current?.sequence ?? '')}
          whole
          autoFocus
        />
      </Group>
    </FormSheet>
  );
}
