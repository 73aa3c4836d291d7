import { STATES } from '@lorrybook/domain/india/states';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { type Option, Segmented } from '../choices';
import { SwitchRow, type SwitchRowProps } from '../rows';
import { ChoiceRow } from './ChoiceRow';
import { DateRow, type DateRowProps } from './DateRow';
import type { Bound, FieldLook } from './FieldRow';
import { markUnreadable } from './unreadable-fields';

const STATE_OPTIONS = STATES.map(({ code, name }) => ({ value: code, label: name })).sort(
  (one, other) => one.label.localeCompare(other.label)
);

interface Options {
  options: readonly Option<unknown>[];
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: Bound<Values, Output> & FieldLook & Options): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceRow
      {...row}
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

/** Its value is a GST state code. */
export function StateField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & FieldLook
): ReactNode {
  return <ChoiceField {...props} options={STATE_OPTIONS} />;
}

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  ...choice
}: Bound<Values, Output> & Options & { label: string }): ReactNode {
  const { field } = useController({ control, name });
  return <Segmented {...choice} value={field.value} onChange={field.onChange} />;
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: Bound<Values, Output> & Omit<SwitchRowProps, 'value' | 'onChange'>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow {...row} value={Boolean(field.value)} onChange={field.onChange} />;
}

/** Its value is `YYYY-MM-DD`, or null. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: Bound<Values, Output> & Omit<DateRowProps, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateRow
      {...row}
      onUnreadable={(is) => markUnreadable(control, name, is)}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
