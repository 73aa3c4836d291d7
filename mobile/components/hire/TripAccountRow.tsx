import { Scale } from '@icons/Scale';
import { isHired, type Trip } from '@lorrybook/domain/trips/record';
import type { ReactNode } from 'react';
import { Group, LinkRow } from '@/components/kit';
import { useNav } from '@/navigation/useNav';

/** It shows no figure, since a driver may be looking over the clerk's shoulder. */
export function TripAccountRow({ trip }: { trip: Trip }): ReactNode {
  const nav = useNav();
  return (
    <Group>
      <LinkRow
        icon={Scale}
        label={isHired(trip) ? 'Hire and result' : 'Result'}
        onPress={() => nav.go('TripAccount', { id: trip.id })}
      />
    </Group>
  );
}
