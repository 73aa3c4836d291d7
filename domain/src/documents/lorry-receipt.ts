import { DELIVERY_MODE_LABELS, RISK_LABELS } from '../bookings/carriage';
import { filledDetails } from '../bookings/details';
import { formatEwayBill } from '../bookings/eway-bill';
import type { IssuedReceipt } from '../bookings/issued';
import { describeLoad } from '../bookings/load';
import type { ConsignmentDetail } from '../bookings/record';
import { describePlace } from '../bookings/route';
import { FREIGHT_TERMS_LABELS } from '../bookings/terms';
import { lineKg } from '../bookings/totals';
import { trackingLink } from '../bookings/tracking-link';
import { shownCustomValues } from '../company/custom-values';
import { gstinLabel } from '../india/gstin';
import { formatPhone } from '../india/phone';
import { formatRupees, groupDigits } from '../money';
import { addressOf } from '../parties/address';
import { formatDay } from '../time';
import { formatKg } from '../words';
import { type Html, html } from './html';
import { type Paper, paper } from './paper';
import { qrSvg } from './qr';
import { type Charged, chargeRows, collectionRows } from './receipt-charges';

const COPIES = ['Consignor', 'Consignee', 'Driver'] as const;
type Copy = (typeof COPIES)[number];

// The three copies of an ordinary receipt share one sheet. A longer one takes more.
const STYLE = `
body{padding:0 1pt;font-size:8.5pt;line-height:1.25}
.copy{break-inside:avoid;padding:2mm 0 3mm;border-bottom:.5pt dashed #000}
.copy:first-child{padding-top:0}
.copy:last-child{padding-bottom:0;border-bottom:0}
.head{align-items:center;gap:8pt;margin-bottom:1pt}
.firm{flex:1;min-width:0}
h1{font-size:13pt}
.title{text-align:right;white-space:nowrap}
.number{font-size:15pt;font-weight:700}
.code{flex:none;width:22mm}
.cells{display:flex;flex-wrap:wrap;border:.5pt solid #000;border-width:.5pt 0 0 .5pt;break-inside:avoid}
.cells+.cells{border-top:0}
.cells>div{flex:1 1 0;min-width:25%;padding:2pt 5pt;border:.5pt solid #000;border-width:0 .5pt .5pt 0}
.facts>div{flex-basis:auto;min-width:16%}
.logo{flex:none;max-width:30mm;max-height:16mm}
.details{display:flex;flex-wrap:wrap;gap:0 10pt}
.details:empty{display:none}
.terms{margin-top:2pt;font-size:6pt;line-height:1.2}
.since td{border-style:dashed;font-style:italic}
.money td{padding-block:.25pt}
.caption,th{font-size:6.5pt}
th{letter-spacing:.04em;text-transform:uppercase;color:#444}
th,td{padding:1.5pt 5pt}
.body{gap:6pt;margin-top:4pt}
.goods{flex:1;display:flex;flex-direction:column;gap:4pt}
.money{align-self:flex-start;width:66mm}
.total td{font-weight:700}
.signs{margin-top:auto}
.signs>div{height:11mm}
.void{border:1.5pt solid #000;padding:1pt 6pt;font-size:13pt;font-weight:700}`;

interface Receipt extends Charged {
  /** As a data URI. */
  logo: string | null;
  publicUrl: string;
}

function cell(caption: string, text: string | null | false): Html | null {
  return text ? html`<div><p class="caption">${caption}</p><b>${text}</b></div>` : null;
}

interface Contact {
  phone: string | null;
  gstin?: string | null;
}

function contact({ phone, gstin }: Contact): string {
  return [phone && formatPhone(phone), gstin && `${gstinLabel(gstin)} ${gstin}`]
    .filter(Boolean)
    .join(' · ');
}

type Addressee = Omit<IssuedReceipt['consignor'], 'phone' | 'gstin'> & Contact;

function addressCell(caption: string, to: Addressee | null): Html | null {
  return (
    to &&
    html`<div><p class="caption">${caption}</p><b>${to.name}</b><p>${addressOf(to)}</p><p>${contact(to)}</p></div>`
  );
}

function whoPaysGst({ treatment, freightTerms, payerName }: IssuedReceipt): string {
  if (treatment === 'exempt') return 'Nobody: exempt';
  if (treatment === 'forward') return 'Transporter';
  const party = freightTerms === 'to_pay' ? 'Consignee' : 'Consignor';
  return `${payerName ? 'Payer' : party}, reverse charge`;
}

