import { TriangleAlert } from '@icons/TriangleAlert';
import { TRIP_STATUS_LABELS, type TripStatus } from '@lorrybook/domain/trips/record';
import type { ReactNode } from 'react';
import {
  type Filtering,
  FilterSheet,
  Group,
  optionsOf,
  Segmented,
  SwitchRow,
} from '@/components/kit';
import { DriverPicker, type Named } from './DriverPicker';

export interface TripFilters {
  status?: TripStatus;
  driver?: Named;
  needsAttention?: boolean;
}

const STATUS_OPTIONS = [
  { value: undefined, label: 'All' },
  ...optionsOf(TRIP_STATUS_LABELS),
];

export function TripFilterSheet({
  filters,
  onChange,
  onClose,
}: Filtering<TripFilters>): ReactNode {
  const set = (change: TripFilters): void => onChange({ ...filters, ...change });
  return (
    <FilterSheet
      title="Filter trips"
      action="Show trips"
      onClear={() => onChange({})}
      onClose={onClose}
    >
      <Segmented
        label="Status"
        options={STATUS_OPTIONS}
        value={filters.status}
        onChange={(status) => set({ status })}
      />
      <Group>
        <DriverPicker
          label="Driver"
          placeholder="Anyone"
          value={filters.driver}
          onChange={(driver) => set({ driver })}
          onClear={() => set({ driver: undefined })}
        />
        <SwitchRow
          icon={TriangleAlert}
          label="Needs attention"
          value={filters.needsAttention ?? false}
          onChange={(needsAttention) => set({ needsAttention })}
        />
      </Group>
    </FilterSheet>
  );
}
