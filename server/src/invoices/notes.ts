import { found, Refusal } from '@lorrybook/domain/api/problem';
import type { NewCreditNote, NewNote } from '@lorrybook/domain/invoices/calls';
import type { NoteKind } from '@lorrybook/domain/invoices/number';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import {
  creditedSubtotal,
  uncreditedSubtotal,
} from '@lorrybook/domain/invoices/settlements';
import { type Amounts, creditAmounts, taxAmounts } from '@lorrybook/domain/invoices/tax';
import { formatRupees } from '@lorrybook/domain/money';
import { addDays, indianDay } from '@lorrybook/domain/time';
import { eq } from 'drizzle-orm';
import { readCompany } from '../company/company';
import { type InvoiceRow, invoiceNotes, invoices } from '../db/schema/invoices';
import { otherBills } from '../db/schema/ledger';
import type { MemberWork, Work } from '../db/work';
import { lockBillsById } from '../ledger/bills';
import { creditNoteEntry } from '../ledger/kinds/credit-note';
import { debitNoteEntry } from '../ledger/kinds/debit-note';
import { settlingOf } from '../ledger/payments';
import { post } from '../ledger/post';
import { assertInForce, lockInvoice } from './locks';
import { takeNumbers } from './series';

type NoteRow = typeof invoiceNotes.$inferSelect;

export async function notesOf(
  work: Work,
  invoiceId: string
): Promise<Pick<InvoiceDetail, 'creditNotes' | 'debitNotes'>> {
  const rows = await work.tx
    .select({ note: invoiceNotes, bill: otherBills })
    .from(invoiceNotes)
    .leftJoin(otherBills, eq(otherBills.id, invoiceNotes.id))
    .where(eq(invoiceNotes.invoiceId, invoiceId))
    .orderBy(invoiceNotes.ordinal);
  const crediting = (debitNoteId: string | null): NoteRow[] =>
    rows.flatMap(({ note }) =>
      note.kind === 'credit_note' && note.debitNoteId === debitNoteId ? note : []
    );
  const debitNotes: InvoiceDetail['debitNotes'] = [];
  for (const { note, bill } of rows) {
    if (!bill) continue;
    debitNotes.push({
      ...note,
      dueAt: bill.dueAt,
      paidPaise: bill.paidPaise,
      balancePaise: Math.max(bill.totalPaise - bill.paidPaise, 0),
      ...(await settlingOf(work, note.id)),
      creditNotes: crediting(note.id),
    });
  }
  return { creditNotes: crediting(null), debitNotes };
}

/** Numbers and stores a note, dated today, under the GSTIN of its invoice. */
async function addNote(
  work: MemberWork,
  kind: NoteKind,
  { id: invoiceId, number, partyId, branchGstin }: InvoiceRow,
  note: NewCreditNote & Amounts
): Promise<NoteRow> {
  const day = indianDay(work.now);
  // The branch may since have given up this GSTIN, and its prefix with it.
  const invoicePrefix = branchGstin
    ? found(number?.split('/')[0], 'Prefix')
    : (await readCompany(work)).invoicePrefix;
  const numberAt = await takeNumbers(work, { branchGstin, invoicePrefix, kind, day }, 1);
  const [row] = await work.tx
    .insert(invoiceNotes)
    .values({
      ...note,
      ...numberAt(0),
      kind,
      invoiceId,
      partyId,
      issuedAt: day,
      byName: work.member.name,
    })
    .returning();
  work.announce({ topic: 'invoice', id: invoiceId });
  return found(row, 'Note');
}

export async function issueCreditNote(
  work: MemberWork,
  invoiceId: string,
  request: NewCreditNote
): Promise<void> {
  const { subtotalPaise, debitNoteId } = request;
  const [debitBill] = debitNoteId ? await lockBillsById(work, [debitNoteId]) : [];
  const invoice = await lockInvoice(work, invoiceId);
  assertInForce(invoice, 'take a credit note');
  const { creditNotes, debitNotes } = await notesOf(work, invoiceId);
  const credited = debitNoteId
    ? found(
        debitNotes.find(({ id }) => id === debitNoteId),
        'Debit note'
      )
    : { ...invoice, creditNotes };
  const left = uncreditedSubtotal(credited);
  if (subtotalPaise > left) {
    const message = `Only ${formatRupees(left)} of ${credited.number} is left to credit, before tax.`;
    throw new Refusal(409, 'credit_too_large', message, {
      errors: [{ path: 'subtotalPaise', message }],
    });
  }
  const amounts = creditAmounts(subtotalPaise, creditedSubtotal(credited), invoice);
  const note = await addNote(work, 'credit_note', invoice, { ...request, ...amounts });
  await post(work, [creditNoteEntry(note, debitBill ?? invoice)]);
  if (debitNoteId) return;
  await work.tx
    .update(invoices)
    .set({ creditedPaise: invoice.creditedPaise + note.totalPaise })
    .where(eq(invoices.id, invoiceId));
}

export async function issueDebitNote(
  work: MemberWork,
  invoiceId: string,
  request: NewNote
): Promise<void> {
  const invoice = await lockInvoice(work, invoiceId);
  assertInForce(invoice, 'take a debit note');
  const amounts = taxAmounts(request.subtotalPaise, invoice);
  const note = await addNote(work, 'debit_note', invoice, { ...request, ...amounts });
  const { id, number, partyId, totalPaise, issuedAt } = note;
  const dueAt = addDays(issuedAt, (await readCompany(work)).dueDays);
  await work.tx.insert(otherBills).values({
    id,
    entryId: id,
    kind: 'debit_note',
    number,
    invoiceId,
    partyId,
    totalPaise,
    dueAt,
  });
  await post(work, [debitNoteEntry(note)]);
}
