import { CalendarDays } from '@icons/CalendarDays';
import { STATUS_LABELS } from '@lorrybook/domain/bookings/status';
import type { UnbilledFilter } from '@lorrybook/domain/invoices/billing-calls';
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
import { addMonths, monthOf, monthPeriod } from '@/features/invoices/periods';

const STATUS_OPTIONS: Option<UnbilledFilter['status']>[] = [
  { value: undefined, label: 'Both' },
  { value: 'delivered', label: 'Delivered' },
  { value: 'in_transit', label: 'In transit' },
];

export function describeUnbilled({ status, upTo }: UnbilledFilter): string {
  if (!status && !upTo) return 'Delivered or in transit';
  return [status && STATUS_LABELS[status], upTo && `Up to ${formatDay(upTo)}`]
    .filter(Boolean)
    .join(' · ');
}

export function UnbilledFilterSheet({
  filters,
  onChange,
  onClose,
}: Filtering<UnbilledFilter>): ReactNode {
  const lastMonthEnd = monthPeriod(addMonths(monthOf(serverToday()), -1)).to;
  return (
    <FilterSheet
      title="What to bill"
      action="Show payers"
      onClear={() => onChange({})}
      onClose={onClose}
    >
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
