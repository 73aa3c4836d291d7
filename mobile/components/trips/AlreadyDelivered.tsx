import { PackageCheck } from '@icons/PackageCheck';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/components/kit';
import type { Handover } from '@/features/trips/proof-form';
import { useNav } from '@/navigation/useNav';

export function AlreadyDelivered({ goods }: { goods: Handover }): ReactNode {
  const nav = useNav();
  const { id, number, tripId } = goods;
  return (
    <Screen title="Deliver" subtitle={number}>
      <EmptyState
        icon={PackageCheck}
        title="Already delivered"
        message="Its proof of delivery is saved."
        action={
          tripId
            ? {
                label: 'Open the trip',
                onPress: () => nav.replace('TripDetail', { id: tripId }),
              }
            : {
                label: 'Open the booking',
                onPress: () => nav.replace('BookingDetail', { id }),
              }
        }
      />
    </Screen>
  );
}
