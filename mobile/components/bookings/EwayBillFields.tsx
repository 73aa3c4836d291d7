import { CalendarClock } from '@icons/CalendarClock';
import { FileCheck } from '@icons/FileCheck';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { DateField, Group, TextField } from '@/components/kit';

/** For any form that has `ewayBillNo` and `ewayBillExpiry`. */
export function EwayBillFields<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  return (
    <Group>
      <TextField
        control={control}
        name={'ewayBillNo' as FieldPath<Values>}
        label="E-way bill"
        placeholder="12 digits"
        inputMode="numeric"
        icon={FileCheck}
        optional
      />
      <DateField
        control={control}
        name={'ewayBillExpiry' as FieldPath<Values>}
        label="Valid until"
        icon={CalendarClock}
        optional
      />
    </Group>
  );
}
