import { UserRound } from '@icons/UserRound';
import { hasSignedIn, type Member, memberCalls } from '@lorrybook/domain/company/members';
import { isStaff, ROLE_LABELS } from '@lorrybook/domain/company/roles';
import { formatPhone } from '@lorrybook/domain/india/phone';
import { type ReactNode, useState } from 'react';
import { usePages } from '@/api/queries';
import { ClearRow, type PickerRowProps } from '@/components/bookings/picker-row';
import { PickerSheet, PickRow } from '@/components/kit';
import { useSearch } from '@/hooks/useSearch';

export type Named = Pick<Member, 'id' | 'name'>;

interface DriverPickerProps extends PickerRowProps<Named> {
  /** Leaves out drivers, who cannot run a hired truck. */
  staffOnly?: boolean;
}

function DriverSheet({
  label,
  value,
  onChange,
  staffOnly,
  placeholder,
  onClear,
  onClose,
}: DriverPickerProps & { onClose: () => void }): ReactNode {
  const search = useSearch();
  const pages = usePages(
    memberCalls.list,
    { query: { q: search.q, active: 'true' } },
    { keepPrevious: true }
  );
  const items = pages.items.filter(({ role }) => !staffOnly || isStaff(role));
  return (
    <PickerSheet
      title={label}
      search={search}
      searchLabel="Name or phone"
      source={{ ...pages, items }}
      keyOf={({ id }) => id}
      describe={({ name, role, phone, ...account }) => ({
        label: name,
        detail: [
          ROLE_LABELS[role],
          phone && formatPhone(phone),
          !hasSignedIn(account) && 'Not signed in yet',
        ]
          .filter(Boolean)
          .join(' · '),
      })}
      selectedKey={value?.id}
      onPick={onChange}
      onClose={onClose}
      header={<ClearRow label={placeholder} onClear={onClear} onClose={onClose} />}
      emptyMessage="An admin invites drivers under More, Settings, Staff."
    />
  );
}

export function DriverPicker(props: DriverPickerProps): ReactNode {
  const [open, setOpen] = useState(false);
  const { label, value, placeholder, hint, error, ref } = props;
  return (
    <>
      <PickRow
        {...{ label, placeholder, hint, error, ref }}
        icon={UserRound}
        value={value?.name}
        onPress={() => setOpen(true)}
      />
      {open && <DriverSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
