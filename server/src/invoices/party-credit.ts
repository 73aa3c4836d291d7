import { found, Refusal } from '@lorrybook/domain/api/problem';
import {
  type CreditUse,
  MAX_BILLS_AT_ONCE,
} from '@lorrybook/domain/invoices/payment-calls';
import { sumOf } from '@lorrybook/domain/lists';
import { formatRupees } from '@lorrybook/domain/money';
import type { MemberWork } from '../db/work';
import { type Bill, excessOf, lockCredit } from '../ledger/bills';
import { drawOn } from '../ledger/draw';
import type { Allocation } from '../ledger/entry';
import { creditUseEntry } from '../ledger/kinds/credit-use';
import { post } from '../ledger/post';
import { assertInForce, readInvoiceRow } from './locks';

export function tooMuch(message: string): Refusal {
  return new Refusal(409, 'credit_too_large', message, {
    errors: [{ path: 'amountPaise', message }],
  });
}

/** Takes up to `paise` from what was overpaid on locked bills, oldest first. */
export function drawCredit(bills: readonly Bill[], paise: number): Allocation[] {
  const sources = bills
    .map((bill) => ({ bill, paise: excessOf(bill) }))
    .filter((source) => source.paise > 0)
    .slice(0, MAX_BILLS_AT_ONCE);
  return drawOn(sources, paise).map(({ bill, paise: amountPaise }) => ({
    bill,
    amountPaise,
  }));
}

/** Moves a party's excess onto one of its invoices, or a debit note of that invoice. */
export async function applyCredit(
  work: MemberWork,
  invoiceId: string,
  use: CreditUse
): Promise<void> {
  const { amountPaise, debitNoteId } = use;
  const { partyId } = await readInvoiceRow(work, invoiceId);
  const locked = await lockCredit(work, partyId, [debitNoteId ?? invoiceId]);
  const invoice = await readInvoiceRow(work, invoiceId);
  assertInForce(invoice, 'use credit');
  const bill = debitNoteId
    ? found(
        locked.find((each) => each.id === debitNoteId && each.invoiceId === invoiceId),
        'Debit note'
      )
    : invoice;
  const duePaise = Math.max(-excessOf(bill), 0);
  if (amountPaise > duePaise) {
    throw tooMuch(`Only ${formatRupees(duePaise)} is due on ${bill.number}.`);
  }
  const drawn = drawCredit(locked, amountPaise);
  const creditPaise = sumOf(drawn, (each) => each.amountPaise);
  if (amountPaise > creditPaise) {
    throw tooMuch(`Only ${formatRupees(creditPaise)} of their credit can be used.`);
  }
  await post(work, [creditUseEntry(use, { ...bill, partyId }, drawn)]);
}
