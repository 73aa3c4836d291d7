import type { CreditNote, InvoiceDetail } from '../invoices/record';
import { invoiceTitle } from '../invoices/tax-wording';
import { formatRupees } from '../money';
import { formatDay } from '../time';
import {
  ACCOUNT_STYLE,
  addressPanel,
  letterhead,
  PAGE_NUMBERS,
  signaturePanel,
  supplyFacts,
  totalsPanel,
} from './account-parts';
import { html } from './html';
import { type Paper, paper } from './paper';

export function creditNotePaper(invoice: InvoiceDetail, note: CreditNote): Paper {
  const body = html`${letterhead(invoice.supplier, 'Credit Note', 'Original for recipient')}
${addressPanel('Credited to', invoice.recipient, [
  ['Number', note.number],
  ['Date', formatDay(note.issuedAt)],
  ...supplyFacts(invoice),
])}
<table class="ruled"><thead><tr><th class="whole">Against ${invoiceTitle(invoice.treatment)}</th><th>Service</th><th>Reason</th><th class="figure">Value credited</th></tr></thead>
<tbody><tr>
<td class="whole"><b>${invoice.number}</b><br>${invoice.issuedAt && formatDay(invoice.issuedAt)}, ${formatRupees(invoice.totalPaise)}</td>
<td class="whole">Transport of goods by road<br>SAC ${invoice.sac}</td>
<td class="lines">${note.reason}</td>
<td class="figure">${formatRupees(note.subtotalPaise)}</td>
</tr></tbody></table>
${totalsPanel(invoice, note, 'Total credit')}
${signaturePanel(invoice.supplier.name, [
  html`<p class="small">This note reduces what is payable on ${invoice.number} by ${formatRupees(note.totalPaise)}.</p>`,
])}`;
  return paper(`Credit Note ${note.number}`, PAGE_NUMBERS + ACCOUNT_STYLE, body);
}
