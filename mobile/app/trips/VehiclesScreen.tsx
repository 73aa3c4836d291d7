import { Plus } from '@icons/Plus';
import { Truck } from '@icons/Truck';
import { type Vehicle, vehicleCalls } from '@lorrybook/domain/vehicles/calls';
import { type ReactNode, useState } from 'react';
import { usePages } from '@/api/queries';
import { PagedList, Pill, Screen, SearchBox } from '@/components/kit';
import { VehicleCard } from '@/components/vehicles/VehicleCard';
import { VehicleSheet } from '@/components/vehicles/VehicleSheet';
import { useSearch } from '@/hooks/useSearch';

export function VehiclesScreen(): ReactNode {
  const search = useSearch();
  const query = { q: search.q };
  const vehicles = usePages(vehicleCalls.list, { query }, { keepPrevious: true });
  const [editing, setEditing] = useState<{ vehicle?: Vehicle }>();
  const latest = vehicles.items.find(({ id }) => id === editing?.vehicle?.id);
  const add = { label: 'Add vehicle', onPress: () => setEditing({}) };
  return (
    <Screen
      title="Vehicles"
      body="list"
      actions={<Pill icon={Plus} kind="primary" text="Add" {...add} />}
      toolbar={
        <SearchBox
          label="Search vehicles"
          value={search.text}
          onChange={search.setText}
        />
      }
    >
      <PagedList
        source={vehicles}
        keyOf={({ id }) => id}
        renderItem={(vehicle) => (
          <VehicleCard vehicle={vehicle} onPress={() => setEditing({ vehicle })} />
        )}
        empty={{
          icon: Truck,
          title: 'No vehicles yet',
          message: 'A vehicle comes here by itself with its first trip.',
          action: add,
        }}
        onClearFilters={search.q ? () => search.setText('') : undefined}
      />
      {editing && (
        <VehicleSheet
          vehicle={latest ?? editing.vehicle}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
