import type { MoneyReceipt } from '../counter/calls';
import { METHOD_LABELS } from '../invoices/record';
import { sumOf } from '../lists';
import { formatRupees } from '../money';
import { formatInstant } from '../time';
import { ACCOUNT_STYLE, letterhead, moneyRow, signaturePanel } from './account-parts';
import { amountInWords } from './amount-in-words';
import { type Html, html } from './html';
import { type Paper, paper } from './paper';

const figure = (paise: number): Html =>
  html`<td class="figure">${formatRupees(paise)}</td>`;

export function moneyReceiptPaper(receipt: MoneyReceipt): Paper {
  const { lines, amountPaise } = receipt;
  const duePaise = sumOf(lines, (line) => line.duePaise);
  const hasStorage = lines.some(({ storagePaise }) => storagePaise > 0);
  const facts = Object.entries({
    Number: receipt.number,
    Date: formatInstant(receipt.at),
    'Paid by': METHOD_LABELS[receipt.method],
  });
  const body = html`${letterhead(receipt.issuer, 'Money Receipt', receipt.branchName)}
<section class="panel">
<div><h2>Received from</h2><p class="name">${receipt.consigneeName}</p><p>Goods handed to ${receipt.receiverName}</p></div>
<div class="narrow">${facts.map(([label, value]) => html`<p class="pair"><span>${label}</span><b>${value}</b></p>`)}</div>
</section>
<table class="ruled"><thead><tr><th>LR No.</th><th class="figure">Packages</th>${hasStorage && html`<th class="figure">Storage, before GST</th>`}<th class="figure">Due in all</th><th class="figure">Paid</th></tr></thead>
<tbody>${lines.map((line) => html`<tr><td>${line.number}</td><td class="figure">${line.packageCount}</td>${hasStorage && figure(line.storagePaise)}${figure(line.duePaise)}${figure(line.paidPaise)}</tr>`)}</tbody></table>
<section class="panel">
<div><h2>Received in words</h2><p><b>${amountInWords(amountPaise)}</b></p></div>
<div class="narrow">${moneyRow('Due', duePaise)}${moneyRow('Received', amountPaise, 'total')}${duePaise !== amountPaise && moneyRow(duePaise > amountPaise ? 'Still to pay' : 'Paid over', Math.abs(duePaise - amountPaise))}</div>
</section>
${signaturePanel(receipt.issuer.name, [
  html`<p class="small">Received by ${receipt.byName}. This is not a tax invoice.</p>`,
])}`;
  return paper(`Money Receipt ${receipt.number}`, ACCOUNT_STYLE, body);
}
