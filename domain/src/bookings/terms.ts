export const FREIGHT_TERMS = ['to_be_billed', 'paid', 'to_pay'] as const;
export type FreightTerms = (typeof FREIGHT_TERMS)[number];

export const FREIGHT_TERMS_LABELS: Record<FreightTerms, string> = {
  to_be_billed: 'To Be Billed',
  paid: 'Paid',
  to_pay: 'To Pay',
};

interface Payers {
  freightTerms: FreightTerms;
  consignorId: string;
  consigneeId: string;
  payerId?: string | null;
}

/** The party who owes the freight. */
export function payingPartyId(booking: Payers): string {
  if (booking.payerId) return booking.payerId;
  return booking.freightTerms === 'to_pay' ? booking.consigneeId : booking.consignorId;
}

/** An edit takes money only when it makes a booking Paid. Any other is a receipt of its own. */
export function becomesPaid(stored: FreightTerms, edited: FreightTerms): boolean {
  return stored !== 'paid' && edited === 'paid';
}

/** Whether the driver collects from the consignee. An invoice to someone else ends that. */
export function isPaidAtDoor(
  booking: Payers,
  invoice: { partyId: string } | null
): boolean {
  const owedBy = invoice?.partyId ?? payingPartyId(booking);
  return booking.freightTerms === 'to_pay' && owedBy === booking.consigneeId;
}
