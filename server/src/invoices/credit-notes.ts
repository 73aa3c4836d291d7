import { Refusal } from '@lorrybook/domain/api/problem';
import type { NewCreditNote } from '@lorrybook/domain/invoices/calls';
import type { CreditNote } from '@lorrybook/domain/invoices/record';
import {
  creditedSubtotal,
  uncreditedSubtotal,
} from '@lorrybook/domain/invoices/settlements';
import { creditAmounts } from '@lorrybook/domain/invoices/tax';
import { formatRupees } from '@lorrybook/domain/money';
import { indianDay } from '@lorrybook/domain/time';
import { eq } from 'drizzle-orm';
import { creditNotes } from '../db/schema/invoices';
import type { MemberWork, Work } from '../db/work';
import { creditNoteEntry } from '../ledger/kinds/credit-note';
import { post } from '../ledger/post';
import { assertInForce, lockInvoice } from './locks';
import { takeNumbers } from './series';

export function creditNotesOf({ tx }: Work, invoiceId: string): Promise<CreditNote[]> {
  return tx
    .select()
    .from(creditNotes)
    .where(eq(creditNotes.invoiceId, invoiceId))
    .orderBy(creditNotes.ordinal);
}

export async function issueCreditNote(
  work: MemberWork,
  invoiceId: string,
  { id, subtotalPaise, reason }: NewCreditNote
): Promise<void> {
  const invoice = await lockInvoice(work, invoiceId);
  assertInForce(invoice, 'take a credit note');
  const earlier = { ...invoice, creditNotes: await creditNotesOf(work, invoiceId) };
  const left = uncreditedSubtotal(earlier);
  if (subtotalPaise > left) {
    const message = `Only ${formatRupees(left)} of ${invoice.number} is left to credit, before tax.`;
    throw new Refusal(409, 'credit_too_large', message, {
      errors: [{ path: 'subtotalPaise', message }],
    });
  }
  const amounts = creditAmounts(subtotalPaise, creditedSubtotal(earlier), invoice);
  const numberAt = await takeNumbers(work, 'credit_note', 1);
  const note = {
    id,
    invoiceId,
    partyId: invoice.partyId,
    ...numberAt(0),
    issuedAt: indianDay(work.now),
    reason,
    byName: work.member.name,
    ...amounts,
  };
  await work.tx.insert(creditNotes).values(note);
  await post(work, [creditNoteEntry(note, invoice)]);
}
