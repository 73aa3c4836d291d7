import type { Call } from '@lorrybook/domain/api/call';
import { callUrl } from '@lorrybook/domain/api/url';
import { customerPageCalls as calls } from '@lorrybook/domain/customers/calls';
import { type Html, html } from '@lorrybook/domain/documents/html';
import { formatPhone } from '@lorrybook/domain/india/phone';
import { publicPage } from '../../http/public-page';
import { PAYING_STYLE } from '../../invoices/ways-to-pay';
import type { Visit } from '../link';

const STYLE = `${PAYING_STYLE}
main{max-width:976px}
nav{display:flex;gap:4px;padding:4px;border-radius:99px;background:var(--card)}
nav a{flex:auto;padding:11px 8px;border-radius:99px;color:var(--ink);font-weight:600;text-align:center;text-decoration:none}
nav [aria-current]{background:var(--raised);color:var(--marigold)}
form{display:flex;flex-wrap:wrap;align-items:end;gap:8px}
label{flex:99 1 140px;min-width:0}
input{display:block;width:100%;height:50px;margin-top:6px;padding:0 12px;border:1px solid var(--line);border-radius:14px;background:var(--card);color:var(--ink);font:inherit;font-size:16px}
form .button{flex:auto;padding-inline:20px;border:0;font:inherit;font-weight:700;cursor:pointer}
:focus-visible{outline:2px solid var(--marigold);outline-offset:2px}
.cards,.stack{display:grid;grid-template-columns:minmax(0,1fr);gap:8px;align-content:start}
.stack{gap:16px}
.card{display:flex;flex-direction:column;gap:4px}
.card.pay{gap:12px}
.spread{display:flex;flex-wrap:wrap;justify-content:space-between;align-items:baseline;column-gap:16px}
.spread>:last-child{margin-left:auto}
.figure{white-space:nowrap;font-variant-numeric:tabular-nums}
.amount{font-size:min(40px,8.5vw);font-weight:700;line-height:1.15;letter-spacing:-.02em}
.links{display:flex;flex-wrap:wrap;column-gap:20px}
.card .links{margin:auto 0 -8px}
.links a{min-width:44px;padding:11px 0;font-weight:600;text-decoration:none}
.entry{padding:10px 0;border-top:1px solid var(--line)}
.entry:first-child{padding-top:0;border:0}.entry:last-child{padding-bottom:0}
img{display:block;max-width:100%;max-height:70vh;margin:8px auto;border-radius:10px}
.booked,.waiting{color:var(--waiting)}.assigned{color:var(--marigold)}.in_transit,.handed_to_partner,.arrived{color:var(--moving)}.delivered,.good{color:var(--good)}.cancelled{color:var(--soft)}.fault{color:var(--fault)}
@media(min-width:760px){.cards,.halves{grid-template-columns:repeat(2,minmax(0,1fr))}}`;

const TABS = { shipments: 'Shipments', bills: 'Bills', statement: 'Statement' };
type Tab = keyof typeof TABS;

interface Address {
  id?: string;
  part?: string;
  query?: object;
}

export function hrefOf(
  { link }: Visit,
  call: Call,
  { query, ...params }: Address = {}
): string {
  return callUrl(call, { params: { link, ...params }, query });
}

export function linkTo(label: string, href: string): Html {
  return html`<a href="${href}">${label}</a>`;
}

export function emptyCard(title: string, advice: string): Html {
  return html`<section class="card"><h2>${title}</h2><p class="soft">${advice}</p></section>`;
}

export function customerPage(
  visit: Visit,
  tab: Tab,
  body: Html,
  script?: string
): string {
  const { company, party } = visit;
  const tabs = (Object.keys(TABS) as Tab[]).map(
    (each) =>
      html`<a href="${hrefOf(visit, calls[each])}" ${each === tab && html`aria-current="page"`}>${TABS[each]}</a>`
  );
  const help =
    company.phone &&
    html`<p class="links">${linkTo(`Questions? Call ${formatPhone(company.phone)}`, `tel:+91${company.phone}`)}</p>`;
  return publicPage(
    `${TABS[tab]} · ${company.name}`,
    STYLE,
    html`<header><h1>${company.name}</h1><p class="soft">For ${party.name}</p></header><nav>${tabs}</nav>${body}${help}`,
    script
  );
}

export function notFoundPage(): string {
  return publicPage(
    'Link not found',
    STYLE,
    html`<section class="card"><h1>This link does not work</h1>
<p>It may have been replaced, ended or cut short. Ask the transporter for a new one.</p></section>`
  );
}
