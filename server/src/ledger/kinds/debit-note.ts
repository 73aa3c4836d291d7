import type { Entry } from '../entry';
import { invoiceEntry, type TaxDocument } from './invoice';

/** It is posted as a sale is, and is a bill of its own. */
export function debitNoteEntry(
  note: TaxDocument & { reason: string; invoiceId: string }
): Entry {
  const { id, reason, invoiceId } = note;
  return { ...invoiceEntry(note), id, kind: 'debit_note', note: reason, invoiceId };
}
