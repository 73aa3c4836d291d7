import { buffer } from 'node:stream/consumers';
import { formatEwayBill } from '@lorrybook/domain/bookings/eway-bill';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import type { Company } from '@lorrybook/domain/company/settings';
import { formatPhone } from '@lorrybook/domain/india/phone';
import { formatRupees } from '@lorrybook/domain/money';
import type { Party } from '@lorrybook/domain/parties/calls';
import type { Pod } from '@lorrybook/domain/pods/calls';
import { describeLoss } from '@lorrybook/domain/pods/condition';
import { formatDay, formatInstant } from '@lorrybook/domain/time';
import { countOf, formatKg } from '@lorrybook/domain/words';
import PDFDocument from 'pdfkit';
import { fontFor } from './fonts';
import type { Picture } from './images';
import { type Style, typeset } from './typeset';

export interface PodSheet {
  company: Company;
  consignment: ConsignmentDetail;
  /** The truck that handed the goods over, or the branch at whose counter they were. */
  vehicleNo: string | null;
  counterName?: string;
  pod: Omit<Pod, 'photoPath' | 'signaturePath' | 'pdfPath'>;
}

export interface Pictures {
  photo: Picture | undefined;
  signature: Picture | undefined;
}

const PAGE = { width: 595.28, height: 841.89 };
const MARGIN = 36;
const WIDTH = PAGE.width - 2 * MARGIN;
const PAD = 7;
const FOOT = PAGE.height - MARGIN - 24;
/** Enough for the pictures, or for any row after the first at its longest. */
const ROOM = 220;
const SIGNATURE_HEIGHT = 130;
const LONGEST_GOODS = 200;

const CAPTION: Style = { size: 7, bold: true, colour: '#555' };
const STRONG: Style = { size: 11, bold: true };
const PLAIN: Style = { size: 9 };

/** A caption, the main value, and lines of detail. */
type Cell = [string, string, ...(string | false | null)[]];

function drawCells(document: PDFKit.PDFDocument, top: number, cells: Cell[]): number {
  const width = WIDTH / cells.length;
  const bottoms = cells.map(([caption, value, ...details], index) => {
    const box = { x: MARGIN + index * width + PAD, width: width - 2 * PAD };
    let y = typeset(document, caption.toUpperCase(), { ...box, y: top + PAD }, CAPTION);
    y = typeset(document, value, { ...box, y }, STRONG);
    for (const line of details) y = typeset(document, line || '', { ...box, y }, PLAIN);
    return y + PAD;
  });
  const bottom = Math.max(...bottoms);
  cells.forEach((_, index) => {
    document.rect(MARGIN + index * width, top, width, bottom - top).stroke();
  });
  return bottom;
}

function drawHeading(
  document: PDFKit.PDFDocument,
  { company, consignment }: PodSheet
): number {
  const left = { x: MARGIN, width: WIDTH - 190 };
  const phone = company.phone ? ` · Phone ${formatPhone(company.phone)}` : '';
  let y = typeset(
    document,
    company.name,
    { ...left, y: MARGIN },
    { size: 16, bold: true }
  );
  y = typeset(document, company.address, { ...left, y }, PLAIN);
  y = typeset(document, `GSTIN ${company.gstin}${phone}`, { ...left, y }, PLAIN);
  const right = { x: MARGIN, width: WIDTH };
  const title: Style = { size: 16, bold: true, align: 'right' };
  const below = typeset(document, 'Proof of Delivery', { ...right, y: MARGIN }, title);
  const number = `LR No. ${consignment.number}`;
  typeset(document, number, { ...right, y: below }, { ...title, size: 11 });
  return y + 12;
}

const partyCell = (caption: string, { name, address, city }: Party): Cell => [
  caption,
  name,
  [address, city].filter(Boolean).join(', '),
];

