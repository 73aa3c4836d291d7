import { z } from 'zod';
import { isSamePlace } from './route';

export const PLACE_KINDS = ['branch', 'town', 'trip', 'partner', 'handed_over'] as const;

/** Where goods are. The status says how far they have come. */
export const placeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('branch'), branchId: z.string() }),
  z.object({ kind: z.literal('town'), city: z.string() }),
  z.object({ kind: z.literal('trip'), tripId: z.string() }),
  z.object({ kind: z.literal('partner'), partnerId: z.string() }),
  /** To the receiver, back to the sender of a cancelled booking, or to a booking that succeeds it. */
  z.object({ kind: z.literal('handed_over') }),
]);
export type Place = z.infer<typeof placeSchema>;

/** Goods wait for their first truck at the pickup city, or else at the branch that booked them. */
export function originOf(booking: {
  originBranchId: string;
  pickupCity?: string | null;
}): Place {
  const { originBranchId: branchId, pickupCity: city } = booking;
  return city ? { kind: 'town', city } : { kind: 'branch', branchId };
}

export function destinationOf(booking: {
  destBranchId: string | null;
  destCity: string;
}): Place {
  const { destBranchId: branchId, destCity: city } = booking;
  return branchId ? { kind: 'branch', branchId } : { kind: 'town', city };
}

/** The branch that the booking names or, where it names none, any branch in its destination town. */
export function isDeliveryBranch(
  goods: { destBranchId: string | null; destCity: string; destStateCode: string | null },
  branch: { id: string; city: string; stateCode: string | null }
): boolean {
  if (goods.destBranchId) return goods.destBranchId === branch.id;
  return isSamePlace(
    { name: goods.destCity, stateCode: goods.destStateCode },
    { name: branch.city, stateCode: branch.stateCode }
  );
}
