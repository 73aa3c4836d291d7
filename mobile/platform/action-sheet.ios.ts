import { ActionSheetIOS } from 'react-native';
import type { Question } from './action-sheet';

export function askThroughSystem({
  title,
  message,
  actions,
  cancelLabel,
}: Question): Promise<number | null> {
  return new Promise((resolve) =>
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title,
        message,
        options: [...actions.map(({ label }) => label), cancelLabel],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap(({ danger }, at) => (danger ? [at] : [])),
      },
      (index) => resolve(index < actions.length ? index : null)
    )
  );
}
