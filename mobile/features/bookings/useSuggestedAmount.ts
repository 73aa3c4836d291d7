import { useEffect, useRef } from 'react';
import type { BookingFormState } from './form-values';

/**
 * Keeps an amount equal to its suggestion until the user types another. An empty amount takes
 * the suggestion only if `fillsEmpty`, since on a saved booking a zero was meant.
 */
export function useSuggestedAmount(
  { getValues, setValue }: BookingFormState,
  name: 'freightPaise' | 'advance.amountPaise',
  suggestedPaise: number,
  fillsEmpty: boolean
): void {
  const last = useRef({ suggestedPaise: 0, fillsEmpty });
  useEffect(() => {
    const paise = getValues(name);
    const follows =
      paise === 0 ? last.current.fillsEmpty : paise === last.current.suggestedPaise;
    if (follows && paise !== suggestedPaise)
      setValue(name, suggestedPaise, { shouldDirty: true });
    last.current = { suggestedPaise, fillsEmpty: last.current.fillsEmpty || follows };
  }, [getValues, setValue, name, suggestedPaise]);
}
