import { Warehouse } from '@icons/Warehouse';
import { godownCalls } from '@lorrybook/domain/godown/calls';
import type { ReactNode } from 'react';
import { useCall } from '@/api/queries';
import { useMe } from '@/api/session';
import { Pill } from '@/components/kit';
import { useGodowns } from '@/features/godown/useGodowns';
import { useNav } from '@/navigation/useNav';

/** How many consignments lie at the member's branch. A firm with one branch has none. */
export function useHeldCount(): number {
  const params = { id: useMe().branch.id };
  const enabled = useGodowns().length > 0;
  const { data } = useCall(godownCalls.stock, { params }, { enabled });
  return data ? data.onward.count + data.delivery.count : 0;
}

export function GodownPill(): ReactNode {
  const nav = useNav();
  const count = useHeldCount();
  if (useGodowns().length === 0) return null;
  return (
    <Pill
      icon={Warehouse}
      label="Godown"
      count={count}
      onPress={() => nav.go('Godown')}
    />
  );
}
