import { z } from 'zod';
import { PAYMENT_METHODS } from '../invoices/record';
import { type PlainPhrase, t } from '../language/translate';
import { sumOf } from '../lists';
import { EXPENSE_HEADS, HEAD_LABELS } from './heads';

/** In the order of the day book's totals. */
export const PURPOSES = [
  'opening',
  'booking',
  'delivery',
  'payment',
  'hand_in',
  'expense',
  'advance',
  'hire',
  'refund',
  'remittance',
  'difference',
  'other',
] as const;
export type Purpose = (typeof PURPOSES)[number];

export const PURPOSE_LABELS: Record<Purpose, PlainPhrase> = {
  opening: 'Opening cash',
  booking: 'Taken on booking',
  delivery: 'Taken on delivery',
  payment: 'Taken on account',
  hand_in: 'Handed in',
  expense: 'Expenses',
  advance: 'Driver’s advance',
  hire: 'Lorry hire',
  refund: 'Refund',
  remittance: 'Remittance',
  difference: 'Cash short or over',
  other: 'Other',
};

export const cashEntrySchema = z.object({
  id: z.string(),
  /** A reversal has that of the entry which it undoes. */
  purpose: z.enum(PURPOSES),
  head: z.enum(EXPENSE_HEADS).nullable(),
  day: z.string(),
  at: z.string(),
  /** What it does to the cash of the branch or driver whose list this is. Money out is below 0. */
  cashPaise: z.int(),
  /** The same for UPI and the bank. */
  bankPaise: z.int(),
  method: z.enum(PAYMENT_METHODS).nullable(),
  /** Its LR or invoice, party, driver, vehicle or other branch. */
  about: z.string(),
  note: z.string(),
  byName: z.string().nullable(),
  isReversal: z.boolean(),
  isReversed: z.boolean(),
  /** A party's money and a hire are reversed where they were entered. */
  canReverse: z.boolean(),
  hasBill: z.boolean(),
});
export type CashEntry = z.infer<typeof cashEntrySchema>;

export function titleOf({
  purpose,
  head,
  isReversal,
}: Pick<CashEntry, 'purpose' | 'head' | 'isReversal'>): string {
  const what = t(head ? HEAD_LABELS[head] : PURPOSE_LABELS[purpose]);
  return isReversal ? t('Reversal: {what}', { what }) : what;
}

const uncollectedSchema = z.object({
  id: z.string(),
  number: z.string(),
  consigneeName: z.string(),
  duePaise: z.int(),
});
export type Uncollected = z.infer<typeof uncollectedSchema>;

export const dayBookSchema = z.object({
  branchId: z.string(),
  branchName: z.string(),
  day: z.string(),
  /** Cash alone. On its own day, the opening figure is part of it. */
  openingPaise: z.int(),
  closingPaise: z.int(),
  /** In the order of their times. One whose `day` is earlier came after that day was closed. */
  entries: z.array(cashEntrySchema),
  /** To Pay goods that were delivered on this day, and are not paid for. */
  uncollected: z.array(uncollectedSchema),
  /** Closing a day also closes those before it, which then have no `close` of their own. */
  isClosed: z.boolean(),
  close: z
    .object({
      countedPaise: z.int(),
      note: z.string(),
      byName: z.string(),
      at: z.string(),
    })
    .nullable(),
  hasOpeningFigure: z.boolean(),
});
export type DayBook = z.infer<typeof dayBookSchema>;

export interface PurposeTotal {
  purpose: Purpose;
  cashPaise: number;
  bankPaise: number;
}

/** What leads from the opening cash to the closing. */
export function totalsOf({ entries }: Pick<DayBook, 'entries'>): PurposeTotal[] {
  return PURPOSES.flatMap((purpose) => {
    const own = entries.filter((entry) => entry.purpose === purpose);
    if (own.length === 0 || purpose === 'opening') return [];
    return {
      purpose,
      cashPaise: sumOf(own, (entry) => entry.cashPaise),
      bankPaise: sumOf(own, (entry) => entry.bankPaise),
    };
  });
}

export const holdingSchema = z.object({
  memberId: z.string(),
  name: z.string(),
  /** Over all his trips. Below 0, the company owes him. */
  balancePaise: z.int(),
});

const driverAccountSchema = holdingSchema.extend({
  /** These four are of one trip. */
  advancedPaise: z.int(),
  collectedPaise: z.int(),
  spentPaise: z.int(),
  handedInPaise: z.int(),
  /** The part of his balance that is from other trips. */
  carriedPaise: z.int(),
  entries: z.array(cashEntrySchema),
});
export type DriverAccount = z.infer<typeof driverAccountSchema>;

export const tripCashSchema = z.object({
  /** The man at the wheel first. A driver is given only his own. */
  drivers: z.array(driverAccountSchema),
  /** The expenses that a branch paid. A driver is given none. */
  paidByBranch: z.array(cashEntrySchema),
});
export type TripCash = z.infer<typeof tripCashSchema>;
