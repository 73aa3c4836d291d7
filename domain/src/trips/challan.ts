import { formatPhone } from '../india/phone';
import {
  type Challan,
  type ChallanLine,
  driverOf,
  type Leg,
  type Trip,
  type TripDetail,
} from './record';
import { describeJourney, stopsOf } from './stops';

export type LadenTrip = Trip & Pick<TripDetail, 'consignments' | 'takenOff'>;

export function carriedCount(leg: Pick<Leg, 'packageCount' | 'missingCount'>): number {
  return leg.packageCount - (leg.missingCount ?? 0);
}

function doorOf({ consignee: { address, phone } }: Leg): string {
  return [address, phone && formatPhone(phone)].filter(Boolean).join(' · ');
}

function linesOf(trip: Pick<TripDetail, 'stops'>, load: readonly Leg[]): ChallanLine[] {
  return stopsOf(load, trip.stops).flatMap(({ city, branchId, consignments }) =>
    consignments.map((leg) => ({
      stop: city,
      number: leg.number,
      consignorName: leg.consignor.name,
      consigneeName: leg.consignee.name,
      ...(!branchId && { door: doorOf(leg) }),
      destCity: leg.destCity,
      goods: leg.goods || (leg.vehicleType ?? ''),
      ewayBillNo: leg.ewayBillNo,
      packageCount: carriedCount(leg),
      weightKg: leg.weightKg,
      collectPaise: leg.collectPaise,
    }))
  );
}

function carriedBy({ consignments, takenOff }: LadenTrip): Leg[] {
  return [...consignments, ...takenOff].filter(({ outcome }) => outcome !== 'removed');
}

/** The challan as it stands now. A trip keeps the one that it left with. */
export function draftChallan(trip: LadenTrip): Challan {
  return {
    driver: driverOf(trip),
    route: describeJourney(trip),
    lines: linesOf(trip, carriedBy(trip)),
  };
}

/** What was picked up after the truck had left with its challan. */
export function loadedOnTheWay(trip: TripDetail, { lines }: Challan): ChallanLine[] {
  const listed = new Set(lines.map(({ number }) => number));
  return linesOf(
    trip,
    carriedBy(trip).filter(({ number }) => !listed.has(number))
  );
}
