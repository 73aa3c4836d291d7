import type { InvoiceDetail, InvoiceLine } from '../invoices/record';
import { formatRupees } from '../money';
import { formatDay } from '../time';
import { countOf, formatKg } from '../words';
import { type Html, html } from './html';

export const LINES_STYLE = `
.consignments tbody{break-inside:avoid}
.consignments .parties{width:31%}
.consignments .route{width:23%}
.consignments .goods{width:19%}
.consignments .makeup{border-top:.5pt dotted #888;padding-block:1.5pt;text-align:right;color:#444}
.consignments .above td:not([rowspan]){border-bottom:0}
.consignments .ending{break-before:avoid}
.consignments .closing{border:0;padding:8pt 0 0;font-size:9pt}`;

/** What a line's amount is made of, where that is more than freight as booked. */
function makeupOf(line: InvoiceLine): string {
  const listed = (parts: (readonly [string, number])[], between: string): string =>
    parts.map(([name, paise]) => `${name} ${formatRupees(paise)}`).join(between);
  const extras = (
    [
      ['loading', line.loadingPaise],
      ['other', line.otherPaise],
    ] as const
  ).filter(([, paise]) => paise !== 0);
  const added = line.adjustments.map(
    ({ reason, amountPaise }) => [reason, amountPaise] as const
  );
  return [
    extras.length > 0 && listed([['Freight', line.freightPaise], ...extras], ' + '),
    added.length > 0 && `Includes: ${listed(added, '; ')}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function lineRows(line: InvoiceLine, index: number): Html {
  const load = [
    line.packageCount > 0 && countOf(line.packageCount, 'pkg'),
    line.weightKg > 0 && formatKg(line.weightKg),
  ].filter(Boolean);
  const makeup = makeupOf(line);
  const span = makeup ? 2 : 1;
  return html`<tbody><tr class="${makeup && 'above'}">
<td class="figure" rowspan="${span}">${index + 1}</td>
<td class="whole" rowspan="${span}"><b>${line.number}</b><br>${formatDay(line.date)}</td>
<td>${line.consignorName}<br><span class="soft">to</span> ${line.consigneeName}</td>
<td>${line.origin} <span class="soft">to</span> ${line.destination}<br>${line.vehicleNo}</td>
<td>${line.goods}<br>${load.map((part, at) => html`${at > 0 && ', '}<span class="whole">${part}</span>`)}</td>
<td class="figure" rowspan="${span}">${formatRupees(line.amountPaise)}</td>
</tr>${makeup && html`<tr><td class="makeup" colspan="3">${makeup}</td></tr>`}</tbody>`;
}

/**
 * One row a consignment. `name` is repeated with the headings, so a loose page can be placed.
 * The totals and signature in `closing` are its last row, so that they never stand on a bare page.
 */
export function linesTable(
  { lines, sac, subtotalPaise }: InvoiceDetail,
  name: string,
  closing: Html
): Html {
  return html`<table class="ruled consignments"><thead>
<tr class="running"><th colspan="6"><div class="spread"><span>Transport of goods by road, <b>SAC ${sac}</b></span><span>${name}</span></div></th></tr>
<tr><th class="figure">#</th><th class="whole">LR no. and date</th><th class="parties">Consignor and consignee</th><th class="route">Route and vehicle</th><th class="goods">Goods, gross weight</th><th class="figure">Amount</th></tr>
</thead>${lines.map(lineRows)}
<tbody class="ending"><tr class="sum"><td colspan="5">${countOf(lines.length, 'consignment')}</td><td class="figure">${formatRupees(subtotalPaise)}</td></tr>
<tr><td class="closing" colspan="6">${closing}</td></tr></tbody></table>`;
}
