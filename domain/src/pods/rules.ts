import type { Status } from '../bookings/status';

export const MAX_PODS = 10;

/** Delivered goods take one too: a partner reports first, and the paper follows. */
export function takesPod(status: Status): boolean {
  return ['in_transit', 'arrived', 'handed_to_partner', 'delivered'].includes(status);
}

const ROAD: readonly Status[] = ['assigned', 'in_transit', 'arrived', 'delivered'];

/** The moves that take goods from where they stand to `to`, one allowed step at a time. */
export function stepsTo(to: 'arrived' | 'delivered', from: Status): Status[] {
  if (!ROAD.includes(from)) return [to];
  return ROAD.slice(ROAD.indexOf(from) + 1, ROAD.indexOf(to) + 1);
}
