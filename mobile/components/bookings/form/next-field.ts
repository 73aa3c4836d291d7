import type { FieldPath } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { focusFieldNow } from '@/components/kit';
import type { BookingFormState, BookingValues } from '@/features/bookings/form-values';

/** Makes Enter, or a keypad's Next, move on to another field and not save. */
export function thenGoTo(
  form: BookingFormState,
  name: FieldPath<BookingValues>
): TextInputProps {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => focusFieldNow(form.control, name),
  };
}
