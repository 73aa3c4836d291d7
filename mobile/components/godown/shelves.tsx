import { PackageCheck } from '@icons/PackageCheck';
import { PackageOpen } from '@icons/PackageOpen';
import { Truck } from '@icons/Truck';
import { sumKg } from '@lorrybook/domain/bookings/totals';
import {
  godownCalls,
  type Shelf,
  type Shortage,
  type Stock,
  type StockTotals,
} from '@lorrybook/domain/godown/calls';
import { sumOf } from '@lorrybook/domain/lists';
import { formatRupees } from '@lorrybook/domain/money';
import { indianDay } from '@lorrybook/domain/time';
import { formatCount } from '@lorrybook/domain/words';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { usePages } from '@/api/queries';
import { Column, PagedList, SearchBox, SummaryCards, wholeList } from '@/components/kit';
import { useSearch } from '@/hooks/useSearch';
import { SettleSheet } from './SettleSheet';
import { describeBulk, HeldCard, ShortageCard, TruckCard } from './stock-cards';

interface ShelfProps {
  branchId: string;
  stock: UseQueryResult<Stock>;
}

function Totals({ of }: { of: readonly StockTotals[] }): ReactNode {
  const count = sumOf(of, (each) => each.count);
  if (count === 0) return null;
  const detail = describeBulk(
    {
      packageCount: sumOf(of, (each) => each.packageCount),
      weightKg: sumKg(of.map((each) => each.weightKg)),
    },
    '\n'
  );
  const toPay = formatRupees(sumOf(of, (each) => each.collectPaise));
  return (
    <SummaryCards
      items={[
        { label: 'Consignments', value: formatCount(count), detail },
        { label: 'To Pay', value: toPay, detail: 'With GST' },
      ]}
    />
  );
}

export function ComingShelf({ branchId, stock }: ShelfProps): ReactNode {
  const trucks = stock.data?.coming ?? [];
  const { data, error, fetchStatus, isPending, refetch } = stock;
  return (
    <PagedList
      source={{ ...wholeList(trucks), data, error, fetchStatus, isPending, refetch }}
      keyOf={({ tripId }) => tripId}
      header={<Totals of={trucks} />}
      renderItem={(truck) => <TruckCard truck={truck} branchId={branchId} />}
      empty={{
        icon: Truck,
        title: 'No truck is on its way',
        message: 'A truck shows here once it has left with goods for this branch.',
      }}
    />
  );
}

const EMPTY: Record<Shelf, { title: string; message: string }> = {
  onward: {
    title: 'Nothing waits to go on',
    message:
      'Goods that are booked here, or unloaded here on their way, show until they leave.',
  },
  delivery: {
    title: 'Nothing waits for delivery',
    message: 'Goods for this branch show here once their truck is received.',
  },
};

export function HeldShelf({
  branchId,
  stock,
  shelf,
}: ShelfProps & { shelf: Shelf }): ReactNode {
  const search = useSearch();
  const pages = usePages(
    godownCalls.goods,
    { params: { id: branchId }, query: { shelf, q: search.q } },
    { keepPrevious: true, saved: !search.q }
  );
  const totals = stock.data?.[shelf];
  return (
    <PagedList
      source={pages}
      keyOf={({ id }) => id}
      dayOf={({ since }) => indianDay(since)}
      header={
        totals?.count ? (
          <Column gap="$near">
            <Totals of={[totals]} />
            <SearchBox
              label="Number or party"
              value={search.text}
              onChange={search.setText}
            />
          </Column>
        ) : undefined
      }
      renderItem={(goods) => <HeldCard goods={goods} />}
      empty={{ icon: PackageOpen, ...EMPTY[shelf] }}
      onClearFilters={search.q ? () => search.setText('') : undefined}
    />
  );
}

/** Those of every branch, since what one is short of may be lying in another. */
export function ShortageShelf(): ReactNode {
  const pages = usePages(godownCalls.shortages, { query: {} });
  const [open, setOpen] = useState<Shortage>();
  return (
    <>
      <PagedList
        source={pages}
        keyOf={({ id }) => id}
        dayOf={({ at }) => indianDay(at)}
        renderItem={(shortage) => (
          <ShortageCard shortage={shortage} onPress={() => setOpen(shortage)} />
        )}
        empty={{
          icon: PackageCheck,
          title: 'No open shortages',
          message:
            'Packages that any branch finds short or damaged show here until they are settled.',
        }}
      />
      {open && <SettleSheet shortage={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
