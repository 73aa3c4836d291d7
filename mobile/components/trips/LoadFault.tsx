import type { Consignment } from '@lorrybook/domain/bookings/record';
import { type Cargo, TWO_TRUCKS_ADVICE } from '@lorrybook/domain/trips/load';
import type { ReactNode } from 'react';
import { Banner } from '@/components/kit';
import { useNav } from '@/navigation/useNav';

interface LoadFaultProps {
  fault: string;
  load: readonly (Cargo & Pick<Consignment, 'id'>)[];
  onLeave?: () => void;
}

/** Why goods cannot go on a truck. A full load that needs two is offered its second booking. */
export function LoadFault({ fault, load, onLeave }: LoadFaultProps): ReactNode {
  const nav = useNav();
  const full =
    fault.includes(TWO_TRUCKS_ADVICE) && load.find(({ type }) => type === 'ftl');
  const bookSecond = (copyId: string): void => {
    onLeave?.();
    nav.go('BookingForm', { copyId });
  };
  return (
    <Banner
      tone="fault"
      title={fault}
      action={
        full
          ? { label: 'Book the second truck', onPress: () => bookSecond(full.id) }
          : undefined
      }
    />
  );
}
