import { formatRupees, parseDecimal, parseRupees } from '@lorrybook/domain/money';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { Bound } from './FieldRow';
import type { InputRowProps } from './InputRow';

/** How a kind of number is read and written. Unreadable text reads as NaN. */
interface Notation {
  read: (typed: string) => number;
  write: (value: number) => string;
}

export const DECIMAL: Notation = {
  read: (typed) => parseDecimal(typed) ?? Number.NaN,
  write: String,
};

export const RUPEES: Notation = {
  read: (typed) => parseRupees(typed) ?? Number.NaN,
  write: (paise) => formatRupees(paise, { short: true }).replace('−', '-'),
};

export interface NumberBound<Values extends FieldValues, Output>
  extends Bound<Values, Output> {
  /** The value of an empty field. */
  emptyAs?: null | 0;
}

/** The form holds a number, while the input keeps the text as it is being typed. */
export function useTypedNumber<Values extends FieldValues, Output>(
  { control, name, emptyAs = null }: NumberBound<Values, Output>,
  notation: Notation
): Pick<InputRowProps, 'ref' | 'value' | 'error' | 'onChangeText' | 'onBlur'> {
  const { field, fieldState } = useController({ control, name });
  const [draft, setDraft] = useState<{ text: string; value: number | null } | null>(null);
  const value: number | null = field.value ?? null;
  const written =
    value === null || value === emptyAs || Number.isNaN(value)
      ? ''
      : notation.write(value);
  return {
    ref: field.ref,
    // A value set from elsewhere, such as by the rate card, replaces the draft.
    value: draft && Object.is(draft.value, value) ? draft.text : written,
    error: fieldState.error?.message,
    onChangeText: (text) => {
      const read = text.trim() === '' ? emptyAs : notation.read(text.trim());
      setDraft({ text, value: read });
      field.onChange(read);
    },
    onBlur: () => {
      if (!Number.isNaN(value)) setDraft(null);
      field.onBlur();
    },
  };
}
