import { formatEwayBill } from '../bookings/eway-bill';
import { type ListTotals, totalsOf } from '../bookings/list-totals';
import type { Consignment } from '../bookings/record';
import { describeRoute } from '../bookings/route';
import { FLAG_LABELS } from '../bookings/status';
import { FREIGHT_TERMS, FREIGHT_TERMS_LABELS } from '../bookings/terms';
import { chargesTotal } from '../bookings/totals';
import type { Company } from '../company/settings';
import { formatRupees } from '../money';
import { formatDay, indianDay } from '../time';
import { countOf, formatCount, formatKg } from '../words';
import { ACCOUNT_STYLE, letterhead, PAGE_NUMBERS } from './account-parts';
import { type Html, html } from './html';
import { type Paper, paper } from './paper';

/** About 200 sheets. */
export const MOST_IN_A_REGISTER = 5_000;

const A4_ACROSS = { widthMm: 297, heightMm: 210, marginMm: 10 };
const STYLE = `${ACCOUNT_STYLE}${PAGE_NUMBERS}
.words{min-width:70pt}
.scope{margin-bottom:6pt}
@media screen{body{width:277mm}}`;

function load({
  packageCount,
  weightKg,
}: Pick<Consignment, 'packageCount' | 'weightKg'>): Html {
  return html`<td class="figure">${packageCount > 0 && formatCount(packageCount)}</td>
<td class="figure">${weightKg > 0 && formatKg(weightKg)}</td>`;
}

function figures(booking: Consignment): Html {
  if (booking.status === 'cancelled') return html`<td colspan="5">Cancelled</td>`;
  return html`${load(booking)}${FREIGHT_TERMS.map(
    (terms) =>
      html`<td class="figure">${terms === booking.freightTerms && formatRupees(chargesTotal(booking))}</td>`
  )}`;
}

function bookingRow(booking: Consignment): Html {
  const { partyInvoiceNo, privateMark, ewayBillNo, flag } = booking;
  const references = [
    partyInvoiceNo && `Inv. ${partyInvoiceNo}`,
    privateMark && `Mark ${privateMark}`,
    ewayBillNo && `EWB ${formatEwayBill(ewayBillNo)}`,
  ];
  return html`<tr><td class="whole">${formatDay(indianDay(booking.createdAt))}</td>
<td class="whole"><b>${booking.number}</b>${flag && html`<p class="soft">${FLAG_LABELS[flag]}</p>`}</td>
<td>${booking.consignorName}</td><td>${booking.consigneeName}</td><td>${describeRoute(booking)}</td>
<td>${references.map((text) => text && html`<p>${text}</p>`)}</td>${figures(booking)}</tr>`;
}

function sumRows({ all, byTerms, cancelledCount }: ListTotals): Html {
  return html`<tr class="sum"><td colspan="6">Total · ${countOf(all.count, 'booking')}${cancelledCount > 0 && `, besides ${formatCount(cancelledCount)} cancelled`}</td>
${load(all)}${FREIGHT_TERMS.map((terms) => html`<td class="figure">${formatRupees(byTerms[terms].chargesPaise)}</td>`)}</tr>
<tr class="sum"><td colspan="8">All charges as booked, before GST</td><td colspan="3" class="figure">${formatRupees(all.chargesPaise)}</td></tr>`;
}

/** `bookings` come oldest first, and `scope` says how they were chosen. */
export function bookingRegisterPaper(
  company: Company,
  bookings: readonly Consignment[],
  scope: string
): Paper {
  const days = bookings.map(({ createdAt }) => indianDay(createdAt)).sort();
  const ends = new Set([...days.slice(0, 1), ...days.slice(-1)]);
  const period = [...ends].map((day) => formatDay(day)).join(' to ');
  return paper(
    `Booking register ${period}`,
    STYLE,
    html`${letterhead(company, 'Booking register', period)}
${scope && html`<p class="scope">${scope}</p>`}
<table class="ruled"><thead><tr><th>Date</th><th>LR No.</th>
${['Consignor', 'Consignee', 'Route', 'References'].map((name) => html`<th class="words">${name}</th>`)}
<th class="figure">Packages</th><th class="figure">Weight</th>
${FREIGHT_TERMS.map((terms) => html`<th class="figure">${FREIGHT_TERMS_LABELS[terms]}</th>`)}</tr></thead>
<tbody>${bookings.map(bookingRow)}${sumRows(totalsOf(bookings))}</tbody></table>`,
    A4_ACROSS
  );
}
