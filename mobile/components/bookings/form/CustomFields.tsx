import { customNumber } from '@lorrybook/domain/company/custom-fields';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useMe } from '@/api/session';
import {
  type Bound,
  DateField,
  type FieldLook,
  Group,
  InputRow,
  TextField,
} from '@/components/kit';
import type { BookingValues, FormPart } from '@/features/bookings/form-values';

/** Such a number is often a serial, so it keeps its leading zeros and every digit. */
function TypedNumber<Output>({
  control,
  name,
  ...row
}: Bound<BookingValues, Output> & FieldLook): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <InputRow
      {...row}
      inputMode="decimal"
      ref={field.ref}
      value={String(field.value ?? '')}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={(text) =>
        field.onChange(text.trim() ? customNumber(text.trim()) : null)
      }
    />
  );
}

export function CustomFields({ form: { control } }: FormPart): ReactNode {
  const { customFields } = useMe().company;
  if (customFields.length === 0) return null;
  return (
    <Group title="Your fields">
      {customFields.map(({ key, label, type }) => {
        const field = {
          control,
          label,
          name: `custom.${key}` as const,
          placeholder: 'Optional',
        };
        if (type === 'number') return <TypedNumber key={key} {...field} />;
        if (type === 'date') return <DateField key={key} {...field} optional />;
        return <TextField key={key} {...field} optional />;
      })}
    </Group>
  );
}
