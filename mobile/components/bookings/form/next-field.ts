import { type Field, type FieldPath, get } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { BookingFormState, BookingValues } from '@/features/bookings/form-values';

/** Makes Enter, or a keypad's Next, move on to another field and not save. */
export function thenGoTo(
  form: BookingFormState,
  name: FieldPath<BookingValues>
): TextInputProps {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    // `setFocus` waits for a timer, and on a busy device the next keys would come first.
    onSubmitEditing: () =>
      (get(form.control._fields, name) as Field | undefined)?._f.ref.focus?.(),
  };
}
