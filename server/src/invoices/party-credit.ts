import { found, Refusal } from '@lorrybook/domain/api/problem';
import type { CreditUse } from '@lorrybook/domain/invoices/payment-calls';
import { spreadReceipt } from '@lorrybook/domain/invoices/spread';
import { sumOf } from '@lorrybook/domain/lists';
import { formatRupees } from '@lorrybook/domain/money';
import type { MemberWork } from '../db/work';
import { excessOf, lockCredit } from '../ledger/bills';
import { creditUseEntry } from '../ledger/kinds/credit-use';
import { post } from '../ledger/post';
import { assertInForce, readInvoiceRow } from './locks';

const MAX_SOURCES = 1000;

function tooMuch(message: string): Refusal {
  return new Refusal(409, 'credit_too_large', message, {
    errors: [{ path: 'amountPaise', message }],
  });
}

/** Moves a party's excess, oldest first, onto one of its invoices. */
export async function applyCredit(
  work: MemberWork,
  invoiceId: string,
  use: CreditUse
): Promise<void> {
  const { amountPaise } = use;
  const { partyId } = await readInvoiceRow(work, invoiceId);
  const locked = await lockCredit(work, partyId, invoiceId);
  const invoice = await readInvoiceRow(work, invoiceId);
  assertInForce(invoice, 'use credit');
  const duePaise = Math.max(-excessOf(invoice), 0);
  if (amountPaise > duePaise) {
    throw tooMuch(`Only ${formatRupees(duePaise)} is due on ${invoice.number}.`);
  }
  const sources = locked.filter(({ id }) => id !== invoiceId).slice(0, MAX_SOURCES);
  const creditPaise = sumOf(sources, excessOf);
  if (amountPaise > creditPaise) {
    throw tooMuch(`Only ${formatRupees(creditPaise)} of their credit can be used.`);
  }
  const drawn = spreadReceipt({ amountPaise, tdsPaise: 0 }, sources.map(excessOf)).map(
    (part, index) => ({
      bill: found(sources[index], 'Bill'),
      amountPaise: part.amountPaise,
    })
  );
  await post(work, [creditUseEntry(use, invoice, drawn)]);
}
