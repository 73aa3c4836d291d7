import { brokenRule, type Refusal } from '../api/problem';
import type { Consignment } from '../bookings/record';
import { FLAG_LABELS, STATUS_LABELS } from '../bookings/status';
import { sumKg } from '../bookings/totals';
import { formatKg } from '../words';

export const MAX_TRIP_CONSIGNMENTS = 500;

export type Cargo = Pick<Consignment, 'number' | 'type' | 'status' | 'weightKg'> &
  Partial<Pick<Consignment, 'capacityT'>>;

export const TWO_TRUCKS_ADVICE =
  'One consignment rides one truck. For a load on two trucks, make two bookings.';

/** Delivered goods have made room. A full load that was not weighed fills the truck that it booked. */
export function weightAboard(load: readonly Cargo[]): number {
  return sumKg(
    load
      .filter(({ status }) => status !== 'delivered')
      .map(({ weightKg, capacityT }) => weightKg || (capacityT ?? 0) * 1000)
  );
}

/** Why these goods cannot share one trip, if they cannot. */
export function loadFault(
  load: readonly Cargo[],
  capacityKg: number | null | undefined
): Refusal | undefined {
  const [fullLoad, secondFullLoad] = load.filter(({ type }) => type === 'ftl');
  if (fullLoad && secondFullLoad) {
    return brokenRule(
      'ftl_alone',
      `An FTL trip holds one consignment, and this one has ${fullLoad.number}. Give ${secondFullLoad.number} its own trip.`
    );
  }
  if (fullLoad && load.length > 1) {
    return brokenRule(
      'ftl_alone',
      `${fullLoad.number} is a full truck load, so it cannot share a trip with parcels.`
    );
  }
  if (load.length > MAX_TRIP_CONSIGNMENTS) {
    return brokenRule(
      'too_many_consignments',
      `A trip holds at most ${MAX_TRIP_CONSIGNMENTS} consignments.`
    );
  }
  const weightKg = weightAboard(load);
  if (!capacityKg || weightKg <= capacityKg) return undefined;
  return brokenRule(
    'over_capacity',
    `The load would be ${formatKg(weightKg)}, which is ${formatKg(weightKg - capacityKg)} over the vehicle’s ${formatKg(capacityKg)}.${fullLoad ? ` ${TWO_TRUCKS_ADVICE}` : ''}`
  );
}

export function assertLoadFits(
  load: readonly Cargo[],
  capacityKg: number | null | undefined
): void {
  const fault = loadFault(load, capacityKg);
  if (fault) throw fault;
}

type Condition = Pick<Consignment, 'status' | 'flag'>;

/** Undelivered goods that are in the company's own hands. */
export function canTravel({ status, flag }: Condition): boolean {
  return !flag && ['booked', 'assigned', 'in_transit', 'arrived'].includes(status);
}

/** `in transit`, or the flag if there is one: `withdrawn`. */
export function conditionOf({ flag, status }: Condition): string {
  return (flag ? FLAG_LABELS[flag] : STATUS_LABELS[status]).toLowerCase();
}

export function assertCanTravel(goods: Condition & Pick<Consignment, 'number'>): void {
  if (canTravel(goods)) return;
  throw brokenRule(
    'invalid_transition',
    `${goods.number} is ${conditionOf(goods)}, so it cannot go on a trip.`
  );
}

/** A booking is cancelled up to its assignment. From then to delivery it can be flagged. */
export function canFlag({ status }: Condition): boolean {
  return ['assigned', 'in_transit', 'arrived', 'handed_to_partner'].includes(status);
}
