import { Handshake } from '@icons/Handshake';
import { hireCalls, type OpenHires } from '@lorrybook/domain/hire/calls';
import { formatRupees } from '@lorrybook/domain/money';
import { formatDay } from '@lorrybook/domain/time';
import type { ReactNode } from 'react';
import { usePages } from '@/api/queries';
import { PodBadge } from '@/components/hire/PodBadge';
import { BigAmount, NamedAmount } from '@/components/invoices/amounts';
import { Caption, Card, PagedList, Screen, Spread } from '@/components/kit';
import { useNav } from '@/navigation/useNav';

export function OpenHiresScreen(): ReactNode {
  const nav = useNav();
  const hires = usePages(hireCalls.open, { query: {} });
  const first = hires.data?.pages[0] as OpenHires | undefined;
  return (
    <Screen title="Hire to pay" body="list">
      <PagedList
        source={hires}
        keyOf={({ tripId }) => tripId}
        headingOf={(hire) =>
          `${hire.ownerName} · ${formatRupees(hire.ownerBalancePaise)}`
        }
        renderItem={(hire) => (
          <Card gap="$tight" onPress={() => nav.go('TripAccount', { id: hire.tripId })}>
            <NamedAmount name={hire.vehicleNo} paise={hire.balancePaise} />
            <Spread>
              <Caption>
                {hire.tripNumber} · {formatDay(hire.day)}
              </Caption>
              <PodBadge pods={hire} />
            </Spread>
          </Card>
        )}
        aside={
          first &&
          hires.items.length > 0 && (
            <Card gap="$tight" padding="$margin">
              <Caption>Owed to truck owners</Caption>
              <BigAmount paise={first.totalPaise} />
            </Card>
          )
        }
        empty={{
          icon: Handshake,
          title: 'No hire is owed',
          message:
            'Enter a hired truck’s owner and hire on its trip, under Hire and result.',
        }}
      />
    </Screen>
  );
}
