import { fractionOf, isGstSlab } from './invoices/tax';
import { t } from './language/translate';
import { formatRupees } from './money';
import { type Day, daysBetween, formatDay } from './time';
import { countOf } from './words';

/** A value that is allowed, but more often a slip than the truth. A form asks before it saves one. */
export interface Doubt {
  question: string;
  reason: string;
}

/** People round to a convenient note. */
const ROUNDING_PAISE = 5000;
const USUAL_DAYS_AWAY = 180;
export const USUAL_TDS_RATES = [1, 2] as const;
/** The higher usual rate, with room for a payer who works it out on the total with GST. */
const MOST_TDS_PER_MILLE = 25;

const rupees = (paise: number): string => formatRupees(paise, { short: true });

export function excessDoubt(amountPaise: number, duePaise: number): Doubt | null {
  const excess = amountPaise - duePaise;
  if (excess <= ROUNDING_PAISE) return null;
  return {
    question: t('Received {amount}?', { amount: rupees(amountPaise) }),
    reason: t('That is {excess} more than the {due} due.', {
      excess: rupees(excess),
      due: rupees(duePaise),
    }),
  };
}

/** The whole amount is expected at the door, so a dropped digit is as likely as an added one. */
export function collectionDoubt(amountPaise: number, duePaise: number): Doubt | null {
  if (amountPaise * 5 > duePaise) return excessDoubt(amountPaise, duePaise);
  return {
    question: t('Received only {amount}?', { amount: rupees(amountPaise) }),
    reason: t('That leaves {left} of the {due} due.', {
      left: rupees(duePaise - amountPaise),
      due: rupees(duePaise),
    }),
  };
}

/** `storedPaise` is what a booking that is being edited was charged. */
export function noChargeDoubt(chargesPaise: number, storedPaise?: number): Doubt | null {
  if (chargesPaise > 0 || storedPaise === 0) return null;
  return {
    question: 'Save at ₹0?',
    reason: storedPaise
      ? `It was booked at ${rupees(storedPaise)}.`
      : 'This booking has no freight or other charge.',
  };
}

export function tdsDoubt(
  tdsPaise: number,
  taxablePaise: number,
  earlierTdsPaise: number
): Doubt | null {
  if (tdsPaise === 0) return null;
  const question = `TDS of ${rupees(tdsPaise)}?`;
  const usual = `TDS is usually 1% or 2% of ${rupees(taxablePaise)}`;
  // It is deducted in whole rupees.
  const most = fractionOf(taxablePaise, MOST_TDS_PER_MILLE, 1000) + 100;
  const isOnTheWhole = tdsPaise >= fractionOf(taxablePaise, USUAL_TDS_RATES[0], 100);
  if (earlierTdsPaise > 0 && (isOnTheWhole || earlierTdsPaise + tdsPaise > most)) {
    return {
      question,
      reason: `${rupees(earlierTdsPaise)} was already deducted. ${usual} in all.`,
    };
  }
  if (tdsPaise <= most) return null;
  return {
    question,
    reason: `${usual}, so at most ${rupees(fractionOf(taxablePaise, USUAL_TDS_RATES[1], 100))}.`,
  };
}

/** `label` leads up to the date, as "Pickup on" does. */
export function dayDoubt(
  label: string,
  day: Day | null | undefined,
  today: Day
): Doubt | null {
  const days = day ? daysBetween(today, day) : 0;
  if (!day || Math.abs(days) <= USUAL_DAYS_AWAY) return null;
  return {
    question: `${label} ${formatDay(day)}?`,
    reason: `That is ${countOf(Math.abs(days), 'day')} ${days < 0 ? 'ago' : 'from now'}. Check the year.`,
  };
}

/** 6% is a slab, but on freight it is far more often half of 12%. */
export function taxRateDoubt(ratePct: number): Doubt | null {
  const isHalf = ratePct > 0 && [5, 12, 18].includes(ratePct * 2);
  if (isGstSlab(ratePct) && !isHalf) return null;
  return {
    question: `A tax rate of ${ratePct}%?`,
    reason: isHalf
      ? `That is half of ${ratePct * 2}%. Enter the whole rate, and invoices split it into CGST and SGST.`
      : 'That is not a GST slab, so the GST offline tool will refuse your invoices. Freight is usually taxed at 5% or 18%.',
  };
}
