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

/** A line's weight is per package; its declared value is for the whole line. */
export function loadTotals(
  lines: readonly { count: number; weightKg: number; declaredValuePaise: number }[]
): LoadTotals {
  return {
    packageCount: lines.reduce((sum, line) => sum + line.count, 0),
    weightKg: sumKg(lines.map((line) => line.count * line.weightKg)),
    declaredValuePaise: lines.reduce((sum, line) => sum + line.declaredValuePaise, 0),
  };
}
