import { ListFilter } from '@icons/ListFilter';
import { Plus } from '@icons/Plus';
import { Radar } from '@icons/Radar';
import { Truck } from '@icons/Truck';
import { t } from '@lorrybook/domain/language/translate';
import { dayHeading, indianDay } from '@lorrybook/domain/time';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { Trip } from '@lorrybook/domain/trips/record';
import { type ReactNode, useState } from 'react';
import { serverToday } from '@/api/clock';
import { usePages } from '@/api/queries';
import { PagedList, Pill, Screen, SearchBox } from '@/components/kit';
import { OnTheRoadCard } from '@/components/trips/OnTheRoadCard';
import { TripCard } from '@/components/trips/TripCard';
import { TripFilterSheet, type TripFilters } from '@/components/trips/TripFilterSheet';
import { withQueuedStatus } from '@/features/trips/trip-jobs';
import { useIsStaff, useOwnTrips } from '@/features/trips/useTrip';
import { useSearch } from '@/hooks/useSearch';
import { useNav } from '@/navigation/useNav';
import { useJobs } from '@/outbox/jobs';

export function TripsScreen(): ReactNode {
  const nav = useNav();
  const staff = useIsStaff();
  const search = useSearch();
  const [filters, setFilters] = useState<TripFilters>({});
  const [filtering, setFiltering] = useState(false);
  const filterCount = Object.values(filters).filter(Boolean).length;
  const isNarrowed = filterCount > 0 || search.q !== undefined;
  const query = {
    q: search.q,
    status: filters.status,
    driverMemberId: filters.driver?.id,
    needsAttention: filters.needsAttention ? ('true' as const) : undefined,
  };
  const pages = usePages(
    tripCalls.list,
    { query },
    { keepPrevious: true, saved: !isNarrowed }
  );
  const jobs = useJobs(pages.dataUpdatedAt);

  const open = useOwnTrips().filter(({ status }) => status !== 'completed');
  const own = isNarrowed ? [] : open;
  const others = pages.items
    .filter(({ id }) => !own.some((trip) => trip.id === id))
    .map((trip) => withQueuedStatus(trip, jobs));
  const headingOf = (trip: Trip): string => {
    if (!own.includes(trip)) return dayHeading(indianDay(trip.createdAt), serverToday());
    return trip.status === 'running' ? t('You are driving') : t('You drive next');
  };
  const newTrip = (): void => nav.go('TripForm');
  return (
    <Screen
      title={t('Trips')}
      body="list"
      actions={
        staff && (
          <>
            <Pill
              icon={Radar}
              label="Board"
              text="Board"
              onPress={() => nav.go('Board')}
            />
            <Pill
              icon={ListFilter}
              label="Filter"
              count={filterCount}
              onPress={() => setFiltering(true)}
            />
            <Pill icon={Plus} kind="primary" label="New Trip" onPress={newTrip} />
          </>
        )
      }
      toolbar={
        staff && (
          <SearchBox
            label="Vehicle, driver, town or LR"
            value={search.text}
            onChange={search.setText}
          />
        )
      }
    >
      <PagedList
        source={{ ...pages, items: [...own, ...others] }}
        keyOf={({ id }) => id}
        headingOf={headingOf}
        renderItem={(trip) =>
          trip === own[0] ? <OnTheRoadCard listed={trip} /> : <TripCard trip={trip} />
        }
        empty={{
          icon: Truck,
          title: t('No trips yet'),
          message: staff
            ? 'A trip is a vehicle, its driver and the bookings that it carries.'
            : t('When the office gives you a trip, it shows here.'),
          action: staff ? { label: 'New Trip', onPress: newTrip } : undefined,
        }}
        onClearFilters={
          isNarrowed
            ? () => {
                setFilters({});
                search.setText('');
              }
            : undefined
        }
      />
      {filtering && (
        <TripFilterSheet
          filters={filters}
          onChange={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
}
