import {
  type Enclosure,
  PODS_IN_A_FILE,
  type PodCoverage,
} from '../customers/enclosure-calls';
import type { InvoiceDetail } from '../invoices/record';
import { describeLoss } from '../pods/condition';
import { formatInstant } from '../time';
import { countOf } from '../words';
import { type Html, html } from './html';
import { invoicePaper } from './invoice';
import type { Paper } from './paper';

const STYLE = `
.enclosed{break-before:page}
.enclosed>header{padding-bottom:5pt}
.proof .narrow{flex-basis:32%}
.proof .narrow:only-child{flex:1}
.proof .photo{display:block;width:100%;height:108mm;object-fit:contain}
.proof .signed{display:block;width:100%;height:24mm;object-fit:contain}`;

function proofPanel({ lines, number }: InvoiceDetail, pod: Enclosure): Html {
  const line = lines.find(({ consignmentId }) => consignmentId === pod.consignmentId);
  const fact = (caption: string, ...values: (string | undefined)[]): Html =>
    html`<div><h2>${caption}</h2>${values.map((value) => value && html`<p>${value}</p>`)}</div>`;
  return html`<section class="panel proof"><div class="narrow stack">
<div><h2>Proof of delivery</h2><p class="name">${line?.number}</p><p class="soft">${number && `Invoice ${number}`}</p></div>
${fact('Consignee', line?.consigneeName, `${line?.origin} to ${line?.destination}`)}
${fact('Delivered', `${formatInstant(pod.at)} IST`, pod.city)}
${fact('Condition', describeLoss(pod) || 'No shortage or damage recorded', pod.remark)}
${fact('Received by', pod.receiverName)}
${pod.signature && html`<img class="signed" alt="Receiver’s signature" src="${pod.signature}">`}</div>
${pod.photo && html`<div><h2>${pod.signature ? 'Photo at delivery' : 'Signed paper'}</h2><img class="photo" alt="Photo for ${line?.number}" src="${pod.photo}"></div>`}</section>`;
}

/** Which of an invoice's proofs one file holds, such as `PODs 51 to 100`. */
export function podRange(skip: number, podCount: number): string {
  return `PODs ${skip + 1} to ${Math.min(skip + PODS_IN_A_FILE, podCount)}`;
}

/** The invoice, and then its proofs, two to a page. `pods` start after the first `skip`. */
export function invoiceWithPodsPaper(
  invoice: InvoiceDetail,
  { podCount, missing }: PodCoverage,
  pods: readonly Enclosure[],
  skip = 0
): Paper {
  const isSplit = podCount > PODS_IN_A_FILE;
  const held = isSplit
    ? `${podRange(skip, podCount)} of ${podCount}`
    : countOf(pods.length, 'proof of delivery', 'proofs of delivery');
  const absent =
    missing.length > 0 &&
    html`<p class="notice"><b>No POD is enclosed for</b> ${missing.map(({ number }) => number).join(', ')}.</p>`;
  return invoicePaper(invoice, undefined, {
    name: isSplit ? podRange(skip, podCount) : 'PODs',
    style: STYLE,
    body: html`<div class="enclosed"><header><p><b>Enclosed: ${held}</b></p></header>${absent}${pods.map((pod) => proofPanel(invoice, pod))}</div>`,
  });
}
