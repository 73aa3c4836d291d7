export const PARTNER_TYPES = ['courier', 'transporter', 'broker', 'other'] as const;

export const PARTNER_TYPE_LABELS: Record<(typeof PARTNER_TYPES)[number], string> = {
  courier: 'Courier',
  transporter: 'Transporter',
  broker: 'Broker',
  other: 'Other',
};

export const PARTNER_MODES = ['manual', 'api'] as const;

export const PARTNER_MODE_LABELS: Record<(typeof PARTNER_MODES)[number], string> = {
  manual: 'Manual',
  api: 'API',
};

/** What came of a partner's event. Only the first two change anything. */
export const EVENT_OUTCOMES = [
  'delivered',
  'noted',
  'repeated',
  'late',
  'unknown_docket',
] as const;
export type EventOutcome = (typeof EVENT_OUTCOMES)[number];

/** A partner's `OUT_FOR_DELIVERY` as `Out for delivery`. */
export function stepLabel(status: string): string {
  const words = status.replace(/[_\s]+/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
