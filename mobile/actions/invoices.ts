import type { CallAnswer, CallBody, CallInput } from '@lorrybook/domain/api/call';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import {
  invoiceCalls,
  type NewInvoice,
  type Voiding,
} from '@lorrybook/domain/invoices/calls';
import { monthEndCalls } from '@lorrybook/domain/invoices/month-end-calls';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import type { Day } from '@lorrybook/domain/time';
import { primeCall } from '@/api/queries';
import { REPEATABLE, sendWrite, write } from './write';

export function adjustCharges(
  id: string,
  body: CallBody<typeof billingCalls.adjust>
): Promise<CallAnswer<typeof billingCalls.adjust>> {
  return write(billingCalls.adjust, { params: { id }, body }, REPEATABLE);
}

export function discardDraft(
  id: string
): Promise<CallAnswer<typeof invoiceCalls.discard>> {
  return write(invoiceCalls.discard, { params: { id } });
}

export function setInvoiceSeries(
  gstin: string | undefined,
  body: CallBody<typeof invoiceCalls.setSeries>
): Promise<CallAnswer<typeof invoiceCalls.setSeries>> {
  return write(invoiceCalls.setSeries, { query: { gstin }, body });
}

/** Shows the invoice that a write returned, without waiting to read it again. */
async function shown(writing: Promise<InvoiceDetail>): Promise<InvoiceDetail> {
  const invoice = await writing;
  primeCall(invoiceCalls.read, { params: { id: invoice.id } }, invoice);
  return invoice;
}

export function createInvoice(body: NewInvoice): Promise<InvoiceDetail> {
  return shown(write(invoiceCalls.create, { body }, REPEATABLE));
}

/** The server refuses if the draft's total is no longer the one on screen. */
export function issueDraft(
  { id, totalPaise }: InvoiceDetail,
  issuedAt?: Day
): Promise<InvoiceDetail> {
  return shown(
    write(
      invoiceCalls.issue,
      { params: { id }, body: { totalPaise, issuedAt } },
      REPEATABLE
    )
  );
}

export function voidInvoice(id: string, body: Voiding): Promise<InvoiceDetail> {
  return shown(write(invoiceCalls.void, { params: { id }, body }, REPEATABLE));
}

export function creditInvoice(
  input: CallInput<typeof invoiceCalls.credit>
): Promise<InvoiceDetail> {
  return shown(write(invoiceCalls.credit, input, REPEATABLE));
}

export function debitInvoice(
  input: CallInput<typeof invoiceCalls.debit>
): Promise<InvoiceDetail> {
  return shown(write(invoiceCalls.debit, input, REPEATABLE));
}

export function setMonthFiled(
  input: CallInput<typeof monthEndCalls.setFiled>
): Promise<CallAnswer<typeof monthEndCalls.setFiled>> {
  return write(monthEndCalls.setFiled, input, REPEATABLE);
}

/** One step of a long run, which refreshes the screens itself when it stops. */
export function billNext(
  body: CallBody<typeof billingCalls.billNext>
): Promise<CallAnswer<typeof billingCalls.billNext>> {
  return sendWrite(billingCalls.billNext, { body }, REPEATABLE);
}
