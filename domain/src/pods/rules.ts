import type { Status } from '../bookings/status';

export const MAX_PODS = 10;

/** Delivered goods take one too: a partner reports first, and the paper follows. */
export function takesPod(status: Status): boolean {
  return ['in_transit', 'arrived', 'handed_to_partner', 'delivered'].includes(status);
}

const ROAD: readonly Status[] = ['assigned', 'in_transit', 'arrived', 'delivered'];

/** The moves that take goods from where they stand to delivered, one allowed step at a time. */
export function stepsToDelivery(from: Status): Status[] {
  return ROAD.includes(from) ? ROAD.slice(ROAD.indexOf(from) + 1) : ['delivered'];
}
