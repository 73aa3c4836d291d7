import type { CallInput } from '@lorrybook/domain/api/call';
import type { Page } from '@lorrybook/domain/api/paging';
import {
  accountCalls,
  type PartyAgeing,
  type Statement,
} from '@lorrybook/domain/invoices/account-calls';
import { invoiceCalls, type NewInvoice } from '@lorrybook/domain/invoices/calls';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import { send } from './client';
import { primeCall, write } from './queries';

const FULL_PAGE = 1000;

/** Shows the invoice that a write returned, without waiting to read it again. */
async function shown(writing: Promise<InvoiceDetail>): Promise<InvoiceDetail> {
  const invoice = await writing;
  primeCall(invoiceCalls.read, { params: { id: invoice.id } }, invoice);
  return invoice;
}

export function createInvoice(body: NewInvoice): Promise<InvoiceDetail> {
  return shown(write(invoiceCalls.create, { body }));
}

/** The server refuses if the draft's total is no longer the one on screen. */
export function issueDraft({ id, totalPaise }: InvoiceDetail): Promise<InvoiceDetail> {
  return shown(write(invoiceCalls.issue, { params: { id }, body: { totalPaise } }));
}

export function voidInvoice(id: string, reason: string): Promise<InvoiceDetail> {
  return shown(write(invoiceCalls.void, { params: { id }, body: { reason } }));
}

export function creditInvoice(
  input: CallInput<typeof invoiceCalls.credit>
): Promise<InvoiceDetail> {
  return shown(write(invoiceCalls.credit, input));
}

async function everyPage<P extends Page<unknown>>(
  readPage: (paging: { cursor: string | undefined; limit: number }) => Promise<P>
): Promise<P> {
  const whole = await readPage({ cursor: undefined, limit: FULL_PAGE });
  while (whole.nextCursor) {
    const page = await readPage({ cursor: whole.nextCursor, limit: FULL_PAGE });
    whole.items.push(...page.items);
    whole.nextCursor = page.nextCursor;
  }
  return whole;
}

export function readWholeStatement({
  params,
  query,
}: CallInput<typeof accountCalls.statement>): Promise<Statement> {
  return everyPage((paging) =>
    send(accountCalls.statement, { params, query: { ...query, ...paging } })
  );
}

export async function readWholeAgeing(): Promise<PartyAgeing[]> {
  return (await everyPage((query) => send(accountCalls.ageing, { query }))).items;
}
