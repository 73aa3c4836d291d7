import { invalidField, Refusal } from '../api/problem';
import { type Day, formatDay } from '../time';
import { formatMonth, type Month, monthOf } from './months';

interface Dated {
  number: string | null;
  day: Day | null;
}

/** What an invoice cannot come before. */
export interface DateLimits {
  /** Of its GSTIN. */
  lastFiledMonth: Month | undefined;
  /** In the series of the day that is asked for. */
  lastInvoice: Dated | undefined;
  /** Of its goods. */
  lastPickup: Dated | undefined;
}

function tooEarly(code: string, message: string): Refusal {
  return new Refusal(409, code, message, { errors: [{ path: 'issuedAt', message }] });
}

/** Why an invoice cannot be dated `day`, which is not today. */
export function dateObstacle(
  day: Day,
  today: Day,
  { lastFiledMonth, lastInvoice, lastPickup }: DateLimits
): Refusal | undefined {
  if (day > today)
    return invalidField('issuedAt', 'An invoice cannot be dated after today.');
  if (lastFiledMonth && monthOf(day) <= lastFiledMonth) {
    return tooEarly(
      'month_is_filed',
      `${formatMonth(lastFiledMonth)} is marked as filed. Date the invoice after it, or have an admin reopen it.`
    );
  }
  if (lastInvoice?.day && day < lastInvoice.day) {
    return tooEarly(
      'before_last_invoice',
      `${lastInvoice.number} is dated ${formatDay(lastInvoice.day)}, and a later number cannot have an earlier date.`
    );
  }
  if (!lastPickup?.day || day >= lastPickup.day) return undefined;
  return tooEarly(
    'before_pickup',
    `${lastPickup.number} was picked up on ${formatDay(lastPickup.day)}, so its invoice cannot be dated earlier.`
  );
}
