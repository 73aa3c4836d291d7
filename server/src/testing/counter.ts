import { randomUUID } from 'node:crypto';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { BookingBody, Firm } from './firm';
import { HIRED, on, type PodBody, planTrip, podInput, startTrip } from './trips';

/** Bookings that have come by truck to their delivery branch, and wait at its counter. */
export async function bookToCounter(
  firm: Firm,
  branch: { id: string; city: string },
  each: readonly Partial<BookingBody>[],
  at?: string
): Promise<ConsignmentDetail[]> {
  const load: ConsignmentDetail[] = [];
  for (const details of each)
    load.push(
      await firm.book({ destCity: branch.city, destBranchId: branch.id, ...details })
    );
  const trip = await planTrip(firm, load, HIRED);
  await startTrip(firm.admin, trip, { at });
  const consignmentIds = load.map(({ id }) => id);
  await firm.admin.send(
    tripCalls.unload,
    on(trip, { consignmentIds, branchId: branch.id, at })
  );
  return load;
}

/** A counter delivery, signed on the screen. */
export function counterInput(
  branch: { id: string },
  goods: readonly { id: string }[],
  details: PodBody & { storagePaise?: number } = {}
): ReturnType<typeof podInput> {
  const input = podInput(branch, { id: randomUUID(), photo: null, ...details });
  input.body.append('consignmentIds', goods.map(({ id }) => id).join());
  return input;
}
