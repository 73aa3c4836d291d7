import { addDays, type Day } from '@lorrybook/domain/time';
import { usualPeriods } from '@/features/invoices/periods';

export interface Period {
  from: Day;
  to: Day;
}

export function last30Days(today: Day): Period {
  return { from: addDays(today, -29), to: today };
}

/** None runs past today, so that a chart has no empty future. */
export function reportPeriods(today: Day): { label: string; value: Period }[] {
  const bounded = usualPeriods(today).flatMap(({ label, from, to }) =>
    from && to ? { label, value: { from, to: to < today ? to : today } } : []
  );
  return [{ label: '30 days', value: last30Days(today) }, ...bounded];
}
