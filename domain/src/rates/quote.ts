import type { ConsignmentType } from '../bookings/input';
import { isSamePlace, nameKey, type Place } from '../bookings/route';
import type { LoadTotals } from '../bookings/totals';
import { fractionOf } from '../invoices/tax';
import { formatRupees } from '../money';
import { formatKg } from '../words';
import { isForFullLoads, type UnitBasis } from './basis';
import type { Rate } from './calls';

/** The lane's rates. Those that name the destination's state come first. */
export function laneRates(rates: readonly Rate[], fromCity: string, to: Place): Rate[] {
  return rates
    .filter(
      (rate) =>
        nameKey(rate.fromCity) === nameKey(fromCity) &&
        isSamePlace({ name: rate.toCity, stateCode: rate.toStateCode }, to)
    )
    .sort(
      (a, b) => +(b.toStateCode === to.stateCode) - +(a.toStateCode === to.stateCode)
    );
}

interface Wanted {
  type: ConsignmentType;
  vehicleType?: string | null;
  /** The party who pays. */
  payerId?: string;
}

/** Among a lane's rates: the payer's own before anyone's, and this vehicle type's before any truck's. */
export function rateFor(
  lane: readonly Rate[],
  { type, vehicleType, payerId }: Wanted
): Rate | undefined {
  const rank = (rate: Rate): number =>
    (rate.partyId ? 2 : 0) + (rate.vehicleType ? 1 : 0);
  return lane
    .filter(
      (rate) =>
        isForFullLoads(rate.basis) === (type === 'ftl') &&
        (!rate.partyId || rate.partyId === payerId) &&
        (!rate.vehicleType || nameKey(rate.vehicleType) === nameKey(vehicleType ?? ''))
    )
    .sort((a, b) => rank(b) - rank(a))[0];
}

export interface Chargeable extends Pick<LoadTotals, 'packageCount' | 'weightKg'> {
  chargedWeightKg?: number | null;
}

type Terms = Pick<Rate, 'basis' | 'ratePaise'> &
  Partial<Pick<Rate, 'vehicleType' | 'minimumPaise' | 'minimumKg'>>;

/** Rounded half up to the paisa. Zero until there is something to weigh or count. */
export function freightAt(
  { basis, ratePaise, minimumPaise = 0, minimumKg }: Terms,
  { packageCount, weightKg, chargedWeightKg }: Chargeable
): number {
  if (basis === 'per_vehicle') return ratePaise;
  const kg = Math.max(weightKg, chargedWeightKg || minimumKg || 0);
  const thousandths = Math.round(1000 * (basis === 'per_package' ? packageCount : kg));
  if (!Number.isSafeInteger(thousandths) || thousandths <= 0) return 0;
  const perUnit = basis === 'per_tonne' ? 1_000_000 : 1000;
  return Math.max(minimumPaise, fractionOf(ratePaise, thousandths, perUnit));
}

const UNITS = { per_kg: 'kg', per_package: 'package', per_tonne: 'tonne' };
const rupees = (paise: number): string => formatRupees(paise, { short: true });

/** `₹8 per kg, minimum ₹300`, or `₹18,000 per 32 ft container`. */
export function describeRate(rate: Terms): string {
  const { basis, vehicleType, ratePaise, minimumPaise, minimumKg } = rate;
  if (basis === 'per_vehicle') return `${rupees(ratePaise)} per ${vehicleType}`;
  return [
    `${rupees(ratePaise)} per ${UNITS[basis]}`,
    vehicleType,
    minimumPaise && `minimum ${rupees(minimumPaise)}`,
    minimumKg && `${formatKg(minimumKg)} guaranteed`,
  ]
    .filter(Boolean)
    .join(', ');
}

interface Priced extends Chargeable {
  rateBasis: UnitBasis | null;
  ratePaise: number;
  freightPaise: number;
}

/** A booking's rate, unless its freight is a lump sum or a minimum that the rate would belie. */
export function bookedRate(booking: Priced): string | null {
  const { rateBasis: basis, ratePaise, freightPaise } = booking;
  if (!basis || !ratePaise) return null;
  // A clerk may round the freight to the rupee.
  const isExplained =
    Math.abs(freightAt({ basis, ratePaise }, booking) - freightPaise) < 100;
  return isExplained ? describeRate({ basis, ratePaise }) : null;
}
