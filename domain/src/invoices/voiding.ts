import { brokenRule, type Refusal } from '../api/problem';
import { sumOf } from '../lists';
import type { Day } from '../time';
import { formatMonth, monthOf } from './months';
import type { InvoiceDetail } from './record';
import { settledBy } from './spread';

/** Why it cannot be struck out of its own month's return. */
export function outrightObstacle(invoice: InvoiceDetail): Refusal | undefined {
  const { number, issuedAt, creditNotes, debitNotes } = invoice;
  if (issuedAt && invoice.isFiled) {
    return brokenRule(
      'month_is_filed',
      `${formatMonth(monthOf(issuedAt))} is marked as filed, so ${number} can be voided only by a credit note.`
    );
  }
  if (creditNotes.length + debitNotes.length === 0) return undefined;
  return brokenRule(
    'invoice_has_notes',
    `${number} has a credit or debit note, so it can be voided only by a credit note.`
  );
}

/** How it is voided unless an admin says otherwise. An earlier month may well have been filed. */
export function voidsByNote(invoice: InvoiceDetail, today: Day): boolean {
  return (
    monthOf(invoice.issuedAt ?? today) < monthOf(today) ||
    outrightObstacle(invoice) !== undefined
  );
}

/**
 * Receipts on its consignments are no obstacle: they wait for the next invoice. Nor, where credit
 * notes cancel it, is money that has since been refunded or used on another bill.
 */
export function voidObstacle(
  invoice: InvoiceDetail,
  byNote: boolean
): Refusal | undefined {
  const own = [invoice, ...invoice.debitNotes].map(({ payments }) =>
    payments.filter((each) => !each.reversedAt && !each.consignmentId)
  );
  const held = own.find((payments) =>
    byNote ? sumOf(payments, settledBy) !== 0 : payments.length > 0
  );
  if (!held) return undefined;
  return brokenRule(
    'invoice_has_payments',
    sumOf(held, settledBy) < 0
      ? `Reverse the refund or use of credit on ${invoice.number} before you void it. What was received on its bookings goes on to their next invoice.`
      : `Reverse the payments on ${invoice.number} before you void it. If the money did come, credit the invoice in full, then refund that or use it on another bill.`
  );
}
