import {
  type Values as AnyValues,
  type CheckedEdit,
  editBetween,
} from '@lorrybook/domain/api/edits';
import { Refusal } from '@lorrybook/domain/api/problem';
import type { Doubt } from '@lorrybook/domain/doubts';
import { faultText, t } from '@lorrybook/domain/language/translate';
import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { Platform } from 'react-native';
import { confirm } from '../sheet/action-sheet';
import { toastFailure } from '../toast';
import { useAction } from '../useAction';
import { askWhoseStands, clashOf } from './clashes';
import { isFieldMounted } from './mounted-fields';
import { hasUnreadable } from './unreadable-fields';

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

const CHECK_THE_RED = faultText('Check the details marked in red');

/** A browser scrolls to the first error. A phone does so only for a typed field. */
function pointAtErrors(): void {
  if (Platform.OS !== 'web') toastFailure(CHECK_THE_RED);
}

/** What is unlikely among a form's values. */
export type DoubtsOf<Output> = (values: Output) => (Doubt | null | false)[];

async function standsBy(doubts: ReturnType<DoubtsOf<unknown>>): Promise<boolean> {
  for (const doubt of doubts) {
    if (!doubt) continue;
    const { question: title, reason: message } = doubt;
    if (
      !(await confirm({
        title,
        message,
        action: t('Yes, that is right'),
        cancelLabel: t('Correct it'),
      }))
    )
      return false;
  }
  return true;
}

/** A new record is made from `values`. A stored one is sent only `edit`, which is what the user changed. */
export type Save<Output> = (values: Output, edit: CheckedEdit<Output>) => unknown;

async function saveThroughClashes<Output>(
  save: Save<Output>,
  values: Output,
  edit: CheckedEdit<Output>
): Promise<void> {
  try {
    await save(values, edit);
  } catch (error) {
    const theirs = clashOf(error, edit);
    if (!theirs) throw error;
    const agreed = await askWhoseStands(edit, theirs);
    if (agreed) await saveThroughClashes(save, values, agreed);
  }
}

/**
 * Checks the form, asks about each doubt, then saves. A refusal lands on its field, and any other failure in a
 * toast with Retry. Either way the form stays filled.
 */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: Save<Output>,
  doubtsOf?: DoubtsOf<Output>
): { submit: () => Promise<void>; busy: boolean } {
  // A retry is not questioned again, though its own first try may have changed what is due.
  const settled = useRef<string>(undefined);
  const { run, busy } = useAction(() =>
    form.handleSubmit(async (values) => {
      if (hasUnreadable(form.control)) return toastFailure(CHECK_THE_RED);
      if (doubtsOf && settled.current !== JSON.stringify(values)) {
        if (!(await standsBy(doubtsOf(values)))) return;
        settled.current = JSON.stringify(values);
      }
      try {
        const edit = editBetween(form.formState.defaultValues ?? {}, values as AnyValues);
        await saveThroughClashes(save, values, edit as CheckedEdit<Output>);
      } catch (error) {
        if (!showFieldErrors(form, error)) throw error;
      }
    }, pointAtErrors)()
  );
  return { submit: () => run(), busy };
}
