import type { Doubt } from '../doubts';
import { t } from '../language/translate';
import { formatRupees } from '../money';
import { type ExpenseHead, HEAD_LABELS } from './heads';

const rupees = (paise: number): string => formatRupees(paise, { short: true });

/** Each is about the most that one bill comes to, so that an added zero mostly passes it. */
const USUAL_MOST_PAISE: Record<ExpenseHead, number> = {
  diesel: 35_000_00,
  toll: 3000_00,
  loading: 5000_00,
  food: 1500_00,
  repair: 15_000_00,
  parking: 1000_00,
  fine: 5000_00,
  office: 10_000_00,
  other: 5000_00,
};
const USUAL_ADVANCE_PAISE = 40_000_00;

function unusual(what: string, paise: number, mostPaise: number): Doubt | null {
  if (paise <= mostPaise) return null;
  return {
    question: `${what}: ${rupees(paise)}?`,
    reason: t('It is seldom more than {amount}. Check the zeros.', {
      amount: rupees(mostPaise),
    }),
  };
}

export function expenseDoubt(head: ExpenseHead, paise: number): Doubt | null {
  return unusual(t(HEAD_LABELS[head]), paise, USUAL_MOST_PAISE[head]);
}

export function advanceDoubt(paise: number): Doubt | null {
  return unusual('Advance', paise, USUAL_ADVANCE_PAISE);
}

/** `heldPaise` is left out where it is not known. */
export function drawerDoubt(paise: number, heldPaise?: number): Doubt | null {
  if (heldPaise === undefined || paise <= heldPaise) return null;
  return {
    question: `Pay out ${rupees(paise)}?`,
    reason: `By the day book, the drawer holds ${rupees(heldPaise)}.`,
  };
}

/** A driver mostly hands in all that he holds, so a dropped digit is as likely as an added one. */
export function handInDoubt(paise: number, heldPaise: number): Doubt | null {
  if (paise <= heldPaise && paise * 5 > heldPaise) return null;
  return {
    question: `Handed in ${rupees(paise)}?`,
    reason: `By the books, he holds ${rupees(Math.max(heldPaise, 0))}.`,
  };
}

export function describeCount(countedPaise: number, closingPaise: number): string {
  const over = countedPaise - closingPaise;
  if (over === 0) return 'The count agrees';
  return `${rupees(Math.abs(over))} ${over < 0 ? 'short' : 'over'}`;
}

export function countDoubt(countedPaise: number, closingPaise: number): Doubt | null {
  if (countedPaise === closingPaise) return null;
  return {
    question: `Close ${describeCount(countedPaise, closingPaise)}?`,
    reason: `You counted ${rupees(countedPaise)}, and the book says ${rupees(closingPaise)}. A closed day cannot be opened again.`,
  };
}
