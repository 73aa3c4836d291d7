import type { Place } from '@lorrybook/domain/bookings/route';
import type { ReactNode } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';
import type { Bound, FieldLook } from '@/components/kit';
import { CityPicker } from './CityPicker';

type CityFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> &
  FieldLook & {
    /** The field that takes the city's state. */
    stateName: FieldPath<Values>;
    /** It can be cleared, which makes both fields null. */
    optional?: boolean;
    onPicked?: (place: Place) => void;
  };

/** A city picker that is tied to two fields of a form: the name and the state. */
export function CityField<Values extends FieldValues, Output>({
  control,
  name,
  stateName,
  optional = false,
  onPicked,
  ...row
}: CityFieldProps<Values, Output>): ReactNode {
  const { field: city, fieldState } = useController({ control, name });
  const { field: state } = useController({ control, name: stateName });
  const set = (place: Place | null): void => {
    city.onChange(place?.name ?? null);
    state.onChange(place?.stateCode ?? null);
    if (place) onPicked?.(place);
  };
  return (
    <CityPicker
      {...row}
      ref={city.ref}
      required={!optional}
      value={city.value ? { name: city.value, stateCode: state.value ?? null } : null}
      error={fieldState.error?.message}
      onChange={set}
      onClear={optional ? () => set(null) : undefined}
    />
  );
}
