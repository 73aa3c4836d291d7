import type { Control, FieldValues } from 'react-hook-form';

// react-hook-form has no public way to tell this, so all use of its insides is here.

export function isFieldMounted<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: string
): boolean {
  return control._names.mount.has(name);
}
