import type { ChargeName } from '@lorrybook/domain/bookings/named-charges';
import { useEffect, useRef } from 'react';
import { useTypedIn } from '@/components/kit';
import type { BookingFormState, BookingValues } from './form-values';

type Name =
  | 'freightPaise'
  | 'ratePaise'
  | 'rateBasis'
  | 'chargedWeightKg'
  | 'advance.amountPaise'
  | ChargeName;
type Value = number | BookingValues['rateBasis'];

/**
 * Keeps a field equal to its suggestion, unless it was saved earlier or the user has typed in
 * it. Gives the way to take the suggestion after all.
 */
export function useSuggested(
  form: BookingFormState,
  name: Name,
  suggested: Value,
  wasSaved: boolean
): () => void {
  const { getValues, setValue } = form;
  const wasTyped = useTypedIn(form, name);
  const lastSuggested = useRef<Value>(null);
  useEffect(() => {
    const value = getValues(name);
    const follows =
      !wasSaved && !wasTyped.current && [0, null, lastSuggested.current].includes(value);
    if (follows && value !== suggested) setValue(name, suggested, { shouldDirty: true });
    lastSuggested.current = suggested;
  }, [getValues, setValue, name, suggested, wasSaved, wasTyped]);
  return () => {
    wasTyped.current = false;
    setValue(name, suggested, { shouldDirty: true, shouldValidate: true });
  };
}
