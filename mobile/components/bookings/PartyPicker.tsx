import { UserPlus } from '@icons/UserPlus';
import type { Place } from '@lorrybook/domain/bookings/route';
import type { Party } from '@lorrybook/domain/parties/calls';
import { type ReactNode, useState } from 'react';
import { type RecentParties, usePartySearch } from '@/api/parties';
import { Divider, LinkRow, PickerSheet } from '@/components/kit';
import { useSearch } from '@/hooks/useSearch';
import { afterTopModal } from '@/platform/modal-turns';
import { partyLine } from './Lookalikes';
import { PartyFormSheet } from './PartyFormSheet';
import { PickerRow, type PickerRowProps } from './picker-row';

interface PartySheetProps {
  title: string;
  selectedId?: string | null;
  /** Whose parties come first. Left out, those of the company's newest bookings. */
  recent?: RecentParties;
  /** False where only an existing party makes sense, as in a filter. */
  canAdd?: boolean;
  /** Where a party that is added most likely is. */
  place?: Place | undefined;
  onAdded?: () => void;
  onPick: (party: Party) => void;
  onClose: () => void;
  header?: ReactNode;
}

/** Finds a party by name or phone, or adds one without leaving the form. */
export function PartySheet({
  selectedId,
  recent = {},
  canAdd = true,
  place,
  onAdded,
  header,
  ...sheet
}: PartySheetProps): ReactNode {
  const search = useSearch(150);
  const source = usePartySearch(search, recent);
  const [adding, setAdding] = useState(false);
  const typed = search.text.trim();
  const addRow = (
    <>
      <LinkRow
        label={typed ? `Add “${typed}”` : 'Add a party'}
        icon={UserPlus}
        tone="marigold"
        trailing={null}
        onPress={() => setAdding(true)}
      />
      <Divider />
      {adding && (
        <PartyFormSheet
          typed={typed}
          place={place}
          onClose={() => setAdding(false)}
          onSaved={(party) => {
            sheet.onPick(party);
            onAdded?.();
            afterTopModal(sheet.onClose);
          }}
        />
      )}
    </>
  );
  return (
    <PickerSheet
      {...sheet}
      search={search}
      searchLabel="Name or phone"
      source={source}
      keyOf={({ id }) => id}
      describe={(party) => ({ label: party.name, detail: partyLine(party) })}
      selectedKey={selectedId}
      onNoMatch={canAdd ? () => setAdding(true) : undefined}
      header={
        <>
          {header}
          {canAdd && addRow}
        </>
      }
    />
  );
}

type PartyPickerProps = PickerRowProps<Party, Party | Pick<Party, 'id' | 'name'>> &
  Pick<PartySheetProps, 'recent' | 'canAdd' | 'place'>;

export function PartyPicker({
  value,
  onChange,
  recent,
  canAdd,
  place,
  ...row
}: PartyPickerProps): ReactNode {
  return (
    <PickerRow
      {...row}
      value={value?.name}
      detail={value && 'phone' in value ? partyLine(value) : undefined}
      sheet={(frame, leadOn) => (
        <PartySheet
          {...frame}
          selectedId={value?.id}
          recent={recent}
          canAdd={canAdd}
          place={place}
          onAdded={leadOn}
          onPick={onChange}
        />
      )}
    />
  );
}
