import type { ReactNode } from 'react';
import { useMe } from '@/api/session';
import { DateField, Group, NumberField, TextField } from '@/components/kit';
import type { FormPart } from '@/features/bookings/form-values';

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
        if (type === 'number') return <NumberField key={key} {...field} />;
        if (type === 'date') return <DateField key={key} {...field} optional />;
        return <TextField key={key} {...field} optional />;
      })}
    </Group>
  );
}
