import { type Html, html } from '@lorrybook/domain/documents/html';
import { qrSvg } from '@lorrybook/domain/documents/qr';
import type { PayTo } from '@lorrybook/domain/invoices/pay-to';
import { upiLink } from '@lorrybook/domain/invoices/upi';

export const PAYING_STYLE = `
.code{width:216px;max-width:100%;margin:auto;border-radius:14px;overflow:hidden}
.code svg{display:block}
.centred{text-align:center}
.copy{padding:12px;border-radius:10px;background:var(--raised);white-space:pre-line}
.copy.centred{font-weight:600;-webkit-user-select:all;user-select:all}`;

/** Apps block a tapped link to a personal UPI id, so the QR and the id itself are here too. */
export function waysToPay(
  { upiId, bankDetails, name }: PayTo,
  { amountPaise, reference }: { amountPaise: number; reference: string }
): Html {
  const link = upiLink({ upiId, payeeName: name, amountPaise, note: reference });
  const byUpi = html`<section class="card pay"><h2>Pay by UPI</h2>
<a class="button" href="${link}">Open a UPI app</a>
<div class="code">${qrSvg(link)}</div>
<p class="soft centred">Scan this, or pay to the UPI id</p><p class="copy centred">${upiId}</p></section>`;
  const byBank = html`<section class="card pay"><h2>Pay by bank transfer</h2>
<p class="copy">${bankDetails}</p><p class="soft">Quote ${reference} as the reference.</p></section>`;
  const byAsking = html`<section class="card pay"><h2>How to pay</h2><p>Ask ${name} for their bank or UPI details, and quote ${reference}.</p></section>`;
  return html`${upiId && byUpi}${bankDetails && byBank}${!upiId && !bankDetails && byAsking}`;
}
