import { randomUUID } from 'node:crypto';
import { brokenRule, invalidField } from '@lorrybook/domain/api/problem';
import {
  MAX_BILLS_AT_ONCE,
  type NewPayment,
  type PartyReceipt,
  postDatedFault,
  type Settlement,
  type Spread,
} from '@lorrybook/domain/invoices/payment-calls';
import { settledBy, spreadReceipt } from '@lorrybook/domain/invoices/spread';
import type { PaymentNews } from '@lorrybook/domain/messages/notices';
import type { NotificationSubject } from '@lorrybook/domain/notifications/events';
import { indianDay } from '@lorrybook/domain/time';
import { countOf } from '@lorrybook/domain/words';
import { eq } from 'drizzle-orm';
import { entries } from '../db/schema/ledger';
import type { MemberWork, Work } from '../db/work';
import { excessOf, lockUnpaidBills } from '../ledger/bills';
import { atCounter } from '../ledger/holders';
import { paymentEntry } from '../ledger/kinds/payment';
import { readPayment, readPayments } from '../ledger/payments';
import { post } from '../ledger/post';
import { notify } from '../notifications/notify';
import { readParty } from '../parties/queries';
import { happenedAt } from '../timeline/events';
import { assertInForce, lockInvoice } from './locks';
import { writeOffsAfter } from './write-offs';

export function dated<T extends Pick<NewPayment, 'at'>>(work: Work, payment: T): T {
  const fault = postDatedFault(indianDay(payment.at ?? work.now), indianDay(work.now));
  if (fault) throw invalidField('at', fault);
  return { ...payment, at: happenedAt(work, payment.at) };
}

export async function tellOfPayment(
  work: MemberWork,
  { amountPaise, method }: Pick<NewPayment, 'amountPaise' | 'method'>,
  what: Pick<PaymentNews, 'from' | 'on'>,
  subject: NotificationSubject,
  subjectId: string
): Promise<void> {
  if (amountPaise === 0) return;
  await notify(work, {
    event: 'payment_received',
    coded: { code: 'paid', amountPaise, method, ...what, by: work.member.name },
    subject,
    subjectId,
  });
}

export async function recordPayment(
  work: MemberWork,
  invoiceId: string,
  { writeOffPaise, writeOffReason, ...payment }: Settlement
): Promise<void> {
  const invoice = await lockInvoice(work, invoiceId);
  assertInForce(invoice, 'take a payment');
  const { partyId } = invoice;
  const received = { ...dated(work, payment), ...(await atCounter(work)), partyId };
  const paid = settledBy(payment) > 0 ? [paymentEntry(received, invoice)] : [];
  const writeOff = { writeOffPaise, writeOffReason, partyId, at: received.at };
  const writtenOff = await writeOffsAfter(work, paid, [invoice], writeOff);
  // A write-off with no money takes the payment's id.
  await post(
    work,
    paid.length > 0
      ? [...paid, ...writtenOff]
      : writtenOff.map((each) => ({ ...each, id: payment.id }))
  );
  const what = { from: invoice.partyName, on: invoice.number ?? undefined };
  await tellOfPayment(work, payment, what, 'invoice', invoiceId);
}

export async function spreadPayment(
  work: MemberWork,
  partyId: string,
  { billIds, writeOffPaise, writeOffReason, ...payment }: PartyReceipt
): Promise<void> {
  const { name } = await readParty(work, partyId);
  const open = await lockUnpaidBills(work, partyId, billIds);
  if (billIds && open.length < new Set(billIds).size) {
    throw brokenRule(
      'bill_not_open',
      `One of these is no longer an unpaid bill of ${name}. Choose again.`
    );
  }
  if (open.length === 0) {
    throw brokenRule(
      'nothing_due',
      `${name} has no unpaid invoice. Record an advance on one of their bookings.`
    );
  }
  const parts = spreadReceipt(
    payment,
    open.map((bill) => -excessOf(bill))
  );
  if (parts.length > MAX_BILLS_AT_ONCE) {
    const most = countOf(MAX_BILLS_AT_ONCE, 'invoice');
    throw brokenRule(
      'too_many_invoices',
      `One receipt settles at most ${most}. Record it in parts.`
    );
  }
  const whole = { ...dated(work, payment), ...(await atCounter(work)), partyId };
  const paid = parts.map((part, index) =>
    paymentEntry(
      { ...whole, ...part, id: randomUUID(), receiptId: payment.id },
      open[index]
    )
  );
  const writeOff = {
    writeOffPaise,
    writeOffReason,
    partyId,
    at: whole.at,
    receiptId: payment.id,
  };
  await post(work, [...paid, ...(await writeOffsAfter(work, paid, open, writeOff))]);
  await tellOfPayment(work, payment, { from: name }, 'party', partyId);
}

export async function readSpread(work: Work, id: string): Promise<Spread> {
  return { id, parts: await readPayments(work, eq(entries.receiptId, id)) };
}

/** Anything but a payment that was spread is a receipt of one part. */
export async function readReceiptOf(work: Work, paymentId: string): Promise<Spread> {
  const payment = await readPayment(work, paymentId);
  return payment.spreadId &&
    payment.amountPaise >= 0 &&
    !['credit', 'write_off'].includes(payment.method)
    ? readSpread(work, payment.spreadId)
    : { id: paymentId, parts: [payment] };
}
