import { type Control, type Field, type FieldValues, get } from 'react-hook-form';

// react-hook-form has no public way to do either of these, so all use of its insides is here.

export function isFieldMounted<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: string
): boolean {
  return control._names.mount.has(name);
}

/** `setFocus` waits for a timer, and on a busy device the next keys would come first. */
export function focusFieldNow<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: string
): void {
  (get(control._fields, name) as Field | undefined)?._f.ref.focus?.();
}
