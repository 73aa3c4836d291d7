import { randomUUID } from 'node:crypto';
import { brokenRule, found, invalidField } from '@lorrybook/domain/api/problem';
import {
  type NewPayment,
  postDatedFault,
  type Spread,
} from '@lorrybook/domain/invoices/payment-calls';
import { METHOD_LABELS } from '@lorrybook/domain/invoices/record';
import { settledBy, spreadReceipt } from '@lorrybook/domain/invoices/spread';
import { formatRupees } from '@lorrybook/domain/money';
import type { NotificationSubject } from '@lorrybook/domain/notifications/events';
import { indianDay } from '@lorrybook/domain/time';
import { countOf } from '@lorrybook/domain/words';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { IS_UNPAID, invoices } from '../db/schema/invoices';
import { type PaymentRow, payments } from '../db/schema/payments';
import type { MemberWork, Work } from '../db/work';
import { notify } from '../notifications/notify';
import { readParty } from '../parties/queries';
import { happenedAt } from '../timeline/events';
import { assertInForce, lockBalances, lockInvoice, oldestFirst, settle } from './locks';

const MAX_SPREAD_PARTS = 1000;

export function paymentColumns(
  work: MemberWork,
  payment: NewPayment
): NewPayment & Pick<PaymentRow, 'at' | 'receivedOn' | 'byName'> {
  const fault = postDatedFault(indianDay(payment.at ?? work.now), indianDay(work.now));
  if (fault) throw invalidField('at', fault);
  const at = happenedAt(work, payment.at);
  return { ...payment, at, receivedOn: indianDay(at), byName: work.member.name };
}

/** `what` follows the method: "Cash, from Konkan Hardware on INV/26-27/00001". */
export async function tellOfPayment(
  work: MemberWork,
  { amountPaise, method }: Pick<NewPayment, 'amountPaise' | 'method'>,
  what: string,
  subject: NotificationSubject,
  subjectId: string
): Promise<void> {
  if (amountPaise === 0) return;
  await notify(work, {
    event: 'payment_received',
    title: `${formatRupees(amountPaise, { short: true })} received`,
    body: `${METHOD_LABELS[method]}, ${what}, recorded by ${work.member.name}.`,
    subject,
    subjectId,
  });
}

export async function readPayment({ tx }: Work, id: string): Promise<PaymentRow> {
  const [payment] = await tx.select().from(payments).where(eq(payments.id, id));
  return found(payment, 'Payment');
}

export async function recordPayment(
  work: MemberWork,
  invoiceId: string,
  payment: NewPayment
): Promise<void> {
  const invoice = await lockInvoice(work, invoiceId);
  assertInForce(invoice, 'take a payment');
  await work.tx
    .insert(payments)
    .values({ ...paymentColumns(work, payment), invoiceId, partyId: invoice.partyId });
  await settle(work, [invoice], () => settledBy(payment));
  const what = `from ${invoice.partyName} on ${invoice.number}`;
  await tellOfPayment(work, payment, what, 'invoice', invoiceId);
}

export async function spreadPayment(
  work: MemberWork,
  partyId: string,
  payment: NewPayment
): Promise<void> {
  const { name } = await readParty(work, partyId);
  const open = await lockBalances(work, and(eq(invoices.partyId, partyId), IS_UNPAID));
  if (open.length === 0) {
    throw brokenRule(
      'nothing_due',
      `${name} has no unpaid invoice. Record an advance on one of their bookings.`
    );
  }
  const balances = open.sort(oldestFirst).map((each) => each.totalPaise - each.paidPaise);
  const columns = { ...paymentColumns(work, payment), partyId, spreadId: payment.id };
  const parts = spreadReceipt(payment, balances).map((part, index) => ({
    ...columns,
    ...part,
    id: randomUUID(),
    invoiceId: open[index]?.id,
  }));
  if (parts.length > MAX_SPREAD_PARTS) {
    const most = countOf(MAX_SPREAD_PARTS, 'invoice');
    throw brokenRule(
      'too_many_invoices',
      `One receipt settles at most ${most}. Record it in parts.`
    );
  }
  await work.tx.insert(payments).values(parts);
  const reached = open.slice(0, parts.length);
  const shares = new Map(parts.map((part) => [part.invoiceId, settledBy(part)]));
  await settle(work, reached, ({ id }) => shares.get(id) ?? 0);
  await tellOfPayment(work, payment, `from ${name}`, 'party', partyId);
}

export async function readSpread({ tx }: Work, id: string): Promise<Spread> {
  const parts = await tx
    .select({ ...getTableColumns(payments), invoiceNumber: invoices.number })
    .from(payments)
    .innerJoin(invoices, eq(invoices.id, payments.invoiceId))
    .where(eq(payments.spreadId, id))
    .orderBy(payments.ordinal);
  return { id, parts };
}
