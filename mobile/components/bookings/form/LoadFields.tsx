import { Plus } from '@icons/Plus';
import { MAX_PACKAGE_LINES, TYPE_LABELS } from '@lorrybook/domain/bookings/input';
import type { ReactNode } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { Button, optionsOf, Segmented } from '@/components/kit';
import { blankLine, type FormPart, isBlankLine } from '@/features/bookings/form-values';
import { PackageFields } from './PackageFields';
import { TruckFields } from './TruckFields';

/** A parcel always shows a package line. A full truck keeps only those that were filled in. */
export function TypeChoice({ form }: FormPart): ReactNode {
  const { field } = useController({ control: form.control, name: 'type' });
  return (
    <Segmented
      label="Booking type"
      options={optionsOf(TYPE_LABELS)}
      value={field.value}
      onChange={(type) => {
        if (type === field.value) return;
        const filled = form.getValues('packages').filter((line) => !isBlankLine(line));
        form.setValue(
          'packages',
          type === 'parcel' && filled.length === 0 ? [blankLine()] : filled
        );
        form.clearErrors('packages');
        field.onChange(type);
      }}
    />
  );
}

export function LoadFields({ form, isNew }: FormPart & { isNew: boolean }): ReactNode {
  const { control } = form;
  const isParcel = useWatch({ control, name: 'type' }) === 'parcel';
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'packages',
    keyName: 'key',
  });
  const name = isParcel ? 'Packages' : 'Goods';
  return (
    <>
      {!isParcel && <TruckFields form={form} isNew={isNew} />}
      {fields.map(({ key }, index) => (
        <PackageFields
          key={key}
          form={form}
          index={index}
          title={fields.length > 1 ? `${name}, line ${index + 1}` : name}
          onRemove={isParcel && fields.length === 1 ? undefined : () => remove(index)}
        />
      ))}
      {fields.length < MAX_PACKAGE_LINES && (
        <Button
          kind="secondary"
          size="small"
          icon={Plus}
          label={fields.length > 0 ? 'Add a line' : 'List the goods'}
          onPress={() =>
            append(blankLine(form.getValues('packages').at(-1)?.isTotal), {
              focusName: `packages.${fields.length}.count`,
            })
          }
        />
      )}
    </>
  );
}
