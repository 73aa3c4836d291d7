import { Warehouse } from '@icons/Warehouse';
import { type ConsignmentType, TYPE_LABELS } from '@lorrybook/domain/bookings/input';
import { STATUS_LABELS, type Status } from '@lorrybook/domain/bookings/status';
import type { ReactNode } from 'react';
import {
  Button,
  Chips,
  Group,
  optionsOf,
  Row,
  Section,
  Segmented,
  Sheet,
} from '@/components/kit';
import { type BranchName, BranchPicker } from './BranchPicker';

export interface BookingFilters {
  type: ConsignmentType | null;
  status: Status | null;
  branch: BranchName | null;
}

export const NO_FILTERS: BookingFilters = { type: null, status: null, branch: null };

interface BookingFilterSheetProps {
  filters: BookingFilters;
  onChange: (filters: BookingFilters) => void;
  onClose: () => void;
}

export function BookingFilterSheet({
  filters,
  onChange,
  onClose,
}: BookingFilterSheetProps): ReactNode {
  const set = (change: Partial<BookingFilters>): void =>
    onChange({ ...filters, ...change });
  return (
    <Sheet title="Filter bookings" onClose={onClose}>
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
      <Row gap={8}>
        <Button
          grow
          kind="secondary"
          label="Clear"
          onPress={() => onChange(NO_FILTERS)}
        />
        <Button grow label="Done" onPress={onClose} />
      </Row>
    </Sheet>
  );
}
