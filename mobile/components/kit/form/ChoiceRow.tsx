import type { ReactNode } from 'react';
import { useSearch } from '@/hooks/useSearch';
import type { Option } from '../choices';
import { Group } from '../Group';
import { wholeList } from '../list/paged-source';
import { OptionRow } from '../sheet/OptionRow';
import { PickerSheet } from '../sheet/PickerSheet';
import { Sheet } from '../sheet/Sheet';
import { PickRow, type PickRowProps } from './FieldRow';
import { usePicking } from './usePicking';

const MOST_WITHOUT_SEARCH = 12;

interface Choice<T> {
  options: readonly Option<T>[];
  value: T | null | undefined;
  onChange: (value: T) => void;
}

type ChoiceSheetProps<T> = Choice<T> & { title: string; onClose: () => void };

/** A fixed list of options in a sheet. A long one gets a search box. */
function ChoiceSheet<T>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<T>): ReactNode {
  const search = useSearch(0);
  if (options.length > MOST_WITHOUT_SEARCH) {
    const wanted = search.text.trim().toLowerCase();
    return (
      <PickerSheet
        title={title}
        search={search}
        source={wholeList(
          options.filter(({ label }) => label.toLowerCase().includes(wanted))
        )}
        keyOf={(option) => String(option.value)}
        describe={({ label, detail }) => ({ label, detail })}
        selectedKey={String(value)}
        onPick={(option) => onChange(option.value)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Group>
        {options.map((option) => (
          <OptionRow
            key={option.label}
            label={option.label}
            detail={option.detail}
            selected={option.value === value}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}

type ChoiceRowProps<T> = Choice<T> & Omit<PickRowProps, 'value' | 'onPress'>;

export function ChoiceRow<T>({
  options,
  value,
  onChange,
  ...row
}: ChoiceRowProps<T>): ReactNode {
  const shown = options.find((option) => option.value === value)?.label;
  const picking = usePicking(shown !== undefined, row);
  return (
    <>
      <PickRow {...row} {...picking.row} value={shown} />
      {picking.isOpen && (
        <ChoiceSheet
          title={row.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={picking.close}
        />
      )}
    </>
  );
}
