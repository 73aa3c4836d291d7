import type { CallAnswer, CallBody } from '@lorrybook/domain/api/call';
import { accountCalls } from '@lorrybook/domain/invoices/account-calls';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { REPEATABLE, write } from './write';

export function recordPayment(
  id: string,
  body: CallBody<typeof paymentCalls.record>
): Promise<CallAnswer<typeof paymentCalls.record>> {
  return write(paymentCalls.record, { params: { id }, body }, REPEATABLE);
}

export function spreadReceipt(
  id: string,
  body: CallBody<typeof paymentCalls.spread>
): Promise<CallAnswer<typeof paymentCalls.spread>> {
  return write(paymentCalls.spread, { params: { id }, body }, REPEATABLE);
}

export function receiveForBooking(
  id: string,
  body: CallBody<typeof paymentCalls.receive>
): Promise<CallAnswer<typeof paymentCalls.receive>> {
  return write(paymentCalls.receive, { params: { id }, body }, REPEATABLE);
}

export function reversePayment(
  id: string,
  body: CallBody<typeof paymentCalls.reverse>
): Promise<CallAnswer<typeof paymentCalls.reverse>> {
  return write(paymentCalls.reverse, { params: { id }, body }, REPEATABLE);
}

export function recordRefund(
  id: string,
  body: CallBody<typeof paymentCalls.refund>
): Promise<CallAnswer<typeof paymentCalls.refund>> {
  return write(paymentCalls.refund, { params: { id }, body }, REPEATABLE);
}

export function applyCredit(
  id: string,
  body: CallBody<typeof paymentCalls.useCredit>
): Promise<CallAnswer<typeof paymentCalls.useCredit>> {
  return write(paymentCalls.useCredit, { params: { id }, body }, REPEATABLE);
}

export function setOpeningBalance(
  id: string,
  body: CallBody<typeof accountCalls.setOpening>
): Promise<CallAnswer<typeof accountCalls.setOpening>> {
  return write(accountCalls.setOpening, { params: { id }, body }, REPEATABLE);
}
