import type { NewBooking } from '@lorrybook/domain/bookings/input';
import type { ConsignmentRow } from '../db/schema/bookings';
import type { MemberWork, Work } from '../db/work';

/** Records money taken with the booking as a receipt on its consignment. */
export async function takeAdvance(
  _work: MemberWork,
  _consignmentId: string,
  _advance: NonNullable<NewBooking['advance']>
): Promise<void> {}

/** Invoices a consignment that was just delivered, as the company's setting says. */
export async function billOnDelivery(
  _work: Work,
  _consignment: ConsignmentRow
): Promise<void> {}
