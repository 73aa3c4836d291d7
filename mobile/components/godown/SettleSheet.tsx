import { type Shortage, settlementFields } from '@lorrybook/domain/godown/calls';
import { describeLoss } from '@lorrybook/domain/pods/condition';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { settleShortage } from '@/actions/godown';
import { useMe } from '@/api/session';
import {
  Body,
  ChoiceField,
  FormSheet,
  Group,
  NumberField,
  RupeesField,
  SegmentedField,
  TextField,
  toastDone,
  useSchemaForm,
} from '@/components/kit';
import { useGodowns } from '@/features/godown/useGodowns';

const OUTCOMES = [
  {
    value: 'found',
    label: 'Found',
    note: 'The packages are with the rest of the consignment again.',
  },
  {
    value: 'delivered',
    label: 'Delivered',
    note: 'The consignee has taken them, with or after the rest.',
  },
  {
    value: 'claim',
    label: 'Claim',
    note: 'This records the claim. Pay it as a write-off, a credit note or a refund.',
  },
] as const;

export function SettleSheet({
  shortage,
  onClose,
}: {
  shortage: Shortage;
  onClose: () => void;
}): ReactNode {
  const [id] = useState(() => uuid());
  const { shortCount } = shortage;
  const branches = useGodowns().map((each) => ({ value: each.id, label: each.name }));
  const options = OUTCOMES.filter(({ value }) => value !== 'found' || shortCount > 0);
  const form = useSchemaForm(settlementFields, {
    outcome: shortCount > 0 ? 'found' : 'claim',
    count: shortCount || null,
    branchId: useMe().branch.id,
    claimPaise: null,
    note: '',
  });
  const { control } = form;
  const outcome = useWatch({ control, name: 'outcome' });
  const isWholeLost = shortCount === shortage.packageCount;
  return (
    <FormSheet
      title={shortage.number}
      form={form}
      onSave={async (values) => {
        await settleShortage(shortage.id, { ...values, id });
        toastDone('Shortage updated');
      }}
      onClose={onClose}
    >
      <Body color="$inkSoft">
        {describeLoss(shortage)} off {shortage.vehicleNo} at {shortage.placeName}.
      </Body>
      <SegmentedField
        control={control}
        name="outcome"
        label="What became of it"
        options={options}
      />
      <Group note={OUTCOMES.find(({ value }) => value === outcome)?.note}>
        {outcome === 'found' && shortCount > 1 && (
          <NumberField whole control={control} name="count" label="Packages found" />
        )}
        {outcome === 'found' && isWholeLost && branches.length > 0 && (
          <ChoiceField
            control={control}
            name="branchId"
            label="Found at"
            options={branches}
          />
        )}
        {outcome === 'claim' && (
          <RupeesField control={control} name="claimPaise" label="Agreed amount" />
        )}
        <TextField control={control} name="note" label="Note" placeholder="Optional" />
      </Group>
    </FormSheet>
  );
}
