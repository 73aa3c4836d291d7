import type { ConsignmentBilling } from './billing-calls';

/** As when a mistyped freight is put right after its receipt was made out. */
export function excessReceived({
  receivedPaise,
  totalPaise,
}: Pick<ConsignmentBilling, 'receivedPaise' | 'totalPaise'>): number {
  return Math.max(receivedPaise - totalPaise, 0);
}
