import type { Bill } from '../bills';
import type { Entry } from '../entry';
import { saleLines, type TaxDocument } from './invoice';

export function creditNoteEntry(
  note: TaxDocument & { reason: string; invoiceId: string },
  credited: Bill
): Entry {
  return {
    id: note.id,
    kind: 'credit_note',
    day: note.issuedAt,
    number: note.number,
    note: note.reason,
    amountPaise: note.totalPaise,
    partyId: note.partyId,
    invoiceId: note.invoiceId,
    lines: saleLines(note).map((line) => ({ ...line, amountPaise: -line.amountPaise })),
    settles: [{ bill: credited, amountPaise: note.totalPaise }],
  };
}
