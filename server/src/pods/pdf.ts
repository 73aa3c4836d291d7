import { buffer } from 'node:stream/consumers';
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
import { type Style, typeset } from './typeset';

export interface PodSheet {
  company: Company;
  consignment: ConsignmentDetail;
  vehicleNo: string | null;
  pod: Omit<Pod, 'photoPath' | 'signaturePath' | 'pdfPath'>;
  photo: Buffer;
  signature: Buffer | undefined;
}

const PAGE = { width: 595.28, height: 841.89 };
const MARGIN = 36;
const WIDTH = PAGE.width - 2 * MARGIN;
const PAD = 7;
const SMALLEST_PICTURES = 220;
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

function rowsOf({ consignment, vehicleNo, pod }: PodSheet): Cell[][] {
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
        consignment.ewayBillNo && `E-way bill ${consignment.ewayBillNo}`,
      ],
    ],
    [
      [
        'Delivered',
        `${formatInstant(pod.at)} IST`,
        pod.lat !== null && pod.lng !== null
          ? `${pod.city} (${pod.lat.toFixed(5)}, ${pod.lng.toFixed(5)})`
          : pod.city,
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

function drawPictures(
  document: PDFKit.PDFDocument,
  top: number,
  bottom: number,
  { photo, signature, pod }: PodSheet
): void {
  const frame = (caption: string, x: number, width: number): number => {
    document.rect(x, top, width, bottom - top).stroke();
    return typeset(document, caption, { x: x + PAD, y: top + PAD, width }, CAPTION) + 4;
  };
  const photoWidth = signature ? WIDTH * 0.62 : WIDTH;
  const y = frame(signature ? 'PHOTO AT DELIVERY' : 'SIGNED PAPER', MARGIN, photoWidth);
  document.image(photo, MARGIN + PAD, y, {
    fit: [photoWidth - 2 * PAD, bottom - y - PAD],
    align: 'center',
  });
  if (!signature) return;
  frame('RECEIVER’S SIGNATURE', MARGIN + photoWidth, WIDTH - photoWidth);
  const box = { x: MARGIN + photoWidth + PAD, width: WIDTH - photoWidth - 2 * PAD };
  const line = y + 110;
  document.image(signature, box.x, y, {
    fit: [box.width, line - y - 4],
    align: 'center',
    valign: 'bottom',
  });
  document
    .moveTo(box.x, line)
    .lineTo(box.x + box.width, line)
    .stroke();
  typeset(document, pod.receiverName, { ...box, y: line + 4 }, PLAIN);
}

export function drawPod(sheet: PodSheet): Promise<Buffer> {
  const { company, consignment, pod } = sheet;
  const document = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    font: fontFor('Latin', false) as unknown as string,
    info: { Title: `Proof of delivery ${consignment.number}`, Author: company.name },
  });
  document.lineWidth(0.5);
  let y = drawHeading(document, sheet);
  for (const cells of rowsOf(sheet)) y = drawCells(document, y, cells);
  const foot = PAGE.height - MARGIN - 24;
  if (foot - y < SMALLEST_PICTURES) {
    document.addPage().lineWidth(0.5);
    y = drawHeading(document, sheet);
  }
  drawPictures(document, y, foot, sheet);
  typeset(
    document,
    `Recorded by ${pod.byName}. Reference ${pod.id}`,
    { x: MARGIN, y: foot + 6, width: WIDTH },
    { size: 7.5, colour: '#555' }
  );
  document.end();
  return buffer(document);
}
