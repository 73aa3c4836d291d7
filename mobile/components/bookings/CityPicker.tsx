import type { Place } from '@lorrybook/domain/bookings/route';
import { stateName } from '@lorrybook/domain/india/states';
import { type ReactNode, useState } from 'react';
import { placeKey, usePlaceSearch } from '@/api/places';
import { useMe } from '@/api/session';
import { PickerSheet, PickRow } from '@/components/kit';
import { useSearch } from '@/hooks/useSearch';
import { ClearRow, type PickerRowProps } from './picker-row';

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
      searchLabel="City or town"
      source={source}
      keyOf={placeKey}
      describe={(place) =>
        place.typed
          ? { label: `Use “${place.name}”`, tone: 'marigold' }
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
  onClear,
  ...row
}: PickerRowProps<Place>): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <PickRow
        {...row}
        value={value?.name}
        detail={stateOf(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <CitySheet
          title={row.label}
          selected={value}
          onPick={onChange}
          onClose={close}
          header={
            value && (
              <ClearRow label={row.placeholder} onClear={onClear} onClose={close} />
            )
          }
        />
      )}
    </>
  );
}
