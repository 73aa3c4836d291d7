import { gstinLabel, gstinStateCode } from '../india/gstin';
import { stateName } from '../india/states';
import type { InvoiceDetail, Snapshot } from '../invoices/record';
import type { Amounts } from '../invoices/tax';
import { recipientTaxRows, taxRows } from '../invoices/tax-wording';
import { formatRupees } from '../money';
import { amountInWords } from './amount-in-words';
import { type Html, html } from './html';

export const PAGE_NUMBERS = `
@page{margin-bottom:14mm;@bottom-right{content:"Page " counter(page) " of " counter(pages);font:7.5pt "Noto Sans",Roboto,sans-serif}}`;

/** The look that the invoice, the credit note and the statement share. */
export const ACCOUNT_STYLE = `
body{font-size:9pt;padding:0 1pt}
header{padding-bottom:9pt}
header .name{font-size:15pt;font-weight:700;line-height:1.25;margin-bottom:2pt}
header .kind{flex:none;text-align:right}
h1{text-transform:uppercase;letter-spacing:.05em;line-height:1.25}
h2{margin-bottom:2pt}
.panel{display:flex;border:.5pt solid #000;margin-bottom:8pt;break-inside:avoid}
.panel>*{flex:1;min-width:0;padding:6pt 8pt}
.panel>*+*{border-left:.5pt solid #000}
.panel>.narrow{flex:0 0 44%}
.panel .name{font-size:10.5pt;font-weight:700}
.stack>*+*{margin-top:6pt}
.pair{display:flex;justify-content:space-between;gap:8pt;padding:1pt 0}
.pair>:first-child{flex:none}
.pair b{text-align:right}
.pair.total{border-top:.5pt solid #000;margin-top:2pt;padding:3pt 0 2pt;font-size:11pt;font-weight:700}
.ruled{font-size:8pt;margin-bottom:8pt}
.ruled th,.ruled td{padding:3pt 4pt}
.ruled thead th{vertical-align:bottom;overflow-wrap:normal}
.ruled .running th{font-weight:400}
.ruled .sum{break-before:avoid;font-weight:700}
.soft{color:#444}
.small{font-size:8pt}
.signature{display:flex;flex-direction:column;justify-content:space-between;gap:34pt;text-align:right}
.notice{border:1.5pt solid #000;padding:5pt 8pt;margin-bottom:8pt}
.stamp{position:fixed;top:38%;left:0;right:0;text-align:center;font-size:110pt;font-weight:700;color:rgba(0,0,0,.12);transform:rotate(-28deg)}
@media screen{body{width:190mm;margin:10mm auto}}`;

type Fact = readonly [label: string, value: string];

function stateWithCode(code: string): string {
  return `${stateName(code)} (${code})`;
}

type Sender = Pick<Snapshot['supplier'], 'name' | 'address' | 'gstin' | 'phone'>;

export function letterhead(sender: Sender, title: string, note: string): Html {
  return html`<header class="spread">
<div><p class="name">${sender.name}</p><p class="lines">${sender.address}</p>
<p>GSTIN <b>${sender.gstin}</b> · PAN ${sender.gstin.slice(2, 12)}</p>
<p>${stateWithCode(gstinStateCode(sender.gstin))}${sender.phone && ` · Phone ${sender.phone}`}</p></div>
<div class="kind"><h1>${title}</h1><p class="caption">${note}</p></div>
</header>`;
}

/** Whom the document is for, beside its number, dates and the like. */
export function addressPanel(
  heading: string,
  recipient: Snapshot['recipient'],
  facts: readonly Fact[]
): Html {
  const { name, address, city, gstin } = recipient;
  const registeredIn = gstin && gstinStateCode(gstin);
  const { stateCode } = recipient;
  return html`<section class="panel">
<div><h2>${heading}</h2><p class="name">${name}</p><p class="lines">${address}</p>
<p>${city}${stateCode && `, ${stateWithCode(stateCode)}`}</p>
<p>${gstin ? html`${gstinLabel(gstin)} <b>${gstin}</b>${registeredIn && registeredIn !== stateCode && `, ${stateWithCode(registeredIn)}`}` : 'Not registered under GST'}</p></div>
<div class="narrow">${facts.map(([label, value]) => html`<p class="pair"><span>${label}</span><b>${value}</b></p>`)}</div>
</section>`;
}

/** The place of supply and who owes the tax, which Rules 46 and 54(3) ask for. */
export function supplyFacts(invoice: InvoiceDetail): Fact[] {
  const { treatment, supplier, recipient } = invoice;
  const payer = {
    forward: `Transporter, ${supplier.gstin}`,
    reverse: recipient.gstin ? `Recipient, ${recipient.gstin}` : 'Recipient',
    exempt: 'None, exempt supply',
  }[treatment];
  return [
    ['Place of supply', stateWithCode(invoice.placeOfSupply)],
    ['Tax payable on reverse charge', treatment === 'reverse' ? 'Yes' : 'No'],
    ['GST payable by', payer],
  ];
}

export function moneyRow(label: string, paise: number, kind = ''): Html {
  return html`<p class="pair ${kind}"><span>${label}</span><span class="figure">${formatRupees(paise)}</span></p>`;
}

/** The total in words and in figures. `after` holds any rows that follow the total. */
export function totalsPanel(
  invoice: InvoiceDetail,
  amounts: Amounts,
  totalLabel: string,
  after: readonly Html[] = []
): Html {
  const recipientTax = recipientTaxRows(invoice, amounts.subtotalPaise)
    .map(({ label, paise }) => `${label} ${formatRupees(paise)}`)
    .join(', ');
  return html`<section class="panel">
<div class="stack"><div><h2>${totalLabel} in words</h2><p><b>${amountInWords(amounts.totalPaise)}</b></p></div>
${recipientTax && html`<div><h2>Recipient’s tax under reverse charge</h2><p>${recipientTax}. It is shown for information, and is not part of the total.</p></div>`}</div>
<div class="narrow">
${moneyRow(invoice.treatment === 'exempt' ? 'Value of supply' : 'Taxable value', amounts.subtotalPaise)}
${taxRows(invoice, amounts).map(({ label, paise }) => moneyRow(label, paise))}
${moneyRow(totalLabel, amounts.totalPaise, 'total')}${after}
</div>
</section>`;
}

export function noteBlock(heading: string, text: string): Html | false {
  return (
    text !== '' && html`<div><h2>${heading}</h2><p class="lines small">${text}</p></div>`
  );
}

export function signaturePanel(signer: string, notes: readonly (Html | false)[]): Html {
  return html`<section class="panel"><div class="stack">${notes}</div>
<div class="narrow signature"><p>For <b>${signer}</b></p><p>Authorised signatory</p></div>
</section>`;
}

/** Marks every page of a document that is not in force, and says why on the first. */
export function stamp(word: string, explanation: string): Html {
  return html`<div class="stamp" aria-hidden="true">${word}</div><p class="notice"><b>${word}.</b> ${explanation}</p>`;
}
