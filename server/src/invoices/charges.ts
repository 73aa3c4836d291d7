import { type Charges, chargesTotal } from '@lorrybook/domain/bookings/totals';
import { sumOf } from '@lorrybook/domain/lists';
import type { ConsignmentRow } from '../db/schema/bookings';

/** The charges as booked, with what was added or deducted since. */
export function billedCharges(row: ConsignmentRow): Charges {
  return {
    freightPaise: row.freightPaise + row.addedFreightPaise,
    loadingPaise: row.loadingPaise + row.addedLoadingPaise,
    otherPaise: row.otherPaise + row.addedOtherPaise,
  };
}

export function subtotalOf(rows: readonly ConsignmentRow[]): number {
  return sumOf(rows, (row) => chargesTotal(billedCharges(row)));
}
