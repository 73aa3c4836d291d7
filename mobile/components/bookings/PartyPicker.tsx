import { UserPlus } from '@icons/UserPlus';
import { formatPhone } from '@lorrybook/domain/india/phone';
import type { Party } from '@lorrybook/domain/parties/calls';
import { type ReactNode, useState } from 'react';
import { type RecentParties, usePartySearch } from '@/api/parties';
import { Divider, LinkRow, PickerSheet } from '@/components/kit';
import { useSearch } from '@/hooks/useSearch';
import { afterTopModal } from '@/platform/modal-turns';
import { PartyFormSheet } from './PartyFormSheet';
import { PickerRow, type PickerRowProps } from './picker-row';

export function partyLine({ city, phone }: Party): string {
  return `${city || 'No city'} · ${formatPhone(phone) || 'No phone'}`;
}

interface PartySheetProps {
  title: string;
  selectedId?: string | null;
  /** Whose parties come first. Left out, those of the company's newest bookings. */
  recent?: RecentParties;
  /** False where only an existing party makes sense, as in a filter. */
  canAdd?: boolean;
  onPick: (party: Party) => void;
  onClose: () => void;
  header?: ReactNode;
}

/** Finds a party by name or phone, or adds one without leaving the form. */
export function PartySheet({
  selectedId,
  recent = {},
  canAdd = true,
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
          onClose={() => setAdding(false)}
          onSaved={(party) => {
            sheet.onPick(party);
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
  Pick<PartySheetProps, 'recent' | 'canAdd'>;

export function PartyPicker({
  value,
  onChange,
  recent,
  canAdd,
  ...row
}: PartyPickerProps): ReactNode {
  return (
    <PickerRow
      {...row}
      value={value?.name}
      detail={value && 'phone' in value ? partyLine(value) : undefined}
      sheet={(frame) => (
        <PartySheet
          {...frame}
          selectedId={value?.id}
          recent={recent}
          canAdd={canAdd}
          onPick={onChange}
        />
      )}
    />
  );
}
