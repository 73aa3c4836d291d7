import type { InvoiceQuery } from '@lorrybook/domain/invoices/calls';
import { INVOICE_STATUS_LABELS } from '@lorrybook/domain/invoices/status';
import type { ReactNode } from 'react';
import {
  Chips,
  type Filtering,
  FilterSheet,
  type Option,
  optionsOf,
  Section,
} from '@/components/kit';
import { PeriodChoice } from './PeriodChoice';

export type InvoiceFilters = Pick<InvoiceQuery, 'status' | 'from' | 'to'>;

export const STATUS_OPTIONS: Option<InvoiceFilters['status']>[] = [
  { value: undefined, label: 'All' },
  { value: 'unpaid', label: 'Unpaid' },
  { value: 'overdue', label: 'Overdue' },
  ...optionsOf(INVOICE_STATUS_LABELS),
];

export function InvoiceFilterSheet({
  filters,
  onChange,
  onClose,
}: Filtering<InvoiceFilters>): ReactNode {
  return (
    <FilterSheet
      title="Filter invoices"
      action="Show invoices"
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
      <Section title="Date of issue">
        <PeriodChoice
          value={filters}
          onChange={(period) => onChange({ ...filters, ...period })}
        />
      </Section>
    </FilterSheet>
  );
}
