import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { askThroughSystem, type Question } from '@/platform/action-sheet';
import { Button } from '../Button';
import { Column } from '../layout';
import { Body } from '../text';
import { Sheet } from './Sheet';

type Wording = Omit<Question, 'cancelLabel'> & { cancelLabel?: string };

const useQuestion = create<{
  asked: (Question & { answer: (index: number | null) => void }) | null;
}>(() => ({ asked: null }));

/** Resolves to the index of the chosen action, or null if the user backs out. */
export function chooseAction({
  cancelLabel = t('Cancel'),
  ...rest
}: Wording): Promise<number | null> {
  const question = { ...rest, cancelLabel };
  if (askThroughSystem) return askThroughSystem(question);
  useQuestion.getState().asked?.answer(null);
  return new Promise((answer) =>
    useQuestion.setState({ asked: { ...question, answer } })
  );
}

interface Confirmation extends Omit<Wording, 'actions'> {
  /** The verb on the button, such as "Delete party". */
  action: string;
  danger?: boolean;
}

export async function confirm({
  action,
  danger,
  ...rest
}: Confirmation): Promise<boolean> {
  return (await chooseAction({ ...rest, actions: [{ label: action, danger }] })) === 0;
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('Discard what you entered?'),
    message: t('It has not been saved.'),
    action: t('Discard'),
    cancelLabel: t('Keep editing'),
    danger: true,
  });
}

/** The action sheet of Android and the browser, which have none of their own. */
export function ActionSheetHost(): ReactNode {
  const { asked } = useQuestion();
  if (!asked) return null;

  // A menu, unlike a question, has no answer to suggest.
  const isMenu = asked.actions.length > 2;
  const answer = (index: number | null): void => {
    useQuestion.setState({ asked: null });
    asked.answer(index);
  };
  return (
    <Sheet title={asked.title} onClose={() => answer(null)}>
      {asked.message ? <Body color="$inkSoft">{asked.message}</Body> : null}
      <Column gap="$near">
        {asked.actions.map(({ label, danger }, index) => (
          <Button
            key={label}
            label={label}
            kind={danger ? 'danger' : index === 0 && !isMenu ? 'primary' : 'secondary'}
            onPress={() => answer(index)}
          />
        ))}
        <Button
          kind={isMenu ? 'plain' : 'secondary'}
          label={asked.cancelLabel}
          onPress={() => answer(null)}
        />
      </Column>
    </Sheet>
  );
}
