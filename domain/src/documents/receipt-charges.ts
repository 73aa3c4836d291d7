import type { IssuedReceipt } from '../bookings/issued';
import { extraCharges } from '../bookings/named-charges';
import type { ConsignmentDetail } from '../bookings/record';
import { isPaidAtDoor } from '../bookings/terms';
import { chargesTotal } from '../bookings/totals';
import type { ConsignmentBilling } from '../invoices/billing-calls';
import { taxAmounts } from '../invoices/tax';
import { askedFor, roundingOf } from '../invoices/whole-rupees';
import { formatRupees } from '../money';
import { bookedRate } from '../rates/quote';
import { type Html, html } from './html';

export interface Charged {
  booking: ConsignmentDetail;
  issued: IssuedReceipt;
  /** As it stands now. */
  money: ConsignmentBilling;
}

type IssuedSums = Record<
  'taxPaise' | 'totalPaise' | 'roundOffPaise' | 'leftPaise',
  number
>;

/** `leftPaise` is below 0 where too much was received. */
function issuedSums({ booking, issued }: Charged): IssuedSums {
  const { receivedPaise: amountPaise, freightTerms } = issued;
  const { taxPaise, totalPaise } = taxAmounts(chargesTotal(booking), {
    ...issued,
    taxKind: 'igst',
  });
  const owedPaise = totalPaise - amountPaise;
  const isSettled =
    amountPaise > 0 && roundingOf({ amountPaise, tdsPaise: 0 }, totalPaise) !== 0;
  const leftPaise = isSettled ? 0 : askedFor(freightTerms, owedPaise);
  return { taxPaise, totalPaise, roundOffPaise: leftPaise - owedPaise, leftPaise };
}

function moneyRow(label: string, paise: number, kind = ''): Html {
  return html`<tr class="${kind}"><td>${label}</td><td class="figure">${formatRupees(paise)}</td></tr>`;
}

const unlessZero = (label: string, paise: number): Html | null =>
  paise === 0 ? null : moneyRow(label, paise);

/** A reprint adds what is owed now, once money or a charge has come. A new tax rate alone adds nothing. */
function sinceIssue(
  { booking, issued, money }: Charged,
  printedPaise: number,
  nowPaise: number
): Html | false {
  const hasMoved =
    money.subtotalPaise !== chargesTotal(booking) ||
    money.receivedPaise !== issued.receivedPaise ||
    booking.freightTerms !== issued.freightTerms ||
    Boolean(money.invoice?.number);
  const leftPaise = askedFor(booking.freightTerms, nowPaise);
  return (
    hasMoved &&
    leftPaise !== printedPaise &&
    moneyRow('Since issue, now due', leftPaise, 'since')
  );
}

export function chargeRows(charged: Charged): Html {
  const { booking, issued, money } = charged;
  const { taxPaise, totalPaise, roundOffPaise, leftPaise } = issuedSums(charged);
  const rate = bookedRate(booking);
  return html`${moneyRow(rate ? `Freight at ${rate}` : 'Freight', booking.freightPaise)}
    ${extraCharges(booking).map(({ label, paise }) => moneyRow(label, paise))}
    ${issued.treatment === 'forward' && moneyRow(`GST ${issued.taxRatePct}%`, taxPaise)}
    ${unlessZero('Round off', roundOffPaise)}
    ${moneyRow('Total', totalPaise + roundOffPaise, 'total')}
    ${unlessZero('Received', issued.receivedPaise)}
    ${moneyRow(leftPaise < 0 ? 'Received in excess' : 'Left to collect', Math.abs(leftPaise), 'total')}
    ${sinceIssue(charged, Math.max(leftPaise, 0), money.leftToCollectPaise)}`;
}

/** A driver sees no prices but what the consignee must pay at the door. */
export function collectionRows(charged: Charged): Html {
  const { booking, issued, money } = charged;
  const wasAtDoor = isPaidAtDoor({ ...booking, freightTerms: issued.freightTerms }, null);
  const paise = wasAtDoor ? Math.max(issuedSums(charged).leftPaise, 0) : 0;
  const nowPaise = isPaidAtDoor(booking, money.invoice) ? money.leftToCollectPaise : 0;
  return html`${paise > 0 ? moneyRow('Collect on delivery', paise, 'total') : html`<tr class="total"><td colspan="2">Nothing to collect on delivery</td></tr>`}
    ${sinceIssue(charged, paise, nowPaise)}`;
}
