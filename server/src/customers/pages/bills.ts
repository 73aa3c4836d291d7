import type { Page } from '@lorrybook/domain/api/paging';
import { customerPageCalls as calls } from '@lorrybook/domain/customers/calls';
import { type Html, html } from '@lorrybook/domain/documents/html';
import type { Ageing } from '@lorrybook/domain/invoices/account-calls';
import { formatRupees } from '@lorrybook/domain/money';
import { type Day, daysBetween, formatDay } from '@lorrybook/domain/time';
import { countOf } from '@lorrybook/domain/words';
import { waysToPay } from '../../invoices/ways-to-pay';
import type { CustomerBill } from '../bills';
import type { Visit } from '../link';
import { customerPage, emptyCard, hrefOf, linkTo } from './frame';

interface BillsView {
  show: 'unpaid' | 'all';
  today: Day;
  ageing: Ageing;
  bills: Page<CustomerBill>;
}

function stateOf(
  { isVoid, totalPaise, paidPaise, dueAt }: CustomerBill,
  today: Day
): Html {
  if (isVoid) return html`<b class="cancelled">Void</b>`;
  if (paidPaise >= totalPaise) return html`<b class="good">Settled</b>`;
  return dueAt < today
    ? html`<b class="fault">Overdue by ${countOf(daysBetween(dueAt, today), 'day')}</b>`
    : html`<b class="waiting">Due by ${formatDay(dueAt)}</b>`;
}

function billCard(visit: Visit, bill: CustomerBill, today: Day): Html {
  const { invoiceId: id, totalPaise, paidPaise } = bill;
  const isPartPaid = paidPaise > 0 && paidPaise < totalPaise;
  const paper = (label: string, note?: string): Html =>
    linkTo(label, hrefOf(visit, calls.invoice, { id: id ?? '', query: { note } }));
  const links =
    id &&
    html`<p class="links">${id === bill.id ? paper('View invoice') : paper('View debit note', bill.id)}${!bill.isVoid && linkTo('Shipments and PODs', hrefOf(visit, calls.shipments, { query: { bill: id } }))}${bill.notes.map((note) => paper(note.number, note.id))}</p>`;
  return html`<section class="card"><div class="spread"><h2>${bill.number ?? 'Opening balance'}</h2><b class="figure">${formatRupees(isPartPaid ? totalPaise - paidPaise : totalPaise)}</b></div>
<div class="spread soft"><span>${formatDay(bill.issuedAt)}${isPartPaid && ` · left of ${formatRupees(totalPaise)}`}</span>${stateOf(bill, today)}</div>${links}</section>`;
}

/** Credit comes off what is asked for. An advance does not: it waits for its own consignment's bill. */
function standing({ company, party }: Visit, ageing: Ageing): Html {
  const { outstandingPaise, notDuePaise, excessPaise, advancesPaise } = ageing;
  const amountPaise = outstandingPaise - excessPaise;
  const overduePaise = amountPaise - notDuePaise;
  const notes = [
    overduePaise > 0 &&
      html`<b class="fault">${formatRupees(overduePaise)} is overdue</b>`,
    amountPaise > 0 &&
      excessPaise > 0 &&
      html`<p class="soft">After your credit of ${formatRupees(excessPaise)}</p>`,
    advancesPaise > 0 &&
      html`<p class="soft">${formatRupees(advancesPaise)} paid in advance will count when those shipments are billed.</p>`,
  ];
  const ways =
    amountPaise > 0 &&
    html`${waysToPay(company, { amountPaise, reference: party.name })}<p class="soft">A payment shows here once ${company.name} has recorded it, so pay only once.</p>`;
  return html`<section class="card"><p class="soft">${amountPaise < 0 ? 'In your credit' : 'To pay'}</p>
<p class="amount figure">${formatRupees(Math.abs(amountPaise))}</p>${notes}</section>${ways}`;
}

export function billsPage(
  visit: Visit,
  { show, today, ageing, bills }: BillsView
): string {
  const { items, nextCursor: cursor } = bills;
  const isAll = show === 'all';
  const href = (query: object): string => hrefOf(visit, calls.bills, { query });
  const list =
    items.length > 0
      ? items.map((bill) => billCard(visit, bill, today))
      : emptyCard(
          isAll ? 'No invoices yet' : 'Nothing is unpaid',
          'A bill shows here as soon as it is issued.'
        );
  return customerPage(
    visit,
    'bills',
    html`<div class="stack halves"><div class="stack">${standing(visit, ageing)}</div>
<div class="stack" id="bills"><div class="spread"><h2>${isAll ? 'All invoices' : 'Unpaid bills'}</h2><p class="links">${isAll ? linkTo('Show unpaid', `${href({})}#bills`) : linkTo('Show all', `${href({ show: 'all' })}#bills`)}</p></div>
${list}${cursor && html`<p class="links">${linkTo('More bills', `${href({ show, cursor })}#bills`)}</p>`}</div></div>`
  );
}
