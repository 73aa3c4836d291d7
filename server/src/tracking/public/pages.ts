import { callUrl } from '@lorrybook/domain/api/url';
import { FLAG_LABELS, STATUS_LABELS } from '@lorrybook/domain/bookings/status';
import { type Html, html } from '@lorrybook/domain/documents/html';
import { formatInstant } from '@lorrybook/domain/time';
import { lastSeenLabel, placeName } from '@lorrybook/domain/tracking/position';
import {
  describeMatch,
  describeShipment,
  isUnderWay,
  type Matches,
  NOT_SYNCED_ADVICE,
  publicCalls,
  type Shipment,
  stepsAhead,
  WHICH_TRANSPORTER_ADVICE,
} from '@lorrybook/domain/tracking/public';
import { publicPage } from '../../http/public-page';
import { PAGE_SCRIPT } from './page-script';

const STYLE = `
#view,form,nav{display:grid;grid-template-columns:minmax(0,1fr);gap:16px}
nav{gap:8px}
header{display:flex;align-items:center;gap:12px}
header div{flex:1;min-width:0}
header svg{flex:none;width:44px;fill:var(--marigold)}
header circle{fill:var(--ink);stroke:var(--ground);stroke-width:2.5}
@media(max-width:340px){header svg{display:none}}
.pulse{display:none;flex:none;padding:3px 10px;border-radius:99px;background:var(--card);color:var(--good);font-size:13px;font-weight:700}
.live .pulse{display:block}
.pulse:before{content:"";display:inline-block;width:7px;height:7px;margin:0 6px 1px 0;border-radius:50%;background:currentColor}
.booked,.stale{--tone:var(--waiting)}.assigned{--tone:var(--marigold)}.in_transit,.handed_to_partner,.arrived{--tone:var(--moving)}.delivered{--tone:var(--good)}.cancelled{--tone:var(--soft)}.flagged{--tone:var(--fault)}
.status{color:var(--tone);font-size:32px;line-height:1.2;letter-spacing:-.02em}
.stale{color:var(--tone);font-weight:600}
.steps{display:flex;gap:4px;margin-top:16px}
.steps i{flex:1;height:6px;border-radius:3px;background:var(--line)}
.steps .done{background:var(--tone)}
.place{margin-top:16px;padding-top:16px;border-top:1px solid var(--line)}
.place b{display:block;font-size:22px}
ol{list-style:none}
li{position:relative;padding:0 0 18px 28px}
li:before{content:"";position:absolute;left:0;top:5px;width:12px;height:12px;border-radius:50%;background:var(--tone)}
li:after{content:"";position:absolute;left:5px;top:22px;bottom:0;width:2px;background:var(--line)}
li:last-child{padding-bottom:0}li:last-child:after{display:none}
li.ahead{color:var(--soft)}li.ahead:before{box-sizing:border-box;border:2px solid var(--soft);background:none}
time{display:block}
input{display:block;width:100%;margin-top:6px;padding:13px;border:1px solid var(--line);border-radius:14px;background:var(--card);color:var(--ink);font:600 18px system-ui,sans-serif}
input::placeholder{color:var(--soft);font-weight:400}
button{border:0;font:inherit;cursor:pointer}
:focus-visible{outline:2px solid var(--marigold);outline-offset:2px}
a.card{color:inherit;font-weight:600;text-decoration:none}
.trouble h2{color:var(--fault)}
.again{padding:12px;text-align:center;font-weight:600;text-decoration:none}`;

const LORRY = html`<svg viewBox="30 37 48 36" aria-hidden="true"><path fill-rule="evenodd" d="M33 37h23a3 3 0 0 1 3 3v23H30V40a3 3 0 0 1 3-3zm3 7v3h17v-3zm0 7v3h11v-3zM61 45h9l8 9v9H61zm4 3.5V54h8.5l-5-5.5z"/><circle cx="40" cy="66" r="6"/><circle cx="69" cy="66" r="6"/></svg>`;
const TRACK_ANOTHER = html`<a class="again" href="/t">Track another shipment</a>`;

