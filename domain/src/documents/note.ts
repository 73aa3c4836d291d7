import { NOTE_TITLES, type NoteKind } from '../invoices/number';
import type { CreditNote, DebitNote, InvoiceDetail } from '../invoices/record';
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

const WORDS = {
  credit_note: { done: 'credited', to: 'Credited to', total: 'Total credit' },
  debit_note: { done: 'added', to: 'Billed to', total: 'Total payable' },
};

function notePaper(
  kind: NoteKind,
  invoice: InvoiceDetail,
  note: CreditNote,
  effect: string
): Paper {
  const title = NOTE_TITLES[kind];
  const words = WORDS[kind];
  const body = html`${letterhead(invoice.supplier, title, 'Original for recipient')}
${addressPanel(words.to, invoice.recipient, [
  ['Number', note.number],
  ['Date', formatDay(note.issuedAt)],
  ...supplyFacts(invoice),
])}
<table class="ruled"><thead><tr><th class="whole">Against ${invoiceTitle(invoice.treatment)}</th><th>Service</th><th>Reason</th><th class="figure">Value ${words.done}</th></tr></thead>
<tbody><tr>
<td class="whole"><b>${invoice.number}</b><br>${invoice.issuedAt && formatDay(invoice.issuedAt)}, ${formatRupees(invoice.totalPaise)}</td>
<td class="whole">Transport of goods by road<br>SAC ${invoice.sac}</td>
<td class="lines">${note.reason}</td>
<td class="figure">${formatRupees(note.subtotalPaise)}</td>
</tr></tbody></table>
${totalsPanel(invoice, note, words.total)}
${signaturePanel(invoice.supplier.name, [html`<p class="small">${effect}</p>`])}`;
  return paper(`${title} ${note.number}`, PAGE_NUMBERS + ACCOUNT_STYLE, body);
}

/** `credited` is the invoice itself, or one of its debit notes. */
export function creditNotePaper(
  invoice: InvoiceDetail,
  note: CreditNote,
  credited: { number: string | null } = invoice
): Paper {
  const effect = `This note reduces what is payable on ${credited.number} by ${formatRupees(note.totalPaise)}.`;
  return notePaper('credit_note', invoice, note, effect);
}

export function debitNotePaper(invoice: InvoiceDetail, note: DebitNote): Paper {
  const effect = `${formatRupees(note.totalPaise)} is payable by ${formatDay(note.dueAt)}, in addition to ${invoice.number}. Quote ${note.number} when you pay.`;
  return notePaper('debit_note', invoice, note, effect);
}
