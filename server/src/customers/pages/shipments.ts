import type { Page } from '@lorrybook/domain/api/paging';
import {
  customerPageCalls as calls,
  type ShipmentFilter,
} from '@lorrybook/domain/customers/calls';
import { type Html, html } from '@lorrybook/domain/documents/html';
import { formatRupees } from '@lorrybook/domain/money';
import { formatDay, formatInstant } from '@lorrybook/domain/time';
import { isUnderWay } from '@lorrybook/domain/tracking/public';
import { countOf, formatKg } from '@lorrybook/domain/words';
import type { Visit } from '../link';
import { type CustomerShipment, progressOf } from '../shipments';
import { customerPage, emptyCard, hrefOf, linkTo } from './frame';

const REFRESH_MS = 20_000;

/** Keeps the list current while it is in view. The page is whole without it. */
const REFRESH_SCRIPT = `
async function redraw() {
  if (document.hidden) return;
  try {
    const response = await fetch(location.href);
    if (response.status === 404) return location.reload();
    const next = new DOMParser().parseFromString(await response.text(), 'text/html').getElementById('view');
    const view = document.getElementById('view');
    if (next && !next.isEqualNode(view)) view.replaceWith(next);
  } catch {}
}
document.addEventListener('visibilitychange', redraw);
setInterval(redraw, ${REFRESH_MS});`;

function news(shipment: CustomerShipment): Html | false {
  const { deliveredOn, expectedDate, lastCity, lastSeenAt } = shipment;
  if (deliveredOn) return html`<p class="soft">Delivered ${formatDay(deliveredOn)}</p>`;
  const seen =
    lastCity &&
    lastSeenAt &&
    html`<p>Last seen at <b>${lastCity}</b>, ${formatInstant(lastSeenAt)}</p>`;
  return (
    isUnderWay(shipment) &&
    html`${seen}<p class="soft">Expected ${formatDay(expectedDate)}</p>`
  );
}

export function shipmentFacts(shipment: CustomerShipment): Html {
  const { partyInvoiceNo, packageCount, weightKg, chargesPaise, billNumber } = shipment;
  const load = [
    `Pickup ${formatDay(shipment.pickupDate)}`,
    packageCount > 0 ? countOf(packageCount, 'package') : 'Full load',
    weightKg > 0 && formatKg(weightKg),
  ];
  return html`<div class="spread"><h2>${shipment.number}</h2><b class="${shipment.flag ? 'fault' : shipment.status}">${progressOf(shipment)}</b></div>
${partyInvoiceNo && html`<p>Goods invoice <b>${partyInvoiceNo}</b></p>`}
<p>${shipment.originCity} to ${shipment.destCity}</p>
<p class="soft">${shipment.consignorName} to ${shipment.consigneeName}</p>
<p class="soft">${load.filter(Boolean).join(' · ')}</p>${news(shipment)}
${chargesPaise ? html`<p><span class="figure">${formatRupees(chargesPaise)}</span> <span class="soft">before GST ${billNumber && html`<span class="figure">on ${billNumber}</span>`}</span></p>` : ''}`;
}

export function shipmentsPage(
  visit: Visit,
  { q, bill }: ShipmentFilter,
  { items, nextCursor: cursor }: Page<CustomerShipment>
): string {
  const cards = items.map(
    (shipment) => html`<section class="card">${shipmentFacts(shipment)}
<p class="links">${linkTo('Track', `/t/${shipment.id}`)}${shipment.hasPod && linkTo('Proof of delivery', hrefOf(visit, calls.proof, { id: shipment.id }))}</p></section>`
  );
  const isFiltered = Boolean(q || bill);
  const none = isFiltered
    ? emptyCard(
        'No shipment matches',
        'Type the whole invoice or LR number, as it is on the lorry receipt.'
      )
    : emptyCard(
        'No shipments yet',
        'Goods that you send, receive or pay for show here once they are booked.'
      );
  const links = [
    cursor &&
      linkTo(
        'Older shipments',
        hrefOf(visit, calls.shipments, { query: { q, bill, cursor } })
      ),
    isFiltered && linkTo('All shipments', hrefOf(visit, calls.shipments)),
    items.length > 0 &&
      linkTo('Download CSV', hrefOf(visit, calls.shipmentsCsv, { query: { q, bill } })),
  ];
  return customerPage(
    visit,
    'shipments',
    html`<form role="search"><label class="soft">Your invoice or LR number<input type="search" name="q" value="${q}" maxlength="100" autocomplete="off" spellcheck="false"></label><button class="button">Find</button></form>
<div id="view" class="stack">${items.length > 0 ? html`<div class="cards">${cards}</div>` : none}<p class="links">${links}</p></div>`,
    REFRESH_SCRIPT
  );
}
