import { Truck } from '@icons/Truck';
import { sumOf } from '@lorrybook/domain/lists';
import { groupDigits } from '@lorrybook/domain/money';
import {
  CONCERN_LABELS,
  CONCERNS,
  type Concern,
  journeyCalls,
} from '@lorrybook/domain/tracking/journey';
import { countOf } from '@lorrybook/domain/words';
import { type ReactNode, useMemo, useState } from 'react';
import { useCall, usePages } from '@/api/queries';
import { PagedList, Screen, Segmented } from '@/components/kit';
import { BoardCard } from '@/components/tracking/BoardCard';
import { useIsShown } from '@/features/tracking/useShownPosition';
import { useNav } from '@/navigation/useNav';

/** A truck falls silent without any event, so the order is fetched on a timer. */
const REORDER_MS = 30_000;

export function BoardScreen(): ReactNode {
  const nav = useNav();
  const [shown, setShown] = useState<Concern | 'all'>('all');
  const concern = shown === 'all' ? undefined : shown;
  const options = { refetchInterval: useIsShown() ? REORDER_MS : undefined };
  const { data: counts } = useCall(journeyCalls.boardCounts, {}, options);
  const pages = usePages(journeyCalls.board, { query: { concern } }, options);
  // A trip whose concern changes between two pages can be on both.
  const items = useMemo(
    () => [...new Map(pages.items.map((trip) => [trip.id, trip])).values()],
    [pages.items]
  );
  const running = counts ? sumOf(CONCERNS, (each) => counts[each]) : 0;
  const filters = CONCERNS.filter((each) => each !== 'none').map((value) => ({
    value,
    label: `${CONCERN_LABELS[value]} ${groupDigits(String(counts?.[value] ?? 0))}`,
  }));
  return (
    <Screen
      title="Board"
      subtitle={running > 0 ? `${countOf(running, 'trip')} running` : undefined}
      body="list"
      toolbar={
        running > 0 && (
          <Segmented<Concern | 'all'>
            label="Show"
            options={[{ value: 'all', label: 'All' }, ...filters]}
            value={shown}
            onChange={setShown}
          />
        )
      }
    >
      <PagedList
        source={{ ...pages, items }}
        keyOf={({ id }) => id}
        headingOf={concern ? undefined : (trip) => CONCERN_LABELS[trip.concern]}
        renderItem={(trip) => (
          <BoardCard trip={trip} onPress={() => nav.go('TripDetail', { id: trip.id })} />
        )}
        empty={{
          icon: Truck,
          title: 'No trips are running',
          message:
            'Every truck on the road shows here, with the silent, the stopped and the late first.',
          action: {
            label: 'See trips',
            kind: 'secondary',
            onPress: () => nav.go('Trips'),
          },
        }}
        onClearFilters={concern && (() => setShown('all'))}
      />
    </Screen>
  );
}
