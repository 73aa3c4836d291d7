import { gstinLooksMistyped } from '@lorrybook/domain/india/gstin';
import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import { type FieldValues, useController, useWatch } from 'react-hook-form';
import type { Bound } from './FieldRow';
import { InputRow, type InputRowProps } from './InputRow';

type TextFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> &
  InputRowProps & {
    /** Left empty, its value is null and not ''. */
    optional?: boolean;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  optional = false,
  ...row
}: TextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <InputRow
      placeholder={optional ? t('Optional') : undefined}
      {...row}
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={(text) => {
        field.onChange(optional && text.trim() === '' ? null : text);
        row.onChangeText?.(text);
      }}
    />
  );
}

export function PhoneField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>
): ReactNode {
  return (
    <TextField
      inputMode="tel"
      placeholder={props.optional ? t('Optional') : t('{digits} digits', { digits: 10 })}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>
): ReactNode {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      placeholder="name@example.com"
      {...props}
    />
  );
}

export function GstinField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>
): ReactNode {
  const typed: string | null = useWatch({ control: props.control, name: props.name });
  return (
    <TextField
      autoCapitalize="characters"
      placeholder={props.optional ? t('Optional') : '15 characters'}
      warning={
        gstinLooksMistyped(typed ?? '')
          ? 'This GSTIN looks mistyped. Check it against the certificate.'
          : undefined
      }
      {...props}
    />
  );
}
