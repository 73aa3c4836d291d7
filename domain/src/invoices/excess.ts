import type { ConsignmentBilling } from './billing-calls';

/** As when a mistyped freight is put right after its receipt was made out. */
export function excessReceived({
  receivedPaise,
  writtenOffPaise,
  totalPaise,
}: Pick<ConsignmentBilling, 'receivedPaise' | 'writtenOffPaise' | 'totalPaise'>): number {
  return Math.max(receivedPaise + writtenOffPaise - totalPaise, 0);
}
