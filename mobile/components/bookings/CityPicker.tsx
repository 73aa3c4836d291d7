import type { Place } from '@lorrybook/domain/bookings/route';
import { stateName } from '@lorrybook/domain/india/states';
import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import { placeKey, usePlaceSearch } from '@/api/places';
import { useMe } from '@/api/session';
import { PickerSheet } from '@/components/kit';
import { useSearch } from '@/hooks/useSearch';
import { PickerRow, type PickerRowProps } from './picker-row';

interface CitySheetProps {
  title: string;
  selected?: Place | null;
  onPick: (place: Place) => void;
  onClose: () => void;
  header?: ReactNode;
}

const stateOf = (place?: Place | null): string | undefined =>
  place?.stateCode ? stateName(place.stateCode) : undefined;

/** Picks a town from the list, or takes any text. Offline it offers the recent ones. */
export function CitySheet({ selected, onPick, ...sheet }: CitySheetProps): ReactNode {
  const { branch } = useMe();
  const search = useSearch(150);
  const source = usePlaceSearch(search, [
    { name: branch.city, stateCode: branch.stateCode },
  ]);
  return (
    <PickerSheet
      {...sheet}
      search={search}
      searchLabel={t('City or town')}
      source={source}
      keyOf={placeKey}
      describe={(place) =>
        place.typed
          ? { label: t('Use “{name}”', { name: place.name }), tone: 'marigold' }
          : { label: place.name, value: stateOf(place) }
      }
      selectedKey={selected && placeKey(selected)}
      onPick={({ name, stateCode }) => onPick({ name, stateCode })}
    />
  );
}

export function CityPicker({
  value,
  onChange,
  ...row
}: PickerRowProps<Place>): ReactNode {
  return (
    <PickerRow
      {...row}
      value={value?.name}
      detail={stateOf(value)}
      sheet={(frame) => <CitySheet {...frame} selected={value} onPick={onChange} />}
    />
  );
}
