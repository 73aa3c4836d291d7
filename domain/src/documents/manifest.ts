import { formatEwayBill } from '../bookings/eway-bill';
import { sumKg } from '../bookings/totals';
import type { Company } from '../company/settings';
import { formatPhone } from '../india/phone';
import { sumOf } from '../lists';
import { formatRupees, groupDigits } from '../money';
import { formatDay, formatInstant, indianDay } from '../time';
import { driverOf, type Leg, type TripDetail } from '../trips/record';
import { describeJourney, type Stop, stopsOf } from '../trips/stops';
import { countOf, formatKg } from '../words';
import { ACCOUNT_STYLE, letterhead } from './account-parts';
import { type Html, html } from './html';
import { type Paper, paper } from './paper';

const STYLE = `${ACCOUNT_STYLE}
.stop{break-after:avoid;font-weight:700}
.stop>*{vertical-align:baseline}
.stop th{font-size:9.5pt}
.words{min-width:64pt}
.tick{width:42pt}
.sign{padding-top:40pt}`;

function figures(legs: readonly Leg[]): Html {
  const packages = sumOf(legs, (leg) => leg.packageCount);
  const weightKg = sumKg(legs.map((leg) => leg.weightKg));
  const collectPaise = sumOf(legs, (leg) => leg.collectPaise);
  return html`<td class="figure">${packages > 0 && groupDigits(String(packages))}</td>
<td class="figure">${weightKg > 0 && formatKg(weightKg)}</td>
<td class="figure">${collectPaise > 0 && formatRupees(collectPaise)}</td>`;
}

function legRow(leg: Leg): Html {
  const { consignee, ewayBillNo } = leg;
  return html`<tr><td class="whole"><b>${leg.number}</b>
${ewayBillNo && html`<p class="soft">EWB ${formatEwayBill(ewayBillNo)}</p>`}</td>
<td>${leg.consignor.name}</td>
<td>${consignee.name}<p class="soft">${consignee.address}</p><p class="soft">${formatPhone(consignee.phone)}</p></td>
<td>${leg.goods || leg.vehicleType}</td>${figures([leg])}
<td class="tick">${leg.outcome}</td></tr>`;
}

function stopRows({ city, consignments }: Stop): Html {
  const count = countOf(consignments.length, 'consignment');
  return html`<tr class="stop"><th colspan="4">${city} · ${count}</th>${figures(consignments)}<td></td></tr>
${consignments.map(legRow)}`;
}

/** The list that travels with the truck. Its only prices are those to collect. */
export function manifestPaper(company: Company, trip: TripDetail): Paper {
  const driver = driverOf(trip);
  const unloaded = trip.takenOff.filter(({ outcome }) => outcome === 'unloaded');
  const load = [...trip.consignments, ...(trip.status === 'completed' ? unloaded : [])];
  const day = formatDay(indianDay(trip.startedAt ?? trip.createdAt));
  return paper(
    `Manifest ${trip.vehicleNo} ${day}`,
    STYLE,
    html`${letterhead(company, 'Trip manifest', day)}
<section class="panel">
<div><h2>Vehicle</h2><p class="name">${trip.vehicleNo}</p>
<p>${trip.capacityKg !== null && `Capacity ${formatKg(trip.capacityKg)}`}</p></div>
<div><h2>Driver</h2><p class="name">${driver.name}</p>
<p>${driver.phone && formatPhone(driver.phone)}</p></div>
<div><h2>Route</h2><p class="name">${describeJourney(trip)}</p>
<p>${trip.startedAt && `Left ${formatInstant(trip.startedAt)}`}</p></div>
</section>
<table class="ruled"><thead><tr><th>LR No.</th><th class="words">Consignor</th><th class="words">Consignee</th><th class="words">Goods</th>
<th class="figure">Packages</th><th class="figure">Weight</th><th class="figure">To collect</th><th>Checked</th></tr></thead>
<tbody>${stopsOf(load).map(stopRows)}
<tr class="sum"><td colspan="4">Total · ${countOf(load.length, 'consignment')}</td>${figures(load)}<td></td></tr></tbody></table>
<section class="panel">${[
      'Loaded by',
      'Driver’s signature',
      'Received at destination',
    ].map((role) => html`<div><h2 class="sign">${role}</h2></div>`)}</section>`
  );
}
