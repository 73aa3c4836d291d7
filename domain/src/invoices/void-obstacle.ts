import { brokenRule, type Refusal } from '../api/problem';
import type { Payment } from './record';

interface Settled {
  number: string | null;
  creditNotes: readonly unknown[];
  payments: readonly Pick<Payment, 'reversedAt' | 'consignmentId'>[];
}

/** Receipts on its consignments are no obstacle: they wait for the next invoice. */
export function voidObstacle({
  number,
  creditNotes,
  payments,
}: Settled): Refusal | undefined {
  if (creditNotes.length > 0) {
    return brokenRule(
      'invoice_has_credit_notes',
      `${number} has a credit note, so it cannot be voided. Credit the rest of it instead.`
    );
  }
  return payments.some(({ reversedAt, consignmentId }) => !reversedAt && !consignmentId)
    ? brokenRule(
        'invoice_has_payments',
        `Reverse the payments on ${number} before you void it.`
      )
    : undefined;
}
