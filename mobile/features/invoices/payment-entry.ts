import { dayField } from '@lorrybook/domain/api/fields';
import { type Doubt, dayDoubt, excessDoubt, tdsDoubt } from '@lorrybook/domain/doubts';
import {
  postDatedFault,
  type Settlement,
  settlementSchema,
} from '@lorrybook/domain/invoices/payment-calls';
import { fractionOf } from '@lorrybook/domain/invoices/tax';
import { formatRupees } from '@lorrybook/domain/money';
import type { Day } from '@lorrybook/domain/time';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

const entryFields = settlementSchema.safeExtend({ day: dayField });
export type PaymentForm = UseFormReturn<
  z.input<typeof entryFields>,
  unknown,
  PaymentEntry
>;
type PaymentEntry = z.output<typeof entryFields>;

export function paymentEntrySchema(today: Day): typeof entryFields {
  return entryFields.superRefine(({ day }, context) => {
    const message = postDatedFault(day, today);
    if (message) context.addIssue({ code: 'custom', path: ['day'], message });
  });
}

interface Bill {
  duePaise: number;
  /** Unknown for a party's whole account, where what is due stands in. */
  taxablePaise: number | undefined;
  earlierTdsPaise: number;
}

export function paymentDoubts(
  { amountPaise, tdsPaise, day }: PaymentEntry,
  bill: Bill,
  today: Day
): (Doubt | null)[] {
  const taxablePaise = bill.taxablePaise ?? Math.max(bill.duePaise, amountPaise);
  const ofTds = tdsDoubt(tdsPaise, taxablePaise, bill.earlierTdsPaise);
  const duePaise = ofTds ? bill.duePaise : Math.max(bill.duePaise - tdsPaise, 0);
  return [ofTds, excessDoubt(amountPaise, duePaise), dayDoubt('Received on', day, today)];
}

/** Today's payment takes the server's time. An earlier one is put at noon in India. */
export function paymentOf<Entry extends { day: Day }>(
  { day, ...payment }: Entry,
  today: Day
): Omit<Entry, 'day'> & { at?: string } {
  return day === today ? payment : { ...payment, at: `${day}T12:00:00+05:30` };
}

type Amounts = Pick<Settlement, 'amountPaise' | 'tdsPaise' | 'writeOffPaise'>;

/** Fills in TDS. An amount that was going to settle the balance shrinks so that it still does. */
export function withTds(
  { amountPaise, tdsPaise: before }: Amounts,
  ratePct: number,
  { duePaise, taxablePaise }: { duePaise: number; taxablePaise: number }
): Amounts {
  const tdsPaise = fractionOf(taxablePaise, ratePct, 100);
  const settles = amountPaise + before === duePaise;
  return {
    tdsPaise,
    amountPaise: settles ? Math.max(duePaise - tdsPaise, 0) : amountPaise,
  };
}

/** A field that is being typed in may hold no number. */
export function leftAfter(
  { amountPaise, tdsPaise, writeOffPaise }: Amounts,
  duePaise: number
): number {
  return duePaise - (amountPaise || 0) - (tdsPaise || 0) - (writeOffPaise || 0);
}

export function savedWords({ amountPaise, tdsPaise }: Amounts): string {
  return amountPaise + tdsPaise > 0 ? 'Payment recorded' : 'Written off';
}

export function paymentEffect(typed: Amounts, duePaise: number): string {
  const left = leftAfter(typed, duePaise);
  if (left < 0 && typed.writeOffPaise) return `${formatRupees(-left)} more than is due`;
  if (left === duePaise) return `${formatRupees(duePaise)} is due`;
  if (left === 0) return `Settles the ${formatRupees(duePaise)} due`;
  return left > 0
    ? `Leaves ${formatRupees(left)} due`
    : `${formatRupees(-left)} more than is due, kept as credit`;
}
