import { TriangleAlert } from '@icons/TriangleAlert';
import { TRIP_STATUS_LABELS, type TripStatus } from '@lorrybook/domain/trips/record';
import type { ReactNode } from 'react';
import {
  Button,
  Group,
  optionsOf,
  Row,
  Segmented,
  Sheet,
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

interface TripFilterSheetProps {
  filters: TripFilters;
  onChange: (filters: TripFilters) => void;
  onClose: () => void;
}

export function TripFilterSheet({
  filters,
  onChange,
  onClose,
}: TripFilterSheetProps): ReactNode {
  const set = (change: TripFilters): void => onChange({ ...filters, ...change });
  return (
    <Sheet title="Filter trips" onClose={onClose}>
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
      <Row gap={8}>
        <Button grow kind="secondary" label="Clear" onPress={() => onChange({})} />
        <Button grow label="Show trips" onPress={onClose} />
      </Row>
    </Sheet>
  );
}