function header(title: string, detail = '', badge: Html | false = false): Html {
  return html`<header>${LORRY}<div><h1>${title}</h1><p class="soft">${detail}</p></div>${badge}</header>`;
}

const page = (title: string, body: Html): string =>
  publicPage(title, STYLE, body, PAGE_SCRIPT);

function place(shipment: Shipment, now: number): Html | false {
  const { lastCity, lastSeenAt } = shipment;
  if (!lastSeenAt) return false;
  const stale = isUnderWay(shipment) && lastSeenLabel(lastSeenAt, now);
  return html`<div class="place"><span class="soft">Last location</span><b>${placeName(lastCity)}</b>
<time class="soft" datetime="${lastSeenAt}">${formatInstant(lastSeenAt)}</time>${stale && html`<p class="soft stale">${stale}</p>`}</div>`;
}

export function shipmentPage(shipment: Shipment, now: number): string {
  const { id, number, status, flag, timeline, lastCity, lastSeenAt } = shipment;
  const label = flag ? FLAG_LABELS[flag] : STATUS_LABELS[status];
  const ahead = stepsAhead(shipment);
  const isOnCourse = !flag && status !== 'cancelled';
  const steps = html`<div class="steps" aria-hidden="true">${timeline.map(() => html`<i class="done"></i>`)}${ahead.map(() => html`<i></i>`)}</div>`;
  const past = timeline.map(
    (step) =>
      html`<li class="${step.status}"><b>${STATUS_LABELS[step.status]}</b><time class="soft" datetime="${step.at}">${formatInstant(step.at)}</time></li>`
  );
  const toCome = ahead.map(
    (step) => html`<li class="ahead" aria-hidden="true">${STATUS_LABELS[step]}</li>`
  );
  const live =
    isUnderWay(shipment) && html`<span class="pulse" data-follow="${id}">Live</span>`;
  return page(
    `${number}: ${label}`,
    html`<div id="view" data-seen="${lastSeenAt?.slice(0, 16)}${lastCity}">${header(number, shipment.transporter, live)}
<section class="card ${flag ? 'flagged' : status}"><h2 class="status">${label}</h2><p>${describeShipment(shipment)}</p>${isOnCourse && steps}${place(shipment, now)}</section>
<ol class="card" aria-label="Timeline">${past}${toCome}</ol></div>${TRACK_ANOTHER}`
  );
}

/** A label can be printed offline, and scanned before its booking has reached the server. */
export function notSyncedPage(id: string): string {
  return page(
    'Not found yet',
    html`<div id="view" data-follow="${id}">${header('Track a shipment')}
<section class="card"><h2>Not found yet</h2><p>${NOT_SYNCED_ADVICE}</p></section></div>${TRACK_ANOTHER}`
  );
}

export function choicePage(number: string, { matches }: Matches): string {
  const links = matches.map((match) => {
    const { company, name } = match;
    const detail = describeMatch(match);
    const href = callUrl(publicCalls.searchPage, { query: { number, company } });
    return html`<a class="card" href="${href}">${name}${detail && html`<div class="soft">${detail}</div>`}</a>`;
  });
  return page(
    'Which transporter?',
    html`${header('Which transporter?')}<p>${WHICH_TRANSPORTER_ADVICE}</p><nav>${links}</nav>${TRACK_ANOTHER}`
  );
}

export function searchPage(
  typed: string,
  trouble?: { title: string; advice: string }
): string {
  return page(
    trouble?.title ?? 'Track a shipment',
    html`${header('Track a shipment')}
<form action="/t"><label class="soft">Consignment number<input name="number" value="${typed}" placeholder="PUN-26-000123" required maxlength="100" autocomplete="off" autocapitalize="characters" spellcheck="false" enterkeyhint="search"></label><button class="button">Track</button></form>
${trouble && html`<section class="card trouble" role="alert"><h2>${trouble.title}</h2><p>${trouble.advice}</p></section>`}`
  );
}
