/** What can follow a hire on its trip. */
export const HIRE_ITEM_KINDS = [
  'hire_advance',
  'hire_addition',
  'hire_deduction',
  'hire_tds',
  'hire_payment',
] as const;
export type HireItemKind = (typeof HIRE_ITEM_KINDS)[number];

export const HIRE_KINDS = ['hire', ...HIRE_ITEM_KINDS] as const;
export type HireKind = (typeof HIRE_KINDS)[number];

export const HIRE_KIND_LABELS: Record<HireKind, string> = {
  hire: 'Hire',
  hire_advance: 'Advance',
  hire_addition: 'Addition',
  hire_deduction: 'Deduction',
  hire_tds: 'TDS',
  hire_payment: 'Balance paid',
};

export function isPaidOut(kind: HireKind): boolean {
  return kind === 'hire_advance' || kind === 'hire_payment';
}

export function needsReason(kind: HireKind): boolean {
  return kind === 'hire_addition' || kind === 'hire_deduction';
}
