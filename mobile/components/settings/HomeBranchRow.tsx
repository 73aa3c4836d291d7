import { Warehouse } from '@icons/Warehouse';
import { branchCalls } from '@lorrybook/domain/company/branches';
import type { ReactNode } from 'react';
import { useCall } from '@/api/queries';
import { BranchPicker } from '@/components/bookings/BranchPicker';

interface HomeBranchRowProps {
  branchId: string | null;
  onChange: (branchId: string | null) => void;
}

/** A member holds only their branch's id, so its name is fetched. */
export function HomeBranchRow({ branchId, onChange }: HomeBranchRowProps): ReactNode {
  const { data: branch } = useCall(
    branchCalls.read,
    { params: { id: branchId ?? '' } },
    { enabled: branchId !== null }
  );
  return (
    <BranchPicker
      icon={Warehouse}
      label="Branch"
      placeholder="All branches"
      value={branchId ? (branch ?? { id: branchId, name: '…' }) : null}
      onChange={({ id }) => onChange(id)}
      onClear={() => onChange(null)}
    />
  );
}
