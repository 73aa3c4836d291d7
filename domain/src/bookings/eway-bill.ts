import { formatRupees } from '../money';
import { addDays, type Day, formatDay } from '../time';
import type { Consignment } from './record';
import type { Status } from './status';

/** Goods worth more than this need an e-way bill. */
const EWAY_THRESHOLD_PAISE = 5_000_000;

/** Once the goods are delivered or the booking is cancelled, the bill no longer matters. */
export const EWAY_DONE_STATUSES: Status[] = ['delivered', 'cancelled'];

export interface EwayReminder {
  kind: 'missing' | 'lapsing' | 'lapsed';
  title: string;
  message: string;
}

type EwayFacts = Pick<
  Consignment,
  'declaredValuePaise' | 'ewayBillNo' | 'ewayBillExpiry'
> &
  Partial<Pick<Consignment, 'status' | 'flag'>>;

/** A bill runs to midnight on its last day. It is about to lapse from the day before. */
export function lastLapsingDay(today: Day): Day {
  return addDays(today, 1);
}

export function ewayReminder(booking: EwayFacts, today: Day): EwayReminder | null {
  const { status = 'booked', flag, ewayBillExpiry: expiry } = booking;
  if (flag || EWAY_DONE_STATUSES.includes(status)) return null;
  if (!booking.ewayBillNo && booking.declaredValuePaise > EWAY_THRESHOLD_PAISE) {
    const threshold = formatRupees(EWAY_THRESHOLD_PAISE, { short: true });
    return {
      kind: 'missing',
      title: 'E-way bill needed',
      message: `The goods are worth more than ${threshold}. Add the bill’s number before they move.`,
    };
  }
  if (!expiry || expiry > lastLapsingDay(today)) return null;
  return ewayLapse(expiry, today);
}

export function ewayLapse(expiry: Day, today: Day): EwayReminder {
  if (expiry < today) {
    return {
      kind: 'lapsed',
      title: 'E-way bill has lapsed',
      message: `Its last day was ${formatDay(expiry)}. Extend it, or get a new one.`,
    };
  }
  return {
    kind: 'lapsing',
    title: `E-way bill lapses ${expiry === today ? 'tonight' : 'tomorrow night'}`,
    message: `Extend it if the goods will not be delivered by ${formatDay(expiry)}.`,
  };
}

/** `1812 3456 7890`. */
export function formatEwayBill(number: string): string {
  return number.replace(/(\d{4})(?=\d)/g, '$1 ');
}
