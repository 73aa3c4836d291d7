import { Refusal } from '@lorrybook/domain/api/problem';
import { createContext } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { Platform } from 'react-native';
import { toastFailure } from '../toast';
import { useAction } from '../useAction';
import { isFieldMounted } from './mounted-fields';
import { hasUnreadable } from './unreadable-fields';

/** Within it, Enter in a one-line field submits. */
export const SubmitContext = createContext<(() => unknown) | undefined>(undefined);

/** Puts a refusal's errors on the fields that they name. False if it names none of them. */
export function showFieldErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown
): boolean {
  if (!(error instanceof Refusal)) return false;
  // An error on a value that has no field, such as an id, would be seen by nobody.
  const shown = (error.extras.errors ?? []).filter(({ path }) =>
    isFieldMounted(form.control, path)
  );
  shown.forEach(({ path, message }, index) => {
    form.setError(path as Path<Values>, { message }, { shouldFocus: index === 0 });
  });
  return shown.length > 0;
}

const CHECK_THE_RED = 'Check the details marked in red';

/** A browser scrolls to the first error. A phone does so only for a typed field. */
function pointAtErrors(): void {
  if (Platform.OS !== 'web') toastFailure(CHECK_THE_RED);
}

/**
 * Checks the form, then saves. A refusal lands on its field, and any other failure in a
 * toast with Retry. Either way the form stays filled.
 */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => unknown
): { submit: () => Promise<void>; busy: boolean } {
  const { run, busy } = useAction(() =>
    form.handleSubmit(async (values) => {
      if (hasUnreadable(form.control)) return toastFailure(CHECK_THE_RED);
      try {
        await save(values);
      } catch (error) {
        if (!showFieldErrors(form, error)) throw error;
      }
    }, pointAtErrors)()
  );
  return { submit: () => run(), busy };
}
