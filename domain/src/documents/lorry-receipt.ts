import { filledDetails } from '../bookings/details';
import { formatEwayBill } from '../bookings/eway-bill';
import { describeLoad } from '../bookings/load';
import type { ConsignmentDetail } from '../bookings/record';
import { describePlace } from '../bookings/route';
import { FREIGHT_TERMS_LABELS, isPaidAtDoor } from '../bookings/terms';
import { chargesTotal, lineKg } from '../bookings/totals';
import { trackingLink } from '../bookings/tracking-link';
import { shownCustomValues } from '../company/custom-values';
import type { Company } from '../company/settings';
import { gstinLabel } from '../india/gstin';
import { formatPhone } from '../india/phone';
import type { ConsignmentBilling } from '../invoices/billing-calls';
import { excessReceived } from '../invoices/excess';
import { formatRupees, groupDigits } from '../money';
import { addressOf } from '../parties/address';
import type { Party } from '../parties/calls';
import { formatDay } from '../time';
import { formatKg } from '../words';
import { type Html, html } from './html';
import { type Paper, paper } from './paper';
import { qrSvg } from './qr';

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
.caption,th{font-size:6.5pt}
th{letter-spacing:.04em;text-transform:uppercase;color:#444}
th,td{padding:1.5pt 5pt}
.body{gap:6pt;margin-top:4pt}
.goods{flex:1;display:flex;flex-direction:column;gap:4pt}
.money{align-self:flex-start;width:62mm}
.total td{font-weight:700}
.signs{margin-top:auto}
.signs>div{height:11mm}
.void{border:1.5pt solid #000;padding:1pt 6pt;font-size:13pt;font-weight:700}`;

interface Receipt {
  booking: ConsignmentDetail;
  money: ConsignmentBilling;
  company: Company;
  publicUrl: string;
}

function cell(caption: string, text: string | null | false): Html | null {
  return text ? html`<div><p class="caption">${caption}</p><b>${text}</b></div>` : null;
}

function contact({
  phone,
  gstin,
}: {
  phone: string | null;
  gstin: string | null;
}): string {
  return [phone && formatPhone(phone), gstin && `${gstinLabel(gstin)} ${gstin}`]
    .filter(Boolean)
    .join(' · ');
}

function partyCell(caption: string, party: Party): Html {
  return html`<div><p class="caption">${caption}</p><b>${party.name}</b><p>${addressOf(party)}</p><p>${contact(party)}</p></div>`;
}

function facts({ booking, company }: Receipt): Html {
  const { ewayBillNo, ewayBillExpiry } = booking;
  return html`<div class="cells">
    ${cell('From', describePlace(booking.originCity, booking.pickupStateCode))}
    ${cell('To', describePlace(booking.destCity, booking.destStateCode))}
    ${cell('Pickup', formatDay(booking.pickupDate))}
    ${cell('Freight terms', FREIGHT_TERMS_LABELS[booking.freightTerms])}
    ${cell('Delivery branch', booking.destBranchName)}
    ${cell('Full truck load', booking.type === 'ftl' && describeLoad(booking))}
    ${cell('Vehicle', booking.vehicleNo)}
    ${cell('Freight paid by', booking.payer?.name ?? null)}
    ${cell('E-way bill', ewayBillNo && formatEwayBill(ewayBillNo))}
    ${cell('E-way bill valid until', ewayBillExpiry && formatDay(ewayBillExpiry))}
    ${shownCustomValues(company.customFields, booking.custom).map(({ label, text }) => cell(label, text))}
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
    <thead><tr><th class="figure">Packages</th><th style="width:60%">Said to contain</th><th class="figure">Weight</th><th class="figure">Declared value</th></tr></thead>
    ${packages.map((line) => goodsRow(line.count, line.description, lineKg(line), line.declaredValuePaise))}
    ${packages.length === 0 && html`<tr><td colspan="4">Full truck load. The goods are not itemised.</td></tr>`}
    ${packages.length > 1 && goodsRow(total.packageCount, 'Total', total.weightKg, total.declaredValuePaise, 'total')}
  </table>`;
}

function moneyRow(label: string, paise: number, kind = ''): Html {
  return html`<tr class="${kind}"><td>${label}</td><td class="figure">${formatRupees(paise)}</td></tr>`;
}

function charges({ booking, money }: Receipt): Html {
  const unlessZero = (label: string, paise: number): Html | null =>
    paise === 0 ? null : moneyRow(label, paise);
  const tax = {
    forward: moneyRow(`GST ${money.taxRatePct}%`, money.taxPaise),
    reverse: html`<tr><td colspan="2">GST is paid by the recipient, on reverse charge</td></tr>`,
    exempt: html`<tr><td colspan="2">Exempt from GST</td></tr>`,
  }[money.treatment];
  return html`${moneyRow('Freight', booking.freightPaise)}
    ${unlessZero('Loading', booking.loadingPaise)}
    ${unlessZero('Other', booking.otherPaise)}
    ${unlessZero('Since booking', money.subtotalPaise - chargesTotal(booking))}
    ${tax}
    ${moneyRow('Total', money.totalPaise, 'total')}
    ${unlessZero('Received', money.receivedPaise)}
    ${excessReceived(money) > 0 ? moneyRow('Received in excess', excessReceived(money), 'total') : moneyRow('Left to collect', money.leftToCollectPaise, 'total')}`;
}

/** A driver sees no prices but what the consignee must pay at the door. */
function collection({ booking, money }: Receipt): Html {
  return isPaidAtDoor(booking, money.invoice) && money.leftToCollectPaise > 0
    ? moneyRow('Collect on delivery', money.leftToCollectPaise, 'total')
    : html`<tr class="total"><td>Nothing to collect on delivery</td></tr>`;
}

function copyOf(receipt: Receipt, copy: Copy): Html {
  const { booking, company, publicUrl } = receipt;
  return html`<section class="copy" aria-label="${copy} copy">
    <div class="spread head">
      <div class="firm"><h1>${company.name}</h1><p>${company.address}</p><p>${contact(company)}</p></div>
      ${booking.status === 'cancelled' && html`<p class="void whole">CANCELLED</p>`}
      <div class="title"><p class="caption">Lorry receipt</p><p class="number">${booking.number}</p><b>${copy} copy</b></div>
      <div class="code">${qrSvg(trackingLink(publicUrl, booking.id))}</div>
    </div>
    <div class="cells">${partyCell('Consignor', booking.consignor)}${partyCell('Consignee', booking.consignee)}</div>
    ${facts(receipt)}
    <div class="spread body">
      <div class="goods">
        ${goods(booking)}
        ${filledDetails(booking).map(({ label, text }) => html`<p class="lines"><b>${label}:</b> ${text}</p>`)}
        <div class="cells signs">
          <div class="caption">Consignor’s signature</div>
          <div class="caption">Receiver’s signature, date</div>
          <div class="caption">For the transporter</div>
        </div>
      </div>
      <table class="money">${copy === 'Driver' ? collection(receipt) : charges(receipt)}</table>
    </div>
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
