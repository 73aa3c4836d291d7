import type { InvoiceDetail, InvoiceLine } from '../invoices/record';
import { sumOf } from '../lists';
import { formatRupees } from '../money';
import { formatDay } from '../time';
import { countOf, formatKg } from '../words';
import { type Html, html } from './html';

const CHARGE_COLUMNS = [
  ['Freight', 'freightPaise'],
  ['Loading', 'loadingPaise'],
  ['Other', 'otherPaise'],
] as const;
const TEXT_COLUMN_COUNT = 5;

type MoneyColumn = readonly [
  heading: string,
  key: (typeof CHARGE_COLUMNS)[number][1] | 'amountPaise',
];

/** A charge that no line has gets no column, which leaves more room for names. */
function moneyColumns(lines: readonly InvoiceLine[]): MoneyColumn[] {
  const used = CHARGE_COLUMNS.filter(([, key]) => lines.some((line) => line[key] !== 0));
  return used.length > 1
    ? [...used, ['Amount', 'amountPaise']]
    : [['Amount', 'amountPaise']];
}

function figure(paise: number): Html {
  return html`<td class="figure">${formatRupees(paise).replace('₹', '')}</td>`;
}

function lineRows(line: InvoiceLine, index: number, money: MoneyColumn[]): Html {
  const load = [
    line.packageCount > 0 && countOf(line.packageCount, 'pkg'),
    line.weightKg > 0 && formatKg(line.weightKg),
  ].filter(Boolean);
  const adjustments = line.adjustments
    .map(({ reason, amountPaise }) => `${reason} ${formatRupees(amountPaise)}`)
    .join('; ');
  return html`<tbody><tr>
<td class="figure" rowspan="${adjustments ? 2 : 1}">${index + 1}</td>
<td class="whole"><b>${line.number}</b><br>${formatDay(line.date)}</td>
<td>${line.consignorName}<br><span class="soft">to</span> ${line.consigneeName}</td>
<td>${line.origin} <span class="soft">to</span> ${line.destination}<br>${line.vehicleNo}</td>
<td>${line.goods}<br>${load.map((part, at) => html`${at > 0 && ', '}<span class="whole">${part}</span>`)}</td>
${money.map(([, key]) => figure(line[key]))}
</tr>${adjustments && html`<tr><td class="soft" colspan="${TEXT_COLUMN_COUNT - 1 + money.length}">Includes: ${adjustments}</td></tr>`}</tbody>`;
}

export const LINES_STYLE = `
.consignments tbody{break-inside:avoid}
.consignments .parties{width:30%}
.consignments .route,.consignments .goods{width:20%;min-width:24mm}`;

/** One row a consignment. `name` is repeated with the headings, so a loose page can be placed. */
export function linesTable({ lines, sac }: InvoiceDetail, name: string): Html {
  const money = moneyColumns(lines);
  return html`<table class="ruled consignments"><thead>
<tr class="running"><th colspan="${TEXT_COLUMN_COUNT + money.length}"><div class="spread"><span>Transport of goods by road, <b>SAC ${sac}</b></span><span>${name}</span></div></th></tr>
<tr><th class="figure">#</th><th class="whole">LR no. and date</th><th class="parties">Consignor and consignee</th><th class="route">Route and vehicle</th><th class="goods">Goods and gross weight</th>
${money.map(([heading]) => html`<th class="figure">${heading} ₹</th>`)}</tr>
</thead>${lines.map((line, index) => lineRows(line, index, money))}
<tbody class="sum"><tr><td colspan="${TEXT_COLUMN_COUNT}">${countOf(lines.length, 'consignment')}</td>${money.map(([, key]) => figure(sumOf(lines, (line) => line[key])))}</tr></tbody></table>`;
}
