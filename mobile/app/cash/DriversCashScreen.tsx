import { Wallet } from '@icons/Wallet';
import { driverCashCalls } from '@lorrybook/domain/cash/calls';
import type { ReactNode } from 'react';
import { useCall } from '@/api/queries';
import { holdingOf } from '@/components/cash/wording';
import {
  Caption,
  Card,
  Loaded,
  PagedList,
  Screen,
  Spread,
  Strong,
  wholeList,
} from '@/components/kit';
import { useNav } from '@/navigation/useNav';

export function DriversCashScreen(): ReactNode {
  const nav = useNav();
  const query = useCall(driverCashCalls.holders, {});
  return (
    <Screen title="Drivers’ cash" body="list">
      <Loaded query={query}>
        {({ items }) => (
          <PagedList
            source={{ ...wholeList(items), refetch: query.refetch }}
            keyOf={({ memberId }) => memberId}
            renderItem={({ memberId, name, balancePaise, tripId }) => {
              const { label, value, tone = 'ink' } = holdingOf(balancePaise);
              return (
                <Card
                  gap="$hair"
                  onPress={() => nav.go('TripCash', { id: tripId, memberId })}
                >
                  <Spread>
                    <Strong>{name}</Strong>
                    <Strong color={`$${tone}`}>{value}</Strong>
                  </Spread>
                  <Caption>{label}</Caption>
                </Card>
              );
            }}
            empty={{
              icon: Wallet,
              title: 'Every driver is settled',
              message: 'Give an advance from a trip, under Cash and expenses.',
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
