import type { BookingFilterQuery } from '@lorrybook/domain/bookings/calls';
import { TYPE_LABELS } from '@lorrybook/domain/bookings/input';
import { readConsignmentNumber } from '@lorrybook/domain/bookings/number';
import { STATUS_LABELS } from '@lorrybook/domain/bookings/status';
import { FREIGHT_TERMS_LABELS } from '@lorrybook/domain/bookings/terms';
import type { Branch } from '@lorrybook/domain/company/branches';
import type { Day } from '@lorrybook/domain/time';
import { periodLabel } from '@/features/invoices/periods';

export type BookingFilters = Pick<
  BookingFilterQuery,
  'type' | 'status' | 'freightTerms' | 'from' | 'to'
> & {
  /** `isHome` marks the branch that the list opened on, which nobody chose. */
  branch?: (Pick<Branch, 'id' | 'name'> & { isHome?: boolean }) | undefined;
};

/** A search reaches past the home branch, and a whole number past every filter. */
export function filtersInForce(
  filters: BookingFilters,
  q: string | undefined
): BookingFilters {
  if (q && readConsignmentNumber(q)) return {};
  return q && filters.branch?.isHome ? { ...filters, branch: undefined } : filters;
}

export function describeFilters(
  { branch, type, status, freightTerms, from, to }: BookingFilters,
  today: Day
): string[] {
  return [
    branch?.name,
    (from || to) && periodLabel({ from, to }, today),
    freightTerms && FREIGHT_TERMS_LABELS[freightTerms],
    type && TYPE_LABELS[type],
    status && STATUS_LABELS[status],
  ].flatMap((words) => words || []);
}
