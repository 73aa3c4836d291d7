import { describeChanges } from '@lorrybook/domain/api/edit-words';
import {
  type CheckedEdit,
  editBetween,
  mergeEdits,
  type Values,
} from '@lorrybook/domain/api/edits';
import { Refusal } from '@lorrybook/domain/api/problem';
import { chooseAction } from '../sheet/action-sheet';

/** The stored values of an edit's fields, if it was refused because someone else changed them. */
export function clashOf(error: unknown, { was }: CheckedEdit<Values>): Values | null {
  if (!(error instanceof Refusal && error.code === 'stale_edit')) return null;
  const isOfThisEdit = error.extras.errors?.every(({ path }) => path in was);
  return isOfThisEdit ? (error.extras.stored as Values) : null;
}

/** Asks whose values stand, and gives the edit to send again. Null if the user goes back. */
export async function askWhoseStands<Fields>(
  { was: base, ...mine }: CheckedEdit<Fields>,
  theirs: Values
): Promise<CheckedEdit<Fields> | null> {
  const versions = { base, mine, theirs };
  const { values, clashes } = mergeEdits(versions);
  const choice = await chooseAction({
    title: 'Someone else changed this too',
    message: describeChanges<Values>(versions, { names: clashes, clashes }).join('\n'),
    actions: [{ label: 'Keep theirs' }, { label: 'Replace with mine' }],
    cancelLabel: 'Keep editing',
  });
  if (choice === null) return null;
  const kept =
    choice === 0 ? mergeEdits({ base, mine: theirs, theirs: mine }).values : values;
  return editBetween(theirs, kept) as CheckedEdit<Fields>;
}
