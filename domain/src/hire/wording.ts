import { METHOD_LABELS } from '../invoices/record';
import type { HireLine, PodCount } from './calls';
import { HIRE_KIND_LABELS } from './kinds';

export function stands({ isReversal, isReversed }: HireLine): boolean {
  return !isReversal && !isReversed;
}

export function lineLabel({ kind, isReversal }: HireLine): string {
  return `${HIRE_KIND_LABELS[kind]}${isReversal ? ', reversed' : ''}`;
}

export function lineDetail({ method, branchName, note }: HireLine): string {
  return [method && METHOD_LABELS[method], branchName, note].filter(Boolean).join(' · ');
}

export function balanceLabel(balancePaise: number): string {
  return balancePaise < 0 ? 'Overpaid' : 'Balance to pay';
}

export function podLabel({ podsDue, podsBack }: PodCount): string {
  if (podsDue === 0) return 'No POD due';
  if (podsBack === podsDue) return 'POD is back';
  return podsBack === 0 ? 'POD not back' : `${podsBack} of ${podsDue} PODs back`;
}
