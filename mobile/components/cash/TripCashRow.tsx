import { Wallet } from '@icons/Wallet';
import { driverCashCalls } from '@lorrybook/domain/cash/calls';
import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import { useCall } from '@/api/queries';
import { useMe } from '@/api/session';
import { Group, LinkRow } from '@/components/kit';
import { useNav } from '@/navigation/useNav';

/** A hired driver's costs are his owner's, so his link has no such row. */
export function TripCashRow({ tripId }: { tripId: string }): ReactNode {
  const nav = useNav();
  const { role, linkTripId } = useMe().member;
  // Saves his account on the device, for when he opens it with no signal.
  useCall(
    driverCashCalls.ofTrip,
    { params: { id: tripId } },
    { enabled: role === 'driver' && !linkTripId }
  );
  if (linkTripId) return null;
  return (
    <Group>
      <LinkRow
        icon={Wallet}
        label={t('Cash and expenses')}
        onPress={() => nav.go('TripCash', { id: tripId })}
      />
    </Group>
  );
}
