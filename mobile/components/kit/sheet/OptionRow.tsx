import { Check } from '@icons/Check';
import { memo, type ReactNode } from 'react';
import { PressableRow, type RowProps, ValueRow } from '../rows';

interface OptionRowProps extends RowProps {
  selected?: boolean;
  onPress: () => void;
}

/** A search redraws its options at each key, and most of them have not changed. */
const OptionText = memo(ValueRow);

export function OptionRow({ selected, onPress, ...row }: OptionRowProps): ReactNode {
  return (
    <PressableRow accessibilityState={{ selected }} onPress={onPress}>
      <OptionText
        trailing={selected && <Check size="$icon" color="$marigold" />}
        {...row}
      />
    </PressableRow>
  );
}
