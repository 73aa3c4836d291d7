/** Those by which a freight is multiplied out, and which a lorry receipt prints. */
export const UNIT_BASES = ['per_kg', 'per_package', 'per_tonne'] as const;
export type UnitBasis = (typeof UNIT_BASES)[number];

export const RATE_BASES = [...UNIT_BASES, 'per_vehicle'] as const;
export type RateBasis = (typeof RATE_BASES)[number];

export const RATE_BASIS_LABELS: Record<RateBasis, string> = {
  per_kg: 'Per kg',
  per_package: 'Per package',
  per_tonne: 'Per tonne',
  per_vehicle: 'Per vehicle',
};

export function isForFullLoads(basis: RateBasis): boolean {
  return basis === 'per_tonne' || basis === 'per_vehicle';
}
