import type { InvoiceQuery } from '@lorrybook/domain/invoices/calls';
import { INVOICE_STATUS_LABELS } from '@lorrybook/domain/invoices/status';
import type { ReactNode } from 'react';
import {
  Button,
  Chips,
  type Option,
  optionsOf,
  Row,
  Section,
  Sheet,
} from '@/components/kit';
import { PeriodChoice } from './PeriodChoice';

export type InvoiceFilters = Pick<InvoiceQuery, 'status' | 'from' | 'to'>;

export const STATUS_OPTIONS: Option<InvoiceFilters['status']>[] = [
  { value: undefined, label: 'All' },
  { value: 'unpaid', label: 'Unpaid' },
  { value: 'overdue', label: 'Overdue' },
  ...optionsOf(INVOICE_STATUS_LABELS),
];

interface InvoiceFilterSheetProps {
  value: InvoiceFilters;
  onChange: (filters: InvoiceFilters) => void;
  onClose: () => void;
}

export function InvoiceFilterSheet({
  value,
  onChange,
  onClose,
}: InvoiceFilterSheetProps): ReactNode {
  return (
    <Sheet title="Filter invoices" onClose={onClose}>
      <Section title="Status">
        <Chips
          label="Status"
          options={STATUS_OPTIONS}
          value={value.status}
          onChange={(status) => onChange({ ...value, status })}
        />
      </Section>
      <Section title="Date of issue">
        <PeriodChoice
          value={value}
          onChange={(period) => onChange({ ...value, ...period })}
        />
      </Section>
      <Row gap={8}>
        <Button kind="secondary" label="Clear" onPress={() => onChange({})} />
        <Button grow label="Show invoices" onPress={onClose} />
      </Row>
    </Sheet>
  );
}
