import { CalendarDays } from '@icons/CalendarDays';
import { STATUS_LABELS } from '@lorrybook/domain/bookings/status';
import type { UnbilledFilter } from '@lorrybook/domain/invoices/billing-calls';
import { formatDay } from '@lorrybook/domain/time';
import type { ReactNode } from 'react';
import { serverToday } from '@/api/clock';
import {
  Button,
  Chips,
  DateRow,
  Group,
  type Option,
  Section,
  Sheet,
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

interface UnbilledFilterSheetProps {
  value: UnbilledFilter;
  onChange: (filter: UnbilledFilter) => void;
  onClose: () => void;
}

export function UnbilledFilterSheet({
  value,
  onChange,
  onClose,
}: UnbilledFilterSheetProps): ReactNode {
  const lastMonthEnd = monthPeriod(addMonths(monthOf(serverToday()), -1)).to;
  return (
    <Sheet title="What to bill" onClose={onClose}>
      <Section title="Status">
        <Chips
          label="Status"
          options={STATUS_OPTIONS}
          value={value.status}
          onChange={(status) => onChange({ ...value, status })}
        />
      </Section>
      <Section title="Picked up">
        <Chips
          label="Picked up"
          options={[
            { value: undefined, label: 'Any time' },
            { value: lastMonthEnd, label: 'By the end of last month' },
          ]}
          value={value.upTo}
          onChange={(upTo) => onChange({ ...value, upTo })}
        />
        <Group>
          <DateRow
            optional
            icon={CalendarDays}
            label="On or before"
            value={value.upTo ?? null}
            onChange={(day) => onChange({ ...value, upTo: day ?? undefined })}
          />
        </Group>
      </Section>
      <Button label="Show payers" onPress={onClose} />
    </Sheet>
  );
}
