import { formatEwayBill } from '../bookings/eway-bill';
import { sumKg } from '../bookings/totals';
import type { Company } from '../company/settings';
import { formatPhone } from '../india/phone';
import { groupBy, sumOf } from '../lists';
import { formatRupees } from '../money';
import { formatDay, formatInstant, indianDay } from '../time';
import { draftChallan, loadedOnTheWay } from '../trips/challan';
import type { ChallanLine, TripDetail } from '../trips/record';
import { countOf, formatCount, formatKg } from '../words';
import { letterhead } from './account-parts';
import { type Html, html } from './html';
import { type Paper, paper } from './paper';
import { REGISTER_STYLE, signatures } from './register';

function figures(lines: readonly ChallanLine[]): Html {
  const packages = sumOf(lines, (line) => line.packageCount);
  const weightKg = sumKg(lines.map((line) => line.weightKg));
  const collectPaise = sumOf(lines, (line) => line.collectPaise);
  return html`<td class="figure">${packages > 0 && formatCount(packages)}</td>
<td class="figure">${weightKg > 0 && formatKg(weightKg)}</td>
<td class="figure">${collectPaise > 0 && formatRupees(collectPaise)}</td><td></td>`;
}

/** A challan this short has the room for a second line to each door. */
const MOST_WITH_DOORS = 20;

function lineRow(line: ChallanLine, withDoor: boolean): Html {
  const words = [line.consignorName, line.consigneeName, line.destCity, line.goods];
  return html`<tr><td><b>${line.number}</b></td>${words.map((text) => html`<td class="cut">${text}</td>`)}
<td>${line.ewayBillNo && formatEwayBill(line.ewayBillNo)}</td>${figures([line])}</tr>
${withDoor && line.door && html`<tr><td></td><td colspan="9" class="door">${line.consigneeName}, ${line.door}</td></tr>`}`;
}

function totalRow(kind: string, label: string, lines: readonly ChallanLine[]): Html {
  const count = countOf(lines.length, 'consignment');
  return html`<tr class="${kind}"><td colspan="6" class="cut">${label} · ${count}</td>${figures(lines)}</tr>`;
}

function table(lines: readonly ChallanLine[]): Html {
  const stops = [...groupBy(lines, ({ stop }) => stop)].map(
    ([stop, own]) =>
      html`${totalRow('group', stop, own)}${own.map((line) => lineRow(line, lines.length <= MOST_WITH_DOORS))}`
  );
  return html`<table class="register"><thead><tr><th>LR No.</th><th width="17%">Consignor</th><th width="17%">Consignee</th>
<th width="9%">To</th><th width="9%">Goods</th><th>E-way bill</th><th class="figure">Pkgs</th><th class="figure">Weight</th>
<th class="figure">To collect</th><th>Tick</th></tr></thead><tbody>${stops}${totalRow('sum', 'Total', lines)}</tbody></table>`;
}

/** The challan that travels with the truck. Its only prices are those to collect. */
export function manifestPaper(company: Company, trip: TripDetail): Paper {
  const challan = trip.challan ?? draftChallan(trip);
  const { driver } = challan;
  const later = loadedOnTheWay(trip, challan);
  const day = formatDay(indianDay(trip.startedAt ?? trip.createdAt));
  return paper(
    `Manifest ${trip.vehicleNo} ${day}`,
    REGISTER_STYLE,
    html`${letterhead(company, 'Trip manifest', `Challan ${trip.number} · ${day}`)}
<section class="panel">
<div><h2>Vehicle</h2><p class="name">${trip.vehicleNo}</p></div>
<div><h2>Driver</h2><p class="name">${driver.name}</p>
<p>${driver.phone && formatPhone(driver.phone)}</p></div>
<div><h2>Route</h2><p class="name">${challan.route}</p>
<p>${trip.startedAt && `Left ${formatInstant(trip.startedAt)}`}</p></div>
</section>
${table(challan.lines)}
${signatures('Loaded by', 'Driver’s signature', 'Received at destination')}
${later.length > 0 && html`<h2>Loaded on the way</h2>${table(later)}`}`
  );
}
