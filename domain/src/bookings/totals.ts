export interface Charges {
  freightPaise: number;
  loadingPaise: number;
  otherPaise: number;
}

export function chargesTotal(charges: Charges): number {
  return charges.freightPaise + charges.loadingPaise + charges.otherPaise;
}

export interface LoadTotals {
  packageCount: number;
  weightKg: number;
  declaredValuePaise: number;
}

/** Adds in whole grams, so that 0.1 kg and 0.2 kg make 0.3 kg. */
export function sumKg(weightsKg: readonly number[]): number {
  return weightsKg.reduce((grams, kg) => grams + Math.round(kg * 1000), 0) / 1000;
}

/** A line gives the weight of each package, or of them all. */
export interface Weighed {
  count: number;
  weightKg?: number | null | undefined;
  totalWeightKg?: number | null | undefined;
}

export function lineKg({ count, weightKg, totalWeightKg }: Weighed): number {
  return totalWeightKg ?? count * (weightKg ?? 0);
}

/** Both weights as they are stored. That of each is an average, to the gram, where the total is given. */
export function lineWeights(line: Weighed): {
  weightKg: number;
  totalWeightKg: number | null;
} {
  return {
    weightKg: sumKg([lineKg(line) / line.count]),
    totalWeightKg: line.totalWeightKg ?? null,
  };
}

/** A line's declared value is for the whole line. */
export function loadTotals(
  lines: readonly (Weighed & { declaredValuePaise: number })[]
): LoadTotals {
  return {
    packageCount: lines.reduce((sum, line) => sum + line.count, 0),
    weightKg: sumKg(lines.map(lineKg)),
    declaredValuePaise: lines.reduce((sum, line) => sum + line.declaredValuePaise, 0),
  };
}
