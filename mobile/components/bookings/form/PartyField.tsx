import type { Party } from '@lorrybook/domain/parties/calls';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { RecentParties } from '@/api/parties';
import type { FieldLook } from '@/components/kit';
import type { FormPart } from '@/features/bookings/form-values';
import { PartyPicker } from '../PartyPicker';

interface PartyFieldProps extends FormPart, FieldLook {
  part: 'consignor' | 'consignee' | 'payer';
  recent?: RecentParties;
  onPicked?: (party: Party, before: Party | null) => void;
}

export function PartyField({ form, part, onPicked, ...row }: PartyFieldProps): ReactNode {
  const { control, setValue } = form;
  const { field, fieldState } = useController({ control, name: `${part}Id` });
  const party = useWatch({ control, name: `named.${part}` });
  const set = (picked: Party | null): void => {
    setValue(`named.${part}`, picked);
    field.onChange(picked?.id ?? null);
    if (picked) onPicked?.(picked, party);
  };
  return (
    <PartyPicker
      {...row}
      ref={field.ref}
      value={party}
      error={fieldState.error?.message}
      onChange={set}
      onClear={part === 'payer' ? () => set(null) : undefined}
    />
  );
}
