import { brokenRule } from '../api/problem';
import { faultText, type PlainPhrase } from '../language/translate';

export const STATUSES = [
  'booked',
  'assigned',
  'in_transit',
  'handed_to_partner',
  'arrived',
  'delivered',
  'cancelled',
] as const;
export type Status = (typeof STATUSES)[number];

export const STATUS_LABELS: Record<Status, PlainPhrase> = {
  booked: 'Booked',
  assigned: 'Assigned',
  in_transit: 'In transit',
  handed_to_partner: 'With partner',
  arrived: 'Arrived',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

const NEXT_STATUSES: Record<Status, readonly Status[]> = {
  booked: ['assigned', 'handed_to_partner', 'cancelled'],
  assigned: ['in_transit'],
  in_transit: ['arrived'],
  handed_to_partner: ['delivered'],
  arrived: ['delivered'],
  delivered: [],
  cancelled: [],
};

/** Neither delivered nor cancelled. */
export const OPEN_STATUSES = STATUSES.filter(
  (status) => NEXT_STATUSES[status].length > 0
);

export function canMove(from: Status, to: Status): boolean {
  return NEXT_STATUSES[from].includes(to);
}

export function assertCanMove(
  { number, status }: { number: string; status: Status },
  to: Status
): void {
  if (canMove(status, to)) return;
  throw brokenRule(
    'invalid_transition',
    faultText('{number} is {status}, so it cannot be marked {wanted}.', {
      number,
      status: STATUS_LABELS[status].toLowerCase(),
      wanted: STATUS_LABELS[to].toLowerCase(),
    })
  );
}

export function canEdit(status: Status): boolean {
  return status === 'booked';
}

export const EVENT_SOURCES = ['staff', 'driver', 'partner'] as const;
export type EventSource = (typeof EVENT_SOURCES)[number];

/** Goods that left the normal flow after assignment. The status stays as it was. */
export const FLAGS = ['withdrawn', 'returned'] as const;
export type Flag = (typeof FLAGS)[number];

export const FLAG_LABELS: Record<Flag, PlainPhrase> = {
  withdrawn: 'Withdrawn',
  returned: 'Returned',
};
