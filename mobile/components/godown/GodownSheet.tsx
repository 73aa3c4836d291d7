import { nameKey } from '@lorrybook/domain/bookings/route';
import type { Godown } from '@lorrybook/domain/godown/calls';
import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import { PickerSheet, wholeList } from '@/components/kit';
import { useGodowns } from '@/features/godown/useGodowns';
import { useSearch } from '@/hooks/useSearch';

interface GodownSheetProps {
  title: string;
  selectedId?: string | null;
  header?: ReactNode;
  onPick: (godown: Godown) => void;
  onClose: () => void;
}

/** Picks a branch from the device's own list, so it serves a driver, and with no signal. */
export function GodownSheet({ selectedId, ...sheet }: GodownSheetProps): ReactNode {
  const search = useSearch();
  const matches = useGodowns().filter(({ name, city }) =>
    nameKey(`${name} ${city}`).includes(nameKey(search.text))
  );
  return (
    <PickerSheet
      {...sheet}
      search={search}
      searchLabel={t('Branch or its town')}
      source={wholeList(matches)}
      keyOf={({ id }) => id}
      describe={({ name, city }) => ({
        label: name,
        detail: name === city ? undefined : city,
      })}
      selectedKey={selectedId}
    />
  );
}
