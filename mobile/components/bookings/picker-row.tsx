import { CircleOff } from '@icons/CircleOff';
import type { ReactNode, Ref } from 'react';
import type { View } from 'react-native';
import { type FieldLook, LinkRow } from '@/components/kit';

/** What the party, city and branch rows share. */
export interface PickerRowProps<Picked, Shown = Picked> extends FieldLook {
  value: Shown | null | undefined;
  onChange: (picked: Picked) => void;
  /** Given where the value is optional. The sheet then offers the placeholder as a choice. */
  onClear?: () => void;
  error?: string;
  ref?: Ref<View>;
}

interface ClearRowProps {
  label?: string;
  onClear?: () => void;
  onClose: () => void;
}

export function ClearRow({ label = 'None', onClear, onClose }: ClearRowProps): ReactNode {
  if (!onClear) return null;
  return (
    <LinkRow
      label={label}
      icon={CircleOff}
      trailing={null}
      onPress={() => {
        onClear();
        onClose();
      }}
    />
  );
}
