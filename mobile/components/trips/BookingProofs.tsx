import { FileUp } from '@icons/FileUp';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { podCalls } from '@lorrybook/domain/pods/calls';
import type { ReactNode } from 'react';
import { useCall } from '@/api/queries';
import { Button, Loaded, Section } from '@/components/kit';
import { useNav } from '@/navigation/useNav';
import { PodCard } from './PodCard';

/** The proofs of a delivered consignment. One that a partner delivered may have none yet. */
export function BookingProofs({ booking }: { booking: ConsignmentDetail }): ReactNode {
  const nav = useNav();
  const query = useCall(podCalls.list, { params: { id: booking.id } });
  const several = (query.data?.items.length ?? 0) > 1;
  return (
    <Section
      title="Proof of delivery"
      note={
        several
          ? 'It was recorded more than once. The first proof is the one that delivered it.'
          : undefined
      }
    >
      <Loaded query={query}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((pod) => (
              <PodCard
                key={pod.id}
                pod={pod}
                number={booking.number}
                fetchedAt={query.dataUpdatedAt}
              />
            ))
          ) : (
            <Button
              kind="secondary"
              icon={FileUp}
              label="Attach POD"
              onPress={() => nav.go('Deliver', { consignmentId: booking.id })}
            />
          )
        }
      </Loaded>
    </Section>
  );
}
