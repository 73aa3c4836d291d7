import type { Company } from '../company/settings';
import {
  describeDifference,
  excessOf,
  shortOf,
  type TallyLine,
  type UnloadingReport,
} from '../godown/tally';
import { sumOf } from '../lists';
import { formatInstant } from '../time';
import type { Trip } from '../trips/record';
import { countOf, formatCount } from '../words';
import { letterhead } from './account-parts';
import { type Html, html } from './html';
import { type Paper, paper } from './paper';
import { REGISTER_STYLE, signatures } from './register';

const COLUMNS: Record<string, (line: TallyLine) => number> = {
  'On challan': (line) => line.expectedCount,
  Received: (line) => line.receivedCount,
  Short: shortOf,
  Damaged: (line) => line.damagedCount,
  Excess: excessOf,
};

function row(kind: string, label: string, lines: readonly TallyLine[]): Html {
  const counts = Object.values(COLUMNS).map((countIn) => sumOf(lines, countIn));
  return html`<tr class="${kind}"><td>${label}</td>${counts.map(
    (count) => html`<td class="figure">${count > 0 ? formatCount(count) : '–'}</td>`
  )}</tr>`;
}

/** Lines that differ from the challan come first, in bold. */
export function unloadingPaper(
  company: Company,
  { number, vehicleNo }: Pick<Trip, 'number' | 'vehicleNo'>,
  { placeName, byName, at, lines }: UnloadingReport
): Paper {
  const differing = lines.filter(describeDifference);
  const correct = lines.filter((line) => !describeDifference(line));
  const outcome =
    differing.length > 0
      ? countOf(differing.length, 'LR differs', 'LRs differ')
      : 'All correct';
  return paper(
    `Unloading report ${number} ${placeName}`,
    REGISTER_STYLE,
    html`${letterhead(company, 'Unloading report', `Challan ${number}`)}
<section class="panel">
<div><h2>Vehicle</h2><p class="name">${vehicleNo}</p></div>
<div><h2>Unloaded at</h2><p class="name">${placeName}</p><p>${formatInstant(at)}</p></div>
<div><h2>Tally</h2><p class="name">${outcome}</p><p>Counted by ${byName}</p></div>
</section>
<table class="register"><thead><tr><th>LR No.</th>${Object.keys(COLUMNS).map((name) => html`<th class="figure">${name}</th>`)}</tr></thead>
<tbody>${differing.map((line) => row('group', line.number, [line]))}${correct.map((line) => row('', line.number, [line]))}
${row('sum', `Total · ${countOf(lines.length, 'consignment')}`, lines)}</tbody></table>
${signatures('Received by', 'Driver’s signature')}`
  );
}
