import { financialYearLabel } from '../invoices/number';
import { accountHasChanged, type PayTo } from '../invoices/pay-to';
import type { InvoiceDetail } from '../invoices/record';
import { invoiceTitle } from '../invoices/tax-wording';
import { upiLink } from '../invoices/upi';
import { formatRupees } from '../money';
import { type Day, formatDay, indianDay } from '../time';
import {
  ACCOUNT_STYLE,
  addressPanel,
  letterhead,
  moneyRow,
  noteBlock,
  PAGE_NUMBERS,
  signaturePanel,
  stamp,
  supplyFacts,
  totalsPanel,
} from './account-parts';
import { type Html, html } from './html';
import { LINES_STYLE, linesTable } from './invoice-lines';
import { type Paper, paper } from './paper';
import { qrSvg } from './qr';

const STYLE = `${ACCOUNT_STYLE}${LINES_STYLE}
article+article{break-before:page}
.upi{display:flex;align-items:center;gap:6pt}
.upi .code{flex:none;width:30mm;margin:-3pt 0 -3pt -5pt}`;

export function forwardChargeDeclaration(sinceYear: number): string {
  return `We are registered under the CGST Act, 2017, have exercised the option to pay tax on our services as a goods transport agency under forward charge from the financial year ${financialYearLabel(sinceYear)}, and have not reverted to reverse charge.`;
}

function notInForce({
  status,
  voidedAt,
  voidReason,
  creditNotes,
}: InvoiceDetail): Html | false {
  if (status === 'draft') {
    return stamp('DRAFT', 'This has not been issued. Do not pay it or claim tax on it.');
  }
  const notes = creditNotes.map(({ number }) => number).join(', ');
  return (
    voidedAt !== null &&
    stamp(
      'VOID',
      `Cancelled on ${formatDay(indianDay(voidedAt))}${notes && ` by credit note ${notes}`}, so nothing is payable. Reason: ${voidReason}`
    )
  );
}

function settlementRows({ paidPaise, balancePaise, excessPaise }: InvoiceDetail): Html[] {
  if (paidPaise === 0) return [];
  return [
    moneyRow('Less paid, TDS and credit notes', paidPaise),
    excessPaise > 0
      ? moneyRow('In your credit', excessPaise, 'total')
      : moneyRow('Balance due', balancePaise, 'total'),
  ];
}

/** The QR asks for the balance, so that nobody pays an advance twice. */
function howToPay({ supplier, balancePaise, number }: InvoiceDetail, payTo: PayTo): Html {
  const { bankDetails, upiId, name } = payTo;
  const link = upiLink({
    upiId,
    payeeName: name,
    amountPaise: balancePaise,
    note: number ?? '',
  });
  const ways = [
    bankDetails &&
      html`<div><h2>Bank details</h2><p class="lines">${bankDetails}</p></div>`,
    upiId &&
      balancePaise > 0 &&
      html`<div class="narrow upi"><div class="code">${qrSvg(link)}</div><div><h2>Pay by UPI</h2><p>Scan to pay ${formatRupees(balancePaise)}</p><p><b>${upiId}</b></p></div></div>`,
  ];
  const change =
    accountHasChanged(supplier, payTo) &&
    html`<p class="notice">Our payment details have changed since this invoice was issued. Do not pay to those on an earlier copy.</p>`;
  return html`${change}${ways.some(Boolean) && html`<section class="panel">${ways}</section>`}`;
}

function nameOf({ treatment, number }: InvoiceDetail): string {
  const title = invoiceTitle(treatment);
  return number ? `${title} ${number}` : `Draft ${title}`;
}

function invoiceBody(invoice: InvoiceDetail, payTo: PayTo = invoice.supplier): Html {
  const { supplier, recipient, number, forwardChargeSince } = invoice;
  const title = invoiceTitle(invoice.treatment);
  const dayOf = (day: Day | null): string => (day ? formatDay(day) : 'Set at issue');
  const closing = html`${totalsPanel(invoice, invoice, 'Total', settlementRows(invoice))}
${invoice.status !== 'void' && howToPay(invoice, payTo)}
${signaturePanel(supplier.name, [
  forwardChargeSince !== null &&
    noteBlock('Declaration', forwardChargeDeclaration(forwardChargeSince)),
  noteBlock('Terms', invoice.terms),
])}`;
  return html`<article>${letterhead(supplier, title, number ? 'Original for recipient' : 'Draft')}
${notInForce(invoice)}
${addressPanel('Billed to', recipient, [
  ['Number', number ?? 'Set at issue'],
  ['Date', dayOf(invoice.issuedAt)],
  ['Due date', dayOf(invoice.dueAt)],
  ...supplyFacts(invoice),
])}
${linesTable(invoice, nameOf(invoice), closing)}</article>`;
}

/** Pages that follow the invoice in the same file. */
interface Annex {
  name: string;
  style: string;
  body: Html;
}

/**
 * A tax invoice under Rules 46 and 54(3) of the CGST Rules, or a Bill of Supply. `payTo` stands
 * in for the account that it was issued with.
 */
export function invoicePaper(
  invoice: InvoiceDetail,
  payTo?: PayTo,
  annex?: Annex
): Paper {
  return paper(
    nameOf(invoice) + (annex ? ` with ${annex.name}` : ''),
    PAGE_NUMBERS + STYLE + (annex?.style ?? ''),
    html`${invoiceBody(invoice, payTo)}${annex?.body}`
  );
}

/**
 * Invoices that are in force, each from a new page. The pages have no numbers, which would
 * run through the whole stack.
 */
export function invoiceStackPaper(invoices: readonly InvoiceDetail[]): Paper {
  const title = `Invoices ${invoices[0]?.number} to ${invoices.at(-1)?.number}`;
  return paper(title, STYLE, html`${invoices.map((invoice) => invoiceBody(invoice))}`);
}
