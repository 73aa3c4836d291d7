import { Warehouse } from '@icons/Warehouse';
import { type ConsignmentType, TYPE_LABELS } from '@lorrybook/domain/bookings/input';
import { STATUS_LABELS, type Status } from '@lorrybook/domain/bookings/status';
import type { ReactNode } from 'react';
import {
  Chips,
  type Filtering,
  FilterSheet,
  Group,
  optionsOf,
  Section,
  Segmented,
} from '@/components/kit';
import { type BranchName, BranchPicker } from './BranchPicker';

export interface BookingFilters {
  type: ConsignmentType | null;
  status: Status | null;
  branch: BranchName | null;
}

export const NO_FILTERS: BookingFilters = { type: null, status: null, branch: null };

export function BookingFilterSheet({
  filters,
  onChange,
  onClose,
}: Filtering<BookingFilters>): ReactNode {
  const set = (change: Partial<BookingFilters>): void =>
    onChange({ ...filters, ...change });
  return (
    <FilterSheet
      title="Filter bookings"
      action="Show bookings"
      onClear={() => onChange(NO_FILTERS)}
      onClose={onClose}
    >
      <Segmented
        label="Type"
        options={[{ value: null, label: 'All types' }, ...optionsOf(TYPE_LABELS)]}
        value={filters.type}
        onChange={(type) => set({ type })}
      />
      <Section title="Status">
        <Chips
          label="Status"
          options={[{ value: null, label: 'Any' }, ...optionsOf(STATUS_LABELS)]}
          value={filters.status}
          onChange={(status) => set({ status })}
        />
      </Section>
      <Group>
        <BranchPicker
          label="Branch"
          placeholder="All branches"
          icon={Warehouse}
          value={filters.branch}
          onChange={(branch) => set({ branch })}
          onClear={() => set({ branch: null })}
        />
      </Group>
    </FilterSheet>
  );
}
