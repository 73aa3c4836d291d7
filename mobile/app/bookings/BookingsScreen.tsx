import { ListFilter } from '@icons/ListFilter';
import { Package } from '@icons/Package';
import { Plus } from '@icons/Plus';
import { ScanLine } from '@icons/ScanLine';
import { countOf } from '@lorrybook/domain/words';
import { type ReactNode, useState } from 'react';
import { serverToday } from '@/api/clock';
import { useMe } from '@/api/session';
import { BookingFilterSheet } from '@/components/bookings/BookingFilterSheet';
import { BookingList } from '@/components/bookings/BookingList';
import { GodownPill, useHeldCount } from '@/components/godown/GodownPill';
import { Column, Pill, Row, Screen, SearchBox } from '@/components/kit';
import { MisplacedBranches } from '@/components/settings/MisplacedBranches';
import {
  type BookingFilters,
  describeFilters,
  filtersInForce,
} from '@/features/bookings/filters';
import { useReadyForOffline } from '@/features/bookings/useReadyForOffline';
import { useSearch } from '@/hooks/useSearch';
import { useNav } from '@/navigation/useNav';

export function BookingsScreen(): ReactNode {
  const { member, branch: ownBranch } = useMe();
  const nav = useNav();
  const search = useSearch();
  const [usual] = useState<BookingFilters>(() =>
    member.role === 'operator' && member.branchId
      ? { branch: { ...ownBranch, isHome: true } }
      : {}
  );
  const [filters, setFilters] = useState(usual);
  const [filtering, setFiltering] = useState(false);
  const heldCount = useHeldCount();
  useReadyForOffline();

  const applied = filtersInForce(filters, search.q);
  const { branch, ...others } = applied;
  const inForce = describeFilters(applied, serverToday());
  const narrowed = Boolean(search.q) || (inForce.length > 0 && filters !== usual);
  const clear = (): void => {
    search.setText('');
    setFilters(usual);
  };
  const newBooking = { label: 'New Booking', onPress: (): void => nav.go('BookingForm') };
  return (
    <Screen
      title="Bookings"
      subtitle={inForce.join(' · ')}
      body="list"
      actions={
        <>
          <Pill
            icon={ListFilter}
            label="Filter"
            count={inForce.length}
            onPress={() => setFiltering(true)}
          />
          <Pill icon={Plus} kind="primary" text="New" {...newBooking} />
        </>
      }
      toolbar={
        <Column>
          <Row gap="$near">
            <Column flex={1}>
              <SearchBox
                label="Search bookings"
                placeholder="Number, party, mark or bill"
                value={search.text}
                onChange={search.setText}
              />
            </Column>
            <Pill icon={ScanLine} label="Scan a label" onPress={() => nav.go('Scan')} />
            <GodownPill />
          </Row>
          <MisplacedBranches />
        </Column>
      }
    >
      <BookingList
        filter={{ ...others, q: search.q, branchId: branch?.id }}
        scope={[...inForce, ...(search.q ? [`“${search.q}”`] : [])].join(' · ')}
        onClearFilters={narrowed ? clear : undefined}
        empty={
          heldCount > 0
            ? {
                icon: Package,
                title: `No bookings from or to ${ownBranch.name}`,
                message: `Its godown holds ${countOf(heldCount, 'consignment')}.`,
                action: { label: 'Open godown', onPress: () => nav.go('Godown') },
              }
            : {
                icon: Package,
                title: 'No bookings yet',
                message:
                  'Book a parcel or a full truck. It gets its number, labels and lorry receipt at once.',
                action: newBooking,
              }
        }
      />
      {filtering && (
        <BookingFilterSheet
          filters={filters}
          onChange={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
}
