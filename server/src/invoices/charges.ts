import { type Charges, chargesTotal } from '@lorrybook/domain/bookings/totals';
import { sumOf } from '@lorrybook/domain/lists';
import { isOneOf } from '../db/matching';
import { type ConsignmentRow, consignments } from '../db/schema/bookings';
import type { Work } from '../db/work';

export const CHARGED = {
  id: consignments.id,
  invoiceId: consignments.invoiceId,
  payingPartyId: consignments.payingPartyId,
  freightPaise: consignments.freightPaise,
  loadingPaise: consignments.loadingPaise,
  otherPaise: consignments.otherPaise,
  addedFreightPaise: consignments.addedFreightPaise,
  addedLoadingPaise: consignments.addedLoadingPaise,
  addedOtherPaise: consignments.addedOtherPaise,
};
type Charged = Pick<ConsignmentRow, keyof typeof CHARGED>;

/** In booking order, and without the rest of each row, since an invoice can have 500. */
export function readCharges({ tx }: Work, ids: readonly string[]): Promise<Charged[]> {
  return tx
    .select(CHARGED)
    .from(consignments)
    .where(isOneOf(consignments.id, ids))
    .orderBy(consignments.ordinal);
}

/** The charges as booked, with what was added or deducted since. */
export function billedCharges(row: Charged): Charges {
  return {
    freightPaise: row.freightPaise + row.addedFreightPaise,
    loadingPaise: row.loadingPaise + row.addedLoadingPaise,
    otherPaise: row.otherPaise + row.addedOtherPaise,
  };
}

export function subtotalOf(rows: readonly Charged[]): number {
  return sumOf(rows, (row) => chargesTotal(billedCharges(row)));
}
