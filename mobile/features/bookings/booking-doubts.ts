import type { Consignment } from '@lorrybook/domain/bookings/record';
import { chargesTotal } from '@lorrybook/domain/bookings/totals';
import type { Company } from '@lorrybook/domain/company/settings';
import {
  type Doubt,
  dayDoubt,
  excessDoubt,
  noChargeDoubt,
} from '@lorrybook/domain/doubts';
import { serverToday } from '@/api/clock';
import type { BookingValues } from './form-values';
import { moneyTotals } from './running-totals';

const DAYS = [
  ['pickupDate', 'Pickup on'],
  ['expectedDate', 'Expected by'],
  ['ewayBillExpiry', 'E-way bill valid until'],
] as const;

/** What to ask before a booking is saved. A date that is already stored is not asked about again. */
export function bookingDoubts(
  company: Company,
  values: BookingValues,
  stored: Consignment | undefined
): (Doubt | null)[] {
  return [
    noChargeDoubt(chargesTotal(values), stored && chargesTotal(stored)),
    excessDoubt(values.advance.amountPaise, moneyTotals(company, values).totalPaise),
    ...DAYS.filter(([name]) => values[name] !== stored?.[name]).map(([name, label]) =>
      dayDoubt(label, values[name], serverToday())
    ),
  ];
}
