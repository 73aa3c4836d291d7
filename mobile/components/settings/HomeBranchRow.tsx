import { Warehouse } from '@icons/Warehouse';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { type ReactNode, useState } from 'react';
import { useCall, usePages } from '@/api/queries';
import { OptionRow, PickerSheet, PickRow } from '@/components/kit';
import { useSearch } from '@/hooks/useSearch';

interface HomeBranchProps {
  branchId: string | null;
  onChange: (branchId: string | null) => void;
}

export function HomeBranchRow({ branchId, onChange }: HomeBranchProps): ReactNode {
  const [open, setOpen] = useState(false);
  const { data: branch } = useCall(
    branchCalls.read,
    { params: { id: branchId ?? '' } },
    { enabled: branchId !== null }
  );
  return (
    <>
      <PickRow
        icon={Warehouse}
        label="Branch"
        value={branchId ? (branch?.name ?? '…') : 'All branches'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Picker branchId={branchId} onChange={onChange} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

function Picker({
  branchId,
  onChange,
  onClose,
}: HomeBranchProps & { onClose: () => void }): ReactNode {
  const search = useSearch();
  const source = usePages(
    branchCalls.list,
    { query: { q: search.q } },
    { keepPrevious: true }
  );
  return (
    <PickerSheet
      title="Branch"
      search={search}
      source={source}
      keyOf={({ id }) => id}
      describe={({ name, code }) => ({ label: name, value: code })}
      selectedKey={branchId}
      onPick={({ id }) => onChange(id)}
      onClose={onClose}
      header={
        <OptionRow
          label="All branches"
          selected={!branchId}
          onPress={() => {
            onChange(null);
            onClose();
          }}
        />
      }
    />
  );
}
