import { Contact } from '@icons/Contact';
import { hireFields, type Owner, type TripAccount } from '@lorrybook/domain/hire/calls';
import { hireDoubt } from '@lorrybook/domain/hire/doubts';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { setHire } from '@/actions/hire';
import { PartyPicker } from '@/components/bookings/PartyPicker';
import { OfflineNote } from '@/components/invoices/OfflineNote';
import {
  AmountField,
  FormSheet,
  Group,
  toastDone,
  useSchemaForm,
} from '@/components/kit';

interface HireSheetProps {
  tripId: string;
  account: TripAccount;
  onClose: () => void;
}

export function HireSheet({
  tripId,
  account: { hire, freightPaise },
  onClose,
}: HireSheetProps): ReactNode {
  const form = useSchemaForm(hireFields, {
    ownerId: hire?.owner.id ?? '',
    hirePaise: hire?.hirePaise ?? 0,
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'ownerId' });
  const [owner, setOwner] = useState<Pick<Owner, 'id' | 'name'> | undefined>(hire?.owner);
  return (
    <FormSheet
      title="Hire"
      action="Save hire"
      form={form}
      doubtsOf={({ hirePaise }) => [
        hirePaise === hire?.hirePaise ? null : hireDoubt(hirePaise, freightPaise),
      ]}
      onClose={onClose}
      onSave={async (terms, { was, ...changed }) => {
        await setHire(tripId, { ...terms, ...changed, was: { ...terms, ...was } });
        toastDone('Hire saved');
      }}
    >
      <OfflineNote />
      <AmountField control={control} name="hirePaise" label="Hire agreed" emptyAs={0} />
      <Group note="What you owe an owner is kept apart from his account as a customer.">
        <PartyPicker
          label="Owner"
          icon={Contact}
          placeholder="Choose"
          value={owner}
          error={fieldState.error?.message}
          onChange={(party) => {
            setOwner(party);
            field.onChange(party.id);
          }}
        />
      </Group>
    </FormSheet>
  );
}
