import { Store } from '@icons/Store';
import { isDeliveryBranch } from '@lorrybook/domain/bookings/place';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import { godownCalls } from '@lorrybook/domain/godown/calls';
import type { ReactNode } from 'react';
import { useCall } from '@/api/queries';
import { Button } from '@/components/kit';
import { useNav } from '@/navigation/useNav';

/** Shows only for goods that wait at their delivery branch. */
export function CounterButton({ booking }: { booking: Consignment }): ReactNode {
  const nav = useNav();
  const { atBranchId, consigneeId, status, flag } = booking;
  const isWaiting = atBranchId !== null && status === 'arrived' && !flag;
  const { data } = useCall(godownCalls.list, {}, { enabled: isWaiting });
  const branch = data?.items.find(({ id }) => id === atBranchId);
  if (!isWaiting || !branch || !isDeliveryBranch(booking, branch)) return null;
  return (
    <Button
      icon={Store}
      label="Deliver at the counter"
      onPress={() => nav.go('CounterDelivery', { branchId: branch.id, consigneeId })}
    />
  );
}
