import { useEffect, useRef } from 'react';
import { useTypedIn } from '@/components/kit';
import type { BookingFormState } from './form-values';

/**
 * Keeps an amount equal to its suggestion, unless it was saved earlier or the user has typed in
 * it. Gives the way to take the suggestion after all.
 */
export function useSuggestedAmount(
  form: BookingFormState,
  name: 'freightPaise' | 'advance.amountPaise',
  suggestedPaise: number,
  wasSaved: boolean
): () => void {
  const { getValues, setValue } = form;
  const wasTyped = useTypedIn(form, name);
  const lastSuggested = useRef(0);
  useEffect(() => {
    const paise = getValues(name);
    const follows =
      !wasSaved && !wasTyped.current && [0, lastSuggested.current].includes(paise);
    if (follows && paise !== suggestedPaise)
      setValue(name, suggestedPaise, { shouldDirty: true });
    lastSuggested.current = suggestedPaise;
  }, [getValues, setValue, name, suggestedPaise, wasSaved, wasTyped]);
  return () => {
    wasTyped.current = false;
    setValue(name, suggestedPaise, { shouldDirty: true, shouldValidate: true });
  };
}
