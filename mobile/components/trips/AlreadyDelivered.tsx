import { PackageCheck } from '@icons/PackageCheck';
import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/components/kit';
import type { Handover } from '@/features/trips/proof-form';
import { useNav } from '@/navigation/useNav';

export function AlreadyDelivered({ goods }: { goods: Handover }): ReactNode {
  const nav = useNav();
  const { id, number, tripId } = goods;
  return (
    <Screen title={t('Deliver')} subtitle={number}>
      <EmptyState
        icon={PackageCheck}
        title={t('Already delivered')}
        message={t('Its proof of delivery is saved.')}
        action={
          tripId
            ? {
                label: t('Open the trip'),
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
