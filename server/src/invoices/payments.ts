import { randomUUID } from 'node:crypto';
import { brokenRule, invalidField } from '@lorrybook/domain/api/problem';
import {
  type NewPayment,
  postDatedFault,
  type Spread,
} from '@lorrybook/domain/invoices/payment-calls';
import { spreadReceipt } from '@lorrybook/domain/invoices/spread';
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

const MAX_SPREAD_PARTS = 1000;

export function dated(work: Work, payment: NewPayment): NewPayment {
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
  payment: NewPayment
): Promise<void> {
  const invoice = await lockInvoice(work, invoiceId);
  assertInForce(invoice, 'take a payment');
  const { partyId } = invoice;
  const received = { ...dated(work, payment), ...(await atCounter(work)), partyId };
  await post(work, [paymentEntry(received, invoice)]);
  const what = { from: invoice.partyName, on: invoice.number ?? undefined };
  await tellOfPayment(work, payment, what, 'invoice', invoiceId);
}

export async function spreadPayment(
  work: MemberWork,
  partyId: string,
  payment: NewPayment
): Promise<void> {
  const { name } = await readParty(work, partyId);
  const open = await lockUnpaidBills(work, partyId);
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
  if (parts.length > MAX_SPREAD_PARTS) {
    const most = countOf(MAX_SPREAD_PARTS, 'invoice');
    throw brokenRule(
      'too_many_invoices',
      `One receipt settles at most ${most}. Record it in parts.`
    );
  }
  const whole = { ...dated(work, payment), ...(await atCounter(work)), partyId };
  await post(
    work,
    parts.map((part, index) =>
      paymentEntry(
        { ...whole, ...part, id: randomUUID(), receiptId: payment.id },
        open[index]
      )
    )
  );
  await tellOfPayment(work, payment, { from: name }, 'party', partyId);
}

export async function readSpread(work: Work, id: string): Promise<Spread> {
  return { id, parts: await readPayments(work, eq(entries.receiptId, id)) };
}

/** A payment that was not spread is a receipt of one part. */
export async function readReceiptOf(work: Work, paymentId: string): Promise<Spread> {
  const payment = await readPayment(work, paymentId);
  return payment.spreadId && payment.method !== 'credit'
    ? readSpread(work, payment.spreadId)
    : { id: paymentId, parts: [payment] };
}