function facts({ booking, issued }: Receipt): Html {
  const { ewayBillNo, ewayBillExpiry } = booking;
  return html`<div class="cells facts">
    ${cell('From', describePlace(issued.originCity, booking.pickupStateCode))}
    ${cell('To', describePlace(issued.destCity, issued.destStateCode))}
    ${cell('Pickup', formatDay(booking.pickupDate))}
    ${cell('Freight terms', FREIGHT_TERMS_LABELS[issued.freightTerms])}
    ${cell('GST paid by', whoPaysGst(issued))}
    ${cell('Full truck load', booking.type === 'ftl' && describeLoad(booking))}
    ${cell('Vehicle', booking.vehicleNo)}
    ${cell('Freight paid by', issued.payerName)}
    ${cell('E-way bill', ewayBillNo && formatEwayBill(ewayBillNo))}
    ${cell('E-way bill valid until', ewayBillExpiry && formatDay(ewayBillExpiry))}
    ${shownCustomValues(issued.customFields, booking.custom).map(({ label, text }) => cell(label, text))}
  </div>`;
}

function goodsRow(
  count: number,
  what: string,
  kg: number,
  paise: number,
  kind = ''
): Html {
  return html`<tr class="${kind}"><td class="figure">${groupDigits(String(count))}</td><td>${what}</td><td class="figure">${formatKg(kg)}</td><td class="figure">${paise > 0 ? formatRupees(paise, { short: true }) : '–'}</td></tr>`;
}

function goods({ packages, ...total }: ConsignmentDetail): Html {
  return html`<table>
    <thead><tr><th class="figure">Packages</th><th style="width:60%">Said to contain</th><th class="figure">Actual weight</th><th class="figure">Declared value</th></tr></thead>
    ${packages.map((line) => goodsRow(line.count, line.description, lineKg(line), line.declaredValuePaise))}
    ${packages.length === 0 && html`<tr><td colspan="4">Full truck load. The goods are not itemised.</td></tr>`}
    ${packages.length > 1 && goodsRow(total.packageCount, 'Total', total.weightKg, total.declaredValuePaise, 'total')}
  </table>`;
}

function details(booking: ConsignmentDetail): Html {
  const { deliveryMode, risk, chargedWeightKg } = booking;
  const marks = [
    chargedWeightKg && `Charged weight ${formatKg(chargedWeightKg)}`,
    deliveryMode && DELIVERY_MODE_LABELS[deliveryMode],
    risk && RISK_LABELS[risk],
  ].filter(Boolean);
  const texts = filledDetails(booking).map(
    ({ label, text }) => html`<p class="lines"><b>${label}:</b> ${text}</p>`
  );
  return html`${marks.length > 0 && html`<b>${marks.join(' · ')}</b>`}<div class="details">${texts}</div>`;
}

function copyOf(receipt: Receipt, copy: Copy): Html {
  const { booking, issued, logo, publicUrl } = receipt;
  const { issuer } = issued;
  return html`<section class="copy" aria-label="${copy} copy">
    <div class="spread head">
      ${logo && html`<img class="logo" alt="" src="${logo}">`}
      <div class="firm"><h1>${issuer.name}</h1><p>${issuer.address}</p><p>${contact(issuer)}</p></div>
      ${booking.status === 'cancelled' && html`<p class="void whole">CANCELLED</p>`}
      <div class="title"><p class="caption">Lorry receipt</p><p class="number">${booking.number}</p><b>${copy} copy</b></div>
      <div class="code">${qrSvg(trackingLink(publicUrl, booking.id))}</div>
    </div>
    <div class="cells">${addressCell('Consignor', issued.consignor)}${addressCell('Consignee', issued.consignee)}${addressCell('Delivery branch', issued.destBranch)}</div>
    ${facts(receipt)}
    <div class="spread body">
      <div class="goods">
        ${goods(booking)}
        ${details(booking)}
        <div class="cells signs">
          <div class="caption">Consignor’s signature</div>
          <div class="caption">Receiver’s signature, date</div>
          <div class="caption">For the transporter</div>
        </div>
      </div>
      <table class="money">${copy === 'Driver' ? collectionRows(receipt) : chargeRows(receipt)}</table>
    </div>
    ${issued.terms && html`<p class="terms">${issued.terms}</p>`}
  </section>`;
}

/** The consignment note, or bilty, in its three copies. */
export function lorryReceiptPaper(receipt: Receipt): Paper {
  return paper(
    `LR ${receipt.booking.number}`,
    STYLE,
    html`${COPIES.map((copy) => copyOf(receipt, copy))}`
  );
}
