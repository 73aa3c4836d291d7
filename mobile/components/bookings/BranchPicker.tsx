import { type Branch, branchCalls } from '@lorrybook/domain/company/branches';
import type { ReactNode } from 'react';
import { usePages } from '@/api/queries';
import { PickerSheet } from '@/components/kit';
import { useSearch } from '@/hooks/useSearch';
import { PickerRow, type PickerRowProps } from './picker-row';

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
  ...row
}: PickerRowProps<Branch, BranchName>): ReactNode {
  return (
    <PickerRow
      {...row}
      value={value?.name}
      sheet={(frame) => (
        <BranchSheet {...frame} selectedId={value?.id} onPick={onChange} />
      )}
    />
  );
}
