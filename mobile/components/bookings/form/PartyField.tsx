import type { Place } from '@lorrybook/domain/bookings/route';
import type { Party } from '@lorrybook/domain/parties/calls';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { RecentParties } from '@/api/parties';
import type { FieldLook } from '@/components/kit';
import type { FormPart } from '@/features/bookings/form-values';
import { afterTopModal } from '@/platform/modal-turns';
import { PartyFormSheet } from '../PartyFormSheet';
import { PartyPicker } from '../PartyPicker';

interface PartyFieldProps extends FormPart, FieldLook {
  part: 'consignor' | 'consignee' | 'payer';
  recent?: RecentParties;
  place?: Place | undefined;
  autoFocus?: boolean;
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
  // An imported party may lack these. It can be booked without them too.
  const [lacking, setLacking] = useState<Party>();
  const pick = (picked: Party): void => {
    set(picked);
    if (!picked.phone || !picked.city) afterTopModal(() => setLacking(picked));
  };
  return (
    <>
      <PartyPicker
        {...row}
        ref={field.ref}
        required={part !== 'payer'}
        value={party}
        error={fieldState.error?.message}
        onChange={pick}
        onClear={part === 'payer' ? () => set(null) : undefined}
      />
      {lacking && (
        <PartyFormSheet
          party={lacking}
          title={lacking.phone ? 'Add their city' : 'Add their phone'}
          onSaved={set}
          onClose={() => setLacking(undefined)}
        />
      )}
    </>
  );
}
