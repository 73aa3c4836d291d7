import { Wallet } from '@icons/Wallet';
import { driverCashCalls } from '@lorrybook/domain/cash/calls';
import type { ReactNode } from 'react';
import { useCall } from '@/api/queries';
import { Group, LinkRow } from '@/components/kit';
import { useNav } from '@/navigation/useNav';
import { holdingOf } from './wording';

/** A driver's balance, which he can reach between trips too. */
export function OwnCashRow(): ReactNode {
  const nav = useNav();
  const own = useCall(driverCashCalls.holders, {}).data?.items[0];
  if (!own) return null;
  return (
    <Group>
      <LinkRow
        icon={Wallet}
        {...holdingOf(own.balancePaise)}
        onPress={() => nav.go('TripCash', { id: own.tripId })}
      />
    </Group>
  );
}
