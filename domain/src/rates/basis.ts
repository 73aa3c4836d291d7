/** Those by which a freight is multiplied out, and which a lorry receipt prints. */
export const UNIT_BASES = ['per_kg', 'per_package', 'per_tonne'] as const;
export type UnitBasis = (typeof UNIT_BASES)[number];
