import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button } from '../Button';
import { SubmitContext } from '../form/submit-context';
import { type DoubtsOf, type Save, useSubmit } from '../form/useSubmit';
import { confirmDiscard } from './action-sheet';
import { Sheet } from './Sheet';

/** What `onSave` gives where the user backed out of a question, and nothing was saved. */
export const STAYS_OPEN = Symbol('stays open');

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** The sheet closes once this resolves. If it throws, the form stays filled. */
  onSave: Save<Output>;
  doubtsOf?: DoubtsOf<Output>;
  onClose: () => void;
  action?: string;
  danger?: boolean;
  /** Under the main button, such as Delete. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A small form in a sheet. It asks before typed text is lost, and Enter saves. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  doubtsOf,
  onClose,
  action = t('Save'),
  danger = false,
  footer,
  children,
}: FormSheetProps<Values, Output>): ReactNode {
  const { submit, busy } = useSubmit(
    form,
    async (values, edit) => {
      if ((await onSave(values, edit)) !== STAYS_OPEN) onClose();
    },
    doubtsOf
  );
  const mayClose = form.formState.isDirty ? confirmDiscard : undefined;
  return (
    <Sheet title={title} onClose={onClose} mayClose={mayClose}>
      <SubmitContext value={submit}>{children}</SubmitContext>
      <Button
        label={action}
        kind={danger ? 'danger' : 'primary'}
        busy={busy}
        onPress={submit}
      />
      {footer}
    </Sheet>
  );
}
