import { Check } from '@icons/Check';
import type { ReactNode } from 'react';
import { PressableRow, type RowProps, ValueRow } from '../rows';

interface OptionRowProps extends RowProps {
  selected?: boolean;
  onPress: () => void;
}

export function OptionRow({ selected, onPress, ...row }: OptionRowProps): ReactNode {
  return (
    <PressableRow accessibilityState={{ selected }} onPress={onPress}>
      <ValueRow trailing={selected && <Check size={20} color="$marigold" />} {...row} />
    </PressableRow>
  );
}
