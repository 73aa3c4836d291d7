import { CalendarDays } from '@icons/CalendarDays';
import type { Day } from '@lorrybook/domain/time';
import type { ReactNode } from 'react';
import { serverToday } from '@/api/clock';
import { DateRow } from '@/components/kit';
import type { InvoiceDay } from '@/features/invoices/invoice-day';

interface InvoiceDateRowProps {
  day: InvoiceDay;
  onChange: (day: Day | null) => void;
  /** Why the server will not take it. */
  fault?: string | null;
}

export function InvoiceDateRow({ day, onChange, fault }: InvoiceDateRowProps): ReactNode {
  const today = serverToday();
  return (
    <DateRow
      icon={CalendarDays}
      label="Invoice date"
      max={today}
      value={day === undefined ? today : day}
      error={fault ?? undefined}
      onChange={onChange}
    />
  );
}