function rowsOf({ consignment, vehicleNo, counterName, pod }: PodSheet): Cell[][] {
  const { packageCount, partnerName } = consignment;
  const goods = consignment.packages.map(({ description }) => description).join(', ');
  return [
    [
      partyCell('Consignor', consignment.consignor),
      partyCell('Consignee', consignment.consignee),
    ],
    [
      [
        'Route',
        `${consignment.originCity} to ${consignment.destCity}`,
        `Pickup ${formatDay(consignment.pickupDate)}`,
        partnerName
          ? `Carried by ${partnerName}, docket ${consignment.partnerDocket}`
          : vehicleNo && `Vehicle ${vehicleNo}`,
      ],
      [
        'Goods',
        packageCount > 0
          ? `${countOf(packageCount, 'package')}, ${formatKg(consignment.weightKg)}`
          : 'Full truck load',
        goods.length > LONGEST_GOODS
          ? `${[...goods].slice(0, LONGEST_GOODS).join('')}…`
          : goods || consignment.vehicleType,
        consignment.ewayBillNo && `E-way bill ${formatEwayBill(consignment.ewayBillNo)}`,
      ],
    ],
    [
      [
        'Delivered',
        `${formatInstant(pod.at)} IST`,
        pod.lat !== null && pod.lng !== null
          ? `${pod.city} (${pod.lat.toFixed(5)}, ${pod.lng.toFixed(5)})`
          : pod.city,
        counterName !== undefined && `At the counter of ${counterName}`,
      ],
      [
        'Received by',
        pod.receiverName,
        pod.receiverPhone && `Phone ${formatPhone(pod.receiverPhone)}`,
        pod.collectedPaise > 0 && `Paid ${formatRupees(pod.collectedPaise)} on delivery`,
      ],
    ],
    [
      [
        'Condition',
        describeLoss(pod) || 'No shortage or damage recorded',
        pod.remark && `Remark: ${pod.remark}`,
      ],
    ],
  ];
}

/** Gives the y below them. */
function drawPictures(
  document: PDFKit.PDFDocument,
  top: number,
  { pod }: PodSheet,
  { photo, signature }: Pictures
): number {
  const caption = (text: string, x: number): number =>
    typeset(document, text, { x: x + PAD, y: top + PAD, width: WIDTH }, CAPTION) + 4;
  const split = photo ? WIDTH / (signature ? 2 : 1) : 0;
  let bottom = top;
  if (photo) {
    const y = caption(signature ? 'PHOTO AT DELIVERY' : 'SIGNED PAPER', MARGIN);
    const width = split - 2 * PAD;
    const height = Math.min(width / photo.aspect, FOOT - y - PAD);
    document.image(photo.bytes, MARGIN + PAD, y, {
      fit: [width, height],
      align: 'center',
    });
    bottom = y + height + PAD;
  }
  if (signature) {
    const y = caption('RECEIVER’S SIGNATURE', MARGIN + split);
    const width = WIDTH / 2 - 2 * PAD;
    const x = MARGIN + split + PAD;
    const line = y + SIGNATURE_HEIGHT;
    document.image(signature.bytes, x, y, {
      fit: [width, SIGNATURE_HEIGHT - 4],
      align: 'center',
      valign: 'bottom',
    });
    document
      .moveTo(x, line)
      .lineTo(x + width, line)
      .stroke();
    const below = typeset(document, pod.receiverName, { x, y: line + 4, width }, PLAIN);
    bottom = Math.max(bottom, below + PAD);
    document.rect(MARGIN + split, top, WIDTH - split, bottom - top).stroke();
  }
  if (photo) document.rect(MARGIN, top, split, bottom - top).stroke();
  return bottom;
}

/** The text is set while the pictures are still being decoded. */
export async function drawPod(
  sheet: PodSheet,
  pictures: Promise<Pictures>
): Promise<Buffer> {
  const { company, consignment, pod } = sheet;
  const document = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    font: fontFor('Latin', false) as unknown as string,
    info: { Title: `Proof of delivery ${consignment.number}`, Author: company.name },
  });
  document.lineWidth(0.5);
  let y = drawHeading(document, sheet);
  for (const cells of rowsOf(sheet)) {
    y = drawCells(document, y, cells);
    if (FOOT - y < ROOM) y = drawHeading(document.addPage().lineWidth(0.5), sheet);
  }
  y = drawPictures(document, y, sheet, await pictures);
  typeset(
    document,
    `Recorded by ${pod.byName}. Reference ${pod.id}`,
    { x: MARGIN, y: y + 6, width: WIDTH },
    { size: 7.5, colour: '#555' }
  );
  document.end();
  return buffer(document);
}
