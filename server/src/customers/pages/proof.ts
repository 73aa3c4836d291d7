import { customerPageCalls as calls } from '@lorrybook/domain/customers/calls';
import { type Html, html } from '@lorrybook/domain/documents/html';
import type { PodPart } from '@lorrybook/domain/pods/calls';
import { describeLoss } from '@lorrybook/domain/pods/condition';
import { formatInstant } from '@lorrybook/domain/time';
import type { Visit } from '../link';
import type { CustomerPod } from '../proofs';
import type { CustomerShipment } from '../shipments';
import { customerPage, emptyCard, hrefOf, linkTo } from './frame';
import { shipmentFacts } from './shipments';

function proofCard(visit: Visit, pod: CustomerPod): Html {
  const file = (part: PodPart): string =>
    hrefOf(visit, calls.proofFile, { id: pod.id, part });
  const loss = describeLoss(pod);
  return html`<section class="card"><h2>Received by ${pod.receiverName}</h2>
<p class="soft">${formatInstant(pod.at)}${pod.city && `, ${pod.city}`}</p>
<p class="${loss && 'fault'}">${loss || 'No shortage or damage recorded'}</p>${pod.remark && html`<p>${pod.remark}</p>`}
${pod.photoPath && html`<img alt="${pod.signaturePath ? 'Photo at delivery' : 'Signed paper'}" src="${file('photo')}">`}
${pod.signaturePath && html`<img alt="Receiver’s signature" src="${file('signature')}">`}
${pod.mayHavePdf && html`<p class="links">${linkTo('Download as PDF', file('pdf'))}</p>`}</section>`;
}

export function proofPage(
  visit: Visit,
  shipment: CustomerShipment,
  pods: readonly CustomerPod[]
): string {
  const proofs =
    pods.length > 0
      ? pods.map((pod) => proofCard(visit, pod))
      : emptyCard(
          'No proof of delivery yet',
          'It shows here once the transporter has it.'
        );
  return customerPage(
    visit,
    'shipments',
    html`<div class="stack halves"><div><section class="card">${shipmentFacts(shipment)}</section></div><div class="stack">${proofs}</div></div>`
  );
}
