import type { ConsignmentType } from '../bookings/input';
import { isSamePlace, nameKey, type Place } from '../bookings/route';
import type { LoadTotals } from '../bookings/totals';
import { fractionOf } from '../invoices/tax';
import { formatRupees } from '../money';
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

/** Among a lane's rates, the one for parcels or for this type of vehicle. */
export function rateFor(
  lane: readonly Rate[],
  load: { type: ConsignmentType; vehicleType?: string | null }
): Rate | undefined {
  return lane.find(({ vehicleType }) =>
    vehicleType === null
      ? load.type === 'parcel'
      : load.type === 'ftl' && nameKey(vehicleType) === nameKey(load.vehicleType ?? '')
  );
}

/** Rounded half up to the paisa. Zero until there is something to weigh or count. */
export function freightAt(
  { basis, ratePaise, minimumPaise }: Rate,
  { packageCount, weightKg }: Pick<LoadTotals, 'packageCount' | 'weightKg'>
): number {
  if (basis === 'per_vehicle') return ratePaise;
  const thousandths = Math.round(1000 * (basis === 'per_kg' ? weightKg : packageCount));
  if (!Number.isSafeInteger(thousandths) || thousandths <= 0) return 0;
  return Math.max(minimumPaise, fractionOf(ratePaise, thousandths, 1000));
}

/** `₹8 per kg, minimum ₹300`, or `₹18,000 per 32 ft container`. */
export function describeRate({
  basis,
  vehicleType,
  ratePaise,
  minimumPaise,
}: Rate): string {
  const unit = { per_kg: 'kg', per_package: 'package', per_vehicle: vehicleType }[basis];
  const least = minimumPaise
    ? `, minimum ${formatRupees(minimumPaise, { short: true })}`
    : '';
  return `${formatRupees(ratePaise, { short: true })} per ${unit}${least}`;
}
