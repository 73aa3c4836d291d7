import { z } from 'zod';
import { PENDING_NUMBER } from '../bookings/number';
import type { ConsignmentDetail } from '../bookings/record';
import { FREIGHT_TERMS_LABELS } from '../bookings/terms';
import { packageLink } from '../bookings/tracking-link';
import type { Company } from '../company/settings';
import { formatPhone } from '../india/phone';
import { stateName } from '../india/states';
import { groupDigits } from '../money';
import { formatDay } from '../time';
import { formatKg } from '../words';
import { type Html, html } from './html';
import { type PageSize, type Paper, paper } from './paper';
import { qrSvg } from './qr';

export const MAX_LABELS_A_PRINT = 200;

/** The 4 × 3 inch roll that counter thermal printers take. */
const LABEL_PAGE: PageSize = { widthMm: 100, heightMm: 75, marginMm: 3 };

// A thermal head prints no grey, and a label must never spill onto the next.
const STYLE = `
.label{display:flex;flex-direction:column;height:68mm;overflow:hidden;break-after:page;font-size:9pt;line-height:1.3}
.label:last-child{break-after:auto}
.label>*{flex:none}
.one,.two{display:-webkit-box;-webkit-box-orient:vertical;-webkit-line-clamp:1;overflow:hidden}
.two{-webkit-line-clamp:2}
.top{align-items:baseline;border-bottom:1.5pt solid #000;padding-bottom:2pt;font-size:16pt;font-weight:700;white-space:nowrap;gap:6pt}
.top .long{font-size:11pt}
.label .middle{flex:1;min-height:0;display:flex;gap:2mm;align-items:center;overflow:hidden}
.to{flex:1;min-width:0}
.city{font-size:20pt;font-weight:700;line-height:1.25}
.city.long{font-size:13pt}
.name{margin-top:3pt;font-size:10.5pt;font-weight:700}
.code{flex:none;width:36mm;height:36mm}
.foot{border-top:1pt solid #000;padding-top:2pt}`;

export interface LabelRange {
  first: number;
  last: number;
}

type Labelled = Pick<ConsignmentDetail, 'packages' | 'packageCount'>;

/** A full truck that lists no goods still gets one label. */
export function labelCount({ packageCount }: Labelled): number {
  return Math.max(1, packageCount);
}

export function labelRangeSchema(count: number): z.ZodType<LabelRange, LabelRange> {
  const message = `Enter 1 to ${groupDigits(String(count))}`;
  const position = z.int(message).min(1, message).max(count, message);
  return z
    .object({ first: position, last: position })
    .refine(({ first, last }) => last >= first, {
      path: ['last'],
      error: 'The last cannot be before the first',
    })
    .refine(({ first, last }) => last - first < MAX_LABELS_A_PRINT, {
      path: ['last'],
      error: `Print at most ${MAX_LABELS_A_PRINT} at a time`,
    });
}

/** What is in the package at this position, counting through the lines from 1. */
function contentsAt({ packages }: Labelled, position: number): string {
  let passed = 0;
  for (const { count, weightKg, totalWeightKg, description } of packages) {
    passed += count;
    if (position > passed) continue;
    const weight =
      totalWeightKg && count > 1
        ? `${formatKg(totalWeightKg)} in ${groupDigits(String(count))}`
        : formatKg(weightKg);
    return [weight, description].filter(Boolean).join(' · ');
  }
  return 'Full truck load';
}

interface Issuer {
  company: Company;
  publicUrl: string;
}

function label(
  booking: ConsignmentDetail,
  { company, publicUrl }: Issuer,
  position: number
): Html {
  const { consignor, consignee, destCity, destStateCode } = booking;
  const place = `${position} of ${labelCount(booking)}`;
  return html`<section class="label">
    <div class="spread top"><span>${booking.number || PENDING_NUMBER}</span> <span class="${place.length > 10 && 'long'}">${place}</span></div>
    <div class="middle">
      <div class="to">
        <p class="${destCity.length > 12 ? 'city long two' : 'city one'}">${destCity}</p>
        <p class="one">${destStateCode && stateName(destStateCode)}</p>
        <p class="name two">${consignee.name}</p>
        <p class="two">${consignee.address}</p>
        <p>${formatPhone(consignee.phone)}</p>
      </div>
      <div class="code">${qrSvg(packageLink(publicUrl, booking.id, position))}</div>
    </div>
    <div class="foot">
      <div class="spread"><b class="one">${contentsAt(booking, position)}</b> <b class="whole">${FREIGHT_TERMS_LABELS[booking.freightTerms]}</b></div>
      <div class="spread"><span class="one">From ${booking.originCity}: ${consignor.name}</span> <span class="whole">${formatDay(booking.pickupDate)}</span></div>
      <div class="spread"><b class="one">${company.name}</b> <span class="whole">${company.phone && formatPhone(company.phone)}</span></div>
    </div>
  </section>`;
}

/** One page a package, each with its own code. */
export function labelsPaper(
  booking: ConsignmentDetail,
  issuer: Issuer,
  range: LabelRange = { first: 1, last: labelCount(booking) }
): Paper {
  const { first, last } = labelRangeSchema(labelCount(booking)).parse(range);
  const labels = Array.from({ length: last - first + 1 }, (_, index) =>
    label(booking, issuer, first + index)
  );
  return paper(
    `Labels ${booking.number || booking.consignee.name}`,
    STYLE,
    html`${labels}`,
    LABEL_PAGE
  );
}
