import { Plus } from '@icons/Plus';
import { idsOf } from '@lorrybook/domain/lists';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { TRIP_STATUS_LABELS, type Trip } from '@lorrybook/domain/trips/record';
import { describeJourney } from '@lorrybook/domain/trips/stops';
import { countOf } from '@lorrybook/domain/words';
import type { ReactNode } from 'react';
import { loadTrip } from '@/actions/trips';
import { usePages } from '@/api/queries';
import { confirm, LinkRow, PickerSheet, toastDone, useAction } from '@/components/kit';
import { useSearch } from '@/hooks/useSearch';
import { useNav } from '@/navigation/useNav';
import { driverLabel } from './wording';

interface ChooseTripSheetProps {
  goods: readonly { id: string; number: string }[];
  fromTripId: string | null;
  onClose: () => void;
}

/** Puts consignments on an open trip, or on a new one. */
export function ChooseTripSheet({
  goods,
  fromTripId,
  onClose,
}: ChooseTripSheetProps): ReactNode {
  const nav = useNav();
  const consignmentIds = idsOf(goods);
  const what =
    goods.length === 1 ? goods[0]?.number : countOf(goods.length, 'consignment');
  const search = useSearch();
  const pages = usePages(
    tripCalls.list,
    { query: { open: 'true', q: search.q } },
    { keepPrevious: true, saved: false }
  );
  const { run } = useAction(async (trip: Trip) => {
    const question = {
      title: `Load ${what} on ${trip.vehicleNo}?`,
      message: 'That trip has left, so the goods will be in transit.',
      action: 'Load it',
    };
    if (trip.status === 'running' && !(await confirm(question))) return;
    const body = { consignmentIds, fromTripId };
    await loadTrip(trip.id, body);
    toastDone(`${what} ${goods.length === 1 ? 'is' : 'are'} on ${trip.vehicleNo}`);
  });
  return (
    <PickerSheet
      title={fromTripId ? 'Move to another trip' : 'Assign to Trip'}
      search={search}
      searchLabel="Vehicle or driver"
      source={{ ...pages, items: pages.items.filter((trip) => trip.id !== fromTripId) }}
      keyOf={(trip) => trip.id}
      describe={(trip) => ({
        label: `${trip.vehicleNo} · ${describeJourney(trip)}`,
        detail: `${TRIP_STATUS_LABELS[trip.status]} · ${driverLabel(trip)}`,
      })}
      onPick={run}
      onClose={onClose}
      emptyMessage="No other trip is planned or running."
      header={
        <LinkRow
          icon={Plus}
          label="New Trip"
          tone="marigold"
          onPress={() => {
            onClose();
            nav.go('TripForm', {
              // A whole load is too long for an address, so the form reads it from the trip.
              ...(goods.length === 1 && { consignmentIds }),
              ...(fromTripId && { fromTripId }),
            });
          }}
        />
      }
    />
  );
}
