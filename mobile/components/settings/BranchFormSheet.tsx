import { Hash } from '@icons/Hash';
import { Landmark } from '@icons/Landmark';
import { MapPin } from '@icons/MapPin';
import { Warehouse } from '@icons/Warehouse';
import {
  type Branch,
  type NewBranch,
  newBranchSchema,
} from '@lorrybook/domain/company/branches';
import { gstinStateCode } from '@lorrybook/domain/india/gstin';
import type { ReactNode } from 'react';
import { v4 as newId } from 'uuid';
import { addBranch, updateBranch } from '@/actions/company';
import { useMe } from '@/api/session';
import {
  FormSheet,
  Group,
  StateField,
  TextField,
  toastDone,
  useSchemaForm,
} from '@/components/kit';

interface BranchFormSheetProps {
  /** Left out to add one. */
  branch?: Branch;
  onClose: () => void;
}

export function BranchFormSheet({ branch, onClose }: BranchFormSheetProps): ReactNode {
  const stateCode = gstinStateCode(useMe().company.gstin);
  const form = useSchemaForm(
    newBranchSchema,
    branch ?? { id: newId(), name: '', code: '', city: '', stateCode }
  );
  const { control } = form;
  const save = async ({ id, ...typed }: NewBranch): Promise<void> => {
    const body = { ...typed, city: typed.city || typed.name };
    if (branch) await updateBranch(id, body);
    else await addBranch({ id, ...body });
    toastDone('Branch saved');
  };
  return (
    <FormSheet
      title={branch ? 'Edit branch' : 'New branch'}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <Group note="The code starts this branch's LR numbers, so it is fixed from its first booking.">
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="e.g. Nashik"
          icon={Warehouse}
          autoCapitalize="words"
          autoFocus={!branch}
        />
        <TextField
          control={control}
          name="code"
          label="Code"
          placeholder="2 to 5 letters"
          icon={Hash}
          autoCapitalize="characters"
        />
        <TextField
          control={control}
          name="city"
          label="City"
          placeholder="Same as its name"
          icon={MapPin}
          autoCapitalize="words"
        />
        <StateField control={control} name="stateCode" label="State" icon={Landmark} />
      </Group>
    </FormSheet>
  );
}
