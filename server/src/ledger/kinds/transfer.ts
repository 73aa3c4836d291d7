import { settledBy } from '@lorrybook/domain/invoices/spread';
import type { EntryRow } from '../../db/schema/ledger';
import { credit, debit, type Entry } from '../entry';

/** Moves a receipt to the account of the party to whom staff have invoiced its consignment. */
export function transferEntry(
  receipt: EntryRow,
  invoice: { id: string; partyId: string }
): Entry {
  const amountPaise = settledBy(receipt);
  return {
    kind: 'transfer',
    amountPaise,
    partyId: invoice.partyId,
    invoiceId: invoice.id,
    consignmentId: receipt.consignmentId,
    receiptId: receipt.id,
    lines: [
      debit('party', amountPaise, receipt.partyId),
      credit('party', amountPaise, invoice.partyId),
    ],
  };
}
