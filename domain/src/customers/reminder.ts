import type { PayTo } from '../invoices/pay-to';
import { sumOf } from '../lists';
import { formatRupees } from '../money';
import { type Day, daysBetween, formatDay } from '../time';
import { countOf } from '../words';

/** A WhatsApp link holds the whole message, and must stay short enough to open. */
export const MOST_BILLS_LISTED = 15;

export interface OverdueBill {
  /** Null for an opening balance. */
  number: string | null;
  dueAt: Day;
  balancePaise: number;
}

interface Arrears {
  company: PayTo;
  partyName: string;
  /** The oldest, up to `MOST_BILLS_LISTED`. */
  bills: readonly OverdueBill[];
  billCount: number;
  overduePaise: number;
  creditPaise: number;
  promisedOn: Day | null;
  pageUrl: string | null;
}

/** Null where the party's credit covers all that is overdue. */
export function reminderMessage(arrears: Arrears, today: Day): string | null {
  const { company, bills, billCount, overduePaise, creditPaise, promisedOn, pageUrl } =
    arrears;
  if (overduePaise <= creditPaise) return null;
  const listed = bills.map(
    ({ number, dueAt, balancePaise }) =>
      `${number ?? 'Opening balance'}: ${formatRupees(balancePaise)}, due ${formatDay(dueAt)} (${countOf(daysBetween(dueAt, today), 'day')})`
  );
  const restPaise = overduePaise - sumOf(bills, (bill) => bill.balancePaise);
  const paragraphs = [
    [
      `Dear ${arrears.partyName},`,
      `${billCount === 1 ? 'This bill' : 'These bills'} from ${company.name} ${billCount === 1 ? 'is' : 'are'} overdue:`,
    ],
    [
      ...listed,
      billCount > bills.length &&
        `${countOf(billCount - bills.length, 'more bill')}: ${formatRupees(restPaise)}`,
      creditPaise > 0 && `Less your credit with us: ${formatRupees(creditPaise)}`,
    ],
    [
      `Please pay ${formatRupees(overduePaise - creditPaise)}.`,
      promisedOn && `You promised payment by ${formatDay(promisedOn)}.`,
      company.upiId && `UPI: ${company.upiId}`,
      pageUrl
        ? `Your bills, PODs and statement: ${pageUrl}`
        : company.bankDetails && `Bank: ${company.bankDetails}`,
    ],
    ['If you have already paid, please send us the reference.'],
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
}
