import { Hash } from '@icons/Hash';
import { Landmark } from '@icons/Landmark';
import { MapPin } from '@icons/MapPin';
import { MapPinHouse } from '@icons/MapPinHouse';
import { Phone } from '@icons/Phone';
import { Warehouse } from '@icons/Warehouse';
import type { CheckedEdit } from '@lorrybook/domain/api/edits';
import {
  type Branch,
  type NewBranch,
  newBranchSchema,
} from '@lorrybook/domain/company/branches';
import type { ReactNode } from 'react';
import { v4 as newId } from 'uuid';
import { addBranch, updateBranch } from '@/actions/company';
import { CityField } from '@/components/bookings/CityField';
import {
  FormSheet,
  Group,
  PhoneField,
  StateField,
  TextField,
  toastDone,
  useSchemaForm,
} from '@/components/kit';
import { BranchGstinFields } from './BranchGstinFields';

interface BranchFormSheetProps {
  /** Left out to add one. */
  branch?: Branch;
  onClose: () => void;
}

export function BranchFormSheet({ branch, onClose }: BranchFormSheetProps): ReactNode {
  const form = useSchemaForm(
    newBranchSchema,
    branch ?? {
      id: newId(),
      name: '',
      code: '',
      city: '',
      stateCode: null,
      address: '',
      phone: null,
    }
  );
  const { control } = form;
  const save = async (typed: NewBranch, edit: CheckedEdit<NewBranch>): Promise<void> => {
    await (branch ? updateBranch(branch.id, edit) : addBranch(typed));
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
        <CityField
          control={control}
          name="city"
          stateName="stateCode"
          label="City"
          placeholder="Same as its name"
          icon={MapPin}
        />
        <StateField
          control={control}
          name="stateCode"
          label="State"
          placeholder="Follows the city"
          icon={Landmark}
        />
      </Group>
      <Group note="These print on the lorry receipt of goods that are sent to this branch.">
        <PhoneField control={control} name="phone" label="Phone" icon={Phone} optional />
        <TextField
          control={control}
          name="address"
          label="Address"
          placeholder="Optional"
          icon={MapPinHouse}
          multiline
        />
      </Group>
      <BranchGstinFields control={control} saved={branch} />
    </FormSheet>
  );
}
