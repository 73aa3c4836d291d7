import { Warehouse } from '@icons/Warehouse';
import { TYPE_LABELS } from '@lorrybook/domain/bookings/input';
import { STATUS_LABELS } from '@lorrybook/domain/bookings/status';
import { FREIGHT_TERMS_LABELS } from '@lorrybook/domain/bookings/terms';
import type { ReactNode } from 'react';
import { PeriodChoice } from '@/components/invoices/PeriodChoice';
import {
  Chips,
  type Filtering,
  FilterSheet,
  Group,
  optionsOf,
  Section,
  Segmented,
} from '@/components/kit';
import type { BookingFilters } from '@/features/bookings/filters';
import { BranchPicker } from './BranchPicker';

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
      onClear={() => onChange({})}
      onClose={onClose}
    >
      <Segmented
        label="Type"
        options={[{ value: undefined, label: 'All types' }, ...optionsOf(TYPE_LABELS)]}
        value={filters.type}
        onChange={(type) => set({ type })}
      />
      <Section title="Status">
        <Chips
          label="Status"
          options={[{ value: undefined, label: 'Any' }, ...optionsOf(STATUS_LABELS)]}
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
          onClear={() => set({ branch: undefined })}
        />
      </Group>
      <Section title="Freight terms">
        <Chips
          label="Freight terms"
          options={[
            { value: undefined, label: 'All' },
            ...optionsOf(FREIGHT_TERMS_LABELS),
          ]}
          value={filters.freightTerms}
          onChange={(freightTerms) => set({ freightTerms })}
        />
      </Section>
      <Section title="Date of booking">
        <PeriodChoice value={filters} onChange={set} />
      </Section>
    </FilterSheet>
  );
}
