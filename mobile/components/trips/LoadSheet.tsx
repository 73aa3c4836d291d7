import { Check } from '@icons/Check';
import { PackageOpen } from '@icons/PackageOpen';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import type { Consignment } from '@lorrybook/domain/bookings/record';
import {
  type Cargo,
  loadFault,
  MAX_TRIP_CONSIGNMENTS,
} from '@lorrybook/domain/trips/load';
import { stopsOf } from '@lorrybook/domain/trips/stops';
import { countOf } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePages } from '@/api/queries';
import { useMe } from '@/api/session';
import { BookingCard } from '@/components/bookings/BookingCard';
import {
  Badge,
  Button,
  Chip,
  Column,
  Divider,
  EmptyState,
  SearchBox,
  Segmented,
  Unavailable,
  useAction,
} from '@/components/kit';
import { ListEnd } from '@/components/kit/list/paged-source';
import { SheetFrame } from '@/components/kit/sheet/SheetFrame';
import { SheetList } from '@/components/kit/sheet/SheetList';
import { useGodowns } from '@/features/godown/useGodowns';
import { useSearch } from '@/hooks/useSearch';
import { SPACE } from '@/theme/scale';
import { LoadFault } from './LoadFault';
import { LoadMeter } from './LoadMeter';

interface LoadSheetProps {
  /** What the trip holds already. */
  load: readonly (Cargo & { id: string })[];
  capacityKg: number | null | undefined;
  /** The branch that loads, or else its town. Left out, it is the member's own. */
  branchId?: string;
  fromCity?: string | null;
  /** The sheet closes once this resolves. */
  onAdd: (chosen: Consignment[]) => unknown;
  onClose: () => void;
}

/** Ticks off goods that need a trip, and refuses what would break the trip's rules. */
export function LoadSheet({
  load,
  capacityKg,
  branchId,
  fromCity,
  onAdd,
  onClose,
}: LoadSheetProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const search = useSearch();
  const home = useMe().branch;
  const godowns = useGodowns();
  const here =
    godowns.find(({ id }) => id === branchId) ??
    godowns.find(({ city }) => city === fromCity && city !== home.city) ??
    godowns.find(({ id }) => id === home.id);
  const [everywhere, setEverywhere] = useState(false);
  const atBranchId = everywhere || search.q ? undefined : here?.id;
  const pages = usePages(
    bookingCalls.list,
    {
      query: { needsTrip: 'true', q: search.q, atBranchId, limit: MAX_TRIP_CONSIGNMENTS },
    },
    { keepPrevious: true, saved: false }
  );
  const [chosen, setChosen] = useState<Consignment[]>([]);
  const [refusal, setRefusal] = useState<{ fault: string; load: Consignment[] }>();
  const adding = useAction(async () => {
    await onAdd(chosen);
    onClose();
  });

  const waiting = pages.items.filter(({ id }) => !load.some((each) => each.id === id));
  const chosenIds = new Set(chosen.map(({ id }) => id));
  const isChosen = ({ id }: Consignment): boolean => chosenIds.has(id);
  const parcels = waiting
    .filter((each) => each.type === 'parcel' && !isChosen(each))
    .reverse();
  const towns = stopsOf(parcels);
  const choose = (next: Consignment[]): void => {
    const fault =
      next.length > chosen.length && loadFault([...load, ...next], capacityKg);
    setRefusal(fault ? { fault: fault.message, load: next } : undefined);
    if (!fault) setChosen(next);
  };
  const toggle = (booking: Consignment): void =>
    choose(
      isChosen(booking)
        ? chosen.filter(({ id }) => id !== booking.id)
        : [...chosen, booking]
    );

  return (
    <SheetFrame tall title="Add consignments" onClose={onClose}>
      <Column paddingHorizontal="$margin" paddingBottom="$near" gap="$near">
        {here && (
          <Segmented
            label="Goods that lie"
            options={[
              { value: false, label: `At ${here.name}` },
              { value: true, label: 'Anywhere' },
            ]}
            value={!atBranchId}
            onChange={setEverywhere}
          />
        )}
        <SearchBox
          label="Number or party"
          value={search.text}
          onChange={search.setText}
        />
      </Column>
      <SheetList
        data={waiting}
        extraData={chosen}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{
          paddingHorizontal: SPACE.margin,
          paddingBottom: SPACE.margin,
        }}
        renderItem={({ item }) => (
          <BookingCard
            booking={item}
            checked={isChosen(item)}
            badge={
              isChosen(item) ? (
                <Badge label="Chosen" tone="marigold" icon={Check} />
              ) : undefined
            }
            onPress={() => toggle(item)}
          />
        )}
        ItemSeparatorComponent={Gap}
        onEndReached={pages.loadMore}
        ListHeaderComponent={
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={{ gap: SPACE.near, paddingBottom: SPACE.near }}
          >
            {towns.length > 1 && (
              <Chip
                label={`+ ${pages.hasNextPage ? 'These' : 'All'} ${parcels.length}`}
                onPress={() => choose([...chosen, ...parcels])}
              />
            )}
            {towns.map(({ city, consignments }) => (
              <Chip
                key={city}
                label={`+ ${consignments.length} to ${city}`}
                onPress={() => choose([...chosen, ...consignments])}
              />
            ))}
          </ScrollView>
        }
        ListFooterComponent={<ListEnd source={pages} />}
        ListEmptyComponent={
          pages.isPending || pages.error ? (
            <Unavailable query={pages} />
          ) : (
            <EmptyState
              icon={PackageOpen}
              title={
                search.q
                  ? 'No matches'
                  : `Nothing ${atBranchId ? 'here ' : ''}needs a trip`
              }
              message="Bookings show here until they are on a trip or with a partner."
            />
          )
        }
      />
      <Divider />
      <Column
        gap="$easy"
        padding="$margin"
        paddingTop="$apart"
        paddingBottom={bottom + SPACE.margin}
      >
        {refusal && <LoadFault {...refusal} onLeave={onClose} />}
        <LoadMeter load={[...load, ...chosen]} capacityKg={capacityKg} />
        <Button
          label={
            chosen.length > 0 ? `Add ${countOf(chosen.length, 'consignment')}` : 'Add'
          }
          disabled={chosen.length === 0}
          busy={adding.busy}
          onPress={adding.run}
        />
      </Column>
    </SheetFrame>
  );
}

function Gap(): ReactNode {
  return <Column height="$dot" />;
}
