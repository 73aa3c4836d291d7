import { Boxes } from '@icons/Boxes';
import { ShieldCheck } from '@icons/ShieldCheck';
import { Tag } from '@icons/Tag';
import { Weight } from '@icons/Weight';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Button,
  Group,
  NumberField,
  Row,
  RupeesField,
  TextField,
} from '@/components/kit';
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
  const isTotal = useWatch({ control, name: `${line}.isTotal` });
  const each = `${line}.weightKg` as const;
  const total = `${line}.totalWeightKg` as const;
  const [weight, other] = isTotal ? [total, each] : [each, total];
  // The number stays, since it was most likely typed under the wrong label.
  function switchWeight(): void {
    form.setValue(other, form.getValues(weight), { shouldDirty: true });
    form.setValue(weight, null);
    form.clearErrors(weight);
    form.setValue(`${line}.isTotal`, !isTotal);
  }
  return (
    <Group
      title={title}
      action={
        <Row>
          <Button
            kind="plain"
            size="small"
            {...named(isTotal ? 'Weigh each' : 'Weigh together')}
            onPress={switchWeight}
          />
          {onRemove && (
            <Button
              kind="plain"
              size="small"
              label="Remove"
              spokenLabel={`Remove line ${index + 1}`}
              onPress={onRemove}
            />
          )}
        </Row>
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
        key={weight}
        name={weight}
        icon={Weight}
        unit="kg"
        {...named(isTotal ? 'Total weight' : 'Weight of each')}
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
