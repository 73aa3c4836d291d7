import { CircleOff } from '@icons/CircleOff';
import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import {
  type FieldLook,
  LinkRow,
  type PickingOptions,
  PickRow,
  usePicking,
} from '@/components/kit';

interface RowLook extends FieldLook, Omit<PickingOptions, 'disabled'> {
  /** Given where the value is optional. The sheet then offers the placeholder as a choice. */
  onClear?: () => void;
  error?: string;
}

/** What the party, city and branch pickers share. */
export interface PickerRowProps<Picked, Shown = Picked> extends RowLook {
  value: Shown | null | undefined;
  onChange: (picked: Picked) => void;
}

interface OpeningRowProps extends RowLook {
  value: string | undefined;
  detail?: string;
  sheet: (
    frame: { title: string; header: ReactNode; onClose: () => void },
    leadOn: () => void
  ) => ReactNode;
}

/** A row that opens a sheet to pick its value from. */
export function PickerRow({ sheet, onClear, ...row }: OpeningRowProps): ReactNode {
  const {
    isOpen,
    close: onClose,
    leadOn,
    row: opening,
  } = usePicking(row.value !== undefined, row);
  const header = row.value !== undefined && (
    <ClearRow label={row.placeholder} onClear={onClear} onClose={onClose} />
  );
  return (
    <>
      <PickRow {...row} {...opening} />
      {isOpen && sheet({ title: row.label, header, onClose }, leadOn)}
    </>
  );
}

interface ClearRowProps {
  label?: string;
  onClear?: () => void;
  onClose: () => void;
}

export function ClearRow({
  label = t('None'),
  onClear,
  onClose,
}: ClearRowProps): ReactNode {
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
