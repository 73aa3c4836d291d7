import { type Branch, branchCalls } from '@lorrybook/domain/company/branches';
import { type ReactNode, useState } from 'react';
import { usePages } from '@/api/queries';
import { PickerSheet, PickRow } from '@/components/kit';
import { useSearch } from '@/hooks/useSearch';
import { ClearRow, type PickerRowProps } from './picker-row';

export type BranchName = Pick<Branch, 'id' | 'name'>;

interface BranchSheetProps {
  title: string;
  selectedId?: string | null;
  onPick: (branch: Branch) => void;
  onClose: () => void;
  header?: ReactNode;
}

export function BranchSheet({ selectedId, ...sheet }: BranchSheetProps): ReactNode {
  const search = useSearch();
  const source = usePages(
    branchCalls.list,
    { query: { q: search.q } },
    { keepPrevious: true, saved: !search.q }
  );
  return (
    <PickerSheet
      {...sheet}
      search={search}
      searchLabel="Branch name or code"
      source={source}
      keyOf={({ id }) => id}
      describe={({ name, code, city }) => ({ label: name, detail: `${code} · ${city}` })}
      selectedKey={selectedId}
    />
  );
}

export function BranchPicker({
  value,
  onChange,
  onClear,
  ...row
}: PickerRowProps<Branch, BranchName>): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <PickRow {...row} value={value?.name} onPress={() => setOpen(true)} />
      {open && (
        <BranchSheet
          title={row.label}
          selectedId={value?.id}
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
