import { Warehouse } from '@icons/Warehouse';
import type { Branch } from '@lorrybook/domain/company/branches';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { isIn } from '@/api/branches';
import { LinkRow } from '@/components/kit';
import type { FormPart } from '@/features/bookings/form-values';
import { BranchPicker } from '../BranchPicker';

const MOST_OFFERED = 3;

interface DeliveryBranchFieldProps extends FormPart {
  isNew: boolean;
  branches: readonly Branch[];
}

/** A new parcel goes to its destination's one branch, until the user says otherwise. Any other booking is offered it. */
export function DeliveryBranchField({
  form,
  isNew,
  branches,
}: DeliveryBranchFieldProps): ReactNode {
  const { control, getValues, setValue } = form;
  const { field, fieldState } = useController({ control, name: 'destBranchId' });
  const [type, originId, name, stateCode, chosenName] = useWatch({
    control,
    name: ['type', 'originBranchId', 'destCity', 'destStateCode', 'named.destBranchName'],
  });
  const there = branches
    .filter(isIn({ name, stateCode }))
    .filter(({ id }) => id !== originId);
  // A copy of a booking has made its choice.
  const [follows, setFollows] = useState(isNew && !name);
  const set = (branch: Branch | undefined): void => {
    setValue('destBranchId', branch?.id ?? null, { shouldDirty: true });
    setValue('named.destBranchName', branch?.name ?? null);
  };
  const suggestedId = type === 'parcel' && there.length === 1 ? there[0]?.id : undefined;
  const follow = useEffectEvent((id: string | undefined) => {
    if (follows) set(there.find((branch) => branch.id === id));
  });
  useEffect(() => follow(suggestedId), [suggestedId]);

  const choose = (branch?: Branch): void => {
    setFollows(false);
    set(branch);
    if (!branch || getValues('destCity')) return;
    setValue('destStateCode', branch.stateCode);
    setValue('destCity', branch.city, { shouldValidate: true });
  };
  const offered = there.some(({ id }) => id === field.value)
    ? []
    : there.slice(0, MOST_OFFERED);
  return (
    <>
      <BranchPicker
        ref={field.ref}
        label="Delivery branch"
        placeholder="None"
        icon={Warehouse}
        value={field.value ? { id: field.value, name: chosenName ?? '' } : null}
        error={fieldState.error?.message}
        onClear={() => choose()}
        onChange={choose}
      />
      {offered.map((branch) => (
        <LinkRow
          key={branch.id}
          label={`Deliver from ${branch.name}`}
          tone="marigold"
          trailing={null}
          onPress={() => choose(branch)}
        />
      ))}
    </>
  );
}
