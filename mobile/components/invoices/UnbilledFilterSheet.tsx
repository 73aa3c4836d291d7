import { CalendarDays } from '@icons/CalendarDays';
import { STATUS_LABELS } from '@lorrybook/domain/bookings/status';
import type { UnbilledFilter } from '@lorrybook/domain/invoices/billing-calls';
import { addMonths, monthOf, monthPeriod } from '@lorrybook/domain/invoices/months';
import { formatDay } from '@lorrybook/domain/time';
import type { ReactNode } from 'react';
import { serverToday } from '@/api/clock';
import {
  Chips,
  DateRow,
  type Filtering,
  FilterSheet,
  Group,
  type Option,
  Section,
} from '@/components/kit';
import { useGstins } from '@/features/invoices/useGstins';
import { GstinRow } from './GstinRow';

const STATUS_OPTIONS: Option<UnbilledFilter['status']>[] = [
  { value: undefined, label: 'Both' },
  { value: 'delivered', label: 'Delivered' },
  { value: 'in_transit', label: 'In transit' },
];

export function describeUnbilled({ status, upTo, gstin }: UnbilledFilter): string {
  if (!status && !upTo && !gstin) return 'Delivered or in transit';
  return [status && STATUS_LABELS[status], upTo && `Up to ${formatDay(upTo)}`, gstin]
    .filter(Boolean)
    .join(' · ');
}

export function UnbilledFilterSheet({
  filters,
  onChange,
  onClose,
}: Filtering<UnbilledFilter>): ReactNode {
  const gstins = useGstins();
  const lastMonthEnd = monthPeriod(addMonths(monthOf(serverToday()), -1)).to;
  return (
    <FilterSheet
      title="What to bill"
      action="Show payers"
      onClear={() => onChange({})}
      onClose={onClose}
    >
      <GstinRow
        gstins={gstins}
        value={filters.gstin}
        onChange={(gstin) => onChange({ ...filters, gstin })}
      />
      <Section title="Status">
        <Chips
          label="Status"
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={(status) => onChange({ ...filters, status })}
        />
      </Section>
      <Section title="Picked up">
        <Chips
          label="Picked up"
          options={[
            { value: undefined, label: 'Any time' },
            { value: lastMonthEnd, label: 'By the end of last month' },
          ]}
          value={filters.upTo}
          onChange={(upTo) => onChange({ ...filters, upTo })}
        />
        <Group>
          <DateRow
            optional
            icon={CalendarDays}
            label="On or before"
            value={filters.upTo ?? null}
            onChange={(day) => onChange({ ...filters, upTo: day ?? undefined })}
          />
        </Group>
      </Section>
    </FilterSheet>
  );
}
