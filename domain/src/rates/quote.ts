import type { ConsignmentType } from '../bookings/input';
import { isSamePlace, nameKey, type Place } from '../bookings/route';
import { formatRupees } from '../money';
import type { Rate } from './calls';

export interface Shipment {
  type: ConsignmentType;
  fromCity: string;
  to: Place;
  vehicleType?: string | null;
  packageCount: number;
  weightKg: number;
}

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

export function rateFor(rates: readonly Rate[], shipment: Shipment): Rate | undefined {
  return laneRates(rates, shipment.fromCity, shipment.to).find(({ vehicleType }) =>
    vehicleType === null
      ? shipment.type === 'parcel'
      : shipment.type === 'ftl' &&
        nameKey(vehicleType) === nameKey(shipment.vehicleType ?? '')
  );
}

/** Rounded half up to the paisa. Zero until there is something to weigh or count. */
export function freightAt(
  { basis, ratePaise, minimumPaise }: Rate,
  { packageCount, weightKg }: Pick<Shipment, 'packageCount' | 'weightKg'>
): number {
  if (basis === 'per_vehicle') return ratePaise;
  const thousandths = Math.round(1000 * (basis === 'per_kg' ? weightKg : packageCount));
  if (!Number.isSafeInteger(thousandths) || thousandths <= 0) return 0;
  const paise = (BigInt(thousandths) * BigInt(ratePaise) + 500n) / 1000n;
  return Math.max(minimumPaise, Number(paise));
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
