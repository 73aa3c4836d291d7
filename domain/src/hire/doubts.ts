import { type Doubt, tdsDoubt } from '../doubts';
import { sumOf } from '../lists';
import { formatRupees } from '../money';
import type { Hire, NewHireItem, TripAccount } from './calls';
import { HIRE_KIND_LABELS, isPaidOut } from './kinds';
import { podLabel, stands } from './wording';

/** Few trucks are hired for more. It is the measure where a trip has no freight to go by. */
const USUAL_MOST_PAISE = 3_00_000_00;

const rupees = (paise: number): string => formatRupees(paise, { short: true });

/** A digit too many makes a loss, and one too few makes the hire a sliver of the freight. */
export function hireDoubt(hirePaise: number, freightPaise: number): Doubt | null {
  const question = `A hire of ${rupees(hirePaise)}?`;
  if (freightPaise <= 0) {
    return hirePaise > USUAL_MOST_PAISE
      ? { question, reason: 'That is more than a truck usually costs.' }
      : null;
  }
  if (hirePaise <= freightPaise && hirePaise * 5 > freightPaise) return null;
  return { question, reason: `This trip’s freight is ${rupees(freightPaise)}.` };
}

export function hireItemDoubt(
  { kind, amountPaise }: Pick<NewHireItem, 'kind' | 'amountPaise'>,
  hire: Hire,
  { hireCostPaise, hireLines }: Pick<TripAccount, 'hireCostPaise' | 'hireLines'>
): Doubt | null {
  if (kind === 'hire_tds') {
    const earlier = hireLines.filter((line) => line.kind === kind && stands(line));
    return tdsDoubt(
      amountPaise,
      hireCostPaise,
      sumOf(earlier, (line) => -line.owedPaise)
    );
  }
  const question = `${HIRE_KIND_LABELS[kind]}: ${rupees(amountPaise)}?`;
  if (kind !== 'hire_addition' && amountPaise > hire.balancePaise) {
    return {
      question,
      reason: `Only ${rupees(Math.max(0, hire.balancePaise))} is left to pay.`,
    };
  }
  if (!isPaidOut(kind) && amountPaise * 4 > hire.hirePaise) {
    return { question, reason: `The whole hire is ${rupees(hire.hirePaise)}.` };
  }
  if (kind === 'hire_payment' && hire.podsBack < hire.podsDue) {
    return { question: 'Pay before the POD is back?', reason: `${podLabel(hire)}.` };
  }
  return null;
}
