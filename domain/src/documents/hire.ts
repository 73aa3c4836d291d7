import type { Hire, HireLine, Owner, OwnerStatement } from '../hire/calls';
import { balanceLabel, lineDetail, lineLabel, podLabel, stands } from '../hire/wording';
import { formatPhone } from '../india/phone';
import { formatRupees } from '../money';
import { type Day, formatDay, indianDay } from '../time';
import { driverOf, type TripDetail } from '../trips/record';
import { describeJourney } from '../trips/stops';
import { countOf, formatKg } from '../words';
import {
  ACCOUNT_STYLE,
  letterhead,
  moneyRow,
  PAGE_NUMBERS,
  signaturePanel,
} from './account-parts';
import { amountInWords } from './amount-in-words';
import { type Html, html } from './html';
import { type Paper, paper } from './paper';

type Sender = Parameters<typeof letterhead>[0];

const figure = (paise: number): Html =>
  html`<td class="figure">${formatRupees(paise)}</td>`;

function ownerPanel(owner: Owner, facts: Record<string, string>): Html {
  const reach = [owner.city, owner.phone && formatPhone(owner.phone)].filter(Boolean);
  return html`<section class="panel">
<div><h2>Truck’s owner</h2><p class="name">${owner.name}</p><p class="lines">${owner.address}</p><p>${reach.join(' · ')}</p>${owner.gstin && html`<p>GSTIN <b>${owner.gstin}</b></p>`}</div>
<div class="narrow">${Object.entries(facts).map(([label, value]) => html`<p class="pair"><span>${label}</span><b>${value}</b></p>`)}</div>
</section>`;
}

function lineCells(line: HireLine): Html {
  return html`<td class="whole">${formatDay(line.day)}</td><td class="whole">${lineLabel(line)}</td><td>${lineDetail(line)}</td>${figure(line.owedPaise)}`;
}

function balancePanel(paise: number): Html {
  const label = balanceLabel(paise);
  return html`<section class="panel">
<div><h2>${label}, in words</h2><p><b>${amountInWords(Math.abs(paise))}</b></p></div>
<div class="narrow">${moneyRow(label, Math.abs(paise), 'total')}</div>
</section>`;
}

/** It goes with the truck, so it shows no freight. */
export function hireSlipPaper(
  sender: Sender,
  trip: TripDetail,
  hire: Hire,
  lines: readonly HireLine[]
): Paper {
  const { name, phone } = driverOf(trip);
  const standing = lines.filter(stands);
  const ordered = [
    ...standing.filter(({ kind }) => kind === 'hire'),
    ...standing.filter(({ kind }) => kind !== 'hire'),
  ];
  const body = html`${letterhead(sender, 'Lorry Hire Slip', trip.number)}
${ownerPanel(hire.owner, {
  Date: formatDay(indianDay(trip.startedAt ?? trip.createdAt)),
  Vehicle: trip.vehicleNo,
  Driver: [name, phone && formatPhone(phone)].filter(Boolean).join(', '),
  Route: describeJourney(trip),
  Load: `${countOf(trip.consignmentCount, 'consignment')}${trip.weightKg ? `, ${formatKg(trip.weightKg)}` : ''}`,
  POD: podLabel(hire),
})}
<table class="ruled"><thead><tr><th>Date</th><th>Entry</th><th>Details</th><th class="figure">Amount</th></tr></thead>
<tbody>${ordered.map((line) => html`<tr>${lineCells(line)}</tr>`)}</tbody></table>
${balancePanel(hire.balancePaise)}
${signaturePanel(sender.name, [html`<p class="small">Signature of the owner or driver</p>`])}`;
  return paper(`Hire Slip ${trip.number}`, ACCOUNT_STYLE, body);
}

export function ownerStatementPaper(
  sender: Sender,
  { owner, lines, broughtForwardPaise, closingPaise }: OwnerStatement,
  { from, to }: { from?: Day; to: Day }
): Paper {
  const body = html`${letterhead(sender, 'Hire Statement', 'What we owe for trucks')}
${ownerPanel(owner, {
  From: from ? formatDay(from) : 'The start',
  To: formatDay(to),
  'Brought forward': formatRupees(broughtForwardPaise),
})}
<table class="ruled"><thead><tr><th>Trip</th><th>Date</th><th>Entry</th><th>Details</th><th class="figure">Amount</th><th class="figure">Balance</th></tr></thead>
<tbody>${lines.map((line) => html`<tr><td class="whole">${line.tripNumber} · ${line.vehicleNo}</td>${lineCells(line)}${figure(line.balancePaise)}</tr>`)}</tbody></table>
${balancePanel(closingPaise)}`;
  return paper(`Hire Statement ${owner.name}`, ACCOUNT_STYLE + PAGE_NUMBERS, body);
}
