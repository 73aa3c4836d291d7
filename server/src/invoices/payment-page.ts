import { type Html, html } from '@lorrybook/domain/documents/html';
import type { InvoiceDetail } from '@lorrybook/domain/invoices/record';
import { settlements } from '@lorrybook/domain/invoices/settlements';
import { daysOverdue } from '@lorrybook/domain/invoices/status';
import { invoiceTitle, taxRows } from '@lorrybook/domain/invoices/tax-wording';
import { sumOf } from '@lorrybook/domain/lists';
import { formatRupees } from '@lorrybook/domain/money';
import { type Day, formatDay } from '@lorrybook/domain/time';
import { countOf } from '@lorrybook/domain/words';
import { publicPage } from '../http/public-page';
import type { LinkedInvoice } from './payment-link';
import { PAYING_STYLE, waysToPay } from './ways-to-pay';

const LINES_SHOWN = 5;
const WIDEST_FIGURE_EM = 0.7;

const STYLE = `${PAYING_STYLE}
.card{display:grid;grid-template-columns:minmax(0,1fr);gap:12px}
div:has(>.amount){container-type:inline-size}
.amount{font-size:26px;white-space:nowrap;font-weight:700;line-height:1.15;letter-spacing:-.02em}
.phone{display:inline-block;padding:13px 0;margin:-13px 0}
.state{font-weight:600}
.good{color:var(--good)}.waiting{color:var(--waiting)}.fault{color:var(--fault)}
dl{display:grid;gap:8px;padding-top:12px;border-top:1px solid var(--line)}
dl div{display:flex;flex-wrap:wrap;column-gap:16px}
dt{flex:1;overflow-wrap:normal}
dd{margin-left:auto;font-variant-numeric:tabular-nums}
dd.soft{width:100%}
.total{font-weight:700}
.quiet{background:var(--raised);color:var(--ink)}
@media(min-width:900px){main:has(.invoice){grid-template:auto auto auto 1fr/1fr 1fr;align-items:start;max-width:976px}
main>header,main>p{grid-column:1/-1}main>p{grid-row:5}.invoice{grid-area:2/2/5}}`;

/** The page loads no font, so the amount is sized for the widest figures that a system font has. */
function amountStyle(amount: string): string {
  const widthEm = amount.length * WIDEST_FIGURE_EM;
  return `.amount{font-size:min(40px,${(100 / widthEm).toFixed(2)}cqi)}`;
}

function row(label: string, paise: number, { kind = '', detail = '' } = {}): Html {
  return html`<div class="${kind}"><dt>${label}</dt><dd>${formatRupees(paise)}</dd>${detail && html`<dd class="soft">${detail}</dd>`}</div>`;
}

function stateLine(invoice: InvoiceDetail, today: Day): Html {
  const { balancePaise, excessPaise, dueAt } = invoice;
  if (balancePaise === 0) {
    const credit = excessPaise > 0 && ` ${formatRupees(excessPaise)} is in your credit.`;
    const isAll = invoice.debitNotes.every((note) => note.balancePaise === 0);
    return html`<p class="state good">Nothing is due${!isAll && ' on this invoice'}. Thank you.${credit}</p>`;
  }
  const late = daysOverdue(invoice, today);
  return late > 0
    ? html`<p class="state fault">Overdue by ${countOf(late, 'day')}</p>`
    : html`<p class="state waiting">Due by ${formatDay(dueAt ?? today)}</p>`;
}

function settlementRows(invoice: InvoiceDetail): Html | false {
  return (
    invoice.paidPaise > 0 &&
    html`<dl>${settlements(invoice).map(({ label, paise }) => row(label, -paise))}${row('Balance', invoice.balancePaise, { kind: 'total' })}</dl>`
  );
}

/** Each is a bill of its own, so none is in the sum that the page asks for. */
function debitNotesCard({ debitNotes }: InvoiceDetail): Html | false {
  const due = debitNotes.filter(({ balancePaise }) => balancePaise > 0);
  return (
    due.length > 0 &&
    html`<section class="card"><h2>Also due, by debit note</h2>
<dl>${due.map(({ number, balancePaise, reason }) => row(number, balancePaise, { detail: reason }))}</dl>
<p class="soft">Pay each apart from the invoice, and quote its number.</p></section>`
  );
}

function invoiceCard(invoice: InvoiceDetail): Html {
  const { lines, recipient, issuedAt } = invoice;
  const rest = lines.slice(LINES_SHOWN);
  return html`<section class="card invoice">
<div><h2>${invoiceTitle(invoice.treatment)} ${invoice.number}</h2>
<p class="soft">To ${recipient.name}${issuedAt && ` · ${formatDay(issuedAt)}`}</p></div>
<dl>${lines
    .slice(0, LINES_SHOWN)
    .map(({ number, origin, destination, amountPaise }) =>
      row(number, amountPaise, { detail: `${origin} to ${destination}` })
    )}${
    rest.length > 0 &&
    row(
      countOf(rest.length, 'more consignment'),
      sumOf(rest, (line) => line.amountPaise)
    )
  }</dl>
<dl>${row('Subtotal', invoice.subtotalPaise)}${taxRows(invoice, invoice).map(({ label, paise }) => row(label, paise))}${row('Total', invoice.totalPaise, { kind: 'total' })}</dl>
${invoice.treatment === 'reverse' && html`<p class="soft">GST is payable by you under reverse charge, and is not in this total.</p>`}
${settlementRows(invoice)}
<a class="button quiet" href="${invoice.paymentLinkId}/invoice">View or print the invoice</a></section>`;
}

export function paymentPage({ invoice, company }: LinkedInvoice, today: Day): string {
  const isDue = invoice.balancePaise > 0;
  const amount = isDue ? formatRupees(invoice.balancePaise) : 'Settled';
  const phone =
    company.phone &&
    html` Questions? Call <a class="phone" href="tel:+91${company.phone}">${company.phone}</a>.`;
  return publicPage(
    `${invoice.number} from ${company.name}`,
    STYLE + amountStyle(amount),
    html`<header><h1>${company.name}</h1><p class="soft">GSTIN ${invoice.supplier.gstin}</p></header>
<section class="card"><div><p class="soft">${isDue ? 'To pay on' : 'Invoice'} ${invoice.number}</p>
<p class="amount">${amount}</p></div>${stateLine(invoice, today)}</section>
${isDue && waysToPay(company, { amountPaise: invoice.balancePaise, reference: invoice.number ?? '' })}${debitNotesCard(invoice)}${invoiceCard(invoice)}
<p class="soft centred">${isDue && `A payment shows here once ${company.name} has recorded it, so pay only once.`}${phone}</p>`
  );
}

export function endedLinkPage(): string {
  return publicPage(
    'Link not found',
    STYLE,
    html`<section class="card"><h1>This payment link does not work</h1>
<p>The invoice may have been cancelled, or the link was cut short. Ask the transporter for a new one before you pay.</p></section>`
  );
}
