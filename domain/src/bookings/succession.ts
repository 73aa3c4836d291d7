import type { z } from 'zod';
import { defineCall } from '../api/call';
import { idParams, reasonField } from '../api/fields';
import { canFlag } from '../trips/load';
import { newBookingSchema } from './input';
import { type ConsignmentDetail, consignmentDetailSchema } from './record';

/** A booking that takes over another's goods: to carry them back, or because that one is wrong. */
export const SUCCESSION_KINDS = ['return', 'correction'] as const;
export type SuccessionKind = (typeof SUCCESSION_KINDS)[number];

/** The other booking, as a note on the timeline names it. */
export type Succession = { kind: SuccessionKind; id: string; number: string };

type Booking = Pick<ConsignmentDetail, 'status' | 'flag' | 'events'>;

export function linkOf(
  { events }: Booking,
  code: 'succeeds' | 'succeeded_by'
): Succession | undefined {
  return events.find(({ coded }) => coded?.code === code)?.coded as
    | Succession
    | undefined;
}

/** Goods go back only once they have left. A booking is corrected between assignment and delivery. */
export function canSucceed(booking: Booking, kind: SuccessionKind): boolean {
  if (linkOf(booking, 'succeeded_by')) return false;
  if (kind === 'correction') return canFlag(booking);
  return (
    booking.status === 'delivered' || (canFlag(booking) && booking.status !== 'assigned')
  );
}

const successorSchema = newBookingSchema.safeExtend({ reason: reasonField });
export type Successor = z.output<typeof successorSchema>;

const successorCall = {
  method: 'POST',
  access: 'staff',
  params: idParams,
  body: successorSchema,
  answer: consignmentDetailSchema,
  status: 201,
} as const;

export const successionCalls = {
  return: defineCall({
    ...successorCall,
    path: '/consignments/:id/return',
    summary:
      'Book these goods back to their consignor. The body is the new booking, with a `reason`',
  }),
  correction: defineCall({
    ...successorCall,
    path: '/consignments/:id/rebook',
    summary:
      'Withdraw this booking and make the one in the body, which takes its place and its receipts',
  }),
};
