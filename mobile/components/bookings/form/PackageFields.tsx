import { Boxes } from '@icons/Boxes';
import { ShieldCheck } from '@icons/ShieldCheck';
import { Tag } from '@icons/Tag';
import { Weight } from '@icons/Weight';
import type { ReactNode } from 'react';
import { Button, Group, NumberField, RupeesField, TextField } from '@/components/kit';
import type { FormPart } from '@/features/bookings/form-values';

interface PackageFieldsProps extends FormPart {
  index: number;
  title: string;
  onRemove?: () => void;
}

export function PackageFields({
  form,
  index,
  title,
  onRemove,
}: PackageFieldsProps): ReactNode {
  const { control } = form;
  const line = `packages.${index}` as const;
  const named = (label: string): { label: string; spokenLabel: string } => ({
    label,
    spokenLabel: index === 0 ? label : `${label}, line ${index + 1}`,
  });
  return (
    <Group
      title={title}
      action={
        onRemove && (
          <Button
            kind="plain"
            size="small"
            label="Remove"
            spokenLabel={`Remove line ${index + 1}`}
            onPress={onRemove}
          />
        )
      }
    >
      <NumberField
        control={control}
        name={`${line}.count`}
        icon={Boxes}
        whole
        {...named('Count')}
      />
      <NumberField
        control={control}
        name={`${line}.weightKg`}
        icon={Weight}
        unit="kg"
        {...named('Weight of each')}
      />
      <TextField
        control={control}
        name={`${line}.description`}
        icon={Tag}
        placeholder="What is inside"
        {...named('Description')}
      />
      <RupeesField
        control={control}
        name={`${line}.declaredValuePaise`}
        icon={ShieldCheck}
        emptyAs={0}
        {...named('Declared value')}
      />
    </Group>
  );
}
