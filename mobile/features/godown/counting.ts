import { isDeliveryBranch } from '@lorrybook/domain/bookings/place';
import { nameKey } from '@lorrybook/domain/bookings/route';
import type { Counted, Expected } from '@lorrybook/domain/godown/tally';
import { carriedCount } from '@lorrybook/domain/trips/challan';
import { canTravel } from '@lorrybook/domain/trips/load';
import type { Leg, TripDetail } from '@lorrybook/domain/trips/record';
import { plannedStopOf } from '@lorrybook/domain/trips/stops';

/** Where a truck is unloaded. */
export interface Dock {
  name: string;
  city: string;
  stateCode: string | null;
  branchId?: string;
}

export interface Lot extends Expected {
  /** Left out for goods that are not on the challan. */
  leg?: Leg;
}

export interface Mark extends Required<Omit<Counted, 'consignmentId'>> {
  /** The numbers on the labels that were read. */
  scanned?: number[];
}

/** For a second count, what the first one found. */
export function lotOf(trip: TripDetail, leg: Leg): Lot {
  const counted = (trip.unloadings ?? [])
    .flatMap(({ lines }) => lines)
    .findLast(({ consignmentId }) => consignmentId === leg.id);
  const expectedCount =
    leg.outcome && counted ? counted.receivedCount : carriedCount(leg);
  return { id: leg.id, number: leg.number, expectedCount, leg };
}

export function isBoundFor(dock: Dock, trip: TripDetail, leg: Leg): boolean {
  const stop = plannedStopOf(leg, trip.stops ?? []);
  if (stop?.branchId) return stop.branchId === dock.branchId;
  return dock.branchId
    ? isDeliveryBranch(leg, { ...dock, id: dock.branchId })
    : nameKey(leg.destCity) === nameKey(dock.city);
}

export function asExpected({ expectedCount }: Lot): Mark {
  return { receivedCount: expectedCount, damagedCount: 0 };
}

/**
 * The mark after a label is read, or nothing if it was counted already. A package's label
 * counts that package, and the LR's own number or code counts them all.
 */
export function afterScan(
  lot: Lot,
  mark: Mark | undefined,
  packageNo: number | undefined
): Mark | undefined {
  if (packageNo === undefined) {
    const receivedCount = Math.max(lot.expectedCount, lot.leg ? 0 : 1);
    return mark ? undefined : { receivedCount, damagedCount: 0 };
  }
  if (mark?.scanned?.includes(packageNo)) return undefined;
  const scanned = [...(mark?.scanned ?? []), packageNo];
  // A count that was typed or ticked already includes the packages that are scanned after it.
  const receivedCount = Math.max(scanned.length, mark?.receivedCount ?? 0);
  return { receivedCount, damagedCount: mark?.damagedCount ?? 0, scanned };
}

/** What has come off already, and which a branch may still want to count for itself. */
export function recountable(trip: TripDetail): Leg[] {
  return trip.takenOff.filter(
    (leg) =>
      leg.outcome === 'unloaded' && canTravel(leg) && lotOf(trip, leg).expectedCount > 0
  );
}
