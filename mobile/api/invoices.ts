import type { CallInput } from '@lorrybook/domain/api/call';
import type { Page } from '@lorrybook/domain/api/paging';
import {
  accountCalls,
  type PartyAgeing,
  type Statement,
} from '@lorrybook/domain/invoices/account-calls';
import { type InvoiceQuery, invoiceCalls } from '@lorrybook/domain/invoices/calls';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import { isInForce } from '@lorrybook/domain/invoices/status';
import { chunksOf } from '@lorrybook/domain/lists';
import { send } from './client';

const FULL_PAGE = 1000;
const MOST_PRINTED_INVOICES = 500;
const READS_AT_ONCE = 6;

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

/** The invoices in force that a list shows, oldest first, with all that they print. */
export async function readInvoicesToPrint(
  filter: Omit<InvoiceQuery, 'cursor' | 'limit'>
): Promise<InvoiceDetail[]> {
  const query = { ...filter, limit: FULL_PAGE };
  const { items, nextCursor } = await send(invoiceCalls.list, { query });
  const wanted = items.filter(({ status }) => isInForce(status)).reverse();
  if (wanted.length === 0) throw new Error('There is no issued invoice here to print.');
  if (nextCursor || wanted.length > MOST_PRINTED_INVOICES) {
    throw new Error(
      `One PDF holds ${MOST_PRINTED_INVOICES} invoices. Narrow the list first.`
    );
  }
  const invoices: InvoiceDetail[] = [];
  for (const some of chunksOf(wanted, READS_AT_ONCE)) {
    const reads = some.map(({ id }) => send(invoiceCalls.read, { params: { id } }));
    invoices.push(...(await Promise.all(reads)));
  }
  return invoices.filter(({ status }) => isInForce(status));
}
